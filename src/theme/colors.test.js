import { darkColors, lightColors, tones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function buildPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...Object.values(tones),
  ...buildPairs(
    ['text', 'textMuted', 'accent', 'success', 'warning', 'danger'],
    ['background', 'surface'],
  ),
  ...buildPairs(['text', 'textMuted'], ['accentTint', 'successTint', 'warningTint', 'dangerTint']),
  ...buildPairs(
    ['onFill'],
    ['accentFill', 'successFill', 'dangerFill', 'gradientStart', 'gradientEnd', 'inverse'],
  ),
  ...buildPairs(['inverseAccent', 'inverseSuccess'], ['inverse']),
];

const GRAPHIC_PAIRS = [
  ...buildPairs(['fieldBorder', 'brand', 'verified'], ['background']),
  ...buildPairs(['onFill'], ['brand', 'verified']),
];

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    '$foreground text on $background meets WCAG AA',
    ({ foreground, background }) => {
      const contrast = calculateContrast(colors[foreground], colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(GRAPHIC_PAIRS)(
    '$foreground graphics on $background meet WCAG AA',
    ({ foreground, background }) => {
      const contrast = calculateContrast(colors[foreground], colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
