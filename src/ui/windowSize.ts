import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.3;

/** True when the system text size calls for stacking what normally sits side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
}

const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 700;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
