import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';

/** With `onPress` the row is a button and ends in a chevron, unless `right` replaces it. */
export function ListRow({
  title,
  description,
  value,
  icon,
  tone,
  left,
  right,
  onPress,
  isLoading = false,
  isDisabled = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const indicator = isLoading ? (
    <ActivityIndicator aria-hidden color={colors.accent} />
  ) : (
    <Icon name="chevron-right" size={22} color="textMuted" />
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {Boolean(value) && (
            <Text variant="small" color="textMuted">
              {value}
            </Text>
          )}
        </View>
        {Boolean(description) && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {right}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, description, value].filter(Boolean).join(', ')}
      aria-busy={isLoading}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      style={[styles.row, isDisabled && styles.disabled]}
      {...touchableProps}
    >
      {content}
      {!right && indicator}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.5 },
  texts: { flex: 1 },
  // A value that does not fit beside the title wraps below it.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
