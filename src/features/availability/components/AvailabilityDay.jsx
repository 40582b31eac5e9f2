import { useTranslation } from 'react-i18next';

import { formatDay, formatList } from '../../../i18n';
import { usePlatform } from '../../../platform';
import { getLastPlannableDay, getToday } from '../../../utils/days';
import { isPublicHoliday } from '../calendarDays';
import { useSlotToggle } from '../queries';
import { DayTile } from './DayTile';

/** A day that is marked with `slot`, if any. A press toggles `selectedSlot` on it. */
export function AvailabilityDay({ day, slot, selectedSlot }) {
  const { t } = useTranslation('availability');
  const { haptics } = usePlatform();
  const toggleSlot = useSlotToggle(day);
  const isDisabled = day < getToday() || day > getLastPlannableDay();
  const holidayLabel = !isDisabled && isPublicHoliday(day) ? t('holiday') : null;
  const labels = [formatDay(day, 'full'), holidayLabel, slot && t(`golf:slots.${slot}`)];
  const unmarkedVariant = holidayLabel ? 'holiday' : 'unmarked';

  function handlePress() {
    haptics.triggerFeedback('selection');
    toggleSlot(selectedSlot);
  }

  return (
    <DayTile
      role="checkbox"
      aria-checked={Boolean(slot)}
      aria-label={formatList(labels.filter(Boolean))}
      day={day}
      variant={isDisabled ? 'disabled' : (slot ?? unmarkedVariant)}
      caption={slot ? t(`golf:shortSlots.${slot}`) : holidayLabel}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}
