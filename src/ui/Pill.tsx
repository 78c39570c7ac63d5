import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlassSurface } from './GlassSurface';
import { Text, type Tone } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens';

export function StatusDot({ tone }: { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[tone] }]} />;
}

interface PillProps {
  label: string;
  tone?: Tone;
  dotTone?: Tone;
}

/** A status badge over the map. */
export function Pill({ label, tone = 'text', dotTone }: PillProps): ReactElement {
  return (
    <GlassSurface style={styles.pill}>
      {dotTone && <StatusDot tone={dotTone} />}
      <Text variant="captionStrong" tone={tone} maxScale={1.4}>
        {label}
      </Text>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
