import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { TextInput } from '../basics/TextInput';
import { IconButton } from '../buttons/IconButton';
import { CharacterCounter } from './CharacterCounter';
import { FieldFrame } from './FieldFrame';

/**
 * `characterLimit` only shows a counter: truncating the input would break IME composition.
 * With `isCompact`, a `multiline` field starts at the height of one line.
 */
export function TextField({
  label,
  value,
  error,
  hint,
  icon,
  characterLimit,
  multiline = false,
  isCompact = false,
  isPassword = false,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps = isPassword && {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
  };

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      counter={characterLimit && <CharacterCounter text={value} limit={characterLimit} />}
      isFocused={isFocused}
      style={style}
    >
      {icon && <Icon name={icon} size={22} color="textMuted" style={styles.icon} />}
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, multiline && styles.multiline, isCompact && styles.compact]}
        {...passwordProps}
        {...inputProps}
      />
      {isPassword && (
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'center', marginLeft: spacing.md, marginRight: -spacing.sm },
  input: { flex: 1, paddingHorizontal: 15, paddingVertical: spacing.md },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    // Padding scrolls with the text; the margin keeps long text clear of the label and border.
    marginVertical: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    textAlignVertical: 'top',
  },
  compact: { minHeight: 0, maxHeight: 120 },
  revealButton: { marginRight: spacing.xs },
});
