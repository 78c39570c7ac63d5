import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LocationState } from '../../location/locationService.types';
import { useServices } from '../../ServicesContext';
import { GlassSurface } from '../../ui/GlassSurface';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import { BatteryTile } from './BatteryTile';
import { LiveStatistics } from './LiveStatistics';
import { RideControls } from './RideControls';

function getIdleHint({ access, signal, position }: LocationState, isMonitoring: boolean): string {
  if (access === 'undetermined') return 'Camber will ask for your location to draw your route.';
  if (signal === 'waiting' && !position) return 'Finding your position. You can start right away.';
  if (isMonitoring) return 'Just push off. Recording starts by itself.';
  return 'Recording carries on with your phone locked.';
}

function IdleSummary(): ReactElement {
  const { board, location, recorder } = useServices();
  const isMonitoring = useStore(recorder.store, (state) => state.isMonitoring);
  const hint = useStore(location.store, (state) => getIdleHint(state, isMonitoring));
  const hasBoard = useStore(board.store, (state) => state.board !== null);
  return (
    <View style={styles.idle}>
      <View style={styles.idleText}>
        <Text role="heading" variant="heading">
          Ready to ride
        </Text>
        <Text variant="caption" tone="textSecondary" maxScale={1.5}>
          {hint}
        </Text>
      </View>
      {hasBoard && <BatteryTile />}
    </View>
  );
}

/** The figures scroll when large text leaves no room. The controls always stay in view. */
export const RidePanel = memo(function RidePanel(): ReactElement {
  const isIdle = useStore(useServices().recorder.store, (state) => state.phase === 'idle');
  return (
    <GlassSurface style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.figures}>
        {isIdle ? <IdleSummary /> : <LiveStatistics />}
      </ScrollView>
      <View style={styles.controls}>
        <RideControls />
      </View>
    </GlassSurface>
  );
});

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderRadius: RADII.panel },
  figures: { gap: SPACING.md, paddingHorizontal: 18, paddingTop: 18 },
  controls: { padding: 14 },
  idle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  idleText: { flex: 1, gap: 2 },
});
