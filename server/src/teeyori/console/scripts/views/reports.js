import { createPageFetcher, fetchResource } from '../api.js';
import { createAsyncContent } from '../components/asyncContent.js';
import { createChipGroup } from '../components/chipGroup.js';
import { requestConfirmation } from '../components/confirmationDialog.js';
import { createDecisionBar } from '../components/decisionBar.js';
import { createDetail, createTag } from '../components/detail.js';
import { createMasterDetail } from '../components/masterDetail.js';
import { confirmSuspension, createHiddenNotice, createMemberHeader } from '../components/member.js';
import { createMemberHistory, fetchMemberWithHistory } from '../components/memberHistory.js';
import { createReportContent } from '../components/report.js';
import { createSkeleton } from '../components/states.js';
import { createElement } from '../dom.js';
import { formatDate, formatMemberName, formatWaitingTime } from '../format.js';
import { t } from '../i18n.js';

export function createReportsView() {
  return createMasterDetail({
    title: t('reports.title'),
    subtitle: t('oldestFirst'),
    emptyState: {
      icon: 'check',
      title: t('reports.emptyTitle'),
      message: t('reports.emptyMessage'),
    },
    fetchPage: createPageFetcher('/moderation/reports'),
    describeItem: ({ member, reasons, reportCount, createdAt }) => ({
      member,
      description: `${t(`reportReason.${reasons[0]}`)}\n${formatWaitingTime(createdAt)}`,
      tag: reportCount > 1 && createTag(String(reportCount), 'warning'),
    }),
    renderDetail: createGroupDetail,
  });
}

function createGroupDetail({ targetUserId }, onDecided) {
  const content = createAsyncContent({
    skeleton: createSkeleton('review'),
    fetchData: () =>
      Promise.all([
        fetchMemberWithHistory(targetUserId),
        fetchResource(`/moderation/members/${targetUserId}/reports`),
      ]),
    renderContent: ([member, { items: reports }]) => {
      if (reports.length > 0) {
        return createReview(member, reports, onDecided);
      }
      // Another moderator has resolved the group since the list was loaded.
      onDecided();
      return createSkeleton('review');
    },
  });
  return content.element;
}

function createReview(member, reports, onDecided) {
  const reportSlot = createElement('div', { class: 'slot' });
  const decisionSlot = createElement('div', { class: 'slot' });

  async function showReport(report) {
    const decisionBar = createDecisionBar({
      note: t('reports.confidentiality'),
      decisions: buildDecisions(member, report),
      onDecided,
    });
    reportSlot.replaceChildren(createReportContent(report, member));
    decisionSlot.replaceChildren(decisionBar.element);
    const images = [...reportSlot.querySelectorAll('img')];
    await Promise.allSettled(images.map((image) => image.decode()));
    decisionBar.startReview();
  }

  const header = createMemberHeader({
    member,
    subtitleParts: [
      member.profile && t(`verificationState.${member.profile.verification}`),
      t('reports.joined', formatDate(member.createdAt)),
    ],
  });
  const reportPicker = createChipGroup({
    name: 'report',
    legend: t('reports.legend'),
    options: reports.map((value) => ({ value, label: t(`reportReason.${value.reason}`) })),
    initialValue: reports[0],
    onChange: showReport,
  });
  const history = createMemberHistory(member);
  const columns = createElement('div', { class: 'columns' }, reportSlot, history);
  showReport(reports[0]);
  return createDetail([header, createHiddenNotice(member), reportPicker, columns], decisionSlot);
}

function buildDecisions(member, report) {
  const path = `/moderation/reports/${report.id}/resolve`;
  const dismissal = {
    button: { label: t('dismiss.action'), shortcut: 'D' },
    path,
    getBody: () => ({ action: 'dismiss' }),
    successMessage: t('dismiss.done'),
  };
  const removal = {
    button: { label: t('removePost.action'), shortcut: 'R', variant: 'tinted' },
    shouldSubmit: confirmPostRemoval,
    path,
    getBody: () => ({ action: 'remove_post' }),
    successMessage: t('removePost.done'),
  };
  const suspension = {
    button: { label: t('suspend.action'), shortcut: 'S', variant: 'danger' },
    shouldSubmit: () => confirmSuspension(member),
    path,
    getBody: () => ({ action: 'suspend' }),
    successMessage: t('suspend.done', formatMemberName(member)),
  };
  if (member.status === 'deleted') {
    return [dismissal];
  }
  return report.postId ? [dismissal, removal, suspension] : [dismissal, suspension];
}

function confirmPostRemoval() {
  return requestConfirmation({
    title: t('removePost.title'),
    message: t('removePost.message'),
    label: t('removePost.action'),
    variant: 'danger',
  });
}
