import { addDays, listDates, type IsoDate } from '@/lib/domain/dates/dates';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import { sumAmounts } from '@/lib/domain/money/money';
import { listScheduledItems } from '@/lib/domain/recurring/scheduledItems';
import type { SampleLedger } from './household';

const LOWEST_BALANCE = 140_00;

/** Returns a bill that takes the first account below its minimum in the coming months, on any date. */
export function buildVacationRule(
  { accounts: [account], rules, transactions }: SampleLedger,
  today: IsoDate,
  fields: Pick<RecurringRule, 'id' | 'categoryId'>,
): RecurringRule {
  const endDate = addDays(today, 210);
  const items = [...transactions, ...listScheduledItems(rules, endDate)].filter(
    ({ accountId }) => accountId === account.id,
  );
  const [lowestDay] = listDates(addDays(today, 45), endDate)
    .map((date) => {
      const amounts = items.filter((item) => item.date <= date).map(({ amount }) => amount);
      return { date, balance: account.openingBalance + sumAmounts(amounts) };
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
