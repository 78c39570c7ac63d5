import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHaptics } from './haptics';
import { Text } from './Text';
import { useTheme } from './theme';
import { ANIMATION_DURATION_MS, RADII } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const haptics = useHaptics();
  const segmentWidthPct = 100 / options.length;
  const leftPct = options.findIndex((option) => option.value === value) * segmentWidthPct;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPct}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceRaised }]}
    >
      <Animated.View
        style={[
          styles.indicator,
          { width: `${segmentWidthPct}%`, backgroundColor: colors.accent },
          indicatorStyle,
        ]}
      />
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => {
            haptics.playHaptic('selection');
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <Text
            variant="bodyStrong"
            tone={option.value === value ? 'onAccent' : 'text'}
            maxScale={1.4}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADII.control },
  indicator: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADII.control },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
});
