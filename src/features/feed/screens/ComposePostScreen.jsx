import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../../api/useFormSubmit';
import {
  Button,
  FormScreen,
  FormTextField,
  Header,
  IconButton,
  showErrorToast,
  showToast,
} from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { UnsavedChangesGuard } from '../../../routes/UnsavedChangesGuard';
import { useDraftPersistence } from '../../../store/useDraftPersistence';
import { getTextLength } from '../../../utils/text';
import { UploadGrid } from '../../photos/components/UploadGrid';
import { usePhotoUploads } from '../../photos/usePhotoUploads';
import { useCreatePost } from '../queries';
import { clearPostDraft, usePostDraftStore } from '../store';
import { MAX_CAPTION_LENGTH, captionSchema } from '../validation';

const MAX_IMAGE_COUNT = 4;

function isImageError(error) {
  return Boolean(error?.fields?.imageKeys);
}

function showSubmitError(error, toastOptions) {
  if (!isImageError(error)) {
    showErrorToast(error, toastOptions);
  }
}

/** Describes the server's refusal of the submitted images while one of them is in `imageKeys`. */
function getImageErrorMessage({ error, variables }, imageKeys) {
  const hasRefusedImage =
    isImageError(error) && variables.imageKeys.some((key) => imageKeys.includes(key));
  return hasRefusedImage ? getErrorMessage(error) : undefined;
}

export function ComposePostScreen({ navigation }) {
  const { t } = useTranslation('feed');
  const draft = usePostDraftStore.getState();
  const form = useForm({ defaultValues: draft.values, resolver: yupResolver(captionSchema) });
  const uploads = usePhotoUploads({ uploadType: 'post', initialPhotos: draft.photos });
  const caption = useWatch({ control: form.control, name: 'caption' });
  const imageKeys = uploads.photos.map(({ key }) => key);
  const creation = useCreatePost();
  const isPublished = creation.isSuccess;
  const submitForm = useFormSubmit(
    form,
    (values) => creation.mutateAsync({ ...values, imageKeys }),
    showSubmitError,
    { isRetryEnabled: uploads.isComplete },
  );
  const hasContent = uploads.photos.length > 0 || getTextLength(caption) > 0;

  useDraftPersistence(usePostDraftStore, form, uploads.photos);

  // An effect, because the guard must render without changes before the screen can close.
  useEffect(() => {
    if (isPublished) {
      showToast(t('compose.success'), { tone: 'success' });
      navigation.goBack();
    }
  }, [isPublished, navigation, t]);

  const closeButton = (
    <IconButton
      icon="close"
      label={t('common:actions.close')}
      onPress={() => navigation.goBack()}
    />
  );
  const publishButton = (
    <Button
      isCompact
      label={t('compose.action')}
      isDisabled={!uploads.isComplete}
      isLoading={form.formState.isSubmitting}
      onPress={submitForm}
    />
  );

  return (
    <FormScreen
      header={<Header title={t('compose.title')} left={closeButton} right={publishButton} />}
    >
      <UploadGrid
        uploads={uploads}
        limit={MAX_IMAGE_COUNT}
        error={getImageErrorMessage(creation, imageKeys)}
        hint={t('compose.photosHint', { limit: MAX_IMAGE_COUNT })}
      />
      <FormTextField
        multiline
        control={form.control}
        name="caption"
        label={t('compose.caption')}
        placeholder={t('compose.captionPlaceholder')}
        hint={t('compose.captionHint')}
        characterLimit={MAX_CAPTION_LENGTH}
      />
      <UnsavedChangesGuard hasChanges={hasContent && !isPublished} onDiscard={clearPostDraft} />
    </FormScreen>
  );
}
