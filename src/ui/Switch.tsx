import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from './theme';
import { ANIMATION_DURATION_MS, RADII } from './tokens';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchIndicatorProps {
  isOn: boolean;
  isDisabled?: boolean;
}

/** The picture of a switch. Its parent is the control: a Touchable with `role="switch"`. */
export function SwitchIndicator({ isOn, isDisabled }: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  const backgroundColor = isOn ? colors.accent : colors.track;
  return (
    <View style={[styles.track, { backgroundColor }, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
  disabled: { opacity: 0.4 },
});
