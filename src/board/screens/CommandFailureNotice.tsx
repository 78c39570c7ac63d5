import Gauge from 'lucide-react-native/icons/gauge';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/tokens';
import type { CommandFailure } from '../boardService.types';
import { useBoardState } from './useBoardState';

const NOTICES: Record<CommandFailure, ComponentProps<typeof Notice>> = {
  noResponse: { title: "Board didn't respond", message: 'Stay close to it and try again.' },
  moving: {
    title: 'Slow down to change mode',
    message: 'A new mode changes how the board brakes.',
    icon: Gauge,
  },
};

const HEADER_HEIGHT = 84;

/** Floats over the screen, so that the controls do not move under the rider's finger. */
export function CommandFailureNotice(): ReactElement | null {
  const failure = useBoardState((state) => state.commandFailure);
  const insets = useSafeAreaInsets();
  if (!failure) return null;
  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.overlay, { top: insets.top + HEADER_HEIGHT }]}
    >
      <Notice {...NOTICES[failure]} fill="floating" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
});
