import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ThemePreference, UnitSystem } from '../enums';

/** Holds at most one row. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  units: text('units').$type<UnitSystem>().notNull(),
  autoStart: integer('auto_start', { mode: 'boolean' }).notNull(),
  autoEnd: integer('auto_end', { mode: 'boolean' }).notNull(),
  autoEndMin: integer('auto_end_min').notNull(),
  healthOn: integer('health_on', { mode: 'boolean' }).notNull(),
  theme: text('theme').$type<ThemePreference>().notNull(),
  haptics: integer('haptics', { mode: 'boolean' }).notNull(),
  riderWeightKg: real('rider_weight_kg').notNull(),
  hasCompletedOnboarding: integer('has_completed_onboarding', { mode: 'boolean' }).notNull(),
  lastExportAtMs: integer('last_export_at_ms'),
  roundTrip: integer('round_trip', { mode: 'boolean' }).notNull(),
  lowBatteryAlert: integer('low_battery_alert', { mode: 'boolean' }).notNull(),
  returnRangeAlert: integer('return_range_alert', { mode: 'boolean' }).notNull(),
  autoEndAlert: integer('auto_end_alert', { mode: 'boolean' }).notNull(),
  chargedAlert: integer('charged_alert', { mode: 'boolean' }).notNull(),
  chargedAlertPct: integer('charged_alert_pct').notNull(),
});
