import { deflateRawSync } from 'node:zlib';
import { selectSettings } from '@/lib/db/repositories/ledger/settings';
import { buildBackupFile } from '@/test/backupFiles';
import {
  readAllTables,
  readLedgerTables,
  seedFullLedger,
  VERSION_1_LINES,
} from '@/test/database/fullLedger';
import { readBalance } from '@/test/database/ledgerState';
import { seedAccount, seedCategory } from '@/test/database/seeds';
import { createBackupFile, restoreBackupFile } from '@/test/restoreBackupFile';
import { createTestDependencies, createTestLedger } from '@/test/testDependencies';
import { waitForAlertDelivery } from '@/test/waitForAlertDelivery';
import { eraseAllData } from '../settings/eraseAllData';
import { restoreBackup } from './restoreBackup';

const FILE = buildBackupFile(VERSION_1_LINES);

it('returns every field after a backup and an erase', async () => {
  const dependencies = await createTestLedger();
  await seedFullLedger(dependencies);
  const expectedTables = await readAllTables(dependencies);
  const file = await createBackupFile(dependencies);
  await eraseAllData(dependencies);

  await restoreBackupFile(dependencies, file);

  expect(await readAllTables(dependencies)).toEqual(expectedTables);
});

it('completes onboarding with the settings and the date of the backup', async () => {
  const dependencies = createTestDependencies({ today: '2027-05-20' });

  await restoreBackupFile(dependencies, FILE);

  expect(await selectSettings(dependencies.connection)).toMatchObject({
    onboarded: true,
    method: 'custom',
    lastBackupDate: '2027-05-15',
  });
});

it('preserves the purchase and the app lock of this device', async () => {
  const settings = { premium: true, hasAttemptedPurchase: true, isAppLockEnabled: true };
  const dependencies = await createTestLedger({ settings });

  await restoreBackupFile(dependencies, FILE);

  expect(await selectSettings(dependencies.connection)).toMatchObject(settings);
});

it('ignores premium in an edited file', async () => {
  const dependencies = createTestDependencies();
  const lines = VERSION_1_LINES.replace('"settings":{', '"settings":{"premium":true,');

  await restoreBackupFile(dependencies, buildBackupFile(lines));

  expect((await selectSettings(dependencies.connection)).premium).toBe(false);
});

it('restores more categories than the free limit', async () => {
  const source = await createTestLedger({ settings: { premium: true } });
  for (let index = 0; index < 20; index += 1)
    await seedCategory(source, { name: `Category ${index}` });
  const target = createTestDependencies();

  await restoreBackupFile(target, await createBackupFile(source));

  expect((await readLedgerTables(target)).categories).toHaveLength(20);
});

it('creates the occurrences that came due after the backup', async () => {
  const dependencies = createTestDependencies({ today: '2027-07-01' });

  await restoreBackupFile(dependencies, FILE);

  expect(await readBalance(dependencies, 'checking')).toBe(3710_00 - 2 * 1000_00);
});

it('cancels the reminders of the replaced ledger', async () => {
  const dependencies = await createTestLedger();
  dependencies.notifications.permission = 'granted';
  const emptyFile = await createBackupFile(dependencies);
  await seedFullLedger(dependencies);

  await restoreBackupFile(dependencies, emptyFile);
  await waitForAlertDelivery();

  expect(dependencies.notifications.canceledIds).toHaveLength(1);
});

it('changes nothing when it is canceled', async () => {
  const dependencies = await createTestLedger();
  await seedAccount(dependencies);
  const expectedTables = await readAllTables(dependencies);
  const contents = new Uint8Array(deflateRawSync(VERSION_1_LINES));

  const result = restoreBackup(dependencies, contents, { signal: AbortSignal.abort() });

  await expect(result).rejects.toThrow('aborted');
  expect(await readAllTables(dependencies)).toEqual(expectedTables);
});
