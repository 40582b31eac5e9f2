import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../../api/useFormSubmit';
import { Button, FormScreen, Header, PageIntro } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { EmailField, NewPasswordField } from '../components/CredentialFields';
import { useRequestCode } from '../queries';
import { passwordResetSchema } from '../validation';

export function PasswordResetScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: yupResolver(passwordResetSchema),
    defaultValues: { email: route.params.email, password: '' },
  });

  const submitForm = useFormSubmit(form, async (credentials) => {
    await requestCode.mutateAsync(credentials);
    navigation.navigate(ROUTES.PASSWORD_RESET_CODE);
  });

  return (
    <FormScreen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('code.send')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PageIntro title={t('passwordReset.title')} description={t('passwordReset.description')} />
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordField
        control={form.control}
        label={t('fields.newPassword')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
