import { addDays, listDates, type IsoDate } from '@/lib/domain/dates/dates';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import { sumField } from '@/lib/domain/money/money';
import { listScheduledItems } from '@/lib/domain/recurring/scheduledItems';
import type { SampleLedger } from './household';

const LOWEST_BALANCE = 140_00;
const MIN_DAYS_AHEAD = 45;
const MAX_DAYS_AHEAD = 210;

/**
 * Returns a bill that takes the first account below its minimum in the coming months, on any date.
 */
export function buildVacationRule(
  { accounts: [account], rules, transactions }: SampleLedger,
  today: IsoDate,
  fields: Pick<RecurringRule, 'id' | 'categoryId'>,
): RecurringRule {
  const endDate = addDays(today, MAX_DAYS_AHEAD);
  const items = [...transactions, ...listScheduledItems(rules, endDate)].filter(
    ({ accountId }) => accountId === account.id,
  );
  const [lowestDay] = listDates(addDays(today, MIN_DAYS_AHEAD), endDate)
    .map((date) => {
      const itemsToDate = items.filter((item) => item.date <= date);
      return { date, balance: account.openingBalance + sumField(itemsToDate, 'amount') };
    })
    .sort((left, right) => left.balance - right.balance);
  return {
    ...fields,
    accountId: account.id,
    kind: 'standard',
    transferAccountId: null,
    payee: 'Lakeside Cabins',
    memo: '',
    amount: LOWEST_BALANCE - lowestDay.balance,
    frequency: 'yearly',
    startDate: lowestDay.date,
    endDate: null,
    nextDate: lowestDay.date,
    active: true,
  };
}
