import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, Text } from '../../../components';
import { formatDay, formatList } from '../../../i18n';
import { spacing } from '../../../theme';
import { SLOTS } from '../../../utils/golf';
import { AvailabilityDay } from './AvailabilityDay';
import { DayTile } from './DayTile';
import { MonthCalendar } from './MonthCalendar';

/** The month grid and the slot selector. A day that has one of `rounds` opens it instead. */
export function AvailabilityEditor({ availability, rounds, onRoundPress }) {
  const { t } = useTranslation('availability');
  const [selectedSlot, setSelectedSlot] = useState('full');

  function renderDay(day) {
    const isOnDay = (item) => item.day === day;
    const round = rounds.find(isOnDay);

    return round ? (
      <DayTile
        aria-label={formatList([formatDay(day, 'full'), t('round')])}
        day={day}
        variant="round"
        caption={t('round')}
        onPress={() => onRoundPress(round.id)}
      />
    ) : (
      <AvailabilityDay
        day={day}
        slot={availability.find(isOnDay)?.slot}
        selectedSlot={selectedSlot}
      />
    );
  }

  return (
    <View style={styles.editor}>
      <MonthCalendar renderDay={renderDay} />
      <Text aria-hidden variant="small" color="textMuted">
        {t('slotPrompt')}
      </Text>
      <SegmentedControl
        tone="success"
        label={t('slotPrompt')}
        options={SLOTS.map((slot) => ({ value: slot, label: t(`golf:slots.${slot}`) }))}
        value={selectedSlot}
        onChange={setSelectedSlot}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
});
