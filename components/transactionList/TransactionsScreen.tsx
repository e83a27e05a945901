import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AccountSummaryHeader } from '@/components/accounts/AccountSummaryHeader';
import { IconButton } from '@/components/ui/controls/IconButton';
import { TabScreen } from '@/components/ui/layout/TabScreen';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { SPACING } from '@/constants/layout';
import { useAccountSummary } from '@/hooks/accounts/useAccountQueries';
import { useTransactionSelection } from '@/hooks/transactionList/useTransactionSelection';
import {
  isWholeHistory,
  type TransactionFilter,
} from '@/lib/domain/transactionList/transactionFilter';
import { EmptyTransactions } from './EmptyTransactions';
import { FilterChips } from './FilterChips';
import { SelectionBar } from './SelectionBar';
import { TransactionList } from './TransactionList';
import { TransactionSearchField } from './TransactionSearchField';

type Props = {
  requestedFilter: TransactionFilter;
  /** Merges `changes` into the filter. An undefined value removes that criterion. */
  onChangeFilter: (changes: TransactionFilter) => void;
};

export function TransactionsScreen({ requestedFilter, onChangeFilter }: Props) {
  const summaryQuery = useAccountSummary(requestedFilter.accountId);
  // The route keeps its accountId after that account has been deleted.
  const accountId = summaryQuery.data === null ? undefined : requestedFilter.accountId;
  const filter = { ...requestedFilter, accountId };
  const selection = useTransactionSelection(filter);
  return (
    <TabScreen
      title="Transactions"
      actions={
        <>
          {accountId !== undefined && (
            <IconButton
              icon="create-outline"
              label="Edit account"
              onPress={() => router.navigate({ pathname: '/account', params: { accountId } })}
            />
          )}
          <IconButton
            icon="download-outline"
            label="Import a statement"
            onPress={() => router.navigate({ pathname: '/import', params: { accountId } })}
          />
        </>
      }
      accountId={accountId}
      isAddButtonHidden={selection.isSelecting}
      footer={selection.isSelecting && <SelectionBar selection={selection} />}
    >
      <View style={styles.filters}>
        <TransactionSearchField
          searchText={filter.searchText ?? ''}
          onSearch={(searchText) => onChangeFilter({ searchText: searchText || undefined })}
        />
        <FilterChips filter={filter} onChange={onChangeFilter} />
      </View>
      <QueryBoundary query={summaryQuery}>
        {(summary) => (
          <TransactionList
            filter={filter}
            selection={selection}
            header={
              summary && isWholeHistory(filter) ? (
                <AccountSummaryHeader summary={summary} />
              ) : undefined
            }
            emptyState={
              <EmptyTransactions
                filter={filter}
                onClearFilter={() =>
                  onChangeFilter({ categoryChoice: undefined, searchText: undefined })
                }
              />
            }
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
