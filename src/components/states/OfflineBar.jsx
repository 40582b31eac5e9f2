import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export const OFFLINE_BAR_HEIGHT = 30;

export function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-off-outline" size={16} color="onFill" />
      <Text variant="small" weight="semibold" color="onFill">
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
