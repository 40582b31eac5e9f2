import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Sheet, Text, useIsCompactLayout } from '../../../components';
import { createThemedStyles, radii, spacing, tones, useTheme } from '../../../theme';
import { useBlockMember } from '../queries';
import { BlockEffects } from './BlockEffects';

const OUTCOMES = {
  sent: { icon: 'shield-check-outline', tone: 'accent' },
  duplicate: { icon: 'clock-outline', tone: 'warning' },
};

/** Shows the `outcome` of a report, and offers to block its `target`. */
export function ReportOutcomeSheet({ outcome, target, onClose, onBlocked }) {
  const { t } = useTranslation('safety');
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const block = useBlockMember({ onClose, onBlocked });
  const { icon, tone } = OUTCOMES[outcome];
  const { nickname } = target;
  const title = t(`report.outcomes.${outcome}.title`);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      label={title}
      footer={<Button variant="tinted" label={t('common:actions.done')} onPress={onClose} />}
    >
      <View style={styles.summary}>
        {!isCompact && (
          <View style={[styles.badge, { backgroundColor: colors[tones[tone].background] }]}>
            <Icon name={icon} size={32} color={tones[tone].foreground} />
          </View>
        )}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant={isCompact ? 'small' : 'body'} color="textMuted" align="center">
          {t(`report.outcomes.${outcome}.message`, { nickname })}
        </Text>
      </View>
      <View style={styles.offer}>
        <Text role="heading" variant="label" weight="bold">
          {t('report.blockOffer', { nickname })}
        </Text>
        <BlockEffects />
        <Button
          variant="danger"
          isCompact
          label={t('block.confirm')}
          isLoading={block.isPending}
          onPress={() => block.mutate(target)}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: spacing.sm },
  badge: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.pill },
  offer: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
