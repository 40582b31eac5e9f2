import { useTranslation } from 'react-i18next';

/** `maxScale` limits the system text size, so that large titles still fit a narrow screen. */
export const textVariants = {
  display: { fontSize: 32, lineHeight: 40, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 26, lineHeight: 32, weight: 'bold', maxScale: 1.4 },
  subtitle: { fontSize: 20, lineHeight: 28, weight: 'bold', maxScale: 1.6 },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.8 },
  label: { fontSize: 16, lineHeight: 22, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 23, weight: 'regular', maxScale: 2 },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
};

// Android looks up a bundled font by file name and uses the system font if `fontWeight` is set too.
export const figtreeFonts = {
  regular: { fontFamily: 'Figtree-Regular' },
  medium: { fontFamily: 'Figtree-Medium' },
  semibold: { fontFamily: 'Figtree-SemiBold' },
  bold: { fontFamily: 'Figtree-Bold' },
};

const systemFonts = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
};

/** Return the font style of each weight. Figtree has no Japanese glyphs. */
export function useFonts() {
  const { i18n } = useTranslation();
  return i18n.language === 'ja' ? systemFonts : figtreeFonts;
}
