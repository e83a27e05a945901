import { router } from 'expo-router';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/states/EmptyState';
import {
  isWholeHistory,
  type TransactionFilter,
} from '@/lib/domain/transactionList/transactionFilter';

type Props = { filter: TransactionFilter; onClearFilter: () => void };

export function EmptyTransactions({ filter, onClearFilter }: Props) {
  const { accountId, categoryChoice, searchText } = filter;
  if (isWholeHistory(filter))
    return (
      <EmptyState
        icon="receipt-outline"
        title="No transactions yet"
        message="Add one in seconds, or import your bank’s CSV file."
      >
        <Button
          label="Add a transaction"
          onPress={() => router.navigate({ pathname: '/quick-entry', params: { accountId } })}
        />
        {accountId === undefined && (
          <Button
            label="Import a statement"
            variant="plain"
            onPress={() => router.navigate('/import')}
          />
        )}
      </EmptyState>
    );

  const clearButton = (
    <Button label="Show all transactions" variant="secondary" onPress={onClearFilter} />
  );
  if (categoryChoice === 'uncategorized' && searchText === undefined)
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="All categorized"
        message="Nothing needs a category."
      >
        {clearButton}
      </EmptyState>
    );
  return (
    <EmptyState icon="search-outline" title="No matches" message="Try another word or filter.">
      {clearButton}
    </EmptyState>
  );
}
