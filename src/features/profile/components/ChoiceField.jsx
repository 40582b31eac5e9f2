import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';

/**
 * Binds a control that has no text input to the form field `name`. `children` receives
 * `{value, onChange, error}`. Focusing the field, as validation does, scrolls `scrollRef` to it,
 * so it must be a direct child of that scroll view.
 */
export function ChoiceField({ control, name, scrollRef, children }) {
  const { field, fieldState } = useController({ control, name });
  const offsetRef = useRef(0);

  useImperativeHandle(field.ref, () => ({
    focus() {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: offsetRef.current - spacing.xxl });
    },
  }));

  function handleLayout(event) {
    offsetRef.current = event.nativeEvent.layout.y;
  }

  return (
    <View onLayout={handleLayout} style={styles.field}>
      {children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message })}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
