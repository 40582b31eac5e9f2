import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, FormTextField, IconButton, Sheet } from '../../../components';
import { useReportForm } from '../useReportForm';
import { MAX_NOTE_LENGTH } from '../validation';
import { ReportOutcomeSheet } from './ReportOutcomeSheet';
import { ReportReasonList } from './ReportReasonList';

/**
 * Reports a member, and then offers to block them. The evidence is the post with `postId`, the
 * conversation with `matchId`, and otherwise the profile.
 *
 * @param {object} props
 * @param {{userId: string, nickname: string, postId?: string, matchId?: string} | null} props.target
 *   Null closes the sheet.
 * @param {() => void} props.onClose
 * @param {() => void} [props.onBlocked] Runs after `onClose`.
 */
export function ReportSheet({ target, onClose, onBlocked }) {
  if (!target) {
    return null;
  }
  return (
    <ReportSteps key={target.userId} target={target} onClose={onClose} onBlocked={onBlocked} />
  );
}

function getEvidenceType({ postId, matchId }) {
  if (postId) {
    return 'post';
  }
  return matchId ? 'conversation' : 'profile';
}

function ReportSteps({ target, onClose, onBlocked }) {
  const { t } = useTranslation('safety');
  const { control, hasNote, pendingReason, outcome, submitReport } = useReportForm(target);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    // The sheet stays open during the request, so that its outcome is shown.
    if (pendingReason) {
      return;
    }
    if (hasNote()) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  if (outcome) {
    return (
      <ReportOutcomeSheet
        outcome={outcome}
        target={target}
        onClose={onClose}
        onBlocked={onBlocked}
      />
    );
  }
  return (
    <>
      <Sheet
        isOpen
        onClose={requestClose}
        title={t('report.title', { nickname: target.nickname })}
        description={t('report.description')}
        headerRight={
          <IconButton
            variant="plain"
            icon="close"
            label={t('common:actions.cancel')}
            onPress={requestClose}
          />
        }
      >
        <FormTextField
          control={control}
          name="note"
          label={t('report.noteLabel')}
          placeholder={t('report.notePlaceholder')}
          hint={t(`report.evidence.${getEvidenceType(target)}`)}
          characterLimit={MAX_NOTE_LENGTH}
          multiline
          isCompact
        />
        <ReportReasonList pendingReason={pendingReason} onSelect={submitReport} />
      </Sheet>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title={t('report.discard.title')}
        message={t('report.discard.message')}
        confirmLabel={t('shell:unsavedChanges.discard')}
        cancelLabel={t('shell:unsavedChanges.keep')}
        onConfirm={onClose}
        isDestructive
      />
    </>
  );
}
