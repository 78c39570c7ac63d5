import { z } from 'zod';

import {
  BATTERY_TYPES,
  END_REASONS,
  HEALTH_STATUSES,
  RIDE_MODES,
  START_SOURCES,
  WORKOUT_PARTS,
} from '../db/enums';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../rides/ride';

/** Far above any real figure, and low enough that totals stay finite. */
const MAX_MAGNITUDE = 1e9;
const MAX_UTC_OFFSET_MIN = 18 * 60;

/** A time without `Z` or an offset is ambiguous, and is rejected. */
const isoTime = z.iso.datetime({ offset: true });

/** Scripts and databases often write a space for `T`, or `+0200` for `+02:00`. */
function normalizeTime(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

const time = isoTime.or(z.string().transform(normalizeTime).pipe(isoTime));
const quantity = z.number().min(0).max(MAX_MAGNITUDE);
const signedQuantity = z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
const batteryPct = z.int().min(0).max(100);
const identifier = z.string().max(200);

function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** Compiled, because an import runs it millions of times. */
export const pointSchema = z.compile(
  z.object({
    t: time,
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    altM: signedQuantity.nullish(),
    speedMps: quantity,
  }),
);

/** `boardId` is not read: it has a meaning only on the phone that wrote the file. */
export const rideSchema = z.object({
  // The ID becomes a segment of a route.
  id: z.string().regex(/^[\w-]{1,64}$/),
  name: z.string().max(MAX_NAME_LENGTH).optional(),
  notes: z.string().max(MAX_NOTES_LENGTH).default(''),
  startedAt: time,
  endedAt: time,
  movingSec: quantity.int(),
  distanceM: quantity,
  elevGainM: quantity,
  maxSpeedMps: quantity,
  avgSpeedMps: quantity,
  kcal: quantity,
  startSource: z.enum(START_SOURCES),
  startBatteryPct: defaultToNull(batteryPct),
  endBatteryPct: defaultToNull(batteryPct),
  healthStatus: z.enum(HEALTH_STATUSES).default('off'),
  healthWorkoutId: defaultToNull(identifier),

  state: z.enum(['saved', 'ended']).default('saved'),
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN).optional(),
  durationSec: quantity.int().optional(),
  pauses: z.array(z.object({ startedAt: time, endedAt: defaultToNull(time) })).default([]),
  endReason: defaultToNull(z.enum(END_REASONS)),
  discardReason: defaultToNull(z.enum(['short', 'vehicle', 'duplicate'])),
  boardSerial: defaultToNull(identifier),
  batterySerial: defaultToNull(identifier),
  batteryType: defaultToNull(z.enum(BATTERY_TYPES)),
  modeUsage: z
    .array(
      z.object({ mode: z.enum(RIDE_MODES), distanceM: quantity, batteryUsedPct: signedQuantity }),
    )
    .default([]),
  hasBoardMotion: z.boolean().default(false),
  geoidHeightM: defaultToNull(signedQuantity),
  healthOmissions: z.array(z.enum(WORKOUT_PARTS)).default([]),
});

export type ValidRide = z.infer<typeof rideSchema>;

/** A key of a ride or of a point, or `points` for the array. */
export type FileField = keyof ValidRide | keyof z.infer<typeof pointSchema> | 'points';

export interface FieldProblem {
  type: 'missing' | 'invalid' | 'invalidTime' | 'tooLong';
  field: FileField;
}

/** Names the first problem that `rideSchema` or `pointSchema` found in `input`. */
export function getFieldProblem(error: z.ZodError, input: unknown): FieldProblem {
  const [issue] = error.issues;
  // Only a point can be something other than an object here.
  if (issue.path.length === 0) return { type: 'invalid', field: 'points' };
  const field = issue.path[0] as FileField;
  if ((input as Record<string, unknown>)[field] == null) return { type: 'missing', field };
  if (['t', 'startedAt', 'endedAt'].includes(field)) return { type: 'invalidTime', field };
  if (issue.code === 'too_big' && issue.origin === 'string') return { type: 'tooLong', field };
  return { type: 'invalid', field };
}
