import * as fc from 'fast-check';
import { selectAccountsWithBalances } from '@/lib/db/repositories/ledger/accounts';
import { indexById } from '@/lib/domain/collections';
import { getMonthEnd } from '@/lib/domain/dates/months';
import { sumAmounts } from '@/lib/domain/money/money';
import { operationArbitrary, runOperations } from '@/test/budgetModel/operations';
import {
  calculateReferenceMonths,
  MODEL_MONTHS,
  sumModelStartingBalances,
  sumPostings,
} from '@/test/budgetModel/referenceBudget';
import { getBudgetMonth } from './getBudgetMonth';

const RUN_OPTIONS = { seed: 5, numRuns: 40 };
const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 80, size: 'max' });

it('agrees with a month-by-month reference after any operations', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const { dependencies, model } = await runOperations(operations);

      for (const expectedBudget of calculateReferenceMonths(model)) {
        const budget = await getBudgetMonth(dependencies, expectedBudget.month);
        const categoriesById = Object.fromEntries(indexById(budget.categories));
        expect({ ...budget, categoriesById }).toMatchObject(expectedBudget);
      }
    }),
    RUN_OPTIONS,
  ));

it('accounts for the whole of the account balances after any operations', () =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const { dependencies, model } = await runOperations(operations);

      let unbudgetedTotal = sumModelStartingBalances(model, false);
      for (const month of MODEL_MONTHS) {
        unbudgetedTotal +=
          sumPostings(model, 'uncategorized', month) + sumPostings(model, 'transfer', month);
        const { toAssign, totals } = await getBudgetMonth(dependencies, month);
        const accounts = await dependencies.database.runExclusive((connection) =>
          selectAccountsWithBalances(connection, getMonthEnd(month)),
        );
        const balanceTotal = sumAmounts(accounts.map(({ balance }) => balance));
        expect(toAssign + totals.available + unbudgetedTotal).toBe(balanceTotal);
      }
    }),
    RUN_OPTIONS,
  ));
