import { createElement } from '../dom.js';
import { getErrorMessage, t } from '../i18n.js';
import { createButton } from './button.js';
import { createIcon } from './icon.js';

const SKELETON_BLOCK_COUNTS = { rows: 5, review: 3, image: 1 };

function createState({ type, icon, title, message, button }) {
  return createElement(
    'div',
    { class: `state ${type}`, role: type === 'error' && 'alert' },
    createIcon(icon),
    createElement('h2', {}, title),
    createElement('p', { class: 'muted' }, message),
    button,
  );
}

export function createEmptyState({ icon, title, message }) {
  return createState({ type: 'empty', icon, title, message });
}

export function createErrorState(error, onRetry) {
  return createState({
    type: 'error',
    icon: 'alert',
    title: t('loadFailed'),
    message: getErrorMessage(error),
    button: createButton({ label: t('retry'), onClick: onRetry }),
  });
}

/** `layout` is `rows`, `review` or `image`. */
export function createSkeleton(layout) {
  return createElement(
    'div',
    { class: `skeleton ${layout}`, role: 'progressbar', 'aria-label': t('loading') },
    Array.from({ length: SKELETON_BLOCK_COUNTS[layout] }, () => createElement('div')),
  );
}
