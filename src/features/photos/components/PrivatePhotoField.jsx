import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, SectionTitle, Text } from '../../../components';
import { radii, sizes, spacing } from '../../../theme';
import { AddPhotoButton } from './AddPhotoButton';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { UploadErrors } from './UploadErrors';
import { UploadPreview } from './UploadPreview';

/**
 * Edits the single photo of `uploads`, such as an ID image. The preview shows the whole picked
 * file and never loads the server's copy, so that nothing enters the image cache.
 */
export function PrivatePhotoField({ uploads, title, guide, icon, addLabel, hint, cameraType }) {
  const { t } = useTranslation('photos');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [photo] = uploads.photos;
  const openSheet = () => setIsSheetOpen(true);

  function replacePhoto([image]) {
    uploads.photos.forEach(uploads.discardPhoto);
    uploads.addImage(image);
  }

  return (
    <View role="group" aria-label={title} style={styles.field}>
      <SectionTitle
        title={title}
        right={photo && <Button variant="text" label={t('retake')} onPress={openSheet} />}
        style={styles.title}
      />
      {guide}
      {photo ? (
        <UploadPreview
          photo={photo}
          label={title}
          resizeMode="contain"
          onRetry={uploads.retryUpload}
          style={styles.preview}
        />
      ) : (
        <AddPhotoButton icon={icon} label={addLabel} onPress={openSheet} style={styles.addButton}>
          <Text variant="label" color="accent" align="center">
            {addLabel}
          </Text>
          <Text variant="small" color="textMuted" align="center">
            {hint}
          </Text>
        </AddPhotoButton>
      )}
      <UploadErrors photos={uploads.photos} />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={addLabel}
        description={hint}
        cameraType={cameraType}
        onPick={replacePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The title row is as high as its button; the negative margins absorb that extra height.
  field: { gap: spacing.sm, marginTop: -spacing.sm },
  title: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  preview: { width: '100%', aspectRatio: 3 / 2 },
  addButton: { padding: spacing.lg, borderRadius: radii.card },
});
