import { getMonth, listMonths, shiftMonth, type IsoMonth } from '@/lib/domain/dates/months';
import { sumAmounts } from '@/lib/domain/money/money';

/** The share of a transaction that counts toward one category or built-in choice. */
export type Posting = { choice: string; amount: number };

type ModelTransaction = {
  accountId: string;
  date: string;
  postings: Posting[];
  includedAmount: number;
};

/** An in-memory ledger that shares no calculation with the app. */
export type LedgerModel = {
  accounts: { id: string; openingBalance: number; isCredit: boolean; isBudgeted: boolean }[];
  /** Maps each category id to its assigned amount by month. */
  categories: Map<string, Record<IsoMonth, number>>;
  transactions: Map<string, ModelTransaction>;
};

export const MODEL_MONTHS = listMonths('2026-11', '2027-03');

function listMonthTransactions(model: LedgerModel, month: IsoMonth) {
  return [...model.transactions.values()].filter(({ date }) => getMonth(date) === month);
}

export function sumPostings(model: LedgerModel, choice: string, month: IsoMonth) {
  const postings = listMonthTransactions(model, month).flatMap((row) => row.postings);
  return sumAmounts(
    postings.filter((posting) => posting.choice === choice).map(({ amount }) => amount),
  );
}

export function sumModelStartingBalances(model: LedgerModel, isBudgeted: boolean) {
  let total = 0;
  for (const account of model.accounts.filter((item) => item.isBudgeted === isBudgeted)) {
    total += account.openingBalance;
    for (const { accountId, includedAmount } of model.transactions.values())
      if (accountId === account.id) total -= includedAmount;
  }
  return total;
}

/** Calculates each month from the one before it. */
export function calculateReferenceMonths(model: LedgerModel) {
  let toAssign = sumModelStartingBalances(model, true);
  const availableById = new Map<string, number>();
  return MODEL_MONTHS.map((month) => {
    const previousMonth = shiftMonth(month, -1);
    const income = sumPostings(model, 'income', month);
    toAssign += income;
    const categoriesById: Record<string, object> = {};
    for (const [categoryId, assignedByMonth] of model.categories) {
      const assigned = assignedByMonth[month] ?? 0;
      const activity = sumPostings(model, categoryId, month);
      const previousActivity = sumPostings(model, categoryId, previousMonth);
      const available = (availableById.get(categoryId) ?? 0) + assigned + activity;
      availableById.set(categoryId, available);
      toAssign -= assigned;
      categoriesById[categoryId] = { assigned, activity, previousActivity, available };
    }
    const uncategorized = {
      activity: sumPostings(model, 'uncategorized', month),
      previousActivity: sumPostings(model, 'uncategorized', previousMonth),
      transactionCount: listMonthTransactions(model, month).filter(({ postings }) =>
        postings.some(({ choice }) => choice === 'uncategorized'),
      ).length,
    };
    return { month, income, toAssign, uncategorized, categoriesById };
  });
}
