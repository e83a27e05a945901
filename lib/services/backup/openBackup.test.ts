import { MAX_BACKUP_BYTE_COUNT } from '@/lib/domain/backup/backupFile';
import { buildBackupFile, HEADER_LENGTH, invertByte } from '@/test/backupFiles';
import { readAllTables, VERSION_1_LINES } from '@/test/database/fullLedger';
import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { createBackupFile, openBackupFile } from '@/test/restoreBackupFile';
import { createTestLedger } from '@/test/testDependencies';

const FILE = buildBackupFile(VERSION_1_LINES);
const KEY = new Uint8Array(16).fill(1);

/** Returns a file with valid checksums and edited contents. */
function buildEditedFile(pattern: string | RegExp, replacement: string) {
  return buildBackupFile(VERSION_1_LINES.replace(pattern, replacement));
}

async function createNonEmptyLedger() {
  const dependencies = await createTestLedger();
  await seedTransaction(dependencies, { accountId: await seedAccount(dependencies) });
  return dependencies;
}

it('summarizes a version 1 file', async () => {
  expect(await openBackupFile(await createNonEmptyLedger(), FILE)).toMatchObject({
    summary: {
      createdDate: '2027-05-15',
      currency: 'USD',
      transactionCount: 4,
      firstDate: '2027-04-30',
      lastDate: '2027-05-05',
      categoryCount: 2,
      ruleCount: 2,
      accounts: [
        { name: 'Checking', balance: 3710_00 },
        { name: 'Épargne', balance: 200_00 },
      ],
    },
  });
});

it('changes nothing when it validates a file', async () => {
  const dependencies = await createNonEmptyLedger();
  const expectedTables = await readAllTables(dependencies);

  await openBackupFile(dependencies, FILE);

  expect(await readAllTables(dependencies)).toEqual(expectedTables);
});

it.each([
  ['an empty file', 'notBackup', ''],
  ['a CSV file', 'notBackup', 'Date,Payee,Amount\n2027-05-01,Megamart,-10.00'],
  ['a partial header', 'truncated', FILE.subarray(0, HEADER_LENGTH - 1)],
  ['a missing last byte', 'truncated', FILE.subarray(0, -1)],
  ['a changed version byte', 'altered', invertByte(FILE, 11)],
  ['a changed payload byte', 'altered', invertByte(FILE, HEADER_LENGTH)],
  ['an appended byte', 'altered', Buffer.concat([FILE, Buffer.alloc(1)])],
  ['format version 2', 'newerVersion', buildBackupFile('', 2)],
  ['a file above the size limit', 'tooLarge', new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1)],
  ['a line that inflates above its limit', 'tooLarge', buildBackupFile(' '.repeat(17_000_000))],
  ['an unknown currency', 'altered', buildEditedFile('USD', 'ZZZ')],
  ['an unknown table', 'altered', buildEditedFile('"accounts"', '"settings"')],
  ['an unknown column', 'altered', buildEditedFile('"opening_date"', '"date"')],
  ['a date that does not exist', 'altered', buildEditedFile('2027-05-03', '2027-02-30')],
  ['a fractional amount', 'altered', buildEditedFile('-9000', '-90.5')],
  ['a zero amount', 'altered', buildEditedFile('-9000', '0')],
  ['a duplicate id', 'altered', buildEditedFile('["savings"', '["checking"')],
  ['a missing account', 'altered', buildEditedFile('["savings"', '["other"')],
  ['a missing side of a transfer', 'altered', buildEditedFile('[3,"inflow"', '[3,"other"')],
  ['a missing last line', 'altered', buildEditedFile(/.*\n$/, '')],
])('refuses %s as %s and changes nothing', async (_description, problem, bytes) => {
  const dependencies = await createNonEmptyLedger();
  const expectedTables = await readAllTables(dependencies);

  expect(await openBackupFile(dependencies, bytes)).toEqual({ status: 'refused', problem });
  expect(await readAllTables(dependencies)).toEqual(expectedTables);
});

it('reports the key of another backup', async () => {
  const dependencies = await createNonEmptyLedger();
  const file = await createBackupFile(dependencies, KEY);

  expect(await openBackupFile(dependencies, file, invertByte(KEY, 0))).toEqual({
    status: 'wrongKey',
  });
});

it('reports an altered encrypted file as altered, not as a wrong key', async () => {
  const dependencies = await createNonEmptyLedger();
  const file = invertByte(await createBackupFile(dependencies, KEY), HEADER_LENGTH + 20);

  expect(await openBackupFile(dependencies, file, KEY)).toMatchObject({ problem: 'altered' });
});
