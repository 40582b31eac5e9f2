import { useCallback, useRef, useState } from 'react';

// In list heights. Within this distance from its end, the list follows new messages.
const NEAR_END_THRESHOLD = 0.3;
const AT_END_TOLERANCE_POINTS = 2;

const MAINTAINED_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END_THRESHOLD,
  // The keyboard resizes the list on every frame, which would restart an animation each time.
  animateAutoScrollToBottom: false,
};

// After its first layout, the list scrolls to the top of the last row repeatedly for 100 ms, which
// is not the end if that row is taller than the list. This offset exceeds the height of any row,
// and the scroll view clamps it to the end.
const INITIAL_SCROLL_PARAMS = { viewOffset: 100_000 };

/**
 * Keeps a `FlashList` at its end until the member scrolls up. Its own autoscroll follows added
 * rows, but misses a row that grows just after a scroll, as a round card does when it loads.
 */
export function useEndAnchor(listRef, rowCount) {
  const [isNearEnd, setIsNearEnd] = useState(true);
  const isAnchoredRef = useRef(true);
  const previousOffsetRef = useRef(0);

  function handleScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (distanceToEnd <= AT_END_TOLERANCE_POINTS) {
      isAnchoredRef.current = true;
    } else if (contentOffset.y < previousOffsetRef.current) {
      isAnchoredRef.current = false;
    }
    previousOffsetRef.current = contentOffset.y;
    setIsNearEnd(distanceToEnd <= layoutMeasurement.height * NEAR_END_THRESHOLD);
  }

  function handleResize() {
    if (isAnchoredRef.current) {
      listRef.current?.getNativeScrollRef().scrollToEnd({ animated: false });
    }
  }

  const returnToEnd = useCallback(() => {
    isAnchoredRef.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }, [listRef]);

  return {
    isNearEnd,
    returnToEnd,
    listProps: {
      initialScrollIndex: rowCount - 1,
      initialScrollIndexParams: INITIAL_SCROLL_PARAMS,
      maintainVisibleContentPosition: MAINTAINED_POSITION,
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
  };
}
