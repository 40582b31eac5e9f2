export { tones } from './colors';
export { radii, shadows, sizes, spacing } from './metrics';
export { figtreeFonts, textVariants, useFonts } from './typography';
export { createThemedStyles, useTheme } from './useTheme';
