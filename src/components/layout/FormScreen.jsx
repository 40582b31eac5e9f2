import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';
import { layoutStyles } from './layoutStyles';
import { Screen } from './Screen';

// The distance from the caret to the bottom of the field's error text.
const FIELD_CLEARANCE = 56;

/** A scrolling screen that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({ header, footer, scrollRef, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.scrollContent}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[layoutStyles.footer, styles.footer]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { backgroundColor: colors.background },
}));
