import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/**
 * expo-sqlite on a phone, sql.js elsewhere. Both are synchronous. Read raw SQL with `all`: on
 * expo-sqlite, `get` and `run` leave a statement that returns rows unfinished, which blocks VACUUM.
 */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Call after migrating, because a table rebuild would otherwise cascade its deletes. */
export function configureDatabase(database: Database): void {
  database.all(sql`PRAGMA foreign_keys = ON`);
  // Overwrites deleted rows, so that a deleted route cannot be read from the file.
  database.all(sql`PRAGMA secure_delete = ON`);
}
