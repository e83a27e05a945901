import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { selectSettings } from '@/lib/db/repositories/ledger/settings';
import { readAllTables, seedFullLedger } from '@/test/database/fullLedger';
import { openNodeConnection, type NodeConnection } from '@/test/database/nodeConnection';
import { createTestLedger } from '@/test/testDependencies';
import { exportTransactions } from '../export/exportTransactions';
import { completeOnboarding } from '../onboarding/completeOnboarding';
import { eraseAllData } from './eraseAllData';

it('leaves no row in any table', async () => {
  const dependencies = await createTestLedger();
  await seedFullLedger(dependencies);

  await eraseAllData(dependencies);

  expect(Object.values(await readAllTables(dependencies)).flat()).toEqual([]);
});

it('deletes cached exports', async () => {
  const dependencies = await createTestLedger();
  await exportTransactions(dependencies);

  await eraseAllData(dependencies);

  expect(dependencies.files.sharedFiles).toEqual([]);
});

it('leaves no notification pending', async () => {
  const dependencies = await createTestLedger();
  const notification = { id: 'pending', accountId: 'checking', title: '', body: '' };
  await dependencies.notifications.scheduleNotification(notification, '2027-06-01');

  await eraseAllData(dependencies);

  expect(await dependencies.notifications.listScheduledIds()).toEqual([]);
});

it('preserves Premium through the next onboarding', async () => {
  const dependencies = await createTestLedger({ settings: { premium: true } });

  await eraseAllData(dependencies);
  await completeOnboarding(dependencies, {
    currency: 'EUR',
    method: 'envelope',
    hasStarterCategories: false,
  });

  expect(await selectSettings(dependencies.connection)).toMatchObject({
    currency: 'EUR',
    premium: true,
  });
});

describe('on a database file', () => {
  let directory: string;
  let connection: NodeConnection;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'tallyfern-'));
    connection = openNodeConnection(join(directory, 'ledger.db'));
  });

  afterEach(() => {
    connection.close();
    rmSync(directory, { recursive: true });
  });

  function listFilesWithPayee() {
    return readdirSync(directory).filter((fileName) =>
      /megamart|oak street/i.test(readFileSync(join(directory, fileName), 'latin1')),
    );
  }

  it('leaves no payee text on disk while the connection is still open', async () => {
    const dependencies = await createTestLedger({ connection });
    await seedFullLedger(dependencies);
    await connection.execAsync('PRAGMA wal_checkpoint');
    expect(listFilesWithPayee()).toEqual(['ledger.db', 'ledger.db-wal']);

    await eraseAllData(dependencies);

    expect(listFilesWithPayee()).toEqual([]);
  });
});
