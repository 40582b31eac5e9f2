import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

/** `tone` is 'accent' or 'success'. Set `isTabs` when the choice switches the content below. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  tone = 'accent',
  isTabs = false,
}) {
  const styles = useStyles();
  // With large text, equal widths would break the longest label inside a word.
  const hasContentWidth = useWindowDimensions().fontScale > 1;

  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const roleProps = isTabs
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasContentWidth && styles.contentWidth]}
            {...roleProps}
          >
            <View style={[styles.segment, isSelected && styles[tone]]}>
              <Text
                variant="small"
                weight="semibold"
                color={isSelected ? 'onFill' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.surface },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: sizes.headerButton,
    padding: spacing.xs,
  },
  contentWidth: { flexBasis: 'auto' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field - spacing.xs,
    backgroundColor: colors.surface,
  },
  accent: { backgroundColor: colors.accentFill },
  success: { backgroundColor: colors.successFill },
}));
