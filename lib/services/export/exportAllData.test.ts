import { unzipSync } from 'fflate';
import { readAllTables, seedFullLedger } from '@/test/database/fullLedger';
import { seedTransaction } from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { exportAllData } from './exportAllData';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestLedger();
  await seedFullLedger(dependencies);
});

async function exportEntries() {
  await exportAllData(dependencies);
  return unzipSync(dependencies.files.sharedFiles[0].bytes);
}

it('writes one CSV file per table', async () => {
  const expectedNames = Object.keys(await readAllTables(dependencies)).map((name) => `${name}.csv`);

  expect(Object.keys(await exportEntries()).sort()).toEqual(expectedNames.sort());
});

it('writes amounts as decimals, other integers unchanged and null as an empty field', async () => {
  const entries = await exportEntries();

  expect(Buffer.from(entries['split_parts.csv']).toString()).toBe(
    '\uFEFFtransaction_id,part_index,category_id,amount\r\nsplit,0,food,-60.00\r\nsplit,1,,-30.00\r\n',
  );
});

it('escapes text that starts like a formula', async () => {
  await seedTransaction(dependencies, { accountId: 'checking', payee: '=1+1' });

  const entries = await exportEntries();

  expect(Buffer.from(entries['transactions.csv']).toString()).toContain(",-10.00,'=1+1,");
});
