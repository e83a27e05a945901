import { NewerDatabaseError } from '@/lib/domain/newerDatabaseError';
import { openNodeConnection } from '@/test/database/nodeConnection';
import { seedTransaction } from '@/test/database/seeds';
import { createTestDependencies } from '@/test/testDependencies';
import { createDatabase } from './database';
import { insertCategoryGroup, selectCategoryGroups } from './repositories/ledger/categoryGroups';
import type { SqlConnection } from './sqlConnection';

const buildGroup = (name: string) => ({ id: name, name, targetPercent: null, sort: 0 });

async function insertThenThrow(connection: SqlConnection) {
  await insertCategoryGroup(connection, buildGroup('Rolled back'));
  throw new Error('injected failure');
}

it('rolls back a transaction whose task rejects', async () => {
  const { database } = createTestDependencies();

  await expect(database.runTransaction(insertThenThrow)).rejects.toThrow('injected failure');

  expect(await database.runExclusive(selectCategoryGroups)).toEqual([]);
});

it('commits a transaction that overlaps a failing one', async () => {
  const { database } = createTestDependencies();

  await Promise.allSettled([
    database.runTransaction(insertThenThrow),
    database.runTransaction((connection) => insertCategoryGroup(connection, buildGroup('Bills'))),
  ]);

  expect(await database.runExclusive(selectCategoryGroups)).toEqual([buildGroup('Bills')]);
});

it('enforces foreign keys', async () => {
  const dependencies = createTestDependencies();

  await expect(seedTransaction(dependencies, { accountId: 'missing' })).rejects.toThrow(
    'FOREIGN KEY',
  );
});

it('retries opening after a failure', async () => {
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('unable to open database file'))
    .mockResolvedValue(openNodeConnection());
  const database = createDatabase(openConnection);
  await expect(database.runExclusive(selectCategoryGroups)).rejects.toThrow('unable to open');

  expect(await database.runExclusive(selectCategoryGroups)).toEqual([]);
});

it('refuses a database from a newer version without changing it', async () => {
  const { database, connection } = createTestDependencies();
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(database.runExclusive(selectCategoryGroups)).rejects.toThrow(NewerDatabaseError);

  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
});

it('applies no part of a migration that fails', async () => {
  const { database, connection } = createTestDependencies();
  await connection.execAsync('CREATE TABLE import_batches (id)');

  await expect(database.runExclusive(selectCategoryGroups)).rejects.toThrow('already exists');

  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([
    { name: 'import_batches' },
  ]);
});
