import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components';
import { radii, sizes, spacing } from '../../../theme';
import { getToday } from '../../../utils/days';
import { buildMonthWeeks } from '../calendarDays';

export function CalendarSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="45%" height={28} style={styles.title} />
      {buildMonthWeeks(getToday()).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) => (
            <Skeleton key={day} radius={radii.tile} style={styles.day} />
          ))}
        </View>
      ))}
      <Skeleton height={sizes.headerButton} radius={radii.field} style={styles.slots} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  title: { marginTop: spacing.sm, marginBottom: spacing.xl },
  week: { flexDirection: 'row', gap: spacing.sm },
  day: { flex: 1, aspectRatio: 1 },
  slots: { marginTop: spacing.xl },
});
