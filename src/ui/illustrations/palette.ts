import { useTheme } from '../theme';
import type { Facing } from './projection';

/** The colour of a solid's faces, lit from above and to the left. */
export type Material = Record<Facing, string>;

interface Palette {
  ground: Material;
  block: Material;
  foliage: Material;
  device: Material;
  deck: Material;
  accent: Material;
  road: string;
  water: string;
  marking: string;
  highlight: string;
  shadow: string;
  success: string;
}

const DARK_TONES = {
  ground: { top: '#30343A', left: '#282B30', right: '#222529' },
  block: { top: '#737A85', left: '#585E68', right: '#434850' },
  foliage: { top: '#4A7059', left: '#3B5C48', right: '#2A4335' },
  device: { top: '#858B94', left: '#0E0F11', right: '#5A606A' },
  deck: { top: '#656C77', left: '#E3B778', right: '#B9864A' },
  road: '#41464E',
  water: '#24466A',
  marking: '#7A808A',
  shadow: '#00000047',
};

const LIGHT_TONES = {
  ground: { top: '#E9E7E2', left: '#D8D5CD', right: '#C6C2B8' },
  block: { top: '#E1E4E9', left: '#C3C8D0', right: '#A0A6B0' },
  foliage: { top: '#B9D3AE', left: '#9FC195', right: '#7DA577' },
  device: { top: '#62666D', left: '#15161A', right: '#43474E' },
  deck: { top: '#2C2F35', left: '#E3B778', right: '#B9864A' },
  road: '#FFFFFF',
  water: '#BFD7EA',
  marking: '#BDB9AF',
  shadow: '#3A2C1424',
};

export function usePalette(): Palette {
  const { scheme, colors } = useTheme();
  return {
    ...(scheme === 'dark' ? DARK_TONES : LIGHT_TONES),
    accent: { top: '#FF9A5C', left: colors.accent, right: '#C9480A' },
    highlight: '#FFFFFF',
    // Drawn on the phone's screen, which is dark in both themes.
    success: '#3DDC84',
  };
}
