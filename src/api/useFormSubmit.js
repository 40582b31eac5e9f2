import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { hideRetryToast, showErrorToast } from '../components';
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
 * The toast of a connection error has a Retry action, which submits the current values. It hides
 * when the form submits again, unmounts, or its screen loses the focus.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {(values: object) => Promise<unknown>} submitValues
 * @param {typeof showErrorToast} [onOtherError] Presents an error that concerns no form field. Its
 *   second argument is the options of `showErrorToast`.
 * @param {object} [options]
 * @param {boolean} [options.isRetryEnabled] False while the submit button is disabled or hidden.
 */
export function useFormSubmit(
  form,
  submitValues,
  onOtherError = showErrorToast,
  { isRetryEnabled = true } = {},
) {
  const canRetry = useIsFocused() && isRetryEnabled;
  const isSubmittingRef = useRef(false);
  // The toast outlives the render that showed it. The ref has the latest handler, or null.
  const retryHandlerRef = useRef(null);
  const retrySubmit = useCallback(() => retryHandlerRef.current?.(), []);

  function showError(error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const hasFieldErrors = showFieldErrors(form, error);
    if (!hasFieldErrors) {
      const isRetryable = error.isConnectionError && retryHandlerRef.current !== null;
      onOtherError(error, { onRetry: isRetryable ? retrySubmit : undefined });
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    hideRetryToast(retrySubmit);
    try {
      await form.handleSubmit((values) => submitValues(values).catch(showError))();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  useEffect(() => {
    retryHandlerRef.current = canRetry ? submitForm : null;
    return () => {
      retryHandlerRef.current = null;
    };
  });

  useEffect(() => () => hideRetryToast(retrySubmit), [canRetry, retrySubmit]);

  return submitForm;
}
