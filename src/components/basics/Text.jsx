import { Text as NativeText, PixelRatio, Platform } from 'react-native';

import { textVariants, useFonts, useTheme } from '../../theme';

/** `color` is the name of a colour token. `weight` overrides the weight of `variant`. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  maxFontSizeMultiplier = textVariants[variant].maxScale,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const fonts = useFonts();
  const { fontSize, lineHeight, weight: variantWeight } = textVariants[variant];
  // Android limits `fontSize` but not `lineHeight`, so a limited text takes its font's line height.
  const hasFontLineHeight =
    Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontSizeMultiplier;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        fonts[weight ?? variantWeight],
        { fontSize, lineHeight, color: colors[color], textAlign: align },
        style,
        hasFontLineHeight && { lineHeight: undefined },
      ]}
      {...textProps}
    />
  );
}
