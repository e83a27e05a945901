import { selectAccountsWithBalances } from '@/lib/db/repositories/ledger/accounts';
import type { BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { toCategoryChoice } from '@/lib/domain/ledger/categoryChoice';
import type { StoredTransaction } from '@/lib/domain/ledger/transaction';
import { getAccountsOverview } from '@/lib/services/accounts/getAccountsOverview';
import { getBudgetMonth } from '@/lib/services/budget/getBudgetMonth';
import { getTransactionTotals } from '@/lib/services/transactionList/getTransactionTotals';
import { readRules, readTransactions } from '../database/ledgerState';
import { getLastDay, toMonth } from './calendar';
import {
  getRowAmount,
  getRowChoice,
  getRowId,
  sumValues,
  type Model,
  type ModelRow,
} from './model';
import { calculateAccounts, calculateBudget } from './modelFigures';
import { getRuleDate } from './modelRules';
import type { Simulation } from './simulation';

function sortById<Item extends { id: string }>(items: Item[]) {
  return [...items].sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** The app chooses the id and the position of a new row, which later actions need. */
function copyRowIdentities(model: Model, transactions: StoredTransaction[]) {
  const knownIds = new Set(model.rows.map(({ id }) => id));
  for (const row of model.rows) {
    row.id ??= transactions.find(
      ({ id, accountId, date, memo }) =>
        !knownIds.has(id) && accountId === row.accountId && date === row.date && memo === row.memo,
    )?.id;
  }
  const sequencesById = Object.fromEntries(transactions.map(({ id, sequence }) => [id, sequence]));
  model.rows.sort((left, right) => sequencesById[getRowId(left)] - sequencesById[getRowId(right)]);
}

// One line of text per row compares many times faster than one object per row.
function describeTransaction(transaction: StoredTransaction) {
  const { memo, accountId, date, amount, isIncludedInOpeningBalance, linkedTransactionId } =
    transaction;
  const choice = toCategoryChoice(transaction);
  return [
    memo,
    date,
    amount,
    choice,
    isIncludedInOpeningBalance,
    accountId,
    linkedTransactionId,
  ].join();
}

function describeRow(row: ModelRow) {
  const { memo, accountId, date, isIncluded, otherSide } = row;
  return [
    memo,
    date,
    getRowAmount(row),
    getRowChoice(row),
    isIncluded,
    accountId,
    otherSide?.id,
  ].join();
}

async function expectSameRows({ dependencies, model }: Simulation) {
  const transactions = await readTransactions(dependencies);
  copyRowIdentities(model, transactions);
  expect(transactions.map(describeTransaction).sort().join('\n')).toBe(
    model.rows.map(describeRow).sort().join('\n'),
  );
}

async function expectSameRules({ dependencies, model }: Simulation) {
  const rules = (await readRules(dependencies)).map((rule) =>
    [rule.memo, rule.amount, toCategoryChoice(rule), rule.nextDate, rule.active].join(),
  );
  const expectedRules = model.rules.map((rule) =>
    [rule.memo, rule.amount, rule.choice, getRuleDate(rule, rule.nextIndex), rule.isActive].join(),
  );
  expect(rules.sort().join('\n')).toBe(expectedRules.sort().join('\n'));
}

async function expectSameBalances({ dependencies, model }: Simulation) {
  const { cash, credit, archived } = await getAccountsOverview(dependencies);
  const accounts = [cash, credit, archived].flatMap((group) => group.accounts);
  expect(sortById(accounts)).toMatchObject(
    sortById(calculateAccounts(model, dependencies.clock.getToday())),
  );
}

function expectSameBudget(model: Model, budget: BudgetMonth) {
  const { categories, ...figures } = calculateBudget(model, budget.month);
  expect(budget).toMatchObject(figures);
  expect(sortById(budget.categories)).toMatchObject(sortById(categories));
}

/** The app's own figures must account for the whole of its balances at the end of the month. */
async function expectBudgetIdentity({ dependencies }: Simulation, budget: BudgetMonth) {
  const endDate = getLastDay(budget.month);
  const accounts = await dependencies.database.runExclusive((connection) =>
    selectAccountsWithBalances(connection, endDate),
  );
  const terms = [budget.toAssign, budget.totals.available];
  for (const categoryChoice of ['uncategorized', 'transfer'])
    terms.push((await getTransactionTotals(dependencies, { categoryChoice, endDate })).total);
  for (const account of accounts)
    if (!account.isOpeningBalanceBudgeted) terms.push(account.startingBalance);
  expect(sumValues(terms)).toBe(sumValues(accounts.map(({ balance }) => balance)));
}

/** Compares every row, rule and balance, and the budget of the month of `viewedDate`. */
export async function expectSameLedger(simulation: Simulation, viewedDate: string) {
  await expectSameRows(simulation);
  await expectSameRules(simulation);
  await expectSameBalances(simulation);
  const budget = await getBudgetMonth(simulation.dependencies, toMonth(viewedDate));
  expectSameBudget(simulation.model, budget);
  await expectBudgetIdentity(simulation, budget);
}
