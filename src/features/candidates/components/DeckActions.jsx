import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, IconButton, useIsCompactLayout } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

export function DeckActions({ onAction, onUndo, onOpenProfile }) {
  const { t } = useTranslation('candidates');
  const styles = useStyles();
  const isCompact = useIsCompactLayout();

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <IconButton
        variant="plain"
        icon="undo-variant"
        label={t('undoSkip')}
        isDisabled={!onUndo}
        onPress={onUndo}
        style={styles.secondary}
      />
      <ActionButton
        action="skip"
        onPress={() => onAction('skip')}
        style={isCompact && styles.compactSkip}
      />
      <ActionButton
        action="like"
        onPress={() => onAction('like')}
        style={isCompact && styles.compactLike}
      />
      <IconButton
        variant="plain"
        icon="account-details-outline"
        label={t('viewProfile')}
        onPress={onOpenProfile}
        style={styles.secondary}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: 14,
  },
  compactRow: { paddingVertical: spacing.sm },
  compactSkip: { width: 52, height: 52 },
  compactLike: { width: 60, height: 60 },
  secondary: { borderRadius: radii.pill, backgroundColor: colors.surface },
}));
