export { tones } from './colors';
export { radii, shadows, sizes, spacing } from './metrics';
export { textVariants, useFonts } from './typography';
export { createThemedStyles, useTheme } from './useTheme';
