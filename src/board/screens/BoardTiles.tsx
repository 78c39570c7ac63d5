import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import Route from 'lucide-react-native/icons/route';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatOdometer } from '../../format/boardValues';
import { joinMeasurement } from '../../format/measurements';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { SwitchIndicator } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/windowSize';
import type { BoardState } from '../boardService.types';
import { type ControlLock, getLightsLock } from '../controlRules';
import { useBoardState } from './useBoardState';

interface TileProps extends Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> {
  title: string;
  description: string;
  /** The icon and the accessory, above the text. */
  children: ReactNode;
}

function Tile({ title, description, children, ...control }: TileProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      {...control}
      style={[styles.tile, !isLargeText && styles.rowTile, { backgroundColor: colors.surface }]}
    >
      <View style={styles.tileHeader}>{children}</View>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone="textSecondary">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const LIGHTS_LOCK_DESCRIPTIONS: Record<ControlLock, string> = {
  disconnected: 'Not connected',
  unknownBoard: 'Read-only',
  readOnly: 'Read-only',
  absent: 'Not on this board',
};

function describeLights(state: BoardState): string {
  const lock = getLightsLock(state);
  if (lock) return LIGHTS_LOCK_DESCRIPTIONS[lock];
  if (state.pendingLightsOn !== null) return `Turning ${state.pendingLightsOn ? 'on' : 'off'}…`;
  if (state.lightsOn === null) return 'Unknown';
  return state.lightsOn ? 'On' : 'Off';
}

function HeadlightsTile(): ReactElement {
  const { board } = useServices();
  const { colors } = useTheme();
  const { lock, isOn, isPending, description } = useBoardState((state) => ({
    lock: getLightsLock(state),
    isOn: state.pendingLightsOn ?? state.lightsOn ?? false,
    isPending: state.pendingLightsOn !== null,
    description: describeLights(state),
  }));
  const Icon = lock === 'absent' ? LightbulbOff : Lightbulb;
  return (
    <Tile
      role="switch"
      label="Headlights"
      title="Headlights"
      description={description}
      accessibilityHint={lock ? description : undefined}
      aria-checked={isOn}
      aria-busy={isPending}
      disabled={lock !== null}
      onPress={() => board.setLights(!isOn)}
    >
      <Icon size={22} color={isOn ? colors.accentText : colors.textSecondary} />
      <SwitchIndicator isOn={isOn} isDisabled={lock !== null} />
    </Tile>
  );
}

function MileageTile({ odometerKm }: { odometerKm: number | null }): ReactElement {
  const { colors } = useTheme();
  const mileage = joinMeasurement(formatOdometer(odometerKm, useSetting('units')));
  return (
    <Tile
      label={`Total mileage, ${mileage}`}
      title={mileage}
      description="Total mileage"
      onPress={() => router.push('/diagnostics')}
    >
      <Route size={22} color={colors.textSecondary} />
      <ChevronRight size={18} color={colors.textSecondary} />
    </Tile>
  );
}

export function BoardTiles({ odometerKm }: { odometerKm: number | null }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      <HeadlightsTile />
      <MileageTile odometerKm={odometerKm} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  tile: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  rowTile: { flex: 1 },
  tileHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 30,
  },
});
