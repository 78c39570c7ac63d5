import { COLORS } from '../../src/ui/tokens';

const TEXT_TONES = ['text', 'textSecondary', 'accentText', 'success', 'warning', 'danger'];
const FILLS = ['background', 'surface', 'surfaceRaised', 'floating'];
const PAIRS = [
  ...TEXT_TONES.flatMap((tone) => FILLS.map((fill) => [tone, fill])),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['dark', 'light'])('%s theme', (scheme) => {
  test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (tone, fill) => {
    const luminances = [tone, fill].map((name) => getLuminance(COLORS[scheme][name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
