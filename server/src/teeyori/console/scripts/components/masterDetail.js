import { createElement } from '../dom.js';
import { t } from '../i18n.js';
import { refreshQueueCounts } from '../queueCounts.js';
import { createAsyncContent } from './asyncContent.js';
import { createButton, createIconButton } from './button.js';
import { createMemberRow } from './member.js';
import { createPager } from './pager.js';
import { createEmptyState, createSkeleton } from './states.js';

/**
 * A paged list with one row for each member, beside the detail of the selected row.
 *
 * `describeItem(item)` returns `{member, description, tag}`, and `renderDetail(item, onDecided)`
 * the detail. `onDecided` reloads the list, and selects the same member if still listed or else
 * the next.
 */
export function createMasterDetail({
  title,
  subtitle,
  headerControl,
  emptyState,
  fetchPage,
  describeItem,
  renderDetail,
}) {
  const list = createElement('ul', { 'aria-label': title });
  const detailSlot = createElement('div', { class: 'slot' });
  let rows = [];
  let selectedIndex = 0;

  function selectRow(index) {
    if (!rows[index]) {
      return;
    }
    selectedIndex = index;
    rows.forEach(({ button }, rowIndex) => {
      button.ariaCurrent = rowIndex === index;
    });
    detailSlot.replaceChildren(renderDetail(rows[index].item, reloadList));
    scrollToSelection();
  }

  function scrollToSelection() {
    rows[selectedIndex]?.button.scrollIntoView({ block: 'nearest' });
  }

  function appendRow(item) {
    const index = rows.length;
    const description = describeItem(item);
    const button = createMemberRow({ ...description, onClick: () => selectRow(index) });
    rows.push({ item, button, userId: description.member.userId });
    list.append(createElement('li', {}, button));
  }

  function renderPanes(firstPage) {
    const preferredIds = rows.slice(selectedIndex).map(({ userId }) => userId);
    rows = [];
    list.replaceChildren();
    if (firstPage.items.length === 0) {
      return createEmptyState(emptyState);
    }
    const appendItems = (items) => items.forEach(appendRow);
    const pager = createPager({ firstPage, fetchPage, appendItems });
    const preferredIndexes = preferredIds.map((id) => rows.findIndex((row) => row.userId === id));
    selectRow(preferredIndexes.find((index) => index >= 0) ?? 0);
    return createElement(
      'div',
      { class: 'slot' },
      createElement('div', { class: 'list-pane' }, list, pager),
      createStepButtons((offset) => selectRow(selectedIndex + offset)),
      detailSlot,
    );
  }

  function reloadList() {
    refreshQueueCounts();
    content.reload();
  }

  const content = createAsyncContent({
    skeleton: createElement(
      'div',
      { class: 'slot' },
      createSkeleton('rows'),
      createSkeleton('review'),
    ),
    fetchData: fetchPage,
    renderContent: renderPanes,
    onSettled: scrollToSelection,
  });
  const header = createElement(
    'div',
    { class: 'list-header' },
    createElement('h1', {}, title),
    createIconButton({ label: t('refresh'), icon: 'refresh', onClick: reloadList }),
    headerControl,
    createElement('p', { class: 'muted' }, subtitle),
  );
  return createElement('main', { class: 'master-detail' }, header, content.element);
}

function createStepButtons(onStep) {
  return createElement(
    'div',
    { class: 'list-footer' },
    createButton({
      label: t('previous'),
      shortcut: 'K',
      variant: 'text',
      onClick: () => onStep(-1),
    }),
    createButton({ label: t('next'), shortcut: 'J', variant: 'text', onClick: () => onStep(1) }),
  );
}
