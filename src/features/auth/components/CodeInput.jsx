import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { CODE_LENGTH, extractCode } from '../validation';

/** One invisible text input over a row of digit boxes, so that paste and autofill work natively. */
export function CodeInput({ value, onChangeText, hasError }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const code = extractCode(value);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              hasError && styles.invalidBox,
              isFocused && index === code.length && styles.activeBox,
              index < code.length && styles.filledBox,
            ]}
          >
            <Text variant="title" color="onFill">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
  },
  invalidBox: { borderColor: colors.danger },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  filledBox: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
