import { Image, ScrollView, useWindowDimensions, View } from 'react-native';

import { images } from '../../assets/images';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Button } from '../buttons/Button';
import { useIsCompactLayout } from '../layout/useIsCompactLayout';

const COMPACT_IMAGE_SIZE = 88;
const MAX_IMAGE_SIZE = 190;
const IMAGE_HEIGHT_RATIO = 0.22;

/** Fills its parent. `action` and `secondaryAction` are `Button` props. */
export function EmptyState({
  image = images.mistyMorning,
  title,
  message,
  action,
  secondaryAction,
}) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const imageSize = isCompact
    ? COMPACT_IMAGE_SIZE
    : Math.min(MAX_IMAGE_SIZE, Math.round(height * IMAGE_HEIGHT_RATIO));

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.ring}>
        <Image
          source={image}
          style={{ width: imageSize, height: imageSize, borderRadius: imageSize / 2 }}
        />
      </View>
      <Text role="heading" variant={isCompact ? 'heading' : 'subtitle'} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant={isCompact ? 'small' : 'body'} color="textMuted" align="center">
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  ring: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
}));
