import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** expo-sqlite on a phone, sql.js elsewhere. Both are synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
