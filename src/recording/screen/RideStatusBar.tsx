import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LocationState } from '../../location/locationService.types';
import { RoundTripControl } from '../../range/RoundTripControl';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { IconButton } from '../../ui/IconButton';
import { Pill } from '../../ui/Pill';
import type { Tone } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { RecorderState } from '../recorder.types';
import { useIsScreenVisible } from '../../shell/useVisibleStore';

const STATUSES = {
  recording: { label: 'Recording', dotTone: 'danger' },
  paused: { label: 'Paused', dotTone: 'warning' },
  searching: { label: 'Waiting for GPS', dotTone: 'warning' },
  ready: { label: 'Ready', dotTone: 'success' },
  unlocated: { label: 'No position yet', dotTone: 'textSecondary' },
} satisfies Record<string, { label: string; dotTone: Tone }>;

function getStatus(
  phase: RecorderState['phase'],
  { signal, position }: LocationState,
): keyof typeof STATUSES {
  if (phase !== 'idle') return phase;
  if (signal === 'waiting' || signal === 'lost') return 'searching';
  return position ? 'ready' : 'unlocated';
}

interface RideStatusBarProps {
  isFollowing: boolean;
  onRecenter: () => void;
}

export function RideStatusBar({ isFollowing, onRecenter }: RideStatusBarProps): ReactElement {
  const { location, recorder } = useServices();
  const phase = useStore(recorder.store, (state) => state.phase);
  const status = STATUSES[useStore(location.store, (state) => getStatus(phase, state))];
  const hasAccess = useStore(location.store, (state) => state.access === 'granted');
  const isAutoStartOn = useSetting('autoStart');
  useAnnouncement(useIsScreenVisible() ? status.label : null);

  return (
    <View style={styles.bar}>
      <View style={styles.pills}>
        <Pill {...status} />
        {isAutoStartOn && <Pill label="Auto" tone="accentText" />}
        <RoundTripControl />
      </View>
      {hasAccess && (
        <IconButton
          icon={isFollowing ? LocateFixed : Locate}
          label="Recentre map"
          fill="glass"
          tone={isFollowing ? 'text' : 'accentText'}
          onPress={onRecenter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    pointerEvents: 'box-none',
  },
});
