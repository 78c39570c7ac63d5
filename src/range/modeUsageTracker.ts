import type { RideMode } from '../db/enums';
import type { ModeUsage } from '../rides/ride';

interface UsageSample {
  /** The ride's distance so far. */
  distanceM: number;
  batteryPct: number;
  mode: RideMode;
}

interface ModeUsageTracker {
  /**
   * Adds the distance and battery drop since the previous sample to that sample's mode. Pass null
   * while paused, disconnected, charging or on another pack, which leaves that interval out.
   */
  addSample(sample: UsageSample | null): void;
  getUsage(): ModeUsage[];
}

/** Consecutive samples without a null between them. */
interface Segment {
  previous: UsageSample;
  /**
   * Battery use is measured from here. Load lowers the reported level, so recovery cancels a sag,
   * and a level above the first shows that the segment began under load.
   */
  peakPct: number;
  /** The part of the use that is already assigned to a mode. */
  assignedPct: number;
  hasMoved: boolean;
}

/** A longer first step closes a signal gap, which may have begun before the segment did. */
const MAX_FIRST_STEP_M = 50;

function startSegment(sample: UsageSample): Segment {
  return { previous: sample, peakPct: sample.batteryPct, assignedPct: 0, hasMoved: false };
}

export function createModeUsageTracker(initialUsage: ModeUsage[] = []): ModeUsageTracker {
  const usageByMode = new Map(initialUsage.map((usage) => [usage.mode, usage]));
  let segment: Segment | null = null;

  function addUsage(mode: RideMode, distanceM: number, batteryUsedPct: number): void {
    const usage = usageByMode.get(mode);
    usageByMode.set(mode, {
      mode,
      distanceM: distanceM + (usage?.distanceM ?? 0),
      batteryUsedPct: batteryUsedPct + (usage?.batteryUsedPct ?? 0),
    });
  }

  function extendSegment(current: Segment, sample: UsageSample): Segment {
    const stepM = sample.distanceM - current.previous.distanceM;
    const peakPct = Math.max(current.peakPct, sample.batteryPct);
    if (!current.hasMoved) {
      if (stepM === 0) return { ...current, previous: sample, peakPct };
      if (stepM > MAX_FIRST_STEP_M) return { ...startSegment(sample), hasMoved: true };
    }
    const usedPct = peakPct - sample.batteryPct;
    addUsage(current.previous.mode, stepM, usedPct - current.assignedPct);
    return { previous: sample, peakPct, assignedPct: usedPct, hasMoved: true };
  }

  return {
    addSample(sample) {
      if (!sample) segment = null;
      else segment = segment ? extendSegment(segment, sample) : startSegment(sample);
    },

    getUsage: () => [...usageByMode.values()],
  };
}
