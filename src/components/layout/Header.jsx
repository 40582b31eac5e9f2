import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';

// A toast starts at a fixed offset, and would cover the controls of a taller header.
export const MAX_HEADER_TEXT_SCALE = 1.4;

/** A centred title between two controls. `children` replace the title and fill the row. */
export function Header({ title, subtitle, isProminent = false, onBack, left, right, children }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // With large text, a text button on the right is wider than an equal share of the row.
  const hasContentWidth = fontScale > 1 && Boolean(right);
  const sideStyle = !children && [styles.side, hasContentWidth && styles.contentWidth];

  return (
    <View style={styles.header}>
      <View style={[sideStyle, styles.left]}>
        {onBack ? (
          <IconButton icon="chevron-left" label={t('actions.back')} onPress={onBack} />
        ) : (
          left
        )}
      </View>
      {children ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <View style={[styles.titles, !right && styles.wideTitles]}>
          {Boolean(title) && (
            <Text
              role="heading"
              variant={isProminent ? 'title' : 'heading'}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
      )}
      <View style={[sideStyle, styles.right, !right && styles.emptySide]}>{right}</View>
    </View>
  );
}

/** The left-aligned title of a tab. */
export function LargeHeader({ title, right }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display" style={styles.fill}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.headerButton },
  contentWidth: { flexBasis: 'auto' },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row', justifyContent: 'flex-end' },
  titles: { flexShrink: 1, maxWidth: '57%' },
  // Before it wraps, a long title extends into an empty right side.
  wideTitles: { maxWidth: '74%' },
  emptySide: { minWidth: 0 },
  fill: { flex: 1 },
});
