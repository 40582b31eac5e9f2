import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useIosAnnouncement } from '../basics/useIosAnnouncement';

export const OFFLINE_BAR_HEIGHT = 30;
// The largest scale at which the text fits OFFLINE_BAR_HEIGHT.
const MAX_TEXT_SCALE = 1.5;

export function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  useIosAnnouncement(t('offline'));

  return (
    <View accessible role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-off-outline" size={16} color="onFill" />
      <Text variant="small" weight="semibold" color="onFill" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t('offline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: OFFLINE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.inverse,
  },
}));
