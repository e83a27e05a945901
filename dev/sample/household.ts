import { addDays, addMonths, type IsoDate } from '@/lib/domain/dates/dates';
import { getMonth, getMonthStart, listMonths } from '@/lib/domain/dates/months';
import { buildAccount, type Account } from '@/lib/domain/ledger/account';
import type { BudgetEntry, Category, CategoryGroup } from '@/lib/domain/ledger/category';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import {
  buildTransaction,
  buildTransferPair,
  type SplitPart,
  type Transaction,
} from '@/lib/domain/ledger/transaction';
import { buildStarterBudget, type OnboardingChoices } from '@/lib/domain/onboarding/starterBudget';
import { findOccurrenceOnOrAfter, listOccurrences } from '@/lib/domain/recurring/occurrences';
import {
  ACCOUNT_TEMPLATES,
  MONTHLY_ASSIGNMENTS,
  PURCHASE_TEMPLATES,
  RULE_TEMPLATES,
  UNSCHEDULED_TEMPLATES,
  type RuleTemplate,
} from './householdTemplates';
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

type Context = {
  startDate: IsoDate;
  today: IsoDate;
  createId: () => string;
  accountIds: Record<string, string>;
  categoryIds: Record<string, string>;
};

const MONTH_COUNT = 14;

function buildRow(
  { createId }: Context,
  fields: Pick<Transaction, 'accountId' | 'date' | 'amount'> & Partial<Transaction>,
): Transaction {
  return buildTransaction({
    id: createId(),
    source: 'manual',
    createdAt: `${fields.date}T12:00:00.000Z`,
    ...fields,
  });
}

function getRuleKind({ category, transferAccount }: RuleTemplate): RecurringRule['kind'] {
  if (transferAccount) return 'transfer';
  return category ? 'standard' : 'income';
}

function buildRule(context: Context, template: RuleTemplate): RecurringRule {
  const { payee, amount, frequency, account, category, transferAccount, day } = template;
  const startDate = addDays(context.startDate, day - 1);
  return {
    id: context.createId(),
    accountId: context.accountIds[account],
    kind: getRuleKind(template),
    categoryId: category ? context.categoryIds[category] : null,
    transferAccountId: transferAccount ? context.accountIds[transferAccount] : null,
    payee,
    memo: '',
    amount,
    frequency,
    startDate,
    endDate: null,
    nextDate: findOccurrenceOnOrAfter({ frequency, startDate }, addDays(context.today, 1)),
    active: true,
  };
}

function buildRuleHistory(context: Context, rule: RecurringRule): Transaction[] {
  const { accountId, amount, payee, kind, categoryId, transferAccountId } = rule;
  return listOccurrences({ ...rule, nextDate: rule.startDate }, context.today).flatMap((date) => {
    const row = buildRow(context, {
      accountId,
      date,
      amount,
      payee,
      kind,
      categoryId,
      source: 'recurring',
      recurringRuleId: rule.id,
    });
    return transferAccountId
      ? buildTransferPair(row, { id: context.createId(), accountId: transferAccountId })
      : [row];
  });
}

function buildUnscheduledHistory(context: Context): Transaction[] {
  return UNSCHEDULED_TEMPLATES.flatMap((template) =>
    buildRuleHistory(context, buildRule(context, template)),
  ).map((row) => ({
    ...row,
    source: 'manual',
    recurringRuleId: null,
  }));
}

function buildPurchases(context: Context): Transaction[] {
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
function buildRecentRows(context: Context): Pick<SampleLedger, 'transactions' | 'splitParts'> {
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
  const context: Context = {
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
