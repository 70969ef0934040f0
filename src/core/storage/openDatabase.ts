import { AppError } from '../errors';
import type { SqlConnection } from '../platform/SqlConnection';
import { createDatabase, type Database, toDatabaseError } from './database';
import { MIGRATIONS } from './migrations';

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // On iOS, fsync does not flush the drive's cache, so a power loss could corrupt a checkpoint.
  'checkpoint_fullfsync = ON',
  'foreign_keys = ON',
  'secure_delete = ON',
];

/** Applies each missing migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(database: Database, migrations: string[][]): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `user_version must be at most ${migrations.length}, received ${schemaVersion}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** On failure the connection is closed and the file keeps its last committed state. */
export async function openDatabase(
  openConnection: () => Promise<SqlConnection>,
): Promise<Database> {
  const connection = await openConnection().catch((error: unknown) => {
    throw toDatabaseError(error);
  });
  const database = createDatabase(connection);
  try {
    for (const pragma of PRAGMAS) await database.query(`PRAGMA ${pragma}`);
    await migrateDatabase(database, MIGRATIONS);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
