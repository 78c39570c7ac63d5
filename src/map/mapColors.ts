import type { ColorScheme } from '../ui/tokens';

const DARK_COLORS = {
  land: '#141619',
  park: '#17201B',
  water: '#14263A',
  building: '#1D2024',
  path: '#353A41',
  minorRoad: '#2B2F35',
  majorRoad: '#3D424A',
  label: '#858B94',
  minorGrid: '#22252A',
  majorGrid: '#353A41',
  route: '#FF6A13',
  slowRoute: '#FFE3C7',
  fastRoute: '#FF4D00',
  routeCasing: '#0E0F11',
  dotOutline: '#FFFFFF',
};

export type MapColors = typeof DARK_COLORS;

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  dark: DARK_COLORS,
  light: {
    land: '#EFEDE8',
    park: '#DCE6D5',
    water: '#BFD7EA',
    building: '#E3E0D9',
    path: '#FFFFFF',
    minorRoad: '#FFFFFF',
    majorRoad: '#FFFFFF',
    label: '#62666D',
    minorGrid: '#E3E0D9',
    majorGrid: '#D2CEC5',
    route: '#FF6A13',
    slowRoute: '#FFBC85',
    fastRoute: '#E04400',
    routeCasing: '#FFFFFF',
    dotOutline: '#FFFFFF',
  },
};
