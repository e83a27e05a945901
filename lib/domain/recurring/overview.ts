import { indexById } from '../collections';
import { addDays, type IsoDate } from '../dates/dates';
import { getMonthRange, type IsoMonth } from '../dates/months';
import { sortByDate } from '../dates/sortByDate';
import type { Account } from '../ledger/account';
import type { Category } from '../ledger/category';
import type { RecurringRule } from '../ledger/recurringRule';
import { negateAmount, sumField, type MinorUnits } from '../money/money';
import { hasEnded, listRuleOccurrences } from './occurrences';

/** A stored transaction of a rule. A transfer has one, for its outflow. */
export type RecordedOccurrence = {
  transactionId: string;
  ruleId: string;
  date: IsoDate;
  amount: MinorUnits;
};

export type MonthEntry = {
  rule: RecurringRule;
  date: IsoDate;
  amount: MinorUnits;
  /** Null for an occurrence that has no transaction yet. */
  transactionId: string | null;
  isPaid: boolean;
};

export type RecurringOverview = {
  month: IsoMonth;
  /** Ordered by `nextDate`. */
  rules: RecurringRule[];
  entries: MonthEntry[];
  accounts: Account[];
  categories: Category[];
};

/** Every amount but `income` is a positive total of outflows. */
type MonthSummary = {
  bills: MinorUnits;
  leftToPay: MinorUnits;
  income: MinorUnits;
  billCount: number;
  paidBillCount: number;
};

type RuleGroups = Record<'thisWeek' | 'later' | 'paused' | 'ended', RecurringRule[]> & {
  nextPayment: RecurringRule | undefined;
};

function isBill({ kind, amount }: RecurringRule): boolean {
  return kind === 'standard' && amount < 0;
}

/** Returns the recorded and the scheduled occurrences of `month`, by date. */
export function listMonthEntries(
  rules: readonly RecurringRule[],
  recordedOccurrences: readonly RecordedOccurrence[],
  month: IsoMonth,
  today: IsoDate,
): MonthEntry[] {
  const { startDate, endDate } = getMonthRange(month);
  const rulesById = indexById(rules);
  const recordedEntries = recordedOccurrences.flatMap(({ ruleId, ...occurrence }) => {
    const rule = rulesById.get(ruleId);
    return rule ? { ...occurrence, rule, isPaid: occurrence.date <= today } : [];
  });
  const scheduledEntries = listRuleOccurrences(rules, endDate)
    .filter(({ date }) => date >= startDate)
    .map(({ rule, date }) => ({
      rule,
      date,
      amount: rule.amount,
      transactionId: null,
      isPaid: false,
    }));
  return sortByDate([...recordedEntries, ...scheduledEntries]);
}

/** Transfers and refunds are neither bills nor income. */
export function summarizeMonth(entries: readonly MonthEntry[]): MonthSummary {
  const bills = entries.filter(({ rule }) => isBill(rule));
  const unpaidBills = bills.filter(({ isPaid }) => !isPaid);
  const incomeEntries = entries.filter(({ rule }) => rule.kind === 'income');
  return {
    bills: negateAmount(sumField(bills, 'amount')),
    leftToPay: negateAmount(sumField(unpaidBills, 'amount')),
    income: sumField(incomeEntries, 'amount'),
    billCount: bills.length,
    paidBillCount: bills.length - unpaidBills.length,
  };
}

/** Puts each rule in exactly one group. `rules` is ordered by `nextDate`. */
export function groupRules(rules: readonly RecurringRule[], today: IsoDate): RuleGroups {
  const weekEndDate = addDays(today, 7);
  const activeRules = rules.filter((rule) => rule.active && !hasEnded(rule));
  const nextPayment = activeRules.find(isBill);
  const otherRules = activeRules.filter((rule) => rule !== nextPayment);
  return {
    nextPayment,
    thisWeek: otherRules.filter(({ nextDate }) => nextDate <= weekEndDate),
    later: otherRules.filter(({ nextDate }) => nextDate > weekEndDate),
    paused: rules.filter((rule) => !rule.active && !hasEnded(rule)),
    ended: rules.filter(hasEnded),
  };
}
