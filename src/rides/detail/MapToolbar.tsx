import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../../ui/Screen';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';

/** The distance from the top of the screen to the bottom of the toolbar. */
export function useMapToolbarInset(): number {
  return useSafeAreaInsets().top + SPACING.sm + MIN_TOUCH_SIZE;
}

/** A back button and, opposite it, `children`, floating over the top of a map. */
export function MapToolbar({ children }: { children?: ReactNode }): ReactElement {
  const top = useMapToolbarInset() - MIN_TOUCH_SIZE;
  return (
    <View style={[styles.toolbar, { top }]}>
      <BackButton fill="glass" />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
