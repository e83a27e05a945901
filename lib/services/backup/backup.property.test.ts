import * as fc from 'fast-check';
import { insertTransactions } from '@/lib/db/repositories/ledger/transactions';
import { addDays, MIN_DATE } from '@/lib/domain/dates/dates';
import { buildTransaction } from '@/lib/domain/ledger/transaction';
import { MAX_AMOUNT } from '@/lib/domain/money/money';
import { buildBackupFile, HEADER_LENGTH, invertByte, wrapPayload } from '@/test/backupFiles';
import {
  readAllTables,
  readLedgerTables,
  seedFullLedger,
  VERSION_1_LINES,
} from '@/test/database/fullLedger';
import { seedAccount, seedTransaction, seedTransfer } from '@/test/database/seeds';
import { getFuzzOptions, SCALED_TEST_TIMEOUT_MS } from '@/test/propertyOptions';
import { createBackupFile, openBackupFile, restoreBackupFile } from '@/test/restoreBackupFile';
import { createTestLedger } from '@/test/testDependencies';
import { commitChange } from '../commitChange';

jest.setTimeout(SCALED_TEST_TIMEOUT_MS);

const FILE = buildBackupFile(VERSION_1_LINES);
const PAYLOAD = FILE.subarray(HEADER_LENGTH);

const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));
const rowArbitrary = fc.record({
  accountId: fc.constant('checking'),
  date: fc.nat(47_000).map((dayCount) => addDays(MIN_DATE, dayCount)),
  amount: fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }).filter((amount) => amount !== 0),
  payee: textArbitrary,
  memo: textArbitrary,
});

it('returns an identical ledger after backup and restore', async () => {
  const target = await createTestLedger();
  const property = fc.asyncProperty(
    fc.array(rowArbitrary, { maxLength: 1200, size: 'max' }),
    fc.array(rowArbitrary),
    fc.option(fc.uint8Array({ minLength: 16, maxLength: 16 }), { freq: 2 }),
    async (rows, transfers, key) => {
      const source = await createTestLedger();
      await seedFullLedger(source);
      for (const row of transfers)
        await seedTransfer(source, { ...row, transferAccountId: 'savings' });
      const createdAt = source.clock.getTimestamp();
      const transactions = rows.map((row, index) =>
        buildTransaction({ ...row, id: `${index}`, source: 'manual', createdAt }),
      );
      await commitChange(source, (connection) => insertTransactions(connection, transactions));

      await restoreBackupFile(target, await createBackupFile(source, key), key);

      expect(await readLedgerTables(target)).toEqual(await readLedgerTables(source));
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 10 });
});

it('refuses a file with any one byte changed', async () => {
  const dependencies = await createTestLedger();

  for (let index = 0; index < FILE.length; index += 1)
    expect((await openBackupFile(dependencies, invertByte(FILE, index))).status).toBe('refused');
});

it('neither throws nor changes data for arbitrary or mutated bytes', async () => {
  const dependencies = await createTestLedger();
  await seedTransaction(dependencies, { accountId: await seedAccount(dependencies) });
  const expectedTables = await readAllTables(dependencies);
  const fields = VERSION_1_LINES.split(',');
  const fileArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.nat(FILE.length).map((length) => FILE.subarray(0, length)),
    // The others have valid checksums, so they reach the decompressor and the database.
    fc.uint8Array().map((payload) => wrapPayload(payload)),
    fc.nat(PAYLOAD.length).map((length) => wrapPayload(PAYLOAD.subarray(0, length))),
    fc.nat(PAYLOAD.length).map((index) => wrapPayload(invertByte(PAYLOAD, index))),
    fc
      .tuple(fc.nat(fields.length - 1), fc.json({ maxDepth: 1 }))
      .map(([index, json]) => buildBackupFile(fields.with(index, json).join())),
  );
  const property = fc.asyncProperty(fileArbitrary, async (bytes) => {
    await openBackupFile(dependencies, bytes);

    expect(await readAllTables(dependencies)).toEqual(expectedTables);
  });
  await fc.assert(property, getFuzzOptions(300));
});
