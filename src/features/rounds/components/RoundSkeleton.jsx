import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components';
import { radii, sizes, spacing } from '../../../theme';

/** As high as an open invitation, so that the conversation does not move when one loads. */
export function RoundSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.heading}>
        <Skeleton width={52} height={58} radius={radii.tile} />
        <View style={styles.titles}>
          <Skeleton width="45%" height={10} />
          <Skeleton width="90%" height={16} />
          <Skeleton width="70%" height={12} />
        </View>
      </View>
      <View style={styles.details}>
        <Skeleton width="35%" height={12} />
        <Skeleton width="65%" height={12} />
        <Skeleton width="55%" height={12} />
      </View>
      <Skeleton height={sizes.touchTarget} radius={radii.pill} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, justifyContent: 'space-around' },
  details: { height: 68, justifyContent: 'space-around' },
});
