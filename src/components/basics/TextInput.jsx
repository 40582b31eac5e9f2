import { useState } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { createThemedStyles, textVariants, useFonts, useTheme } from '../../theme';

/** A themed input without a label or border. */
export function TextInput({ value, onChangeText, style, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fonts = useFonts();

  // Inside a sheet, `value` arrives one commit after the keystroke. Without this copy, React Native
  // would restore the previous text for that commit, which cancels IME composition.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <NativeTextInput
      value={text}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={textVariants.body.maxScale}
      style={[styles.input, fonts.regular, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
