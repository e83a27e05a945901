import { seedAccount, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { deleteTransactions } from '../transactions/deleteTransactions';
import { getBudgetMonth } from './getBudgetMonth';
import { setStartingBalanceBudgeted } from './startingBalances';

const month = '2027-05';
const INCLUDED_HISTORY = { date: '2026-12-10', amount: -400_00, isIncludedInOpeningBalance: true };

async function createBudgetedAccount() {
  const dependencies = await createTestLedger();
  const accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
  await setStartingBalanceBudgeted(dependencies, { accountId, isBudgeted: true });
  return { dependencies, accountId };
}

it('adds a budgeted starting balance to "To assign" and not to income', async () => {
  const { dependencies } = await createBudgetedAccount();

  expect(await getBudgetMonth(dependencies, month)).toMatchObject({ toAssign: 1000_00, income: 0 });
});

it('removes the starting balance from "To assign" when it is switched back', async () => {
  const { dependencies, accountId } = await createBudgetedAccount();

  await setStartingBalanceBudgeted(dependencies, { accountId, isBudgeted: false });

  expect((await getBudgetMonth(dependencies, month)).toAssign).toBe(0);
});

it('budgets the balance from before the history that the opening balance includes', async () => {
  const { dependencies, accountId } = await createBudgetedAccount();
  await seedTransaction(dependencies, { ...INCLUDED_HISTORY, accountId });

  expect((await getBudgetMonth(dependencies, month)).toAssign).toBe(1400_00);
});

it('budgets the opening balance again once the included history is removed', async () => {
  const { dependencies, accountId } = await createBudgetedAccount();
  const transactionId = await seedTransaction(dependencies, { ...INCLUDED_HISTORY, accountId });

  await deleteTransactions(dependencies, [transactionId]);

  expect((await getBudgetMonth(dependencies, month)).toAssign).toBe(1000_00);
});
