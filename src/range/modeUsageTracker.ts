import type { RideMode } from '../db/enums';
import type { ModeUsage } from '../rides/ride';

export interface UsageSample {
  /** The ride's distance so far. */
  distanceM: number;
  batteryPct: number;
  mode: RideMode;
}

export interface ModeUsageTracker {
  /**
   * Adds the distance and battery drop since the previous sample to that sample's mode. Pass null
   * while paused, disconnected, charging or on another pack, which leaves that stretch out.
   */
  addSample(sample: UsageSample | null): void;
  getUsage(): ModeUsage[];
}

export function createModeUsageTracker(initialUsage: ModeUsage[] = []): ModeUsageTracker {
  const usageByMode = new Map(initialUsage.map((usage) => [usage.mode, usage]));
  let previous: UsageSample | null = null;

  return {
    addSample(sample) {
      if (previous && sample) {
        const { mode } = previous;
        const { distanceM = 0, batteryUsedPct = 0 } = usageByMode.get(mode) ?? {};
        // A rise counts as negative use, so that recovery after a sag under load cancels the sag.
        usageByMode.set(mode, {
          mode,
          distanceM: distanceM + sample.distanceM - previous.distanceM,
          batteryUsedPct: batteryUsedPct + previous.batteryPct - sample.batteryPct,
        });
      }
      previous = sample;
    },

    getUsage: () => [...usageByMode.values()],
  };
}
