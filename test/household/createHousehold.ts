import type { DateRange, IsoDate } from '@/lib/domain/dates/dates';
import { getMonth } from '@/lib/domain/dates/months';
import { setRowCategory } from '@/lib/domain/import/reviewEdits';
import { saveAccount } from '@/lib/services/accounts/saveAccount';
import { assignAmounts } from '@/lib/services/budget/assignAmounts';
import { saveCategory } from '@/lib/services/categories/saveCategory';
import { listAccounts, listCategories } from '@/lib/services/ledger/ledgerLists';
import { completeOnboarding } from '@/lib/services/onboarding/completeOnboarding';
import { createDueTransactions } from '@/lib/services/recurring/createDueTransactions';
import { saveRule } from '@/lib/services/recurring/saveRule';
import { saveTransaction } from '@/lib/services/transactions/saveTransaction';
import { readTransactions } from '../database/ledgerState';
import { buildCsv, confirmReview, reviewCsv } from '../importCsv';
import { createTestDependencies, type TestDependencies } from '../testDependencies';
import {
  ACCOUNTS,
  BANK_LINES,
  MONTHLY_ASSIGNMENTS,
  OPENING_DATE,
  PAYEE_CHOICES,
  STATEMENT_RANGES,
} from './householdData';

/** `ids` maps the name of each account and category choice to its id. */
export type Household = { dependencies: TestDependencies; ids: Record<string, string> };

async function onboardHousehold(): Promise<Household> {
  const dependencies = createTestDependencies({ today: OPENING_DATE });
  await completeOnboarding(dependencies, {
    currency: 'USD',
    method: 'zeroBased',
    hasStarterCategories: false,
  });
  for (const account of ACCOUNTS)
    await saveAccount(dependencies, { ...account, openingDate: OPENING_DATE, minThreshold: null });
  for (const name of Object.keys(MONTHLY_ASSIGNMENTS)) await saveCategory(dependencies, { name });

  const records = [...(await listAccounts(dependencies)), ...(await listCategories(dependencies))];
  const ids = Object.fromEntries(records.map(({ name, id }) => [name, id]));
  return { dependencies, ids: { ...ids, Transfer: 'transfer' } };
}

async function addRules({ dependencies, ids }: Household) {
  const commonFields = {
    accountId: ids.Checking,
    transferAccountId: null,
    memo: '',
    endDate: null,
  };
  const rules = [
    {
      payee: 'Pay',
      amount: 1900_00,
      kind: 'income',
      categoryId: null,
      frequency: 'biweekly',
      startDate: '2027-04-02',
    },
    {
      payee: 'Rent',
      amount: -1450_00,
      kind: 'standard',
      categoryId: ids.Rent,
      frequency: 'monthly',
      startDate: '2027-04-01',
    },
  ] as const;
  for (const rule of rules)
    await saveRule(dependencies, { template: { ...commonFields, ...rule } });
}

function assignMonth({ dependencies, ids }: Household, month: string) {
  const assignments = Object.entries(MONTHLY_ASSIGNMENTS).map(([name, assigned]) => ({
    categoryId: ids[name],
    month,
    assigned,
  }));
  return assignAmounts(dependencies, assignments);
}

async function importStatements(
  { dependencies, ids }: Household,
  { startDate, endDate }: DateRange,
  payeeChoices: Record<string, string>,
) {
  for (const [accountName, allLines] of Object.entries(BANK_LINES)) {
    const lines = allLines.filter((line) => {
      const [date] = line.split(',');
      return date >= startDate && date <= endDate;
    });
    let review = await reviewCsv(dependencies, ids[accountName], buildCsv(...lines));
    for (const { payee, lineNumber } of review.statement.bankRows) {
      if (payee in payeeChoices)
        review = setRowCategory(review, lineNumber, ids[payeeChoices[payee]]);
    }
    await confirmReview(dependencies, review);
  }
}

async function splitFirstPurchase({ dependencies, ids }: Household) {
  const [purchase] = (await readTransactions(dependencies)).filter(
    ({ payee }) => payee === 'MEGAMART',
  );
  await saveTransaction(dependencies, {
    ...purchase,
    transactionId: purchase.id,
    categoryChoice: 'split',
    parts: [
      { categoryId: ids.Food, amount: -140_00 },
      { categoryId: ids.Household, amount: -40_00 },
    ],
  });
}

/**
 * Calls the services that the user's screens call, from onboarding through `lastStatementDate`. The
 * user makes choices in April only, and accepts what review preselects in May and June.
 */
export async function createHousehold(lastStatementDate: IsoDate): Promise<Household> {
  const household = await onboardHousehold();
  await addRules(household);
  for (const range of STATEMENT_RANGES.filter(({ endDate }) => endDate <= lastStatementDate)) {
    const isFirstMonth = range === STATEMENT_RANGES[0];
    await assignMonth(household, getMonth(range.endDate));
    household.dependencies.clock.setToday(range.endDate);
    await createDueTransactions(household.dependencies);
    await importStatements(household, range, isFirstMonth ? PAYEE_CHOICES : {});
    if (isFirstMonth) await splitFirstPurchase(household);
  }
  return household;
}
