import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';

import { spacing } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';

function scrollToFocusedInput(scrollView) {
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scrollView.getInnerViewRef(),
    (_left, top) => scrollView.scrollTo({ y: top - spacing.xl }),
  );
}

/**
 * The sheet's pan gesture blocks scrolling unless it is in `simultaneousHandlers`, a prop that only
 * the legacy scroll view of Gesture Handler 3 reads.
 */
export function SheetScrollView({ children }) {
  const { ref: scrollViewRef, ...scrollHandlers } = useScrollHandlers();

  // The keyboard shrinks the sheet, which can move the focused input out of view.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);

  return (
    <LegacyScrollView
      ref={scrollViewRef}
      {...scrollHandlers}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.scrollContent}
    >
      {children}
    </LegacyScrollView>
  );
}
