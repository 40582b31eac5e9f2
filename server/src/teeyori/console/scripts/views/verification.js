import { createPageFetcher } from '../api.js';
import { createChipGroup } from '../components/chipGroup.js';
import { createDecisionBar } from '../components/decisionBar.js';
import { createDetail, createFactList } from '../components/detail.js';
import { createImageViewer } from '../components/imageViewer.js';
import { createMasterDetail } from '../components/masterDetail.js';
import { createMemberHeader } from '../components/member.js';
import { createElement } from '../dom.js';
import { formatDate, formatJapaneseEraDate, formatWaitingTime } from '../format.js';
import { t } from '../i18n.js';

const REJECTION_REASONS = [
  'unreadable',
  'birth_date_mismatch',
  'gender_mismatch',
  'face_mismatch',
  'document_not_accepted',
  'document_expired',
  'other',
];

export function createVerificationView() {
  return createMasterDetail({
    title: t('verification.title'),
    subtitle: t('oldestFirst'),
    emptyState: {
      icon: 'check',
      title: t('verification.emptyTitle'),
      message: t('verification.emptyMessage'),
    },
    fetchPage: createPageFetcher('/moderation/verifications'),
    describeItem: ({ member, submittedAt }) => ({
      member,
      description: formatWaitingTime(submittedAt),
    }),
    renderDetail: createReview,
  });
}

function createReview(request, onDecided) {
  const { id, member } = request;
  const reasonPicker = createReasonPicker();
  const isLoadedByType = {};
  const decisionBar = createDecisionBar({
    note: t('verification.retention'),
    onDecided,
    decisions: [
      {
        button: { label: t('verification.reject'), shortcut: 'R', variant: 'tinted' },
        shouldSubmit: reasonPicker.validateChoice,
        path: `/moderation/verifications/${id}/reject`,
        getBody: () => ({ reason: reasonPicker.getReason() }),
        successMessage: t('verification.rejected', member.nickname),
      },
      {
        button: { label: t('verification.approve'), shortcut: 'A', variant: 'primary' },
        isAllowed: () => isLoadedByType.document && isLoadedByType.selfie,
        path: `/moderation/verifications/${id}/approve`,
        successMessage: t('verification.approved', member.nickname),
      },
    ],
  });

  // A request whose images are missing can still be rejected, so that the member submits again.
  function handleImageSettled(imageType, isLoaded) {
    isLoadedByType[imageType] = isLoaded;
    if ('document' in isLoadedByType && 'selfie' in isLoadedByType) {
      decisionBar.startReview();
    }
  }

  const sections = [
    createHeader(request),
    createDeclaredFacts(request),
    createViewers(request, handleImageSettled),
    reasonPicker.element,
  ];
  return createDetail(sections, decisionBar.element);
}

function createHeader({ member, previousRejections, reportCount }) {
  const lastRejection = previousRejections.at(-1);
  return createMemberHeader({
    member,
    subtitleParts: [
      t('verification.submission', previousRejections.length + 1),
      lastRejection && t('verification.lastRejection', t(`rejectionReason.${lastRejection}`)),
      t('verification.reportCount', reportCount),
    ],
  });
}

function createDeclaredFacts({ birthDate, age, gender }) {
  return createFactList([
    [t('verification.birthDate'), formatDate(birthDate)],
    [t('verification.eraDate'), formatJapaneseEraDate(birthDate)],
    [t('member.age'), t('member.ageValue', age)],
    [t('verification.gender'), t(`gender.${gender}`)],
  ]);
}

function createViewers({ documentUrl, selfieUrl, member }, onImageSettled) {
  return createElement(
    'div',
    { class: 'viewers' },
    createImageViewer({
      label: t('image.document'),
      url: documentUrl,
      zoomShortcut: 'Z',
      rotateShortcut: 'X',
      onSettled: (isLoaded) => onImageSettled('document', isLoaded),
    }),
    createImageViewer({
      label: t('image.selfie'),
      url: selfieUrl,
      onSettled: (isLoaded) => onImageSettled('selfie', isLoaded),
    }),
    createImageViewer({ label: t('image.profile'), url: member.photo.url }),
  );
}

function createReasonPicker() {
  let reason = null;
  const errorText = createElement('p', { class: 'error-text', role: 'alert' });
  const chipGroup = createChipGroup({
    name: 'reason',
    legend: t('verification.reasonLegend'),
    options: REJECTION_REASONS.map((value) => ({ value, label: t(`rejectionReason.${value}`) })),
    onChange: (value) => {
      reason = value;
      errorText.textContent = '';
    },
  });

  function validateChoice() {
    if (reason === null) {
      errorText.textContent = t('verification.reasonRequired');
      errorText.scrollIntoView({ block: 'nearest' });
    }
    return reason !== null;
  }

  const element = createElement('div', {}, chipGroup, errorText);
  return { element, validateChoice, getReason: () => reason };
}
