import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormSubmit } from '../../../api/useFormSubmit';
import {
  Button,
  FormScreen,
  Header,
  Notice,
  PageIntro,
  SegmentedControl,
  showErrorToast,
} from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { ROUTES } from '../../../routes/names';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { SuspensionNotice } from '../components/SuspensionNotice';
import { TextLink } from '../components/TextLink';
import { useRequestCode, useSignIn } from '../queries';
import { codeSignInSchema, passwordSignInSchema } from '../validation';

const METHODS = ['password', 'code'];

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const existingEmail = route.params?.existingEmail;
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const [method, setMethod] = useState('password');
  const usesPassword = method === 'password';
  const form = useForm({
    resolver: yupResolver(usesPassword ? passwordSignInSchema : codeSignInSchema),
    defaultValues: { email: existingEmail ?? '', password: '' },
  });

  async function submitCredentials({ email, password }) {
    if (usesPassword) {
      await signIn.mutateAsync({ email, password });
    } else {
      await requestCode.mutateAsync({ email });
      navigation.navigate(ROUTES.SIGN_IN_CODE);
    }
  }

  function showError(error, toastOptions) {
    if (error.code === 'invalid_credentials' || error.code === 'second_factor_required') {
      form.setError('password', { message: getErrorMessage(error) });
    } else if (error.code !== 'account_suspended') {
      showErrorToast(error, toastOptions);
    }
  }

  const submitForm = useFormSubmit(form, submitCredentials, showError);

  return (
    <FormScreen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button
          label={usesPassword ? t('signIn.action') : t('code.send')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PageIntro title={t('signIn.title')} description={t('signIn.description')} />
      {existingEmail && (
        <Notice
          tone="accent"
          icon="account-check-outline"
          title={t('errors.email_taken')}
          message={t('notices.existingAccount')}
        />
      )}
      {signIn.error?.code === 'account_suspended' && <SuspensionNotice />}
      <SegmentedControl
        label={t('signIn.method')}
        options={METHODS.map((value) => ({ value, label: t(`signIn.methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      <EmailField
        control={form.control}
        hint={usesPassword ? undefined : t('signIn.codeHint')}
        onSubmitEditing={usesPassword ? () => form.setFocus('password') : submitForm}
      />
      {usesPassword && (
        <View>
          <PasswordField control={form.control} enterKeyHint="done" onSubmitEditing={submitForm} />
          <TextLink
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate(ROUTES.PASSWORD_RESET, { email: form.getValues('email') })
            }
            style={styles.resetLink}
          />
        </View>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end' },
});
