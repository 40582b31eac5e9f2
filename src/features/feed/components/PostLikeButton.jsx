import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { usePlatform } from '../../../platform';
import { sizes, spacing } from '../../../theme';
import { usePostLike } from '../queries';

export function PostLikeButton({ post }) {
  const { t } = useTranslation('feed');
  const { haptics } = usePlatform();
  const { isLiked, likeCount, toggleLike } = usePostLike(post);

  function handlePress() {
    haptics.triggerFeedback('selection');
    toggleLike();
  }

  return (
    <Touchable
      aria-label={t(isLiked ? 'post.unlike' : 'post.like', { count: likeCount })}
      onPress={handlePress}
      style={styles.button}
    >
      <Icon
        name={isLiked ? 'heart' : 'heart-outline'}
        size={28}
        color={isLiked ? 'brand' : 'text'}
      />
      <Text variant="small" weight="bold">
        {likeCount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.lg,
  },
});
