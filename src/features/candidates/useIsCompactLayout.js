import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** Whether the window is too short, at the system's text size, for a card with all its details. */
export function useIsCompactLayout() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
