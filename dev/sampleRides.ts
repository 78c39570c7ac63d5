import type { Clock } from '../src/device/clock';
import { DAY_MS, MINUTE_MS } from '../src/device/durations';
import { getLocalDate } from '../src/format/time';
import { buildRideFromFixes } from '../src/recording/buildRideFromFixes';
import type { RideWithTrack } from '../src/recording/endedRide';
import { createEmptyRide, type Ride } from '../src/rides/ride';
import type { Services } from '../src/services';
import { generateRideFixes } from './generateRideFixes';

type Dependencies = Pick<Services, 'clock' | 'rides'>;

const DEFAULT_DURATION_SEC = 724;
const METRES_PER_BATTERY_PCT = 220;
/** Older samples have statistics and a thumbnail only, so that thousands load in seconds. */
const TRACKED_RIDE_COUNT = 48;

/** The samples repeat this list, newest first. Without `name`, a ride has the default name. */
const ROUTINES = [
  { minuteOfDay: 8 * 60 + 12, durationSec: 604 },
  { minuteOfDay: 18 * 60 + 40, durationSec: 2046, name: 'River loop' },
  { minuteOfDay: 8 * 60 + 5, durationSec: 547 },
  { minuteOfDay: 17 * 60 + 52, durationSec: 463 },
  { minuteOfDay: 10 * 60 + 30, durationSec: 1270, name: 'Across town' },
  { minuteOfDay: 14 * 60 + 18, durationSec: 318 },
  { minuteOfDay: 7 * 60 + 48, durationSec: 655 },
];

/** Days between consecutive samples. The length is coprime with that of `ROUTINES`. */
const CASUAL_DAY_GAPS = [1, 1, 2, 1, 4, 1, 1, 3, 1, 5, 1, 2, 1];
/** About 5,000 rides in ten years. */
const COMMUTER_DAY_GAPS = [1, 0, 1, 0, 1, 0, 1, 2, 0, 1, 0, 2];

function recordRide(startedAtMs: number, durationSec: number): RideWithTrack {
  const { ride, points } = buildRideFromFixes({
    id: '',
    startSource: 'manual',
    startedAtMs,
    endedAtMs: startedAtMs + durationSec * 1000,
    utcOffsetMin: 0,
    pauses: [],
    fixes: generateRideFixes({ startTimeMs: startedAtMs, durationSec, seed: durationSec }),
    riderWeightKg: 75,
  });
  const startBatteryPct = 93;
  const usedPct = Math.min(startBatteryPct, Math.round(ride.distanceM / METRES_PER_BATTERY_PCT));
  return { ride: { ...ride, startBatteryPct, endBatteryPct: startBatteryPct - usedPct }, points };
}

/** Returns an unused UUID derived from `seed`, so that samples are reproducible. */
function createSampleId({ rides }: Pick<Dependencies, 'rides'>, seed: number): string {
  const id = `00000000-0000-4000-b000-${seed.toString(16).padStart(12, '0')}`;
  return rides.getRide(id) ? createSampleId({ rides }, seed + 1) : id;
}

/** Returns `source` as a saved ride with a new ID, start time and default name. */
function copyRide({ clock, rides }: Dependencies, source: Ride, startedAtMs: number): Ride {
  const identity = {
    id: createSampleId({ rides }, startedAtMs),
    state: 'saved',
    startedAtMs,
    utcOffsetMin: clock.getUtcOffsetMin(startedAtMs),
    startSource: source.startSource,
  } as const;
  const endedAtMs = startedAtMs + source.endedAtMs - source.startedAtMs;
  return { ...source, ...identity, endedAtMs, name: createEmptyRide(identity).name };
}

/** Returns the start time of each sample, newest first. Every sample ends before now. */
function getStartTimesMs(clock: Clock, rideCount: number): number[] {
  const latestMs = clock.getNowMs() - 60 * MINUTE_MS;
  const localLatestMs = getLocalDate(latestMs, clock.getUtcOffsetMin(latestMs)).getTime();
  const dayGaps = rideCount > 1000 ? COMMUTER_DAY_GAPS : CASUAL_DAY_GAPS;
  let midnightMs = latestMs - (localLatestMs % DAY_MS);
  if (midnightMs + ROUTINES[0].minuteOfDay * MINUTE_MS > latestMs) midnightMs -= DAY_MS;

  return Array.from({ length: rideCount }, (_, index) => {
    const startedAtMs = midnightMs + ROUTINES[index % ROUTINES.length].minuteOfDay * MINUTE_MS;
    midnightMs -= dayGaps[index % dayGaps.length] * DAY_MS;
    return startedAtMs;
  });
}

/** Stores one saved ride with a track. `startedAtMs` and `durationSec` also shape the track. */
export function insertSampleRide(services: Dependencies, changes: Partial<Ride> = {}): Ride {
  const durationSec = changes.durationSec ?? DEFAULT_DURATION_SEC;
  const startedAtMs =
    changes.startedAtMs ?? services.clock.getNowMs() - durationSec * 1000 - 60 * MINUTE_MS;
  const recorded = recordRide(startedAtMs, durationSec);
  const ride = { ...copyRide(services, recorded.ride, startedAtMs), ...changes };
  services.rides.insertRide(ride, recorded.points);
  return ride;
}

/** Stores `rideCount` saved rides that lead up to today. */
export function insertSampleRides(services: Dependencies, rideCount: number): void {
  const recordings = ROUTINES.slice(0, rideCount).map(({ durationSec }) =>
    recordRide(0, durationSec),
  );
  getStartTimesMs(services.clock, rideCount).forEach((startedAtMs, index) => {
    const routineIndex = index % ROUTINES.length;
    const recording = recordings[routineIndex];
    const ride = copyRide(services, recording.ride, startedAtMs);
    const points = index < TRACKED_RIDE_COUNT ? recording.points : [];
    services.rides.insertRide(
      { ...ride, name: ROUTINES[routineIndex].name ?? ride.name },
      points.map((point) => ({ ...point, timeMs: startedAtMs + point.timeMs })),
    );
  });
}
