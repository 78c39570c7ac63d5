export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
  background: '#0E0F11',
  surface: '#1A1C1F',
  surfaceRaised: '#26292D',
  /** A message over a map or other content. */
  floating: '#2C3035',
  text: '#F5F5F4',
  textSecondary: '#9DA2A9',
  accent: '#FF6A13',
  onAccent: '#160900',
  accentText: '#FF8A45',
  success: '#3DDC84',
  warning: '#FFC53D',
  danger: '#FF6B61',
  onDanger: '#160900',
  /** Tracks and unselected marks, visible on every surface. */
  track: '#3A3E44',
  thumb: '#FFFFFF',
  hairline: '#FFFFFF1F',
  glass: '#181A1DE6',
  ripple: '#FFFFFF1F',
  scrim: '#000000A6',
};

export type Colors = typeof DARK_COLORS;

export const COLORS: Record<ColorScheme, Colors> = {
  dark: DARK_COLORS,
  light: {
    background: '#F5F4F1',
    surface: '#FFFFFF',
    surfaceRaised: '#E9E7E2',
    floating: '#FFFFFF',
    text: '#15161A',
    textSecondary: '#62666D',
    accent: '#FF6A13',
    onAccent: '#160900',
    accentText: '#AD3E00',
    success: '#0E7237',
    warning: '#855A00',
    danger: '#BE2318',
    onDanger: '#FFFFFF',
    track: '#CFCCC5',
    thumb: '#FFFFFF',
    hairline: '#15161A14',
    glass: '#FFFFFFE6',
    ripple: '#15161A1F',
    scrim: '#15161A66',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 14, card: 20, panel: 32, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const FONTS = {
  regular: 'Barlow_500Medium',
  strong: 'Barlow_600SemiBold',
  title: 'Barlow_700Bold',
  value: 'BarlowCondensed_600SemiBold',
};

export const ANIMATION_DURATION_MS = 220;
