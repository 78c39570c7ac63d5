import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { rides } from './rides';

/** The alerts that have fired during a ride and are not armed again, so a relaunch repeats none. */
export const firedAlerts = sqliteTable(
  'fired_alerts',
  {
    rideId: text('ride_id')
      .notNull()
      .references(() => rides.id, { onDelete: 'cascade' }),
    alertKey: text('alert_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.rideId, table.alertKey] })],
);
