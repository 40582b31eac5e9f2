import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components';
import { radii, spacing } from '../../../theme';

export function PostListSkeleton() {
  return (
    <SkeletonGroup style={styles.post}>
      <View style={styles.author}>
        <Skeleton width={44} height={44} radius={radii.pill} />
        <Skeleton width={140} height={16} />
      </View>
      <View style={styles.photo}>
        <Skeleton height="100%" radius={radii.photo} />
      </View>
      <Skeleton width="90%" height={16} />
      <Skeleton width="55%" height={16} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { aspectRatio: 1 },
});
