import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Notice, Text } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** Tells a member who is not verified that messaging and posting need verification. */
export function VerificationPrompt({ verification, onVerify }) {
  const { t } = useTranslation('profile', { keyPrefix: `verificationPrompt.${verification}` });
  const styles = useStyles();

  if (verification === 'pending') {
    return <Notice tone="accent" icon="clock-outline" title={t('title')} message={t('message')} />;
  }
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Icon name="shield-account-outline" size={32} color="accent" />
        <View style={styles.texts}>
          <Text role="heading" variant="label">
            {t('title')}
          </Text>
          <Text variant="small">{t('message')}</Text>
        </View>
      </View>
      <Button label={t('action')} isCompact onPress={onVerify} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
