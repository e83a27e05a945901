import { Chip } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { openRuleEditor } from '@/hooks/ledger/ledgerNavigation';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { useDeleteTransactions } from '@/hooks/transactions/useDeleteTransactions';
import { closeScreen } from '@/hooks/ui/navigation';

type DeleteButtonProps = { transactionId: string };

/** Has no confirmation dialog, because the toast offers undo. */
export function DeleteButton({ transactionId }: DeleteButtonProps) {
  const deleteTransactions = useDeleteTransactions();

  function deleteTransaction() {
    closeScreen();
    void deleteTransactions([transactionId]);
  }

  return <IconButton icon="trash-outline" label="Delete transaction" onPress={deleteTransaction} />;
}

type RecurringChipProps = { entry: EntryForm; ruleId: string | null };

export function RecurringChip({ entry, ruleId }: RecurringChipProps) {
  if (ruleId !== null) {
    return (
      <Chip label="Edit recurring rule" icon="repeat" onPress={() => openRuleEditor(ruleId)} />
    );
  }
  return (
    <Chip
      label={entry.isDirty ? 'Save and make recurring' : 'Make recurring'}
      icon="repeat"
      onPress={entry.makeRecurring}
    />
  );
}
