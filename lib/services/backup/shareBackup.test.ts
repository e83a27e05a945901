import { inflateRawSync } from 'node:zlib';
import { selectSettings } from '@/lib/db/repositories/ledger/settings';
import { HEADER_LENGTH } from '@/test/backupFiles';
import { seedFullLedger, VERSION_1_LINES } from '@/test/database/fullLedger';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { createBackupFile } from '@/test/restoreBackupFile';
import { createTestLedger } from '@/test/testDependencies';
import { shareBackup } from './shareBackup';

it('writes the documented format', async () => {
  const dependencies = await createTestLedger();
  await seedFullLedger(dependencies);

  const file = await createBackupFile(dependencies);

  expect(inflateRawSync(file.subarray(HEADER_LENGTH)).toString()).toBe(VERSION_1_LINES);
});

it('shares no file that restore would refuse as too large', async () => {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies);
  await seedTransaction(dependencies, { accountId, memo: 'x'.repeat(9_000_000) });

  expect(await shareBackup(dependencies, null)).toBe('tooLarge');
  expect(dependencies.files.sharedFiles).toEqual([]);
});

it('records no backup date, because the share sheet may have been canceled', async () => {
  const dependencies = await createTestLedger();

  await shareBackup(dependencies, null);

  expect((await selectSettings(dependencies.connection)).lastBackupDate).toBeNull();
});
