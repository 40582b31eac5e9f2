import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { Button, FormScreen, PageIntro } from '../../../components';
import { useDraftPersistence } from '../../../store/useDraftPersistence';
import { useSignOut } from '../../auth/queries';
import { usePhotoUploads } from '../../photos/usePhotoUploads';
import { AccountDeletionSheet } from '../../settings/components/AccountDeletionSheet';
import { BasicFields } from '../components/BasicFields';
import { GolfFields } from '../components/GolfFields';
import { PurposeFields } from '../components/PurposeFields';
import { SetupHeader } from '../components/SetupHeader';
import { buildFormValues } from '../formValues';
import { useSetupDraftStore } from '../store';
import { useProfileForm } from '../useProfileForm';
import { useSetupSteps } from '../useSetupSteps';
import { PhotosField } from './PhotosField';

export function ProfileSetupScreen() {
  const { t } = useTranslation('profile');
  const { signupBirthDate } = useCurrentUser();
  const signOut = useSignOut();
  const scrollRef = useRef(null);
  const [isDeletionSheetOpen, setIsDeletionSheetOpen] = useState(false);
  const [initialDraft] = useState(useSetupDraftStore.getState);
  const uploads = usePhotoUploads({ uploadType: 'profile', initialPhotos: initialDraft.photos });
  const { form, submitForm } = useProfileForm(
    initialDraft.values ?? buildFormValues({ birthDate: signupBirthDate }),
    uploads.photos,
  );
  const { stepName, stepIndex, stepCount, openNextStep, openPreviousStep } = useSetupSteps(
    form,
    scrollRef,
  );
  const fieldProps = { control: form.control, scrollRef };

  useDraftPersistence(useSetupDraftStore, form, uploads.photos);

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <SetupHeader
          stepIndex={stepIndex}
          stepCount={stepCount}
          onBack={openPreviousStep}
          onSignOut={() => signOut.mutate()}
          onDeleteAccount={() => setIsDeletionSheetOpen(true)}
        />
      }
      footer={
        stepIndex < stepCount - 1 ? (
          <Button label={t('common:actions.continue')} onPress={openNextStep} />
        ) : (
          <Button
            label={t('setup.submit')}
            isDisabled={uploads.isUploading}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      <PageIntro
        title={t(`setup.steps.${stepName}.title`)}
        description={t(`setup.steps.${stepName}.description`)}
      />
      {stepName === 'basics' && <BasicFields {...fieldProps} />}
      {stepName === 'golf' && <GolfFields {...fieldProps} />}
      {stepName === 'purposes' && <PurposeFields {...fieldProps} />}
      {stepName === 'photos' && <PhotosField {...fieldProps} uploads={uploads} />}
      <AccountDeletionSheet
        isOpen={isDeletionSheetOpen}
        onClose={() => setIsDeletionSheetOpen(false)}
      />
    </FormScreen>
  );
}
