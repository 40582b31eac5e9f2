import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '../../../components';
import { spacing } from '../../../theme';

export function RetentionNote() {
  const { t } = useTranslation('verification');

  return (
    <View style={styles.note}>
      <IconTile icon="shield-lock-outline" tone="success" />
      <Text variant="small" color="textMuted" style={styles.text}>
        {t('retention')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
