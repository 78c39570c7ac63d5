import { useStore } from 'zustand';

import type { RideMode } from '../../db/enums';
import { formatRange, type Measurement } from '../../format/measurements';
import { getRemainingRangeM } from '../../range/rangeTable';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { useBoardState } from './useBoardState';

interface BatteryDisplay {
  isConnected: boolean;
  batteryPct: number | null;
  mode: RideMode | null;
  formatModeRange(mode: RideMode | null): Measurement;
}

/** The live battery level and mode while connected, and the last known ones otherwise. */
export function useBatteryDisplay(): BatteryDisplay {
  const units = useSetting('units');
  const estimate = useStore(useServices().range.store, (state) => state.estimate);
  const values = useBoardState(({ connection, batteryPct, mode, board }) =>
    connection === 'connected'
      ? { isConnected: true, batteryPct, mode }
      : {
          isConnected: false,
          batteryPct: board?.lastBatteryPct ?? null,
          mode: board?.lastMode ?? null,
        },
  );

  function formatModeRange(mode: RideMode | null): Measurement {
    return formatRange(getRemainingRangeM(estimate, { ...values, mode }), units);
  }

  return { ...values, formatModeRange };
}
