import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { useServices } from '../../ServicesContext';
import { useTheme } from '../../ui/theme';
import { useVisibleStore } from '../../shell/useVisibleStore';

const TICK_COUNT = 40;
/** 40 km/h, just above the top speed of the fastest supported board. */
const FULL_SCALE_MPS = 11.1;
const SWEEP_DURATION_MS = 600;
const TICK_INDEXES = Array.from({ length: TICK_COUNT }, (_, index) => index);

function getLitTickCount(speedMps: number | null): number {
  return Math.round(Math.min(1, (speedMps ?? 0) / FULL_SCALE_MPS) * TICK_COUNT);
}

const Ticks = memo(function Ticks({ isLit }: { isLit: boolean }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isLit ? colors.accent : colors.track;
  return (
    <View style={styles.ticks}>
      {TICK_INDEXES.map((index) => {
        const opacity = isLit ? Math.min(1, 0.45 + index / TICK_COUNT) : 0.6;
        return <View key={index} style={[styles.tick, { backgroundColor, opacity }]} />;
      })}
    </View>
  );
});

/** The lit ticks are revealed by two opposite translations, so the animation needs no layout. */
export function SpeedGauge(): ReactElement {
  const { location } = useServices();
  const litTickCount = useVisibleStore(location.store, (state) => getLitTickCount(state.speedMps));
  const [width, setWidth] = useState(0);
  const unlitFraction = useDerivedValue(() =>
    withTiming(1 - litTickCount / TICK_COUNT, { duration: SWEEP_DURATION_MS }),
  );
  const clipStyle = useAnimatedStyle(() => ({
    opacity: width > 0 ? 1 : 0,
    transform: [{ translateX: -unlitFraction.get() * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: unlitFraction.get() * width }],
  }));

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Ticks isLit={false} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
        <Animated.View style={contentStyle}>
          <Ticks isLit />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  ticks: { flexDirection: 'row', height: 14 },
  tick: { flex: 1, marginHorizontal: 1.5, borderRadius: 2 },
});
