// The parts that identify a member. `member` is a `MemberSummary` or `MemberRecord` of the API.
import { createElement } from '../dom.js';
import { formatMemberName } from '../format.js';
import { t } from '../i18n.js';
import { buildRouteUrl } from '../routes.js';
import { requestConfirmation } from './confirmationDialog.js';
import { createTag } from './detail.js';
import { createIcon } from './icon.js';

export function createAvatar({ photo }) {
  const placeholder = createElement('span', { class: 'avatar' }, createIcon('account'));
  if (!photo) {
    return placeholder;
  }
  return createElement('img', {
    class: 'avatar',
    src: photo.thumbnailUrl,
    alt: '',
    onError: ({ target }) => target.replaceWith(placeholder),
  });
}

export function createMemberLink(member, label = formatMemberName(member)) {
  const href = buildRouteUrl('members', { query: member.userId });
  return createElement('a', { class: 'member-link', href }, label);
}

export function createMemberRow({ member, description, tag, onClick }) {
  const text = createElement(
    'span',
    { class: 'row-text' },
    createElement('strong', {}, formatMemberName(member)),
    createElement('span', { class: 'muted' }, description),
  );
  const attributes = { type: 'button', class: 'row', onClick };
  return createElement('button', attributes, createAvatar(member), text, tag);
}

export function createSuspensionTag({ status }) {
  return status === 'suspended' && createTag(t('member.suspended'), 'danger');
}

export function createMemberHeader({ member, subtitleParts, hasLink = true }) {
  return createElement(
    'div',
    { class: 'member-header' },
    createElement('h2', {}, formatMemberName(member)),
    createSuspensionTag(member),
    hasLink && createMemberLink(member, t('member.open')),
    createElement('p', { class: 'muted' }, subtitleParts.filter(Boolean).join(' · ')),
  );
}

export function createHiddenNotice({ isHiddenByReports }) {
  return (
    isHiddenByReports &&
    createElement('p', { class: 'notice' }, createIcon('hidden'), t('member.hiddenByReports'))
  );
}

export function confirmSuspension(member) {
  return requestConfirmation({
    title: t('suspend.title', formatMemberName(member)),
    message: t('suspend.message'),
    label: t('suspend.action'),
    variant: 'danger',
  });
}
