import { showErrorToast } from '../components';
import { getErrorMessage } from '../i18n';
import { ApiError } from './ApiError';

function showFieldErrors(form, error) {
  const values = form.getValues();
  const fieldErrors = Object.entries(error.fields).filter(([name]) => name in values);
  fieldErrors.forEach(([name, code], index) => {
    const message = getErrorMessage({ code, status: error.status });
    form.setError(name, { type: code, message }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}

/**
 * Returns the submit handler of a react-hook-form `form`, which ignores a call during a submission.
 * When `submitValues` rejects with an `ApiError`, each of its `fields` appears under the form field
 * of that name. Give the mutation `meta: {hasErrorToast: false}`.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {(values: object) => Promise<unknown>} submitValues
 * @param {(error: ApiError) => void} [onOtherError] Presents an error that concerns no form field.
 */
export function useFormSubmit(form, submitValues, onOtherError = showErrorToast) {
  const { isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await submitValues(values);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const hasFieldErrors = showFieldErrors(form, error);
      if (!hasFieldErrors) {
        onOtherError(error);
      }
    }
  });

  return () => (isSubmitting ? undefined : submitForm());
}
