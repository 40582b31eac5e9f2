import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

const CHIP_HEIGHT = 38;

/** `role` is 'radio' or 'checkbox' for a choice, and 'button' for an action. */
export function Chip({ label, icon, isSelected = false, role = 'radio', ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="small" weight="semibold" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - CHIP_HEIGHT) / 2 },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.photo,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
