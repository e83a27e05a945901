import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { RowGroupItem } from '@/components/ui/layout/Card';
import { SectionHeading } from '@/components/ui/layout/SectionHeading';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { ADD_BUTTON_CLEARANCE, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openTransactionEditor } from '@/hooks/ledger/ledgerNavigation';
import { useCategories } from '@/hooks/ledger/useLedgerLists';
import { useTransactionListItems } from '@/hooks/transactionList/useTransactionListItems';
import type { TransactionSelection } from '@/hooks/transactionList/useTransactionSelection';
import { useDeleteTransactions } from '@/hooks/transactions/useDeleteTransactions';
import type { Category } from '@/lib/domain/ledger/category';
import type { TransactionListItem } from '@/lib/domain/transactionList/listItems';
import type { TransactionFilter } from '@/lib/domain/transactionList/transactionFilter';
import type { ListedTransaction } from '@/lib/domain/transactionList/transactionPage';
import { CategorizeSheet } from './CategorizeSheet';
import { SwipeableTransactionRow } from './SwipeableTransactionRow';

type Props = {
  filter: TransactionFilter;
  selection: TransactionSelection;
  header?: ReactElement;
  emptyState?: ReactElement;
};

function PagedList({
  filter,
  selection: { selectedIds, isSelecting, toggleSelection },
  header,
  emptyState,
  categories,
}: Props & { categories: readonly Category[] }) {
  const { formatRelativeDate, formatSignedMoney } = useFormatters();
  const itemsQuery = useTransactionListItems(filter);
  const deleteTransactions = useDeleteTransactions();
  const [categorizingRow, setCategorizingRow] = useState<ListedTransaction>();
  const [openRowId, setOpenRowId] = useState<string>();

  const listRef = useRef<FlashListRef<TransactionListItem>>(null);
  const filterKey = JSON.stringify(filter);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const closeRow = useCallback((transactionId: string) => {
    setOpenRowId((rowId) => (rowId === transactionId ? undefined : rowId));
  }, []);

  function handleScrollStart() {
    Keyboard.dismiss();
    setOpenRowId(undefined);
  }

  function editCategorizingRow(transactionId: string) {
    setCategorizingRow(undefined);
    openTransactionEditor(transactionId);
  }

  function renderItem({ item }: { item: TransactionListItem }) {
    if (item.type === 'day')
      return (
        <View style={styles.dayHeading}>
          <SectionHeading
            title={formatRelativeDate(item.date)}
            detail={formatSignedMoney(item.total)}
          />
        </View>
      );
    const { transaction, isFirst, isLast } = item;
    return (
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <SwipeableTransactionRow
          transaction={transaction}
          categories={categories}
          showsAccount={filter.accountId === undefined}
          isSelected={isSelecting ? selectedIds.includes(transaction.id) : undefined}
          isOpen={transaction.id === openRowId && !isSelecting}
          onOpen={setOpenRowId}
          onClose={closeRow}
          onEdit={openTransactionEditor}
          onCategorize={setCategorizingRow}
          onDelete={deleteTransactions}
          onToggleSelection={toggleSelection}
        />
      </RowGroupItem>
    );
  }

  return (
    <>
      <QueryBoundary query={itemsQuery}>
        {(items) => (
          <FlashList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            onEndReached={itemsQuery.loadNextPage}
            onEndReachedThreshold={2}
            onScrollBeginDrag={handleScrollStart}
            keyboardShouldPersistTaps="handled"
            // Otherwise a row added at the top would appear above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            // The empty state of a search stays at the top, clear of the keyboard.
            contentContainerStyle={[styles.content, !filter.searchText && styles.fullHeight]}
          />
        )}
      </QueryBoundary>
      {categorizingRow && (
        <CategorizeSheet
          title={categorizingRow.payee || 'Choose a category'}
          transactionIds={[categorizingRow.id]}
          footer={
            <Button
              label="Edit transaction"
              icon="create-outline"
              variant="secondary"
              onPress={() => editCategorizingRow(categorizingRow.id)}
            />
          }
          onClose={() => setCategorizingRow(undefined)}
        />
      )}
    </>
  );
}

export function TransactionList(props: Props) {
  return (
    <QueryBoundary query={useCategories()}>
      {(categories) => <PagedList {...props} categories={categories} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  fullHeight: { flexGrow: 1 },
  dayHeading: { paddingTop: SPACING.md },
});
