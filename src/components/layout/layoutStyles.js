import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** The padding that screens, forms and sheets share. */
export const layoutStyles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
