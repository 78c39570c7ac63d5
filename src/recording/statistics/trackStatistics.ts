import { isMoving } from '../../location/motion';
import type { Pause, TrackPoint } from '../../rides/ride';
import { isAcrossPause } from '../pauses';
import { createElevationGain } from './elevationGain';
import { measureSegment } from './segment';

interface TrackTotals {
  distanceM: number;
  movingSec: number;
  elevGainM: number;
  maxSpeedMps: number;
  /** Time above a speed that no board reaches. */
  vehicleSpeedSec: number;
}

/** Accumulates the totals of a track, with constant work per point. */
interface TrackStatistics {
  addPoint(point: TrackPoint, pauses: Pause[]): void;
  getTotals(): TrackTotals;
}

const VEHICLE_SPEED_MPS = 15;

export function createTrackStatistics(points: TrackPoint[], pauses: Pause[]): TrackStatistics {
  const totals = { distanceM: 0, movingSec: 0, maxSpeedMps: 0, vehicleSpeedSec: 0 };
  const elevationGain = createElevationGain();
  let previous: TrackPoint | undefined;

  function addSegment(from: TrackPoint, to: TrackPoint): void {
    const segment = measureSegment(from, to);
    totals.distanceM += segment.distanceM;
    totals.movingSec += segment.movingSec;
    if (segment.speedMps > VEHICLE_SPEED_MPS) totals.vehicleSpeedSec += segment.movingSec;
    // A speed counts once two consecutive points reach it, which excludes single-sample spikes.
    totals.maxSpeedMps = Math.max(totals.maxSpeedMps, Math.min(from.speedMps, to.speedMps));
    elevationGain.addPoint(to, isMoving(segment.speedMps));
  }

  function addPoint(point: TrackPoint, currentPauses: Pause[]): void {
    if (previous && !isAcrossPause(previous, point, currentPauses)) addSegment(previous, point);
    else elevationGain.addPoint(point, false);
    previous = point;
  }

  for (const point of points) addPoint(point, pauses);
  return { addPoint, getTotals: () => ({ ...totals, elevGainM: elevationGain.getGainM() }) };
}
