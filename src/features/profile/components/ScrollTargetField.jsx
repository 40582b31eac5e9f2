import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';

/**
 * Binds a control to the form field `name`, and scrolls to it when validation focuses the field or
 * when it mounts with an error. `children` receives `{value, onChange, error}`. It must be a direct
 * child of the scroll view `scrollRef`.
 */
export function ScrollTargetField({ control, name, scrollRef, children }) {
  const { field, fieldState } = useController({ control, name });
  const offsetRef = useRef(null);

  function scrollToField() {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: offsetRef.current - spacing.xxl });
  }

  useImperativeHandle(field.ref, () => ({ focus: scrollToField }));

  function handleLayout(event) {
    const isFirstLayout = offsetRef.current === null;
    offsetRef.current = event.nativeEvent.layout.y;
    if (isFirstLayout && fieldState.invalid) {
      scrollToField();
    }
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
