import { groupItems } from '../collections';
import { addDays, type IsoDate } from '../dates/dates';
import { toCategoryChoice, toClassification } from '../ledger/categoryChoice';
import { affectsAccount, getAmountInAccount, type RecurringRule } from '../ledger/recurringRule';
import { isUncategorized, type Transaction } from '../ledger/transaction';
import { toPayeeKey } from '../payeeKey';
import { getCommonPayeeName } from '../payeeName';
import { findNextDate } from './nextDate';
import { findOccurrenceOnOrAfter } from './occurrences';
import {
  findSeriesStartDate,
  isSeriesCurrent,
  isSimilarAmount,
  listPaymentSeries,
  type PaymentSeries,
} from './paymentSeries';
import type { RuleTemplate } from './ruleDraft';

/** A transaction that belongs to no rule. */
export type HistoryRow = Pick<
  Transaction,
  'id' | 'accountId' | 'date' | 'amount' | 'payee' | 'kind' | 'categoryId' | 'source'
> & { payeeKey: string; transferAccountId: string | null };

export type SuggestionKey = { accountId: string; payeeKey: string };

export type RuleSuggestion = SuggestionKey & {
  template: RuleTemplate;
  nextDate: IsoDate;
  lastRecordedDate: IsoDate;
  /** The date of the payment before the last one. */
  previousRecordedDate: IsoDate;
  /** Newest first. */
  transactionIds: string[];
};

type RuleWithHistory = RecurringRule & { firstRecordedDate: IsoDate | null };

type SuggestionSources = {
  /** Newest first. */
  rows: readonly HistoryRow[];
  /** The date of each account's latest bank row, where it is recent. */
  statementEndDates: ReadonlyMap<string, IsoDate>;
  rules: readonly RuleWithHistory[];
  today: IsoDate;
};

/** Below half a month, so that a rule for the 1st does not hide pay on the 15th. */
const SAME_PAYMENT_DAYS = 10;

function buildSuggestion(series: PaymentSeries<HistoryRow>, today: IsoDate): RuleSuggestion {
  const { frequency, payments } = series;
  const { accountId, transferAccountId, payeeKey, amount, date } = payments[0];
  const classifiedRow = payments.find((row) => row.kind !== 'split' && !isUncategorized(row));
  const template: RuleTemplate = {
    ...toClassification(classifiedRow ? toCategoryChoice(classifiedRow) : 'uncategorized'),
    accountId,
    transferAccountId,
    payee: getCommonPayeeName([payments[0].payee, payments[1].payee]),
    memo: '',
    amount,
    frequency,
    startDate: findSeriesStartDate(series),
    endDate: null,
  };
  return {
    accountId,
    payeeKey,
    template,
    nextDate: findNextDate(template, { storedRule: null, lastRecordedDate: date }, today),
    lastRecordedDate: date,
    previousRecordedDate: payments[1].date,
    transactionIds: payments.map(({ id }) => id),
  };
}

function isCoveredByRule(suggestion: RuleSuggestion, rule: RuleWithHistory): boolean {
  const { accountId, payeeKey, template, previousRecordedDate } = suggestion;
  if (!affectsAccount(rule, accountId)) return false;
  const ruleAmount = getAmountInAccount(rule, accountId);
  if (!isSimilarAmount(ruleAmount, template.amount)) return false;

  // A rule named "Rent" continues the bank's OAK PROPERTY rows, unless the two ran concurrently.
  const isContinuation =
    ruleAmount === template.amount &&
    rule.frequency === template.frequency &&
    (rule.firstRecordedDate === null || rule.firstRecordedDate > previousRecordedDate);
  if (!isContinuation && toPayeeKey(rule.payee) !== payeeKey) return false;

  const nearestDate = findOccurrenceOnOrAfter(template, addDays(rule.nextDate, -SAME_PAYMENT_DAYS));
  return nearestDate <= addDays(rule.nextDate, SAME_PAYMENT_DAYS);
}

/** Returns the regular payments that no rule covers, largest first. */
export function findSuggestions({
  rows,
  statementEndDates,
  rules,
  today,
}: SuggestionSources): RuleSuggestion[] {
  // An imported payment cannot be missing from days that no statement covers yet.
  const getAsOfDate = ({ source, accountId }: HistoryRow) =>
    source === 'import' ? (statementEndDates.get(accountId) ?? today) : today;

  const rowsByPayee = groupItems(
    rows,
    (row) => `${row.accountId}:${Math.sign(row.amount)}:${row.payeeKey || row.transferAccountId}`,
  );
  return [...rowsByPayee.values()]
    .flatMap(listPaymentSeries)
    .filter((series) => isSeriesCurrent(series, getAsOfDate(series.payments[0])))
    .map((series) => buildSuggestion(series, today))
    .filter((suggestion) => !rules.some((rule) => isCoveredByRule(suggestion, rule)))
    .sort((left, right) => Math.abs(right.template.amount) - Math.abs(left.template.amount));
}
