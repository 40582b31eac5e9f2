import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Icon, Photo, ProgressBar, Text, Touchable } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

// With these statuses the server refuses the file itself, so a retry cannot succeed.
const REFUSED_FILE_STATUSES = [413, 422];

function FailureOverlay({ error, label, onRetry }) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const overlayStyle = [StyleSheet.absoluteFill, styles.failure];

  if (REFUSED_FILE_STATUSES.includes(error.status)) {
    return (
      <View accessible role="img" aria-label={t('upload.refused', { label })} style={overlayStyle}>
        <Icon name="alert-circle-outline" size={28} color="onFill" />
      </View>
    );
  }
  return (
    <Touchable aria-label={t('upload.retry', { label })} onPress={onRetry} style={overlayStyle}>
      <Icon name="refresh" size={28} color="onFill" />
      <Text variant="small" weight="bold" color="onFill" maxFontSizeMultiplier={1.5}>
        {t('common:actions.retry')}
      </Text>
    </Touchable>
  );
}

/**
 * Shows `photo` with the progress or failure of its upload. `thumbnailUrl` goes through the disk
 * cache; the picked file does not.
 */
export function UploadPreview({ photo, thumbnailUrl, label, resizeMode, onRetry, style }) {
  const { t } = useTranslation('photos');
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      {photo.status !== 'failed' && (
        <Photo url={thumbnailUrl} label={label} style={StyleSheet.absoluteFill} />
      )}
      {photo.image && (
        <Image
          aria-hidden
          source={{ uri: photo.image.uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photo.status === 'uploading' && (
        <ProgressBar
          progress={photo.progress}
          label={t('upload.progress', { label })}
          style={styles.progress}
        />
      )}
      {photo.status === 'failed' && (
        <FailureOverlay error={photo.error} label={label} onRetry={() => onRetry(photo)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radii.field, overflow: 'hidden' },
  progress: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.field,
    borderColor: colors.danger,
    backgroundColor: colors.photoOverlay,
  },
}));
