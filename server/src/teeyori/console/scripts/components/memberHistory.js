// What moderators have already decided about a member.
import { createPageFetcher, fetchResource } from '../api.js';
import { createElement } from '../dom.js';
import { formatDate, formatDateTime } from '../format.js';
import { t } from '../i18n.js';
import { createActionTag, formatEntryDetail } from './auditEntry.js';
import { createIcon } from './icon.js';
import { createPager } from './pager.js';
import { createReportContent } from './report.js';

function createResolvedReportFetcher(userId) {
  return createPageFetcher(`/moderation/members/${userId}/reports`, { isResolved: true });
}

/** Resolves to the `MemberRecord` of `userId`, with its first page of `resolvedReports`. */
export async function fetchMemberWithHistory(userId) {
  const [member, resolvedReports] = await Promise.all([
    fetchResource(`/moderation/members/${userId}`),
    createResolvedReportFetcher(userId)(),
  ]);
  return { ...member, resolvedReports };
}

function createDecisionItem(entry) {
  return createElement(
    'li',
    {},
    createElement('p', { class: 'decision' }, createActionTag(entry), formatEntryDetail(entry)),
    createElement('p', { class: 'caption' }, formatDateTime(entry.createdAt)),
    createElement('p', { class: 'caption' }, entry.moderatorEmail),
  );
}

function createResolvedReportItem(report, member) {
  const outcome = `${t(`reportState.${report.state}`)} · ${formatDate(report.createdAt)}`;
  const summary = createElement(
    'summary',
    {},
    createElement('strong', {}, t(`reportReason.${report.reason}`)),
    createIcon('chevronDown'),
    createElement('span', { class: 'caption' }, outcome),
  );
  const details = createElement('details', {}, summary, createReportContent(report, member));
  return createElement('li', {}, details);
}

function createHistorySection(title, list, pager) {
  const emptyText = createElement('p', { class: 'muted' }, t('history.none'));
  const content = list.hasChildNodes() ? list : emptyText;
  return createElement('div', {}, createElement('h3', {}, title), content, pager);
}

export function createMemberHistory(member) {
  const decisionList = createElement('ul', {}, member.decisions.map(createDecisionItem));
  const reportList = createElement('ul');
  const reportPager = createPager({
    firstPage: member.resolvedReports,
    fetchPage: createResolvedReportFetcher(member.userId),
    appendItems: (reports) =>
      reportList.append(...reports.map((report) => createResolvedReportItem(report, member))),
  });
  return createElement(
    'section',
    { class: 'history', 'aria-label': t('history.title') },
    createHistorySection(t('history.decisions'), decisionList),
    createHistorySection(t('history.reports'), reportList, reportPager),
  );
}
