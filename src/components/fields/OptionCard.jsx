import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

// `right` wraps under the texts when it leaves them less than this width, times the font scale.
const MIN_TEXTS_WIDTH = 100;

/** One choice of a radio group. Without `icon`, the radio mark leads and the selection is tinted. */
export function OptionCard({
  title,
  description,
  icon,
  right,
  isSelected,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const radioMark = isSelected ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Icon name="circle-outline" color="textMuted" />
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      style={[
        styles.card,
        isSelected && styles.selected,
        isSelected && !icon && styles.tinted,
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {icon ? <IconTile icon={icon} /> : radioMark}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXTS_WIDTH * fontScale }]}>
          <Text variant="label">{title}</Text>
          {Boolean(description) && (
            <Text variant="small" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {right}
      </View>
      {icon && isSelected && radioMark}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 15,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
  selected: { padding: 14, borderWidth: 2, borderColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  disabled: { opacity: 0.5 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
