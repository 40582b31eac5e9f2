import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

const TAIL_RADIUS = 6;
const TEXT_COLORS = { received: 'text', own: 'onFill', failed: 'accent' };

/**
 * @param {object} props
 * @param {string | null} props.body Null until the member is verified.
 * @param {string} props.senderName Only for screen readers.
 * @param {'received' | 'own' | 'failed'} props.variant
 */
export function MessageBubble({ body, senderName, variant }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isLocked = body === null;
  const text = body ?? t('message.locked');

  return (
    <View
      accessible
      role="article"
      aria-label={`${senderName}: ${text}`}
      style={[styles.bubble, styles[variant]]}
    >
      {isLocked && <Icon name="lock-outline" size={18} color="textMuted" />}
      <Text selectable color={isLocked ? 'textMuted' : TEXT_COLORS[variant]} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.card,
  },
  received: { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colors.surface },
  own: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.accentFill },
  failed: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.accentTint },
  text: { flexShrink: 1, minWidth: 0 },
}));
