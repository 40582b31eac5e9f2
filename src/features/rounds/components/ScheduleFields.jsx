import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SelectField } from '../../../components';
import { formatDay } from '../../../i18n';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../theme';
import { addToDay, getLastPlannableDay, getToday } from '../../../utils/days';
import { formatTeeTime } from '../formatters';
import { SharedDayPicker } from './SharedDayPicker';

const MORNING_TEE_TIME = '08:00';
const AFTERNOON_TEE_TIME = '13:00';

// The fields share a row when both fit at these widths, which scale with the text size.
const DAY_FIELD_WIDTH = 170;
const TIME_FIELD_WIDTH = 130;

/** The `day` and `teeTime` fields of an invitation. */
export function ScheduleFields({ control, sharedDays }) {
  const { t, i18n } = useTranslation('rounds', { keyPrefix: 'invitation' });
  const { DateTimePicker } = usePlatform();
  const { fontScale } = useWindowDimensions();
  const { field: day, fieldState: dayState } = useController({
    control,
    name: 'day',
    // Another day also clears the server's error that `teeTime` has passed.
    rules: { deps: 'teeTime' },
  });
  const { field: teeTime, fieldState: teeTimeState } = useController({ control, name: 'teeTime' });
  const [pickerMode, setPickerMode] = useState(null);
  const hasSharedDays = sharedDays.length > 0;
  const sharedSlot = sharedDays.find((sharedDay) => sharedDay.day === day.value)?.slot;
  const pickerProps = { language: i18n.language, onClose: () => setPickerMode(null) };

  function togglePicker(mode) {
    setPickerMode(mode === pickerMode ? null : mode);
  }

  return (
    <>
      {hasSharedDays && (
        <SharedDayPicker sharedDays={sharedDays} value={day.value} onChange={day.onChange} />
      )}
      <View style={styles.row}>
        <SelectField
          label={t('day')}
          placeholder={t(hasSharedDays ? 'otherDayPlaceholder' : 'pickerPlaceholder')}
          icon="calendar-month-outline"
          value={day.value && formatDay(day.value)}
          error={dayState.error?.message}
          isExpanded={pickerMode === 'date'}
          onPress={() => togglePicker('date')}
          style={[styles.field, { flexBasis: DAY_FIELD_WIDTH * fontScale }]}
        />
        <SelectField
          label={t('teeTime')}
          placeholder={t('pickerPlaceholder')}
          icon="clock-outline"
          value={formatTeeTime(teeTime.value)}
          error={teeTimeState.error?.message}
          isExpanded={pickerMode === 'time'}
          onPress={() => togglePicker('time')}
          style={[styles.field, { flexBasis: TIME_FIELD_WIDTH * fontScale }]}
        />
      </View>
      {pickerMode === 'date' && (
        <DateTimePicker
          mode="date"
          accessibilityLabel={t('day')}
          value={day.value || addToDay(getToday(), 1, 'day')}
          minimumDate={getToday()}
          maximumDate={getLastPlannableDay()}
          onChange={day.onChange}
          {...pickerProps}
        />
      )}
      {pickerMode === 'time' && (
        <DateTimePicker
          mode="time"
          accessibilityLabel={t('teeTime')}
          value={teeTime.value || (sharedSlot === 'pm' ? AFTERNOON_TEE_TIME : MORNING_TEE_TIME)}
          onChange={teeTime.onChange}
          {...pickerProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  field: { flexGrow: 1, flexShrink: 1 },
});
