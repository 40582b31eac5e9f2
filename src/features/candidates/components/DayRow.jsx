import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, Icon, Text, Touchable } from '../../../components';
import { formatDay } from '../../../i18n';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

/** Narrows the deck to one of the member's own `days`, or prompts for days when there are none. */
export function DayRow({ days, isLoaded, selectedDay, onSelectDay, onOpenCalendar }) {
  const { t } = useTranslation('candidates');
  const styles = useStyles();

  if (isLoaded && days.length === 0) {
    return (
      <Touchable aria-label={t('days.prompt')} onPress={onOpenCalendar} style={styles.prompt}>
        <Icon name="calendar-plus-outline" size={20} color="success" />
        <Text
          variant="small"
          weight="semibold"
          color="success"
          maxFontSizeMultiplier={1.4}
          style={styles.promptText}
        >
          {t('days.prompt')}
        </Text>
        <Icon name="chevron-right" size={20} color="success" />
      </Touchable>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.chips, styles.scrollContent]}
    >
      <View role="radiogroup" aria-label={t('days.label')} style={styles.chips}>
        <Chip label={t('days.any')} isSelected={!selectedDay} onPress={() => onSelectDay(null)} />
        {days.map((day) => (
          <Chip
            key={day}
            label={formatDay(day, 'short')}
            aria-label={formatDay(day, 'full')}
            isSelected={day === selectedDay}
            onPress={() => onSelectDay(day)}
          />
        ))}
      </View>
      <Chip role="button" icon="plus" label={t('days.add')} onPress={onOpenCalendar} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { paddingHorizontal: spacing.gutter },
  chips: { flexDirection: 'row', gap: spacing.sm },
  prompt: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.successTint,
  },
  promptText: { flex: 1 },
}));
