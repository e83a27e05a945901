import { getTotalSpent } from '@/lib/domain/budget/budgetMonth';
import { rankCategories } from '@/lib/domain/reports/spendingReport';
import {
  seedAccount,
  seedAssignment,
  seedCategory,
  seedSplit,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { getCategoryReport } from './getCategoryReport';
import { getSpendingReport } from './getSpendingReport';

const month = '2027-05';

let dependencies: TestDependencies;
let accountId: string;
let categoryId: string;

// Food is 300 in April. In May it is 290 + 140 of a split − 30 refunded, and 40 is uncategorized.
beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-04' });
  accountId = await seedAccount(dependencies);
  categoryId = await seedCategory(dependencies, { name: 'Food' });
  const food = { accountId, categoryId };
  await seedTransaction(dependencies, {
    ...food,
    date: '2027-04-30',
    amount: -300_00,
    payee: 'MEGAMART #0412',
  });
  await seedTransaction(dependencies, {
    ...food,
    date: '2027-05-01',
    amount: -290_00,
    payee: 'Greenleaf',
  });
  await seedTransaction(dependencies, {
    ...food,
    date: '2027-05-03',
    amount: 30_00,
    payee: 'Greenleaf',
  });
  await seedSplit(dependencies, {
    accountId,
    date: '2027-05-02',
    payee: 'Megamart',
    parts: [
      { categoryId, amount: -140_00 },
      { categoryId: null, amount: -40_00 },
    ],
  });
  await seedTransaction(dependencies, { accountId, kind: 'income', amount: 1900_00 });
});

describe('getSpendingReport', () => {
  it('accumulates spending through today, net of refunds', async () => {
    const { cumulativeSpending } = await getSpendingReport(dependencies, month);

    expect(cumulativeSpending.map(({ spent }) => spent)).toEqual([290_00, 470_00, 440_00, 440_00]);
  });

  it('accumulates the whole of the previous month', async () => {
    const { previousCumulativeSpending } = await getSpendingReport(dependencies, month);

    expect(previousCumulativeSpending.at(-1)).toEqual({ date: '2027-04-30', spent: 300_00 });
  });

  it('ends on the budget’s total when a transaction is future-dated', async () => {
    await seedTransaction(dependencies, { accountId, date: '2027-05-20' });

    const { cumulativeSpending, budget } = await getSpendingReport(dependencies, month);

    expect(cumulativeSpending.at(-1)).toEqual({ date: '2027-05-20', spent: getTotalSpent(budget) });
  });

  it('counts a refund against spending and not as income', async () => {
    const { monthlyIncome, monthlySpending } = await getSpendingReport(dependencies, month);

    expect(monthlyIncome.slice(-2)).toEqual([0, 1900_00]);
    expect(monthlySpending.slice(-2)).toEqual([300_00, 440_00]);
  });

  it('is unchanged by a transfer', async () => {
    const earlierReport = await getSpendingReport(dependencies, month);

    await seedTransfer(dependencies, {
      accountId,
      transferAccountId: await seedAccount(dependencies),
    });
    await seedTransaction(dependencies, { accountId, kind: 'transfer' });

    expect(await getSpendingReport(dependencies, month)).toEqual(earlierReport);
  });

  it('covers twelve months', async () => {
    await seedTransaction(dependencies, { accountId, date: '2026-05-31', amount: -1_00 });
    await seedTransaction(dependencies, { accountId, date: '2026-06-01', amount: -2_00 });

    const { monthlySpending } = await getSpendingReport(dependencies, month);

    expect(monthlySpending).toEqual([2_00, 0, 0, 0, 0, 0, 0, 0, 0, 0, 300_00, 440_00]);
  });

  it('ranks the categories that have activity, with their change', async () => {
    await seedCategory(dependencies, { name: 'Unused' });

    const { budget } = await getSpendingReport(dependencies, month);

    expect(rankCategories(budget)).toMatchObject([
      { categoryChoice: categoryId, spent: 400_00, change: { amount: 100_00, percent: 33 } },
      { categoryChoice: 'uncategorized', spent: 40_00, change: { amount: 40_00, percent: null } },
    ]);
  });
});

describe('getCategoryReport', () => {
  it('agrees with the budget’s activity, counting only the category’s part of a split', async () => {
    const report = await getCategoryReport(dependencies, { categoryId, month });

    expect(report?.monthlySpending.slice(-2)).toEqual([300_00, 400_00]);
    expect(report?.category).toMatchObject({ previousActivity: -300_00, activity: -400_00 });
  });

  it('lists each month’s assignment', async () => {
    await seedAssignment(dependencies, { categoryId, month: '2027-04', assigned: 350_00 });

    const report = await getCategoryReport(dependencies, { categoryId, month });

    expect(report?.monthlyAssigned.slice(-3)).toEqual([0, 350_00, 0]);
  });

  it('ranks payees by net spending, ignoring store numbers', async () => {
    const report = await getCategoryReport(dependencies, { categoryId, month });

    expect(report?.topPayees).toEqual([
      { payeeKey: 'megamart', payee: 'Megamart', spent: 440_00, transactionCount: 2 },
      { payeeKey: 'greenleaf', payee: 'Greenleaf', spent: 260_00, transactionCount: 2 },
    ]);
  });

  it('lists the month’s transactions, newest first', async () => {
    const report = await getCategoryReport(dependencies, { categoryId, month });

    expect(report?.latestTransactions.map(({ matchedAmount }) => matchedAmount)).toEqual([
      30_00, -140_00, -290_00,
    ]);
  });

  it('returns null for a deleted category', async () => {
    expect(await getCategoryReport(dependencies, { categoryId: 'deleted', month })).toBeNull();
  });
});
