import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { FieldMessage } from './FieldMessage';

/** The outline, notched label and message of a field. The control inside has the accessible name. */
export function FieldFrame({ label, error, hint, counter, isFocused, style, children }) {
  const styles = useStyles();
  const labelColor = isFocused ? 'accent' : 'textMuted';

  return (
    <View style={style}>
      {Boolean(label) && (
        <Text
          aria-hidden
          variant="caption"
          color={error ? 'danger' : labelColor}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      <View style={[styles.outline, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      {Boolean(error || hint || counter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            <FieldMessage error={error} hint={hint} />
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: 13,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  // The padding makes up for the thinner border, so that focus does not move the content.
  outline: {
    minHeight: sizes.control,
    flexDirection: 'row',
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  footer: { flexDirection: 'row', gap: spacing.md, paddingTop: 6, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
}));
