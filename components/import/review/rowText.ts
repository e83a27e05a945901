import type { Formatters } from '@/lib/domain/appEnvironment';
import type { MatchCandidate } from '@/lib/domain/import/matches';
import type { ReviewRow } from '@/lib/domain/import/reviewRows';
import type { TransferCandidate } from '@/lib/domain/import/transferSuggestions';
import type { MinorUnits } from '@/lib/domain/money/money';

export const STATUS_LABELS: Record<ReviewRow['status'], string | undefined> = {
  new: undefined,
  duplicate: 'Duplicate',
  deleted: 'Deleted earlier',
};

export function getRowTitle({ bankRow }: ReviewRow): string {
  return bankRow.payee || 'No payee';
}

/** Returns "Rent, Jan 1", with the ledger's amount when the bank's differs. */
export function describeMatch(
  { transactionId, payee, date, amount }: MatchCandidate,
  bankAmount: MinorUnits,
  { formatDate, formatSignedMoney }: Formatters,
): string {
  const dateText = transactionId === null ? `due ${formatDate(date)}` : formatDate(date);
  const amountText = amount === bankAmount ? '' : `, was ${formatSignedMoney(amount)}`;
  return `${payee || 'your entry'}, ${dateText}${amountText}`;
}

export function describeTransfer({ amount, accountName }: TransferCandidate): string {
  return `Transfer ${amount > 0 ? 'to' : 'from'} ${accountName}`;
}
