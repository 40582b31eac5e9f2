import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components';
import { addToDay, getLastPlannableDay, getToday } from '../../../utils/days';
import { SharedDayPicker } from './SharedDayPicker';
import { TimeField } from './TimeField';

const MORNING_TEE_TIME = '08:00';
const AFTERNOON_TEE_TIME = '13:00';

/** The `day` and `teeTime` fields of an invitation. */
export function ScheduleFields({ control, sharedDays }) {
  const { t } = useTranslation('rounds', { keyPrefix: 'invitation' });
  const day = useController({ control, name: 'day' });
  const teeTime = useController({ control, name: 'teeTime' });
  const today = getToday();
  const sharedSlot = sharedDays.find((sharedDay) => sharedDay.day === day.field.value)?.slot;
  const hasSharedDays = sharedDays.length > 0;

  return (
    <>
      {hasSharedDays && (
        <SharedDayPicker
          sharedDays={sharedDays}
          value={day.field.value}
          onChange={day.field.onChange}
        />
      )}
      <DateField
        label={t('day')}
        placeholder={t(hasSharedDays ? 'otherDayPlaceholder' : 'dayPlaceholder')}
        value={day.field.value}
        onChange={day.field.onChange}
        error={day.fieldState.error?.message}
        initialDay={addToDay(today, 1, 'day')}
        minimumDay={today}
        maximumDay={getLastPlannableDay()}
      />
      <TimeField
        label={t('teeTime')}
        placeholder={t('teeTimePlaceholder')}
        value={teeTime.field.value}
        onChange={teeTime.field.onChange}
        error={teeTime.fieldState.error?.message}
        initialTime={sharedSlot === 'pm' ? AFTERNOON_TEE_TIME : MORNING_TEE_TIME}
      />
    </>
  );
}
