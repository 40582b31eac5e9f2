import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Button, Icon, Text } from '../../../components';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../../theme';
import { useLike, useSkip } from '../decisions';

/** The next step with the member of `profile`: like or skip, wait for an answer, or open the chat. */
export function RelationshipActions({ profile, onSkip, onOpenChat }) {
  const { t } = useTranslation('likes');
  const styles = useStyles();
  const like = useLike();
  const skip = useSkip();
  const { relationship, nickname } = profile;

  function skipProfile() {
    skip.mutate(profile);
    onSkip();
  }

  if (relationship === 'matched') {
    return <Button icon="chat" label={t('openChat')} onPress={onOpenChat} />;
  }
  if (relationship === 'liked' || like.isPending) {
    return (
      <View aria-live="polite" style={styles.status}>
        <Icon name="heart" size={22} color="brand" />
        <Text variant="label" weight="bold" color="accent">
          {t('liked')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.buttons}>
      <ActionButton action="skip" isDisabled={!skip.isIdle} onPress={skipProfile} />
      <ActionButton
        action="like"
        label={relationship === 'likes_you' ? t('likeBack', { nickname }) : undefined}
        onPress={() => like.mutate(profile)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  status: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
    boxShadow: shadows.control,
  },
}));
