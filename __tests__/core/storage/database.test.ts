import { createDatabase } from '../../../src/core/storage/database';
import { MIGRATIONS } from '../../../src/core/storage/migrations';
import { migrateDatabase, openDatabase } from '../../../src/core/storage/openDatabase';
import { createTestDevice } from '../../support/testServices';

async function createNotesDatabase() {
  const { sqlite } = createTestDevice();
  const database = createDatabase(await sqlite.openConnection());
  await migrateDatabase(database, [['CREATE TABLE notes (text TEXT)']]);
  return { database, sqlite };
}

async function insertAndFail(transaction) {
  await transaction.execute(`INSERT INTO notes VALUES ('uncommitted')`);
  transaction.notifyChange('entries');
  throw new Error('simulated failure');
}

it('hides a transaction that rolls back from a concurrent read', async () => {
  const { database } = await createNotesDatabase();

  const [, read] = await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.query('SELECT * FROM notes'),
  ]);

  expect(read).toMatchObject({ value: [] });
});

it('publishes no change for a transaction that rolls back', async () => {
  const { database } = await createNotesDatabase();
  const listener = jest.fn();
  database.subscribe(['entries'], listener);

  await Promise.allSettled([database.runTransaction(insertAndFail)]);

  expect(listener).not.toHaveBeenCalled();
});

it('reports a full disk with its own code', async () => {
  const { database } = await createNotesDatabase();
  await database.query('PRAGMA max_page_count = 2');

  await expect(database.query('INSERT INTO notes VALUES (zeroblob(100000))')).rejects.toMatchObject(
    {
      code: 'DISK_FULL',
    },
  );
});

it('leaves the data and the version unchanged when a migration fails', async () => {
  const { database } = await createNotesDatabase();
  await database.query(`INSERT INTO notes VALUES ('kept')`);

  await expect(migrateDatabase(database, [[], ['DROP TABLE notes', 'INVALID']])).rejects.toThrow();

  expect(await database.query('SELECT * FROM notes, pragma_user_version')).toEqual([
    { text: 'kept', user_version: 1 },
  ]);
});

it.each(MIGRATIONS.map((_, index) => index))('upgrades from schema version %d', async (version) => {
  const { sqlite } = createTestDevice();
  await migrateDatabase(
    createDatabase(await sqlite.openConnection()),
    MIGRATIONS.slice(0, version),
  );

  const database = await openDatabase(sqlite.openConnection);

  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('refuses a database from a newer release', async () => {
  const { database, sqlite } = await createNotesDatabase();
  await database.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(openDatabase(sqlite.openConnection)).rejects.toMatchObject({
    code: 'DATABASE_TOO_NEW',
  });
});
