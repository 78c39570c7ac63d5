import { z } from 'zod';

import type { SkipCause } from './importResult';
import { getFieldProblem, rideSchema, type ValidRide } from './importSchema';

const entrySchema = z.object({ ride: z.looseObject({}), points: z.unknown().optional() });

/** One `{ ride, points }` object of a file. Its points are not validated yet. */
type Entry = { ride: ValidRide; pointValues: unknown[] } | { skipCause: SkipCause };

/** Tools that keep rides in a table write null for a field that a ride lacks. */
function omitNullValues(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}

export function validateEntry(value: unknown): Entry {
  const entry = entrySchema.safeParse(value).data;
  if (!entry) return { skipCause: { type: 'notRide' } };
  const { data: ride, error } = rideSchema.safeParse(omitNullValues(entry.ride));
  if (error) return { skipCause: getFieldProblem(error, entry.ride) };
  if (Date.parse(ride.endedAt) < Date.parse(ride.startedAt)) {
    return { skipCause: { type: 'endsBeforeStart' } };
  }
  if (!Array.isArray(entry.points)) return { skipCause: { type: 'missing', field: 'points' } };
  return { ride, pointValues: entry.points };
}
