import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../api/useFormSubmit';
import { showErrorToast } from '../../components';
import { getTextLength } from '../../utils/text';
import { useCreateReport } from './queries';
import { reportSchema } from './validation';

function isDuplicateReport(error) {
  return error?.code === 'already_reported';
}

function getOutcome({ isSuccess, error }) {
  if (isSuccess) {
    return 'sent';
  }
  return isDuplicateReport(error) ? 'duplicate' : null;
}

function showSubmitError(error, toastOptions) {
  if (!isDuplicateReport(error)) {
    showErrorToast(error, toastOptions);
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
