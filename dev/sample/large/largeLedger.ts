import type { IsoDate } from '@/lib/domain/dates/dates';
import { getMonth, getMonthStart, listMonths, shiftMonth } from '@/lib/domain/dates/months';
import { sortByDate } from '@/lib/domain/dates/sortByDate';
import { buildAccount } from '@/lib/domain/ledger/account';
import type { BudgetEntry, Category } from '@/lib/domain/ledger/category';
import type { SplitPart, Transaction } from '@/lib/domain/ledger/transaction';
import { getMinorUnitDigits } from '@/lib/domain/money/currencies';
import { sumField } from '@/lib/domain/money/money';
import type { Crypto } from '@/lib/services/ports/crypto';
import type { SampleLedger } from '../household';
import type { SampleRuleTemplate } from '../householdTemplates';
import {
  buildRow,
  buildRule,
  buildRuleHistory,
  buildUnscheduledHistory,
  type SampleContext,
} from '../sampleRows';
import { toImportedHistory } from './importedHistory';
import {
  BILL_TEMPLATES,
  LARGE_ACCOUNT_TEMPLATES,
  SPENDING_TEMPLATES_BY_GROUP,
} from './largeTemplates';
import type { PurchaseGenerator, SamplePurchase } from './purchaseGenerator';

type Options = {
  transactionCount: number;
  currency: string;
  today: IsoDate;
  generatePurchases: PurchaseGenerator;
};

export const DEFAULT_TRANSACTION_COUNT = 20_000;
export const DEFAULT_SEED = 1;

const MONTH_COUNT = 120;
/** The monthly payments alone produce up to 1,440 rows. */
const MIN_TRANSACTION_COUNT = 2000;
const BASE_SALARY = 2700_00;
const SALARY_PER_TRANSACTION = 37_00;

function buildCategories(createId: () => string): Pick<SampleLedger, 'groups' | 'categories'> {
  const namesByGroup: Record<string, string[]> = {
    Bills: BILL_TEMPLATES.flatMap(({ category }) => category ?? []),
  };
  for (const [groupName, templates] of Object.entries(SPENDING_TEMPLATES_BY_GROUP))
    namesByGroup[groupName] = templates.map(([name]) => name);

  const groups = Object.keys(namesByGroup).map((name, sort) => ({
    id: createId(),
    name,
    targetPercent: null,
    sort,
  }));
  const categories = groups.flatMap((group) =>
    namesByGroup[group.name].map((name, sort): Category => ({
      id: createId(),
      groupId: group.id,
      name,
      icon: 'pricetag',
      targetAmount: null,
      sort,
      archived: false,
    })),
  );
  return { groups, categories };
}

/** Grows with `transactionCount`, so that income covers spending. */
function buildSalaryTemplate(transactionCount: number): SampleRuleTemplate {
  const amount = BASE_SALARY + Math.round(transactionCount / MONTH_COUNT) * SALARY_PER_TRANSACTION;
  return { payee: 'Acme Payroll', amount, account: 'checking', frequency: 'monthly', day: 1 };
}

function buildPurchaseRows(context: SampleContext, purchases: readonly SamplePurchase[]) {
  const splitParts: SplitPart[] = [];
  const purchaseRows = purchases.map(({ accountKey, categoryNames, ...fields }): Transaction => {
    const row = buildRow(context, { ...fields, accountId: context.accountIds[accountKey] });
    const categoryIds = categoryNames.map((name) => context.categoryIds[name]);
    if (categoryIds.length < 2) return { ...row, categoryId: categoryIds.at(0) ?? null };

    const firstAmount = Math.trunc(row.amount / 2);
    for (const [partIndex, amount] of [firstAmount, row.amount - firstAmount].entries())
      splitParts.push({
        transactionId: row.id,
        partIndex,
        categoryId: categoryIds[partIndex],
        amount,
      });
    return { ...row, kind: 'split' };
  });
  return { purchaseRows, splitParts };
}

/** Assigns each category its average monthly spending in every month. */
function buildBudgetEntries(context: SampleContext, rows: readonly Transaction[]): BudgetEntry[] {
  const months = listMonths(getMonth(context.startDate), getMonth(context.today));
  return Object.values(context.categoryIds).flatMap((categoryId) => {
    const categoryRows = rows.filter((row) => row.categoryId === categoryId);
    const assigned = Math.ceil(Math.abs(sumField(categoryRows, 'amount')) / MONTH_COUNT);
    return months.map((month) => ({ id: context.createId(), categoryId, month, assigned }));
  });
}

/** Returns ten years that end on `today`. Every account except cash has an imported history. */
export async function buildLargeLedger(
  { transactionCount, currency, today, generatePurchases }: Options,
  crypto: Crypto,
): Promise<SampleLedger> {
  if (!Number.isInteger(transactionCount) || transactionCount < MIN_TRANSACTION_COUNT) {
    throw new RangeError(
      `transactionCount must be an integer of at least ${MIN_TRANSACTION_COUNT}, received ${transactionCount}`,
    );
  }
  const { createId } = crypto;
  const startDate = getMonthStart(shiftMonth(getMonth(today), 1 - MONTH_COUNT));
  const { groups, categories } = buildCategories(createId);
  const context: SampleContext = {
    startDate,
    today,
    createId,
    accountIds: Object.fromEntries(
      Object.keys(LARGE_ACCOUNT_TEMPLATES).map((key) => [key, createId()]),
    ),
    categoryIds: Object.fromEntries(categories.map(({ name, id }) => [name, id])),
  };
  const accounts = Object.entries(LARGE_ACCOUNT_TEMPLATES).map(
    ([key, { name, type, minThreshold }]) =>
      buildAccount({
        id: context.accountIds[key],
        name,
        type,
        minThreshold,
        openingBalance: type === 'credit' ? 0 : 3000_00,
        openingDate: startDate,
      }),
  );

  const ruleTemplates = [buildSalaryTemplate(transactionCount), ...BILL_TEMPLATES];
  const rules = ruleTemplates.map((template) => buildRule(context, template));
  const monthlyRows = [
    ...rules.flatMap((rule) => buildRuleHistory(context, rule)),
    ...buildUnscheduledHistory(context),
  ];
  const purchases = generatePurchases(transactionCount - monthlyRows.length, {
    startDate,
    endDate: today,
  });
  const { purchaseRows, splitParts } = buildPurchaseRows(context, purchases);
  const rows = [...monthlyRows, ...purchaseRows];

  const minorUnitDigits = getMinorUnitDigits(currency);
  const histories: Transaction[][] = [];
  for (const { id: accountId, type } of accounts) {
    const accountRows = rows.filter((row) => row.accountId === accountId);
    histories.push(
      type === 'cash'
        ? accountRows
        : await toImportedHistory(accountRows, { accountId, minorUnitDigits }, crypto),
    );
  }
  const transactions = sortByDate(histories.flat());
  const budgetEntries = buildBudgetEntries(context, rows);
  return { groups, categories, accounts, rules, transactions, splitParts, budgetEntries };
}
