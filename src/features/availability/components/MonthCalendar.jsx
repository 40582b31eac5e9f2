import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { formatDay } from '../../../i18n';
import { sizes, spacing } from '../../../theme';
import { addToDay, getToday, PLANNING_MONTH_COUNT } from '../../../utils/days';
import { buildMonthWeeks, DAYS_PER_WEEK, isSameMonth } from '../calendarDays';

/** A grid of one month, from the current one to the last in which a day can be marked. */
export function MonthCalendar({ renderDay }) {
  const { t } = useTranslation('availability');
  const [monthOffset, setMonthOffset] = useState(0);
  const dayInMonth = addToDay(getToday(), monthOffset, 'month');
  const weeks = buildMonthWeeks(dayInMonth);

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" aria-live="polite" variant="title" style={styles.fill}>
          {formatDay(dayInMonth, 'month')}
        </Text>
        <MonthButton
          icon="chevron-left"
          label={t('previousMonth')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <MonthButton
          icon="chevron-right"
          label={t('nextMonth')}
          isDisabled={monthOffset === PLANNING_MONTH_COUNT}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View style={styles.grid}>
        <WeekdayRow week={weeks[0]} />
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) => (
              <View key={day} style={styles.fill}>
                {isSameMonth(day, dayInMonth) && renderDay(day)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function MonthButton(props) {
  return (
    <IconButton variant="plain" color={props.isDisabled ? 'textMuted' : 'accent'} {...props} />
  );
}

function WeekdayRow({ week }) {
  return (
    <View aria-hidden style={[styles.week, styles.weekdays]}>
      {week.map((day) => (
        <Text
          key={day}
          variant="caption"
          weight="semibold"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.fill}
        >
          {formatDay(day, 'weekday')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  // On a narrow screen the grid extends into the gutters, to keep each day a full touch target.
  grid: { width: '100%', minWidth: DAYS_PER_WEEK * sizes.touchTarget, alignSelf: 'center' },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: spacing.xs },
  fill: { flex: 1 },
});
