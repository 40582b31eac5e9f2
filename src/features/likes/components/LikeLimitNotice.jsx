import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, useIosAnnouncement } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useIsLikeLimitReached } from '../queries';

// The notice takes its height from the deck, which does not scroll.
const MAX_TEXT_SCALE = 1.2;

/** Renders only while the member has no likes left today. */
export function LikeLimitNotice({ style }) {
  const { t } = useTranslation('likes');
  const styles = useStyles();
  const isLimitReached = useIsLikeLimitReached();
  useIosAnnouncement(isLimitReached ? t('limitNotice') : null);

  if (!isLimitReached) {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.notice, style]}>
      <Icon name="timer-sand" size={20} color="accent" />
      <Text
        variant="small"
        weight="medium"
        color="accent"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.message}
      >
        {t('limitNotice')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.accentTint,
  },
  message: { flex: 1 },
}));
