import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** Whether the window is too short, at the system's text size, for the regular layout of a screen. */
export function useIsCompactLayout() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
