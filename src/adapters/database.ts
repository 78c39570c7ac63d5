import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '../db/database';
import { prepareDatabase } from '../db/prepareDatabase';

/** `fileName` is in expo-sqlite's default directory, which is excluded from backups. */
export async function openDatabase(fileName: string): Promise<Database> {
  return prepareDatabase(drizzle(openDatabaseSync(fileName)));
}
