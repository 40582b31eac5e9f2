import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconTile, Tag, Text } from '../../../components';
import { formatDay } from '../../../i18n';
import { openExternalUrl } from '../../../routes/externalUrls';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { getJapanDay } from '../../../utils/days';
import { MONTH_COUNTS } from '../offers';
import { getDisplayState } from '../subscription';

const STATE_TONES = {
  active: 'success',
  renewing: 'neutral',
  canceled_active: 'warning',
  past_due: 'danger',
};

export function CurrentPlanCard({ subscription }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const { plan, currentPeriodEnd, managementUrl } = subscription;
  const state = getDisplayState(subscription);
  const day = formatDay(getJapanDay(currentPeriodEnd), 'long');

  return (
    <View aria-live="polite" style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="crown-outline" />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t('planName', { monthCount: MONTH_COUNTS[plan] })}
          </Text>
          <Tag isSmall variant={STATE_TONES[state]} label={t(`states.${state}.label`)} />
        </View>
      </View>
      <View style={styles.explanation}>
        <Text variant="label">{t(`states.${state}.title`, { day })}</Text>
        <Text variant="small" color="textMuted">
          {t(`states.${state}.message`)}
        </Text>
      </View>
      {managementUrl !== null && (
        <Button
          isCompact
          variant={state === 'past_due' ? 'primary' : 'tinted'}
          icon="open-in-new"
          label={t('manage.action')}
          onPress={() => openExternalUrl(managementUrl, t('manage.failure'))}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  explanation: { gap: 2 },
}));
