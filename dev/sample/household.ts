import { addDays, addMonths, type IsoDate } from '@/lib/domain/dates/dates';
import { getMonth, getMonthStart, listMonths } from '@/lib/domain/dates/months';
import { buildAccount, type Account } from '@/lib/domain/ledger/account';
import type { BudgetEntry, Category, CategoryGroup } from '@/lib/domain/ledger/category';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import type { SplitPart, Transaction } from '@/lib/domain/ledger/transaction';
import { buildStarterBudget, type OnboardingChoices } from '@/lib/domain/onboarding/starterBudget';
import {
  ACCOUNT_TEMPLATES,
  MONTHLY_ASSIGNMENTS,
  PURCHASE_TEMPLATES,
  RULE_TEMPLATES,
} from './householdTemplates';
import {
  buildRow,
  buildRule,
  buildRuleHistory,
  buildUnscheduledHistory,
  type SampleContext,
} from './sampleRows';
import { createSeededRandom } from './seededRandom';
import { buildVacationRule } from './vacationRule';

export type SampleLedger = {
  groups: CategoryGroup[];
  categories: Category[];
  accounts: Account[];
  rules: RecurringRule[];
  transactions: Transaction[];
  splitParts: SplitPart[];
  budgetEntries: BudgetEntry[];
};

const MONTH_COUNT = 14;

function buildPurchases(context: SampleContext): Transaction[] {
  const random = createSeededRandom(7);
  const purchases: Transaction[] = [];
  for (const { payees, category, account, amountRange, intervalDayRange } of PURCHASE_TEMPLATES) {
    let date = addDays(context.today, 1 - intervalDayRange[0]);
    while (date > context.startDate) {
      purchases.push(
        buildRow(context, {
          accountId: context.accountIds[account],
          categoryId: context.categoryIds[category],
          date,
          amount: -random.getInteger(...amountRange),
          payee: random.pickItem(payees),
        }),
      );
      date = addDays(date, -random.getInteger(...intervalDayRange));
    }
  }
  return purchases;
}

/** A split, a refund and two uncategorized rows from the last few days. */
function buildRecentRows(
  context: SampleContext,
): Pick<SampleLedger, 'transactions' | 'splitParts'> {
  const { today, categoryIds } = context;
  const accountId = context.accountIds.card;
  const split = buildRow(context, {
    accountId,
    date: today,
    amount: -86_22,
    payee: 'Megamart',
    kind: 'split',
  });
  return {
    transactions: [
      split,
      buildRow(context, {
        accountId,
        date: addDays(today, -1),
        amount: -23_99,
        payee: 'SQ *PAPER & INK',
      }),
      buildRow(context, {
        accountId,
        date: addDays(today, -4),
        amount: -12_00,
        payee: 'PARKING METER 0417',
      }),
      buildRow(context, {
        accountId,
        date: addDays(today, -6),
        amount: 24_00,
        payee: 'Shoe Barn',
        memo: 'Returned slippers',
        categoryId: categoryIds.Shopping,
      }),
    ],
    splitParts: [
      { transactionId: split.id, partIndex: 0, categoryId: categoryIds.Groceries, amount: -61_23 },
      { transactionId: split.id, partIndex: 1, categoryId: categoryIds.Shopping, amount: -24_99 },
    ],
  };
}

/** Returns 14 months of an invented household, ending on `today`. */
export function buildHousehold(
  choices: OnboardingChoices,
  today: IsoDate,
  createId: () => string,
): SampleLedger {
  const startDate = getMonthStart(getMonth(addMonths(today, 1 - MONTH_COUNT)));
  const starterBudget = buildStarterBudget(choices, createId);
  const categories = starterBudget.flatMap((entry) => entry.categories);
  const context: SampleContext = {
    startDate,
    today,
    createId,
    accountIds: Object.fromEntries(Object.keys(ACCOUNT_TEMPLATES).map((key) => [key, createId()])),
    categoryIds: Object.fromEntries(categories.map(({ name, id }) => [name, id])),
  };
  const rules = RULE_TEMPLATES.map((template) => buildRule(context, template));
  const recentRows = buildRecentRows(context);
  const ledger: SampleLedger = {
    groups: starterBudget.map(({ group }) => group),
    categories: categories.map((category) => ({
      ...category,
      targetAmount: MONTHLY_ASSIGNMENTS[category.name],
    })),
    accounts: Object.entries(ACCOUNT_TEMPLATES).map(([key, template]) =>
      buildAccount({
        ...template,
        id: context.accountIds[key],
        openingDate: startDate,
        isOpeningBalanceBudgeted: key === 'checking',
      }),
    ),
    rules,
    transactions: [
      ...rules.flatMap((rule) => buildRuleHistory(context, rule)),
      ...buildUnscheduledHistory(context),
      ...buildPurchases(context),
      ...recentRows.transactions,
    ],
    splitParts: recentRows.splitParts,
    budgetEntries: listMonths(getMonth(startDate), getMonth(today)).flatMap((month) =>
      categories.map(({ id, name }) => ({
        id: createId(),
        categoryId: id,
        month,
        assigned: MONTHLY_ASSIGNMENTS[name],
      })),
    ),
  };
  const vacationRule = buildVacationRule(ledger, today, {
    id: createId(),
    categoryId: context.categoryIds.Vacation,
  });
  return { ...ledger, rules: [...rules, vacationRule] };
}
