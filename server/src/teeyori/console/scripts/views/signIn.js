import { revokeTokens, saveTokens, sendRequest } from '../api.js';
import { createBrand } from '../components/brand.js';
import { createButton, runWithProgress } from '../components/button.js';
import { createTextField } from '../components/textField.js';
import { showErrorToast, showSuccessToast } from '../components/toast.js';
import { createElement, scheduleFocus } from '../dom.js';
import { getErrorMessage, getLanguage, t } from '../i18n.js';

const FIELD_NAMES_BY_ERROR_CODE = { invalid_credentials: 'password', invalid_code: 'code' };

export function createSignInView({ languageButton, onSignedIn }) {
  const formSlot = createElement('div', { class: 'slot' });
  const passwordForm = createPasswordForm((credentials) => {
    const onBack = () => formSlot.replaceChildren(passwordForm);
    formSlot.replaceChildren(createCodeForm({ credentials, onSignedIn, onBack }));
  });
  formSlot.append(passwordForm);
  const card = createElement('div', { class: 'sign-in-card' }, createBrand(), formSlot);
  return createElement('main', { class: 'sign-in' }, card, languageButton);
}

/** Rejects if the password is wrong. Only a moderator is asked for a second factor. */
async function isModeratorAccount(credentials) {
  try {
    await revokeTokens(await sendRequest('POST', '/auth/login', { body: credentials }));
    return false;
  } catch (error) {
    if (error.code === 'second_factor_required') {
      return true;
    }
    throw error;
  }
}

function requestCode({ email }) {
  const headers = { 'Accept-Language': getLanguage() };
  return sendRequest('POST', '/auth/code', { body: { email }, headers });
}

function ignoreRecentCodeError(error) {
  // The earlier code is still valid.
  if (error.code !== 'code_recently_sent') {
    throw error;
  }
}

function createPasswordForm(onCodeSent) {
  const email = createTextField({
    name: 'email',
    label: t('signIn.email'),
    inputmode: 'email',
    autocomplete: 'username',
  });
  const password = createTextField({
    name: 'password',
    label: t('signIn.password'),
    type: 'password',
    autocomplete: 'current-password',
  });
  return createForm({
    title: t('signIn.title'),
    description: t('signIn.description'),
    fields: [email, password],
    submitLabel: t('signIn.continue'),
    submitValues: async (credentials) => {
      if (await isModeratorAccount(credentials)) {
        await requestCode(credentials).catch(ignoreRecentCodeError);
        onCodeSent(credentials);
      } else {
        email.showError(t('error.moderator_required'));
      }
    },
  });
}

function createCodeForm({ credentials, onSignedIn, onBack }) {
  const code = createTextField({
    name: 'code',
    label: t('signIn.code'),
    inputmode: 'numeric',
    autocomplete: 'one-time-code',
  });
  const resendCode = () =>
    requestCode(credentials).then(() => showSuccessToast(t('signIn.codeResent')), showErrorToast);
  return createForm({
    title: t('signIn.codeTitle'),
    description: t('signIn.codeDescription', credentials.email),
    fields: [code],
    submitLabel: t('signIn.title'),
    submitValues: async (values) => {
      saveTokens(await sendRequest('POST', '/auth/login', { body: { ...credentials, ...values } }));
      onSignedIn();
    },
    footer: createElement(
      'div',
      { class: 'form-footer' },
      createButton({ label: t('signIn.back'), variant: 'text', onClick: onBack }),
      createButton({
        label: t('signIn.resend'),
        variant: 'text',
        onClick: (event) => runWithProgress(event.currentTarget, resendCode),
      }),
    ),
  });
}

function createForm({ title, description, fields, submitLabel, submitValues, footer }) {
  const submitButton = createButton({ label: submitLabel, variant: 'primary', type: 'submit' });

  function showError(error) {
    const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.code] ?? Object.keys(error.fields)[0];
    const field = fields.find(({ input }) => input.name === fieldName);
    if (field) {
      const isMalformed = error.code === 'invalid_request';
      field.showError(isMalformed ? t(`fieldError.${fieldName}`) : getErrorMessage(error));
    } else {
      showErrorToast(error);
    }
  }

  function handleSubmit(event) {
    event.preventDefault();
    const emptyField = fields.find(({ input }) => input.value === '');
    if (emptyField) {
      emptyField.showError(t(`fieldError.${emptyField.input.name}`));
      return;
    }
    const values = Object.fromEntries(new FormData(event.target));
    runWithProgress(submitButton, () => submitValues(values).catch(showError));
  }

  scheduleFocus(fields[0].input);
  return createElement(
    'form',
    { class: 'stack', onSubmit: handleSubmit },
    createElement(
      'div',
      {},
      createElement('h1', {}, title),
      createElement('p', { class: 'muted' }, description),
    ),
    fields.map(({ element }) => element),
    submitButton,
    footer,
  );
}
