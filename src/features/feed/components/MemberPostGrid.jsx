import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Notice,
  Photo,
  SectionTitle,
  Skeleton,
  SkeletonGroup,
  Tag,
  Touchable,
} from '../../../components';
import { formatDetails, formatRelativeTime, getErrorMessage } from '../../../i18n';
import { radii, spacing } from '../../../theme';
import { usePosts } from '../queries';

const MAX_TILE_COUNT = 6;

/**
 * The newest posts of `userId`. "See all" calls `onPostPress` without a post id. With `onCompose`,
 * an empty grid offers to write a post.
 */
export function MemberPostGrid({ userId, title, onPostPress, onCompose }) {
  const { t } = useTranslation('feed');
  const query = usePosts(userId);
  const hasMorePosts = query.data?.length > MAX_TILE_COUNT;

  return (
    <View style={styles.section}>
      <SectionTitle
        title={title}
        right={
          hasMorePosts && (
            <Button variant="text" label={t('member.seeAll')} onPress={() => onPostPress()} />
          )
        }
      />
      <PostTiles query={query} onPostPress={onPostPress} onCompose={onCompose} />
    </View>
  );
}

function PostTiles({ query, onPostPress, onCompose }) {
  const { t } = useTranslation('feed');
  const posts = query.data;

  if (!posts && query.isError) {
    return (
      <Notice
        tone="neutral"
        message={getErrorMessage(query.error)}
        actionLabel={t('common:actions.retry')}
        onAction={query.refetch}
      />
    );
  }
  if (!posts) {
    return (
      <SkeletonGroup>
        <Skeleton height={132} radius={radii.field} />
      </SkeletonGroup>
    );
  }
  if (posts.length === 0) {
    return (
      <Notice
        icon="image-multiple-outline"
        message={t('empty.title')}
        actionLabel={t('empty.action')}
        onAction={onCompose}
      />
    );
  }
  return (
    <View style={styles.grid}>
      {posts.slice(0, MAX_TILE_COUNT).map((post) => (
        <Touchable
          key={post.id}
          aria-label={formatDetails([
            t('member.openPost'),
            post.removed && t('post.removedTitle'),
            formatRelativeTime(post.createdAt),
            post.caption,
          ])}
          onPress={() => onPostPress(post.id)}
          style={styles.cell}
        >
          <Photo url={post.images[0].thumbnailUrl} style={styles.tile} />
          {post.removed && (
            <Tag isSmall variant="overlay" label={t('post.removedTitle')} style={styles.tag} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { width: '100%', aspectRatio: 5 / 6, borderRadius: radii.field },
  tag: { position: 'absolute', left: spacing.md, bottom: spacing.md },
});
