/** Phone screens in points, with the safe-area insets of the status bar and the home indicator. */
export const SCREEN_SIZES = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};
