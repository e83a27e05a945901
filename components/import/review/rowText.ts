import type { Formatters } from '@/lib/domain/appEnvironment';
import type { BankRow } from '@/lib/domain/import/bankRow';
import type { MatchCandidate } from '@/lib/domain/import/matches';
import type { ReviewRow } from '@/lib/domain/import/reviewRows';
import type { TransferCandidate } from '@/lib/domain/import/transferSuggestions';

export const STATUS_LABELS: Record<ReviewRow['status'], string | undefined> = {
  new: undefined,
  duplicate: 'Duplicate',
  deleted: 'Deleted earlier',
};

export function getRowTitle({ bankRow }: ReviewRow): string {
  return bankRow.payee || 'No payee';
}

/** Omits a payee that the bank row beside it already shows. */
function getMatchName({ payee, payeeKey, recurringRuleId }: MatchCandidate, bankRow: BankRow) {
  if (payee !== '' && payeeKey !== bankRow.payeeKey) return payee;
  return recurringRuleId === null ? 'your entry' : 'your recurring item';
}

/** Returns the name of the match, and its date and amount where the bank's differ. */
export function describeMatch(
  match: MatchCandidate,
  bankRow: BankRow,
  { formatDate, formatSignedMoney }: Formatters,
): string {
  const { transactionId, date, amount } = match;
  const dateText = transactionId === null ? `due ${formatDate(date)}` : formatDate(date);
  return [
    getMatchName(match, bankRow),
    date !== bankRow.date && dateText,
    amount !== bankRow.amount && `was ${formatSignedMoney(amount)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeTransfer({ amount, accountName }: TransferCandidate): string {
  return `Transfer ${amount > 0 ? 'to' : 'from'} ${accountName}`;
}

/** Returns the row as a screen reader announces it. */
export function describeRow(row: ReviewRow, { formatDate, formatSignedMoney }: Formatters): string {
  const { amount, date } = row.bankRow;
  return [getRowTitle(row), formatSignedMoney(amount), formatDate(date), STATUS_LABELS[row.status]]
    .filter(Boolean)
    .join(', ');
}
