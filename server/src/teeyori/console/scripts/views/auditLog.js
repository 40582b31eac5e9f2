import { createPageFetcher } from '../api.js';
import { createAsyncContent } from '../components/asyncContent.js';
import { AUDIT_ACTIONS, createActionTag, formatEntryDetail } from '../components/auditEntry.js';
import { createChipGroup } from '../components/chipGroup.js';
import { createAvatar, createMemberLink } from '../components/member.js';
import { createPager } from '../components/pager.js';
import { createEmptyState, createSkeleton } from '../components/states.js';
import { createElement } from '../dom.js';
import { formatDateTime } from '../format.js';
import { t } from '../i18n.js';

const CELL_RENDERERS = {
  time: (entry) => formatDateTime(entry.createdAt),
  action: createActionTag,
  member: ({ member }) =>
    createElement('div', { class: 'member-cell' }, createAvatar(member), createMemberLink(member)),
  detail: formatEntryDetail,
  moderator: (entry) => entry.moderatorEmail,
};

export function createAuditLogView() {
  const logSlot = createElement('div', { class: 'slot' }, createLog(null));
  const actionOptions = Object.keys(AUDIT_ACTIONS).map((value) => ({
    value,
    label: t(`auditAction.${value}`),
  }));
  const actionFilter = createChipGroup({
    name: 'action',
    legend: t('audit.filter'),
    options: [{ value: null, label: t('audit.all') }, ...actionOptions],
    initialValue: null,
    onChange: (action) => logSlot.replaceChildren(createLog(action)),
  });
  const header = createElement(
    'div',
    {},
    createElement('h1', {}, t('navigation.audit')),
    createElement('p', { class: 'muted' }, t('audit.subtitle')),
  );
  return createElement('main', { class: 'audit-log' }, header, actionFilter, logSlot);
}

function createLog(action) {
  const fetchPage = createPageFetcher('/moderation/audit-entries', { action });
  const emptyState = {
    icon: 'history',
    title: t('audit.emptyTitle'),
    message: t('audit.emptyMessage'),
  };
  return createAsyncContent({
    skeleton: createSkeleton('rows'),
    fetchData: fetchPage,
    renderContent: (firstPage) =>
      firstPage.items.length > 0 ? createTable(firstPage, fetchPage) : createEmptyState(emptyState),
  }).element;
}

function createTable(firstPage, fetchPage) {
  const headings = Object.keys(CELL_RENDERERS).map((column) =>
    createElement('th', { scope: 'col' }, t(`auditColumn.${column}`)),
  );
  const head = createElement('thead', {}, createElement('tr', {}, headings));
  const body = createElement('tbody');
  const appendItems = (entries) => body.append(...entries.map(createRow));
  const pager = createPager({ firstPage, fetchPage, appendItems });
  return createElement('div', {}, createElement('table', {}, head, body), pager);
}

function createRow(entry) {
  const cells = Object.values(CELL_RENDERERS).map((renderCell) =>
    createElement('td', {}, renderCell(entry)),
  );
  return createElement('tr', {}, cells);
}
