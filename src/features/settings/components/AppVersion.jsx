import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo, Text } from '../../../components';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../theme';

export function AppVersion() {
  const { t } = useTranslation('settings');
  const { version } = usePlatform().config;

  return (
    <View style={styles.version}>
      <Logo />
      <Text variant="caption" color="textMuted">
        {t('version', { version })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.sm },
});
