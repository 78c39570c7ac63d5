import { z } from 'zod';

import { BATTERY_TYPES, RIDE_MODES } from '../db/enums';

const PAYLOAD_VERSION = 1;

/** More than 48 hours of fixes, which no watch battery lasts. */
export const MAX_PAYLOAD_BYTES = 32 * 1024 * 1024;

/** The start of the year 2100. Later times are corrupt, and some cannot be formatted. */
const MAX_TIME_MS = Date.UTC(2100, 0, 1);
const MAX_SERIAL_LENGTH = 32;
const MAX_UTC_OFFSET_MIN = 18 * 60;

const timeMsSchema = z.int().min(0).max(MAX_TIME_MS);

/** Swift's encoder omits the key of a nil value. */
function createOptionalSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** Fixes are raw. The phone's filter drops the implausible ones, as it does for its own. */
const fixSchema = z.object({
  timeMs: z.int(),
  lat: z.number(),
  lon: z.number(),
  altM: createOptionalSchema(z.number()),
  speedMps: createOptionalSchema(z.number()),
  accuracyM: createOptionalSchema(z.number()),
});

const boardSchema = z.object({
  serial: createOptionalSchema(z.string().max(MAX_SERIAL_LENGTH)),
  batterySerial: createOptionalSchema(z.string().max(MAX_SERIAL_LENGTH)),
  batteryType: z.enum(BATTERY_TYPES),
  batteryPct: createOptionalSchema(z.int().min(0).max(100)),
  isCharging: createOptionalSchema(z.boolean()),
  mode: createOptionalSchema(z.enum(RIDE_MODES)),
});

/** The board's state from `timeMs` until the next reading. `board` is null while disconnected. */
const boardReadingSchema = z.object({ timeMs: z.int(), board: createOptionalSchema(boardSchema) });

const pauseSchema = z
  .object({ startedAtMs: timeMsSchema, endedAtMs: timeMsSchema })
  .refine(({ startedAtMs, endedAtMs }) => startedAtMs < endedAtMs);

interface Interval {
  startedAtMs: number;
  endedAtMs: number;
}

/** Whether the start, the ends of each pause and the end are in chronological order. */
function isChronological(ride: Interval & { pauses: Interval[] }): boolean {
  const pauseTimesMs = ride.pauses.flatMap((pause) => [pause.startedAtMs, pause.endedAtMs]);
  const timesMs = [ride.startedAtMs, ...pauseTimesMs, ride.endedAtMs];
  return timesMs.every((timeMs, index) => index === 0 || timesMs[index - 1] <= timeMs);
}

const payloadSchema = z
  .object({
    version: z.literal(PAYLOAD_VERSION),
    id: z.guid(),
    startedAtMs: timeMsSchema,
    endedAtMs: timeMsSchema,
    utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
    pauses: z.array(pauseSchema),
    fixes: z.array(fixSchema),
    boardReadings: z.array(boardReadingSchema),
  })
  .refine(isChronological);

const newerPayloadSchema = z.object({ version: z.int().gt(PAYLOAD_VERSION) });

/** A ride as `RidePayload.swift` encodes it. */
export type WatchPayload = z.infer<typeof payloadSchema>;

export type BoardReading = z.infer<typeof boardReadingSchema>;

export type PayloadRejection = 'invalid' | 'newerVersion' | 'tooLarge';

type ParseResult = { payload: WatchPayload } | { rejection: PayloadRejection };

export function parseWatchPayload(text: string): ParseResult {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { rejection: 'invalid' };
  }
  if (newerPayloadSchema.safeParse(json).success) return { rejection: 'newerVersion' };
  const { data: payload } = payloadSchema.safeParse(json);
  return payload ? { payload } : { rejection: 'invalid' };
}
