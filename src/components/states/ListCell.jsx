import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A `FlashList` cell that passes a layout event only to its current `onLayout`. A late event can
 * reach the handler of a removed index, which throws: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
