import { addDays, getEarlierDate, type DateRange, type IsoDate } from '../dates/dates';
import type { Account, AccountWithBalance } from '../ledger/account';
import type { MinorUnits } from '../money/money';
import { countOccurrences, type PendingSchedule } from './occurrences';

/** Whether an account's opening balance already includes the due occurrences of a date range. */
export type OpeningBalanceChoice = DateRange & {
  key: string;
  accountId: string;
  period: 'beforeOpeningDate' | 'onOpeningDate';
  occurrenceCount: number;
  isIncluded: boolean;
};

/** The user's answers, by `OpeningBalanceChoice.key`. A missing key preserves the preselection. */
export type OpeningBalanceAnswers = Partial<Record<string, boolean>>;

/** Returns the choices that apply to the occurrences that are due in `account`. */
export function listOpeningBalanceChoices(
  schedule: PendingSchedule,
  { id: accountId, openingDate, openingBalance }: Account,
  answers: OpeningBalanceAnswers,
  today: IsoDate,
): OpeningBalanceChoice[] {
  const countDueOccurrences = (maxDate: IsoDate) =>
    countOccurrences(schedule, getEarlierDate(maxDate, today));
  const previousDate = addDays(openingDate, -1);
  const earlierCount = countDueOccurrences(previousDate);
  const preselections: Omit<OpeningBalanceChoice, 'key' | 'accountId'>[] = [
    {
      period: 'beforeOpeningDate',
      startDate: schedule.nextDate,
      endDate: previousDate,
      occurrenceCount: earlierCount,
      isIncluded: openingBalance !== 0,
    },
    {
      period: 'onOpeningDate',
      startDate: openingDate,
      endDate: openingDate,
      occurrenceCount: countDueOccurrences(openingDate) - earlierCount,
      isIncluded: false,
    },
  ];
  return preselections
    .filter(({ occurrenceCount }) => occurrenceCount > 0)
    .map((choice) => {
      const key = `${accountId}:${choice.period}`;
      return { ...choice, key, accountId, isIncluded: answers[key] ?? choice.isIncluded };
    });
}

/** Returns the balance after `dueCount` rows of `amount`, given the choices for `account`. */
export function getBalanceAfterBackfill(
  account: AccountWithBalance,
  amount: MinorUnits,
  dueCount: number,
  choices: readonly OpeningBalanceChoice[],
): MinorUnits {
  const includedCount = choices
    .filter(({ isIncluded }) => isIncluded)
    .reduce((count, { occurrenceCount }) => count + occurrenceCount, 0);
  return account.balance + amount * (dueCount - includedCount);
}
