import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  BatteryType,
  DiscardReason,
  EndReason,
  HealthStatus,
  RideMode,
  RideState,
  StartSource,
  WorkoutPart,
} from '../enums';
import { boards } from './boards';

/** A manual pause. `endedAtMs` is null while the ride is paused. */
export interface Pause {
  startedAtMs: number;
  endedAtMs: number | null;
}

/** Distance covered and battery used in one mode while the board was connected. */
export interface ModeUsage {
  mode: RideMode;
  distanceM: number;
  batteryUsedPct: number;
}

export const rides = sqliteTable(
  'rides',
  {
    /** Track points reference this integer, which halves their size compared with the UUID. */
    rowKey: integer('row_key').primaryKey(),
    id: text('id').notNull().unique(),
    state: text('state').$type<RideState>().notNull(),
    name: text('name').notNull(),
    notes: text('notes').notNull(),
    startedAtMs: integer('started_at_ms').notNull(),
    endedAtMs: integer('ended_at_ms').notNull(),
    /** Minutes east of UTC where the ride started. */
    utcOffsetMin: integer('utc_offset_min').notNull(),
    pauses: text('pauses', { mode: 'json' }).$type<Pause[]>().notNull(),
    durationSec: integer('duration_sec').notNull(),
    movingSec: integer('moving_sec').notNull(),
    distanceM: real('distance_m').notNull(),
    elevGainM: real('elev_gain_m').notNull(),
    maxSpeedMps: real('max_speed_mps').notNull(),
    avgSpeedMps: real('avg_speed_mps').notNull(),
    kcal: real('kcal').notNull(),
    startSource: text('start_source').$type<StartSource>().notNull(),
    endReason: text('end_reason').$type<EndReason>(),
    discardReason: text('discard_reason').$type<DiscardReason>(),
    /** SVG path of the simplified route, so that History needs no track query. */
    thumbnailPath: text('thumbnail_path').notNull(),
    boardId: text('board_id').references(() => boards.id, { onDelete: 'set null' }),
    boardSerial: text('board_serial'),
    batterySerial: text('battery_serial'),
    batteryType: text('battery_type').$type<BatteryType>(),
    startBatteryPct: integer('start_battery_pct'),
    endBatteryPct: integer('end_battery_pct'),
    modeUsage: text('mode_usage', { mode: 'json' }).$type<ModeUsage[]>().notNull(),
    hasBoardMotion: integer('has_board_motion', { mode: 'boolean' }).notNull(),
    /** Ellipsoidal altitude minus sea-level altitude along the route, where known. */
    geoidHeightM: real('geoid_height_m'),
    healthStatus: text('health_status').$type<HealthStatus>().notNull(),
    healthWorkoutId: text('health_workout_id'),
    healthOmissions: text('health_omissions', { mode: 'json' }).$type<WorkoutPart[]>().notNull(),
  },
  (table) => [
    // Orders History, and covers its totals without reading the table.
    index('rides_by_state_and_start').on(
      table.state,
      table.startedAtMs,
      table.utcOffsetMin,
      table.distanceM,
      table.durationSec,
    ),
    index('rides_by_health_status').on(table.healthStatus),
    index('rides_by_board').on(table.boardId),
    index('rides_by_battery_serial').on(table.batterySerial, table.startedAtMs),
    index('rides_by_board_serial').on(table.boardSerial, table.startedAtMs),
  ],
);

export const trackPoints = sqliteTable(
  'track_points',
  {
    rideRowKey: integer('ride_row_key')
      .notNull()
      .references(() => rides.rowKey, { onDelete: 'cascade' }),
    timeMs: integer('time_ms').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    altM: real('alt_m'),
    speedMps: real('speed_mps').notNull(),
    /** Null for imported points. */
    accuracyM: real('accuracy_m'),
  },
  (table) => [primaryKey({ columns: [table.rideRowKey, table.timeMs] })],
);
