import type { IsoDate } from '../dates/dates';
import type { Transaction } from '../ledger/transaction';
import type { MinorUnits } from '../money/money';

type BalanceFields = Pick<
  Transaction,
  'accountId' | 'date' | 'amount' | 'isIncludedInOpeningBalance'
>;

function getBalanceEffect(transaction: BalanceFields, today: IsoDate): MinorUnits {
  const { date, amount, isIncludedInOpeningBalance } = transaction;
  return (date <= today ? amount : 0) - (isIncludedInOpeningBalance ? amount : 0);
}

/** Returns what `balance`, of the account of `edited`, becomes when `edited` replaces `stored`. */
export function getBalanceAfterEdit(
  balance: MinorUnits,
  stored: BalanceFields,
  edited: BalanceFields,
  today: IsoDate,
): MinorUnits {
  const storedEffect = stored.accountId === edited.accountId ? getBalanceEffect(stored, today) : 0;
  return balance - storedEffect + getBalanceEffect(edited, today);
}
