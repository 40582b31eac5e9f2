import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../api/useCurrentUser';
import {
  Avatar,
  IconButton,
  MemberName,
  Notice,
  PhotoCarousel,
  Text,
  Touchable,
} from '../../../components';
import { formatDetails, formatRelativeTime } from '../../../i18n';
import { radii, spacing } from '../../../theme';
import { PostLikeButton } from './PostLikeButton';

/** Prevents a caption with hundreds of line breaks from filling several screens. */
function collapseBlankLines(caption) {
  return caption.replace(/\n\s*\n/g, '\n\n');
}

export function PostCard({ post, onOpenAuthor, onReport, onDelete }) {
  const { t } = useTranslation('feed');
  const { userId, nickname, isVerified, prefecture, photo } = post.author;
  const isOwnPost = userId === useCurrentUser().id;

  return (
    <View role="article" style={styles.card}>
      <View style={styles.header}>
        <Touchable onPress={onOpenAuthor} style={styles.author}>
          <Avatar url={photo.thumbnailUrl} size={44} />
          <View style={styles.authorTexts}>
            <MemberName nickname={nickname} isVerified={isVerified} />
            <Text variant="caption" color="textMuted">
              {formatDetails([
                t(`golf:prefectures.${prefecture}`),
                formatRelativeTime(post.createdAt),
              ])}
            </Text>
          </View>
        </Touchable>
        {isOwnPost ? (
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={t('post.delete')}
            onPress={onDelete}
          />
        ) : (
          <IconButton
            variant="plain"
            icon="alert-octagon-outline"
            label={t('post.report', { nickname })}
            onPress={onReport}
          />
        )}
      </View>
      <PhotoCarousel
        photos={post.images}
        label={t('post.photo', { nickname })}
        style={styles.photos}
      />
      {post.removed ? (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="eye-off-outline"
            title={t('post.removedTitle')}
            message={t('post.removedMessage')}
          />
        </View>
      ) : (
        // The key prevents a recycled list row from showing the previous post's pending like.
        <PostLikeButton key={post.id} post={post} />
      )}
      {Boolean(post.caption) && <Text>{collapseBlankLines(post.caption)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  // The negative margin aligns the icon, not its touch target, with the photo's edge.
  header: { flexDirection: 'row', marginRight: -spacing.sm, marginBottom: spacing.md },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  authorTexts: { flex: 1 },
  photos: { width: '100%', aspectRatio: 1, borderRadius: radii.photo },
  notice: { marginVertical: spacing.md },
});
