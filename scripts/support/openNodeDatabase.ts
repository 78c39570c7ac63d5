import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { configureDatabase, type Database } from '../../src/db/database';

/** Reads the migration files directly, because the app's `.sql` imports need Babel. */
export async function openNodeDatabase(): Promise<Database> {
  const database = drizzle(new (await initSqlJs()).Database());
  migrate(database, { migrationsFolder: path.join(__dirname, '../../src/db/migrations') });
  configureDatabase(database);
  return database;
}
