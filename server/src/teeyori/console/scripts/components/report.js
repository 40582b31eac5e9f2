// The content of one report: its reporter, note and evidence.
import { createElement } from '../dom.js';
import { formatDateTime, formatMemberName } from '../format.js';
import { t } from '../i18n.js';
import { createMemberText, createPhotoGrid } from './detail.js';
import { createAvatar, createMemberLink } from './member.js';

function createMessage({ senderId, body, course, meetingPoint, createdAt }, { reporter }, target) {
  const isFromTarget = senderId === target.userId;
  const invitationLines = [t('evidence.invitation'), course, meetingPoint].filter(Boolean);
  return createElement(
    'li',
    { class: isFromTarget ? 'message from-target' : 'message' },
    createElement(
      'p',
      { class: 'caption' },
      createElement('bdi', {}, formatMemberName(isFromTarget ? target : reporter)),
      ` · ${formatDateTime(createdAt)}`,
    ),
    createMemberText(course ? invitationLines.join('\n') : body),
  );
}

function createConversation(report, target) {
  const { messages } = report.evidence;
  if (messages.length === 0) {
    return createElement('p', { class: 'muted' }, t('evidence.noMessages'));
  }
  const items = messages.map((message) => createMessage(message, report, target));
  const list = createElement('ol', {}, items);
  return createElement('div', { class: 'conversation', tabindex: '0' }, list);
}

function createEvidence(report, target) {
  if (!report.evidence) {
    return createElement('p', { class: 'muted' }, t('evidence.expired'));
  }
  const { type, nickname, text, images } = report.evidence;
  return createElement(
    'div',
    { class: 'card' },
    createElement('h3', {}, t(`evidence.${type}`)),
    type === 'conversation' ? createConversation(report, target) : createPhotoGrid(images),
    nickname && createElement('strong', {}, nickname),
    createMemberText(text),
  );
}

function createReporterNote({ reporter, note, createdAt }) {
  return createElement(
    'div',
    { class: 'reporter' },
    createAvatar(reporter),
    createElement(
      'div',
      {},
      createMemberLink(reporter),
      createElement('p', { class: 'caption' }, t('reports.reportedAt', formatDateTime(createdAt))),
      createMemberText(note),
    ),
  );
}

export function createReportContent(report, target) {
  return createElement(
    'div',
    { class: 'stack' },
    createReporterNote(report),
    createEvidence(report, target),
  );
}
