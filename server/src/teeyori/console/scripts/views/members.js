import { createPageFetcher } from '../api.js';
import { createAsyncContent } from '../components/asyncContent.js';
import { createIconButton } from '../components/button.js';
import { requestConfirmation } from '../components/confirmationDialog.js';
import { createDecisionBar } from '../components/decisionBar.js';
import {
  createDetail,
  createFactList,
  createMemberText,
  createPhotoGrid,
} from '../components/detail.js';
import { createMasterDetail } from '../components/masterDetail.js';
import {
  confirmSuspension,
  createHiddenNotice,
  createMemberHeader,
  createSuspensionTag,
} from '../components/member.js';
import { createMemberHistory, fetchMemberWithHistory } from '../components/memberHistory.js';
import { createSkeleton } from '../components/states.js';
import { createElement, scheduleFocus } from '../dom.js';
import { formatDate, formatMemberName } from '../format.js';
import { t } from '../i18n.js';
import { buildRouteUrl } from '../routes.js';

export function createMembersView({ query = '' }) {
  const namespace = query ? 'searchResults' : 'suspendedMembers';
  return createMasterDetail({
    title: t('navigation.members'),
    subtitle: t(`${namespace}.title`),
    headerControl: createSearchForm(query),
    emptyState: {
      icon: 'accountSearch',
      title: t(`${namespace}.emptyTitle`),
      message: t('search.help'),
    },
    fetchPage: createPageFetcher('/moderation/members', { query }),
    describeItem: (member) => ({
      member,
      description: member.email,
      tag: query && createSuspensionTag(member),
    }),
    renderDetail: ({ userId }, onDecided) =>
      createAsyncContent({
        skeleton: createSkeleton('review'),
        fetchData: () => fetchMemberWithHistory(userId),
        renderContent: (member) => createMemberDetail(member, onDecided),
      }).element,
  });
}

function createSearchForm(query) {
  const input = createElement('input', {
    type: 'search',
    placeholder: t('search.label'),
    'aria-label': t('search.label'),
  });
  // Unlike the attribute, the property puts the caret after the text.
  input.value = query;
  scheduleFocus(input);

  function handleSubmit(event) {
    event.preventDefault();
    location.assign(buildRouteUrl('members', { query: input.value.trim() }));
  }

  const button = createIconButton({ label: t('search.action'), icon: 'search', type: 'submit' });
  const attributes = { class: 'search-form', role: 'search', onSubmit: handleSubmit };
  return createElement('form', attributes, input, button);
}

function createMemberDetail(member, onDecided) {
  const { profile } = member;
  const sections = [
    createMemberHeader({ member, subtitleParts: [member.email, member.userId], hasLink: false }),
    createHiddenNotice(member),
    profile && createProfileFacts(member),
    createElement(
      'div',
      { class: 'columns' },
      profile && createProfileCard(profile),
      createMemberHistory(member),
    ),
  ];
  if (member.status === 'deleted') {
    return createDetail(sections);
  }
  const decisionBar = createDecisionBar({
    note: t('member.auditNote'),
    decisions: [member.status === 'active' ? buildSuspension(member) : buildReinstatement(member)],
    onDecided,
  });
  decisionBar.startReview();
  return createDetail(sections, decisionBar.element);
}

function createProfileFacts({ profile, createdAt }) {
  return createFactList([
    [t('navigation.verification'), t(`verificationState.${profile.verification}`)],
    [t('member.joined'), formatDate(createdAt)],
    [t('member.age'), t('member.ageValue', profile.age)],
    [t('member.gender'), t(`gender.${profile.gender}`)],
  ]);
}

function createProfileCard({ photos, bio }) {
  return createElement(
    'div',
    { class: 'card' },
    createElement('h3', {}, t('member.profile')),
    createPhotoGrid(photos),
    createMemberText(bio),
  );
}

function buildSuspension(member) {
  return {
    button: { label: t('suspend.action'), variant: 'danger' },
    shouldSubmit: () => confirmSuspension(member),
    path: `/moderation/members/${member.userId}/suspend`,
    successMessage: t('suspend.done', formatMemberName(member)),
  };
}

function buildReinstatement(member) {
  const name = formatMemberName(member);
  const button = { label: t('reinstate.action'), variant: 'primary' };
  const confirmation = { title: t('reinstate.title', name), message: t('reinstate.message') };
  return {
    button,
    shouldSubmit: () => requestConfirmation({ ...confirmation, ...button }),
    path: `/moderation/members/${member.userId}/reinstate`,
    successMessage: t('reinstate.done', name),
  };
}
