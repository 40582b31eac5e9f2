import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Directions, GestureDetector, useFlingGesture } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, IconTile, Text, Touchable } from '../../../components';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme';
import { ICONS_BY_TYPE } from '../notificationTypes';

const DURATION_MS = 5_000;

const TONES_BY_EVENT = {
  round_proposed: 'success',
  round_accepted: 'success',
  round_reminder: 'success',
  round_declined: 'warning',
  round_withdrawn: 'warning',
  round_canceled: 'warning',
  verification_approved: 'success',
  verification_rejected: 'warning',
};

export function NotificationBanner({ notification, onPress, onDismiss }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { id, type, event, actorNickname } = notification;
  const message = t(`banners.${event}.message`, { nickname: actorNickname });
  const swipeGesture = useFlingGesture({
    direction: Directions.UP,
    runOnJS: true,
    onActivate: onDismiss,
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, message, onDismiss]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.position, { top: insets.top + spacing.xs }]}
    >
      <GestureDetector gesture={swipeGesture}>
        <View style={styles.banner}>
          <Touchable
            aria-label={t('banner.label', { message })}
            onPress={onPress}
            style={styles.content}
          >
            <IconTile icon={ICONS_BY_TYPE[type]} tone={TONES_BY_EVENT[event]} />
            <View style={styles.texts}>
              <Text variant="label">{t(`banners.${event}.title`)}</Text>
              <Text variant="small" color="textMuted">
                {message}
              </Text>
            </View>
          </Touchable>
          <IconButton
            variant="plain"
            icon="close"
            label={t('banner.dismiss')}
            onPress={onDismiss}
          />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { position: 'absolute', left: spacing.md, right: spacing.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.photo,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
    boxShadow: shadows.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
}));
