import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { useIsCompactLayout } from '../layout/useIsCompactLayout';

export function GolfStatistics({ profile }) {
  const { t } = useTranslation('golf');
  const styles = useStyles();
  const valueVariant = useIsCompactLayout() ? 'label' : 'heading';
  const statistics = [
    { label: t('statistics.level'), value: t(`skillLevels.${profile.skillLevel}`) },
    { label: t('statistics.averageScore'), value: profile.averageScore ?? t('statistics.noScore') },
    {
      label: t('statistics.playing'),
      value: t('statistics.years', { count: profile.yearsPlaying }),
    },
  ];

  return (
    <View style={styles.strip}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible style={styles.statistic}>
          <Text variant={valueVariant} weight="bold">
            {value}
          </Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  statistic: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
}));
