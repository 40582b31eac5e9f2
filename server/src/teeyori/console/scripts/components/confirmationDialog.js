import { createElement } from '../dom.js';
import { t } from '../i18n.js';
import { createButton } from './button.js';

const CONFIRMED = 'confirmed';

/** Resolves to whether the moderator confirmed. Enter confirms, and Escape cancels. */
export function requestConfirmation({ title, message, label, variant }) {
  const dialog = createElement(
    'dialog',
    { 'aria-label': title },
    createElement('h2', {}, title),
    createElement('p', { class: 'muted' }, message),
    createElement(
      'div',
      { class: 'dialog-actions' },
      createButton({ label: t('cancel'), onClick: () => dialog.close() }),
      createButton({ label, variant, autofocus: true, onClick: () => dialog.close(CONFIRMED) }),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === CONFIRMED);
    });
  });
}
