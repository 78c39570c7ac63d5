import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getBatteryTone } from '../../board/batteryTone';
import type { BoardState } from '../../board/boardService.types';
import type { UnitSystem } from '../../db/enums';
import { formatPercent, formatRange, joinMeasurement } from '../../format/measurements';
import type { RangeEstimate } from '../../range/rangeService.types';
import { getRemainingRangeM } from '../../range/rangeTable';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { Value } from '../../ui/Statistic';
import { Text } from '../../ui/Text';

function getCaption(state: BoardState, estimate: RangeEstimate | null, units: UnitSystem): string {
  const { board, connection } = state;
  if (!board) return 'No board';
  if (connection === 'lost') return 'Reconnecting';
  if (connection === 'connecting') return 'Connecting';
  if (connection !== 'connected') return 'Not connected';
  const rangeM = getRemainingRangeM(estimate, state);
  if (rangeM === null) return 'Battery';
  return `${joinMeasurement(formatRange(rangeM, units))} left`;
}

/** The board's battery level above its remaining range, or "—" above the reason. */
export function BatteryTile(): ReactElement {
  const { board, range } = useServices();
  const units = useSetting('units');
  const estimate = useStore(range.store, (state) => state.estimate);
  const { batteryPct, caption } = useStore(
    board.store,
    useShallow((state) => ({
      batteryPct: state.batteryPct,
      caption: getCaption(state, estimate, units),
    })),
  );
  const level = formatPercent(batteryPct);
  const spokenLevel = batteryPct === null ? 'unknown' : joinMeasurement(level);

  return (
    <View
      accessible
      aria-label={`Battery, ${spokenLevel}, ${caption}`}
      testID="battery-tile"
      style={styles.tile}
    >
      <Value
        measurement={level}
        size={36}
        tone={batteryPct === null ? 'textSecondary' : getBatteryTone(batteryPct)}
      />
      <Text variant="label" tone="textSecondary" maxScale={1.4}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'flex-end' },
});
