import { Text as NativeText } from 'react-native';

import { textVariants, useFonts, useTheme } from '../../theme';

/** `color` is the name of a colour token. `weight` overrides the weight of `variant`. */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...textProps }) {
  const { colors } = useTheme();
  const fonts = useFonts();
  const { fontSize, lineHeight, maxScale, weight: variantWeight } = textVariants[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        fonts[weight ?? variantWeight],
        { fontSize, lineHeight, color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
