import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '../db/database';
import { prepareDatabase } from '../db/prepareDatabase';

/**
 * Drizzle prepares a native statement for every query and never finalizes it. Values are always
 * bound, so one statement for each SQL text keeps their number fixed however long a ride lasts.
 */
function reuseStatements(connection: SQLiteDatabase): SQLiteDatabase {
  const statements = new Map<string, SQLiteStatement>();
  function prepareSync(source: string): SQLiteStatement {
    const statement = statements.get(source) ?? connection.prepareSync(source);
    statements.set(source, statement);
    return statement;
  }
  // `prepareSync` is the only member that Drizzle calls.
  return { prepareSync } as SQLiteDatabase;
}

/** `fileName` is in expo-sqlite's default directory, which is excluded from backups. */
export async function openDatabase(fileName: string): Promise<Database> {
  return prepareDatabase(drizzle(reuseStatements(openDatabaseSync(fileName))));
}
