import { createElement } from '../dom.js';
import { t } from '../i18n.js';
import { createButton, runWithProgress } from './button.js';
import { showErrorToast } from './toast.js';

/** Passes the items of `firstPage` to `appendItems`, and returns the button that loads more. */
export function createPager({ firstPage, fetchPage, appendItems }) {
  let cursor;
  const button = createButton({
    label: t('loadMore'),
    onClick: () => runWithProgress(button, () => fetchPage(cursor).then(showPage, showErrorToast)),
  });
  const pager = createElement('div', { class: 'pager' }, button);

  function showPage({ items, nextCursor }) {
    appendItems(items);
    cursor = nextCursor;
    pager.hidden = nextCursor === null;
  }

  showPage(firstPage);
  return pager;
}
