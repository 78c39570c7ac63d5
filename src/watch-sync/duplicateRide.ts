import { and, gt, inArray, lt, ne, or } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { RideState } from '../db/enums';
import { rides } from '../db/schema/rides';
import type { Ride } from '../rides/ride';

const IN_PROGRESS_STATES: RideState[] = ['recording', 'paused'];

/**
 * Whether phone rides in any state cover more than half of `watchRide`. Overlaps are summed,
 * because auto-end can split on the phone what the watch recorded as one ride.
 */
export function isProbableDuplicate(
  database: Database,
  { startedAtMs, endedAtMs }: Pick<Ride, 'startedAtMs' | 'endedAtMs'>,
): boolean {
  const phoneRides = database
    .select({ state: rides.state, startedAtMs: rides.startedAtMs, endedAtMs: rides.endedAtMs })
    .from(rides)
    .where(
      and(
        ne(rides.startSource, 'watch'),
        lt(rides.startedAtMs, endedAtMs),
        or(gt(rides.endedAtMs, startedAtMs), inArray(rides.state, IN_PROGRESS_STATES)),
      ),
    )
    .all();

  let overlapMs = 0;
  for (const phoneRide of phoneRides) {
    const phoneEndMs = IN_PROGRESS_STATES.includes(phoneRide.state)
      ? Infinity
      : phoneRide.endedAtMs;
    overlapMs += Math.min(phoneEndMs, endedAtMs) - Math.max(phoneRide.startedAtMs, startedAtMs);
  }
  return overlapMs > (endedAtMs - startedAtMs) / 2;
}
