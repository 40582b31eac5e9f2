import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { useFormSubmit } from '../../api/useFormSubmit';
import { showErrorToast } from '../../components';
import { i18n } from '../../i18n';
import { getTextLength, trimText } from '../../utils/text';
import { useCreateReport } from './queries';

export const MAX_NOTE_LENGTH = 300;

const reportSchema = object({
  reason: string().required(),
  note: string()
    .transform(trimText)
    .test(
      'max',
      () => i18n.t('safety:report.noteTooLong', { max: MAX_NOTE_LENGTH }),
      (note) => getTextLength(note) <= MAX_NOTE_LENGTH,
    ),
});

function isDuplicateReport(error) {
  return error?.code === 'already_reported';
}

function getOutcome({ isSuccess, error }) {
  if (isSuccess) {
    return 'sent';
  }
  return isDuplicateReport(error) ? 'duplicate' : null;
}

function showSubmitError(error) {
  if (!isDuplicateReport(error)) {
    showErrorToast(error);
  }
}

/** `outcome` is null until the report is `sent`, or is refused as a `duplicate` within 24 hours. */
export function useReportForm({ userId, postId, matchId }) {
  const report = useCreateReport();
  const form = useForm({
    resolver: yupResolver(reportSchema),
    defaultValues: { reason: '', note: '' },
  });

  const submitForm = useFormSubmit(
    form,
    ({ reason, note }) =>
      report.mutateAsync({ targetUserId: userId, reason, note: note || null, postId, matchId }),
    showSubmitError,
  );

  function submitReport(reason) {
    form.setValue('reason', reason);
    submitForm();
  }

  return {
    control: form.control,
    hasNote: () => getTextLength(form.getValues('note')) > 0,
    pendingReason: report.isPending ? report.variables.reason : null,
    outcome: getOutcome(report),
    submitReport,
  };
}
