import { setRowCategory, setTransferLinked } from '@/lib/domain/import/reviewEdits';
import type { Transaction } from '@/lib/domain/ledger/transaction';
import { readTransactions } from '@/test/database/ledgerState';
import {
  seedAccount,
  seedCategory,
  seedRecurringRule,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { buildCsv, confirmReview, importCsv, reviewCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';

let dependencies: TestDependencies;
let accountId: string;
let categoryId: string;

beforeEach(async () => {
  dependencies = await createTestLedger();
  accountId = await seedAccount(dependencies);
  categoryId = await seedCategory(dependencies);
  // Saves the profile, so that the sign of a one-row file is not left to detection.
  await importCsv(dependencies, accountId, buildCsv('2027-05-15,BANK FEE,-1.00'));
});

async function reviewLine(line: string, targetAccountId = accountId) {
  return (await reviewCsv(dependencies, targetAccountId, buildCsv(line))).rows[0];
}

const seedHistory = (fields: Partial<Transaction>) =>
  seedTransaction(dependencies, { accountId, date: '2027-03-01', payee: 'Megamart', ...fields });

describe('the suggested category', () => {
  const PURCHASE = '2027-05-04,MEGAMART #0412 05/03,-86.22';

  it('comes from the same payee, whatever its store number and date', async () => {
    await seedHistory({ categoryId });

    expect((await reviewLine(PURCHASE)).categoryChoice).toBe(categoryId);
  });

  it('is that of the newest categorized row', async () => {
    await seedHistory({ date: '2027-03-02', categoryId });
    await seedHistory({ date: '2027-03-01', categoryId: await seedCategory(dependencies) });
    await seedHistory({ date: '2027-03-03' });

    expect((await reviewLine(PURCHASE)).categoryChoice).toBe(categoryId);
  });

  it('follows the text of the bank after the user renames the payee', async () => {
    await seedHistory({ payee: 'Weekly shop', bankPayeeKey: 'megamart', categoryId });

    expect((await reviewLine(PURCHASE)).categoryChoice).toBe(categoryId);
  });

  it('is never an archived category', async () => {
    await seedHistory({ categoryId: await seedCategory(dependencies, { archived: true }) });

    expect((await reviewLine(PURCHASE)).categoryChoice).toBe('uncategorized');
  });

  it('treats an inflow from a categorized payee as a refund', async () => {
    await seedHistory({ categoryId });

    expect((await reviewLine('2027-05-04,MEGAMART,20.00')).categoryChoice).toBe(categoryId);
  });

  it('is not Income for an outflow to a payee that has paid the user', async () => {
    await seedHistory({ amount: 50_00, kind: 'income' });

    expect((await reviewLine(PURCHASE)).categoryChoice).toBe('uncategorized');
  });

  it('is Income for an inflow from a new payee', async () => {
    expect((await reviewLine('2027-05-04,ACME PAYROLL,1900.00')).categoryChoice).toBe('income');
  });

  it('is not Income for a payment into a credit account', async () => {
    await seedHistory({ payee: 'Payment received', amount: 50_00, kind: 'income' });
    const cardId = await seedAccount(dependencies, { type: 'credit' });

    const row = await reviewLine('2027-05-04,PAYMENT RECEIVED,650.00', cardId);

    expect(row.categoryChoice).toBe('uncategorized');
  });

  it('extends from a row that the user categorizes to the other rows of its payee', async () => {
    const csv = buildCsv(PURCHASE, '2027-05-05,BEAN CART,-4.50', '2027-05-06,MEGAMART #77,-9.00');

    const { rows } = setRowCategory(await reviewCsv(dependencies, accountId, csv), 2, categoryId);

    expect(rows.map((row) => row.categoryChoice)).toEqual([
      categoryId,
      'uncategorized',
      categoryId,
    ]);
  });
});

describe('a transfer', () => {
  const OUTFLOW = '2027-05-07,TO SAVINGS,-300.00';

  async function seedOppositeRow(fields: Partial<Transaction> = {}) {
    const savingsId = await seedAccount(dependencies, { type: 'savings' });
    return seedTransaction(dependencies, {
      accountId: savingsId,
      date: '2027-05-09',
      amount: 300_00,
      ...fields,
    });
  }

  it('is offered, not preselected, for an opposite amount in another account', async () => {
    const transactionId = await seedOppositeRow({ kind: 'income' });

    expect(await reviewLine(OUTFLOW)).toMatchObject({
      transfer: { transactionId },
      isTransferLinked: false,
    });
  });

  it('links both rows, each with its own date, when the user accepts it', async () => {
    const transactionId = await seedOppositeRow({ kind: 'income' });
    const review = await reviewCsv(dependencies, accountId, buildCsv(OUTFLOW));

    await confirmReview(dependencies, setTransferLinked(review, 2, true));

    const [outflow, inflow] = await readTransactions(dependencies);
    expect([outflow, inflow]).toMatchObject([
      { date: '2027-05-07', kind: 'transfer', linkedTransactionId: transactionId },
      { date: '2027-05-09', kind: 'transfer', linkedTransactionId: outflow.id },
    ]);
  });

  it('is preselected for a payee that was a transfer before', async () => {
    await seedHistory({ payee: 'TO SAVINGS', kind: 'transfer' });
    await seedOppositeRow();

    expect((await reviewLine(OUTFLOW)).isTransferLinked).toBe(true);
  });

  it('is preselected for an imported inflow to a credit account', async () => {
    await seedHistory({ date: '2027-05-02', amount: -650_00 });
    const cardId = await seedAccount(dependencies, { type: 'credit' });

    expect((await reviewLine('2027-05-04,PAYMENT,650.00', cardId)).isTransferLinked).toBe(true);
  });

  it('is preselected when the other side is an inflow to a credit account', async () => {
    await seedOppositeRow({ accountId: await seedAccount(dependencies, { type: 'credit' }) });

    expect((await reviewLine(OUTFLOW)).isTransferLinked).toBe(true);
  });

  it('is not offered more than 7 days apart', async () => {
    await seedOppositeRow({ date: '2027-05-15' });

    expect((await reviewLine(OUTFLOW)).transfer).toBeNull();
  });

  it('is not offered when the other row has a category', async () => {
    await seedOppositeRow({ categoryId });

    expect((await reviewLine(OUTFLOW)).transfer).toBeNull();
  });

  it('is not offered when the bank row has a suggested category', async () => {
    await seedHistory({ payee: 'TO SAVINGS', categoryId });
    await seedOppositeRow();

    expect((await reviewLine(OUTFLOW)).transfer).toBeNull();
  });

  it('is not offered when the other row has a rule', async () => {
    await seedOppositeRow({
      recurringRuleId: await seedRecurringRule(dependencies, {
        accountId,
        startDate: '2027-09-01',
      }),
    });

    expect((await reviewLine(OUTFLOW)).transfer).toBeNull();
  });

  it('is not offered when the other row is already linked', async () => {
    const [firstId, secondId] = [await seedAccount(dependencies), await seedAccount(dependencies)];
    await seedTransfer(dependencies, {
      accountId: firstId,
      transferAccountId: secondId,
      date: '2027-05-07',
      amount: 300_00,
    });

    expect((await reviewLine(OUTFLOW)).transfer).toBeNull();
  });
});
