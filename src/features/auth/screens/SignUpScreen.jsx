import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../../api/useFormSubmit';
import { Button, DateField, FormScreen, Header, PageIntro } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { UnsavedChangesGuard } from '../../../routes/UnsavedChangesGuard';
import { addToDay, getToday } from '../../../utils/days';
import { ConsentField } from '../components/ConsentField';
import { EmailField, NewPasswordField } from '../components/CredentialFields';
import { useRequestCode } from '../queries';
import { signUpSchema } from '../validation';

const TEXT_FIELDS = ['email', 'password'];
const OTHER_FIELDS = ['birthDate', 'hasConsented'];
const INITIAL_PICKER_AGE = 30;
const MAX_PICKER_AGE = 100;

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: yupResolver(signUpSchema),
    defaultValues: {
      email: route.params?.email ?? '',
      password: '',
      birthDate: '',
      hasConsented: false,
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'birthDate' });
  const { submitCount } = form.formState;
  const scrollRef = useRef(null);
  const today = getToday();

  // An invalid text field receives the focus. The other fields can be invalid below the fold.
  useEffect(() => {
    const isInvalid = (name) => form.getFieldState(name).invalid;
    if (!TEXT_FIELDS.some(isInvalid) && OTHER_FIELDS.some(isInvalid)) {
      scrollRef.current?.scrollToEnd();
    }
  }, [form, submitCount]);

  const submitForm = useFormSubmit(form, async ({ email, password, birthDate }) => {
    await requestCode.mutateAsync({ email, password, birthDate });
    navigation.navigate(ROUTES.SIGN_UP_CODE);
  });

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<Header onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('common:actions.continue')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PageIntro title={t('signUp.title')} description={t('signUp.description')} />
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordField control={form.control} enterKeyHint="done" />
      <DateField
        label={t('fields.birthDate')}
        hint={t('fields.birthDateHint')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        initialDay={addToDay(today, -INITIAL_PICKER_AGE, 'year')}
        minimumDay={addToDay(today, -MAX_PICKER_AGE, 'year')}
        maximumDay={today}
      />
      <ConsentField control={form.control} />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </FormScreen>
  );
}
