import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup, useIsCompactLayout } from '../../../components';
import { radii, spacing } from '../../../theme';
import { MONTH_COUNTS } from '../offers';
import { useHeroHeight } from './PremiumHero';

export function PlansSkeleton() {
  const heroHeight = useHeroHeight();
  const isCompact = useIsCompactLayout();

  return (
    <SkeletonGroup style={styles.content}>
      {!isCompact && <Skeleton height={heroHeight} radius={radii.photo} />}
      <Skeleton width="68%" height={20} />
      <Skeleton width="56%" height={20} />
      <Skeleton width="78%" height={20} />
      {Object.keys(MONTH_COUNTS).map((plan) => (
        <Skeleton key={plan} height={74} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
