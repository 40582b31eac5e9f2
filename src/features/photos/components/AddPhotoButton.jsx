import { Icon, Touchable } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** The dashed area that stands for a missing photo. `children` appear under the icon. */
export function AddPhotoButton({ icon, label, onPress, style, children }) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} size={32} color="accent" />
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.field,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
