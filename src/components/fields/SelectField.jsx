import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';
import { FieldFrame } from './FieldFrame';

/** A field that shows the text `value` and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  icon = 'chevron-right',
  isExpanded = false,
  isDisabled = false,
  ...frameProps
}) {
  const text = value || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} isFocused={isExpanded} {...frameProps}>
      <Touchable
        aria-label={text ? `${label}, ${text}` : label}
        aria-expanded={isExpanded}
        isDisabled={isDisabled}
        onPress={handlePress}
        style={styles.control}
      >
        <Text
          color={value && !isDisabled ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </Text>
        {isDisabled ? (
          <Icon name="lock-outline" size={20} color="textMuted" />
        ) : (
          <Icon name={icon} size={22} color="accent" />
        )}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 15,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
