import type { AccountUsage } from '@/lib/domain/accounts/accountDetails';
import { formatCount } from '@/lib/domain/formatCount';

export function describeArchiving({ ruleCount }: AccountUsage): string {
  const effect =
    'It no longer counts in your net balance. Its history stays, and you can unarchive it later.';
  if (ruleCount === 0) return effect;
  return `${effect} This also pauses ${formatCount(ruleCount, 'recurring item')}.`;
}

export function describeUnarchiving({ ruleCount }: AccountUsage): string {
  if (ruleCount === 0) return 'Account unarchived';
  return 'Account unarchived. Resume its paused items in Recurring.';
}

export function describeDeletion({ transactionCount, ruleCount }: AccountUsage): string {
  if (transactionCount + ruleCount === 0) return 'It has no transactions. This can’t be undone.';
  const transactions = formatCount(transactionCount, 'transaction');
  const rules = ruleCount > 0 ? ` and ${formatCount(ruleCount, 'recurring item')}` : '';
  return `This also deletes its ${transactions}${rules}, and can’t be undone. Other accounts keep their side of each transfer.`;
}
