import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldMessage, Icon, Text, Touchable } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { AddPhotoButton } from './AddPhotoButton';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';
import { UploadErrors } from './UploadErrors';

/**
 * Edits the photos of `uploads`, a result of `usePhotoUploads`. `hasMainPhoto` lets the member
 * choose the first photo, and `hasAllSlots` shows `limit` cells however many are filled.
 */
export function UploadGrid({
  uploads,
  limit,
  hasMainPhoto = false,
  hasAllSlots = false,
  error,
  hint,
}) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { photos } = uploads;
  const cellCount = hasAllSlots ? limit : Math.min(photos.length + 1, limit);
  const openSheet = () => setIsSheetOpen(true);

  function renderCell(index) {
    const position = index + 1;
    if (index < photos.length) {
      return (
        <PhotoTile
          photo={photos[index]}
          position={position}
          uploads={uploads}
          hasMainPhoto={hasMainPhoto}
          style={styles.tile}
        />
      );
    }
    if (index === photos.length) {
      return (
        <AddPhotoButton
          icon="image-plus-outline"
          label={t('grid.add')}
          onPress={openSheet}
          style={styles.tile}
        >
          <Text variant="small" weight="semibold" color="accent" maxFontSizeMultiplier={1.5}>
            {t('grid.count', { photoCount: photos.length, limit })}
          </Text>
        </AddPhotoButton>
      );
    }
    return (
      <Touchable
        aria-label={t('grid.emptySlot', { position })}
        onPress={openSheet}
        style={[styles.tile, styles.emptySlot]}
      >
        <Icon name="plus" color="textDisabled" />
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.grid}>
        {Array.from({ length: cellCount }, (_, index) => (
          <View key={photos[index]?.id ?? index} style={styles.cell}>
            {renderCell(index)}
          </View>
        ))}
      </View>
      <UploadErrors photos={photos} />
      <FieldMessage error={error} hint={hint} />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('grid.add')}
        selectionLimit={limit - photos.length}
        onPick={(images) => images.forEach(uploads.addImage)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { width: '100%', aspectRatio: 5 / 6 },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
}));
