import type { TrackPoint } from '../rides/ride';
import { createJumpFilter } from './jumpFilter';
import type { Fix } from './locationSource';
import { createSpeedEstimator } from './speedEstimator';
import { toValidFix } from './validFix';

/** Turns raw fixes into track points: validation, then the jump filter, then speed. */
interface FixPipeline {
  /** Returns the points that `fix` confirms, oldest first. */
  addFix(fix: Fix): TrackPoint[];
  /** Valid fixes that await confirmation by a later fix. */
  getHeldFixes(): Fix[];
}

export function createFixPipeline(): FixPipeline {
  const jumpFilter = createJumpFilter();
  const speedEstimator = createSpeedEstimator();

  return {
    getHeldFixes: jumpFilter.getHeldFixes,

    addFix(rawFix) {
      const validFix = toValidFix(rawFix);
      const fixes = validFix ? jumpFilter.addFix(validFix) : [];
      const isAfterJump = fixes.length > 1;
      if (isAfterJump) speedEstimator.clearHistory();
      return fixes.map((fix) => ({ ...fix, speedMps: speedEstimator.estimateSpeedMps(fix) }));
    },
  };
}
