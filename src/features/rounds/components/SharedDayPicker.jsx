import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { formatDay, formatList } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../theme';

// Two rows, so that the rest of the form stays in view.
const MAX_DAY_COUNT = 10;

export function SharedDayPicker({ sharedDays, value, onChange }) {
  const { t } = useTranslation('rounds');
  const styles = useStyles();

  return (
    <View style={styles.picker}>
      <Text aria-hidden variant="small" weight="semibold">
        {t('invitation.sharedDays')}
      </Text>
      <View role="radiogroup" aria-label={t('invitation.sharedDays')} style={styles.days}>
        {sharedDays.slice(0, MAX_DAY_COUNT).map(({ day, slot }) => (
          <DayOption
            key={day}
            day={day}
            slot={slot}
            isSelected={day === value}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </View>
  );
}

function DayOption({ day, slot, isSelected, onPress }) {
  const { t } = useTranslation('golf');
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'success';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatList([formatDay(day, 'full'), t(`slots.${slot}`)])}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text variant="caption" weight="semibold" color={color}>
        {formatDay(day, 'weekday')}
      </Text>
      <Text variant="heading" color={color}>
        {formatDay(day, 'dayOfMonth')}
      </Text>
      <Text variant="caption" color={color}>
        {t(`shortSlots.${slot}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: spacing.sm },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minWidth: 62,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.successTint,
  },
  selectedOption: { backgroundColor: colors.successFill },
}));
