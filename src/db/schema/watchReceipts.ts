import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The IDs of imported watch rides. A row outlives its ride, so a deleted ride stays deleted. */
export const watchReceipts = sqliteTable('watch_receipts', {
  rideId: text('ride_id').primaryKey(),
});
