import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BatteryType, BoardModel, RideMode } from '../enums';

/** A nullable column is null when the board did not report a valid value. */
export const boards = sqliteTable('boards', {
  id: text('id').primaryKey(),
  bleId: text('ble_id').notNull(),
  model: text('model').$type<BoardModel>(),
  serial: text('serial').unique(),
  firmware: text('firmware'),
  batteryType: text('battery_type').$type<BatteryType>().notNull(),
  batterySerial: text('battery_serial'),
  odometerKm: real('odometer_km'),
  lastConnectedAtMs: integer('last_connected_at_ms').notNull(),
  lastBatteryPct: integer('last_battery_pct'),
  lastMode: text('last_mode').$type<RideMode>(),
  nickname: text('nickname'),
});
