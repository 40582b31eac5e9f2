import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { Button, FormScreen, Header, SectionTitle, showToast } from '../../../components';
import { UnsavedChangesGuard } from '../../../routes/UnsavedChangesGuard';
import { spacing } from '../../../theme';
import { usePhotoUploads } from '../../photos/usePhotoUploads';
import { BasicFields } from '../components/BasicFields';
import { GolfFields } from '../components/GolfFields';
import { PurposeFields } from '../components/PurposeFields';
import { buildFormValues } from '../formValues';
import { useProfileForm } from '../useProfileForm';
import { PhotosField } from './PhotosField';

export function ProfileEditorScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { profile } = useCurrentUser();
  const scrollRef = useRef(null);
  const uploads = usePhotoUploads({ uploadType: 'profile', initialPhotos: profile.photos });
  const { form, submitForm, isSaved } = useProfileForm(buildFormValues(profile), uploads.photos);
  const fieldProps = { control: form.control, scrollRef };

  // An effect, because the guard must render without changes before the screen can close.
  useEffect(() => {
    if (isSaved) {
      showToast(t('editor.saved'), { tone: 'success' });
      navigation.goBack();
    }
  }, [isSaved, navigation, t]);

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<Header title={t('editor.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={uploads.isUploading}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <SectionTitle title={t('editor.sections.photos')} style={styles.sectionTitle} />
      <PhotosField {...fieldProps} uploads={uploads} />
      <SectionTitle title={t('editor.sections.purposes')} style={styles.sectionTitle} />
      <PurposeFields {...fieldProps} />
      <SectionTitle title={t('editor.sections.golf')} style={styles.sectionTitle} />
      <GolfFields {...fieldProps} />
      <SectionTitle title={t('editor.sections.basics')} style={styles.sectionTitle} />
      <BasicFields {...fieldProps} verification={profile.verification} />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
