import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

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
