import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../../api/useFormSubmit';
import { Button, ListRow, Screen, showErrorToast, Text } from '../../../components';
import { formatDay, formatDetails } from '../../../i18n';
import { UnsavedChangesGuard } from '../../../routes/UnsavedChangesGuard';
import { PrivatePhotoField } from '../../photos/components/PrivatePhotoField';
import { usePhotoUploads } from '../../photos/usePhotoUploads';
import { DocumentGuide } from '../components/DocumentGuide';
import { RejectionNotice } from '../components/RejectionNotice';
import { RetentionNote } from '../components/RetentionNote';
import { useSubmitVerification } from '../queries';

/** The Verification screen before the first submission and after a rejection. It keeps no draft. */
export function SubmissionForm({ header, status, profile, onEditProfile }) {
  const { t } = useTranslation('verification');
  const documentUploads = usePhotoUploads({ uploadType: 'document' });
  const selfieUploads = usePhotoUploads({ uploadType: 'selfie' });
  const submission = useSubmitVerification();
  const [documentPhoto] = documentUploads.photos;
  const [selfiePhoto] = selfieUploads.photos;
  const isRejected = status.state === 'rejected';
  const isComplete = documentUploads.isComplete && selfieUploads.isComplete;
  // The form registers no field, because the uploads hold its values.
  const submitForm = useFormSubmit(
    useForm(),
    () => submission.mutateAsync({ docKey: documentPhoto.key, selfieKey: selfiePhoto.key }),
    showErrorToast,
    { isRetryEnabled: isComplete },
  );

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <Button
          label={isRejected ? t('rejected.submit') : t('submit')}
          isDisabled={!isComplete}
          isLoading={submission.isPending}
          onPress={submitForm}
        />
      }
    >
      {isRejected ? (
        <RejectionNotice reason={status.reason} onEditProfile={onEditProfile} />
      ) : (
        <Text color="textMuted">{t('introduction')}</Text>
      )}
      <PrivatePhotoField
        uploads={documentUploads}
        title={t('document.title')}
        guide={<DocumentGuide />}
        icon="card-account-details-outline"
        addLabel={t('document.add')}
        hint={t('document.hint')}
      />
      <PrivatePhotoField
        uploads={selfieUploads}
        title={t('selfie.title')}
        icon="camera-outline"
        addLabel={t('selfie.add')}
        hint={t('selfie.hint')}
        cameraType="front"
      />
      <RetentionNote />
      <ListRow
        icon="account-check-outline"
        title={formatDetails([
          t(`golf:genders.${profile.gender}`),
          formatDay(profile.birthDate, 'long'),
        ])}
        description={t('identityHint')}
        onPress={onEditProfile}
      />
      <UnsavedChangesGuard hasChanges={Boolean(documentPhoto || selfiePhoto)} />
    </Screen>
  );
}
