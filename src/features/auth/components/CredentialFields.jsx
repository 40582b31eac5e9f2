import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';
import { PASSWORD_LENGTH } from '../validation';

export function EmailField(props) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field of this content type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      name="password"
      label={t('fields.password')}
      isPassword
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const { t } = useTranslation('auth');

  return (
    <PasswordField
      autoComplete="new-password"
      hint={t('fields.passwordHint', PASSWORD_LENGTH)}
      {...props}
    />
  );
}
