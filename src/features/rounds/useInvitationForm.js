import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../api/useFormSubmit';
import { showErrorToast } from '../../components';
import { getErrorMessage } from '../../i18n';
import { useProposeRound } from './queries';
import { useInvitationDraftStore } from './store';
import { invitationSchema } from './validation';

/** `closeForm` saves the values as the draft of `matchId` and calls `onClose`. */
export function useInvitationForm(matchId, isOpen, onClose) {
  const draft = useInvitationDraftStore((drafts) => drafts[matchId]);
  const proposal = useProposeRound(matchId);
  const form = useForm({
    resolver: yupResolver(invitationSchema),
    defaultValues: draft ?? invitationSchema.getDefault(),
  });

  function closeForm() {
    useInvitationDraftStore.setState({ [matchId]: form.getValues() });
    form.clearErrors();
    onClose();
  }

  async function sendInvitation(values) {
    await proposal.mutateAsync(values);
    form.reset(invitationSchema.getDefault());
    closeForm();
  }

  function showSubmitError(error, toastOptions) {
    if (error.isConnectionError) {
      showErrorToast(error, toastOptions);
    } else {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  const submitForm = useFormSubmit(form, sendInvitation, showSubmitError, {
    isRetryEnabled: isOpen,
  });

  return { control: form.control, errors: form.formState.errors, submitForm, closeForm };
}
