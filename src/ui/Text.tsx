import type { ReactElement } from 'react';
import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from './theme';
import { FONTS } from './tokens';

export type Tone =
  | 'text'
  | 'textSecondary'
  | 'accentText'
  | 'onAccent'
  | 'onDanger'
  | 'success'
  | 'warning'
  | 'danger';

type TypeStyle = TextStyle & { fontSize: number; maxScale: number };

const VARIANTS = {
  title: { fontFamily: FONTS.title, fontSize: 32, maxScale: 1.3 },
  heading: { fontFamily: FONTS.title, fontSize: 24, maxScale: 1.5 },
  subheading: { fontFamily: FONTS.strong, fontSize: 18, maxScale: 1.8 },
  body: { fontFamily: FONTS.regular, fontSize: 16, maxScale: 2 },
  bodyStrong: { fontFamily: FONTS.strong, fontSize: 16, maxScale: 2 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, maxScale: 2 },
  captionStrong: { fontFamily: FONTS.strong, fontSize: 14, maxScale: 2 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, maxScale: 2 },
  label: {
    fontFamily: FONTS.strong,
    fontSize: 11,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
    maxScale: 2,
  },
} satisfies Record<string, TypeStyle>;

const LINE_HEIGHT_RATIO = 1.3;

/** The system text size, up to `maxScale`. Text scales by this instead of `allowFontScaling`. */
export function useFontScale(maxScale: number): number {
  return Math.min(useWindowDimensions().fontScale, maxScale);
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Lowers the variant's limit, for text inside a control of fixed size. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  tone = 'text',
  maxScale,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { maxScale: variantMaxScale, ...typeStyle } = VARIANTS[variant];
  const fontSize = typeStyle.fontSize * useFontScale(maxScale ?? variantMaxScale);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <NativeText
      allowFontScaling={false}
      style={[typeStyle, { color: colors[tone], fontSize, lineHeight }, style]}
      {...props}
    />
  );
}
