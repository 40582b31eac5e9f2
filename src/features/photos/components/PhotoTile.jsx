import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Tag } from '../../../components';
import { UploadPreview } from './UploadPreview';

/** One photo of `UploadGrid` with its actions. `position` starts at 1. */
export function PhotoTile({ photo, position, uploads, hasMainPhoto, style }) {
  const { t } = useTranslation('photos');
  const mainPhotoControl =
    position === 1 ? (
      <Tag variant="highlight" isSmall label={t('grid.main')} style={styles.mainTag} />
    ) : (
      <IconButton
        variant="overlay"
        icon="star-outline"
        label={t('grid.makeMain', { position })}
        onPress={() => uploads.moveToFront(photo)}
        style={styles.mainButton}
      />
    );

  return (
    <View style={style}>
      <UploadPreview
        photo={photo}
        thumbnailUrl={photo.thumbnailUrl}
        label={t('grid.photo', { position })}
        onRetry={uploads.retryUpload}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        variant="overlay"
        icon="close"
        label={t('grid.remove', { position })}
        onPress={() => uploads.discardPhoto(photo)}
        style={styles.removeButton}
      />
      {hasMainPhoto && photo.status === 'uploaded' && mainPhotoControl}
    </View>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: 0, right: 0 },
  mainButton: { position: 'absolute', bottom: 0, left: 0 },
  mainTag: { position: 'absolute', bottom: 6, left: 6 },
});
