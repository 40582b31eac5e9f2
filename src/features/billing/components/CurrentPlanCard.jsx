import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Gradient, Icon, Tag, Text } from '../../../components';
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
    <View aria-live="polite">
      <View style={styles.header}>
        <Gradient />
        <View style={styles.planName}>
          <Icon name="crown" color="onFill" />
          <Text role="heading" variant="subtitle" color="onFill" style={styles.title}>
            {t('planName', { monthCount: MONTH_COUNTS[plan] })}
          </Text>
        </View>
        <Tag isSmall variant={STATE_TONES[state]} label={t(`states.${state}.label`)} />
      </View>
      <View style={styles.details}>
        <View style={styles.explanation}>
          <Text variant="label">{t(`states.${state}.title`, { day })}</Text>
          <Text variant="small" color="textMuted">
            {t(`states.${state}.message`)}
          </Text>
        </View>
        {managementUrl !== null && (
          <Button
            isCompact
            variant="tinted"
            icon="open-in-new"
            label={t('manage.action')}
            onPress={() => openExternalUrl(managementUrl, t('manage.failure'))}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gutter,
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    overflow: 'hidden',
  },
  planName: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  details: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radii.photo,
    borderBottomRightRadius: radii.photo,
    borderColor: colors.border,
  },
  explanation: { gap: 2 },
}));
