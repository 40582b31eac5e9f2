import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components';
import { radii, spacing } from '../../../theme';

export function ConversationSkeleton() {
  return (
    <SkeletonGroup style={styles.bubbles}>
      <Skeleton width="55%" height={42} radius={radii.card} />
      <Skeleton width="70%" height={64} radius={radii.card} style={styles.own} />
      <Skeleton width="75%" height={64} radius={radii.card} />
      <Skeleton width="40%" height={42} radius={radii.card} style={styles.own} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  bubbles: { flex: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.gutter },
  own: { alignSelf: 'flex-end' },
});
