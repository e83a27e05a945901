import { memo, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { Category } from '@/lib/domain/ledger/category';
import { isUncategorized } from '@/lib/domain/ledger/transaction';
import type { ListedTransaction } from '@/lib/domain/transactionList/transactionPage';
import { SwipeActions } from './SwipeActions';
import { TransactionRow } from './TransactionRow';

type Props = {
  transaction: ListedTransaction;
  categories: readonly Category[];
  showsAccount: boolean;
  /** Undefined unless the list is selecting rows. */
  isSelected: boolean | undefined;
  /** True from the start of a swipe until the row has closed again. */
  isOpen: boolean;
  onOpen: (transactionId: string) => void;
  onClose: (transactionId: string) => void;
  onEdit: (transactionId: string) => void;
  onCategorize: (transaction: ListedTransaction) => void;
  onDelete: (transactionIds: string[]) => void;
  onToggleSelection: (transactionId: string) => void;
};

const ACCESSIBILITY_ACTIONS = [
  { name: 'edit', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
  { name: 'select', label: 'Select' },
];

export const SwipeableTransactionRow = memo(function SwipeableTransactionRow({
  isOpen,
  onOpen,
  onClose,
  onEdit,
  onCategorize,
  onDelete,
  onToggleSelection,
  ...rowProps
}: Props) {
  const styles = useStyles();
  const { transaction, isSelected } = rowProps;
  const { id } = transaction;
  const isSelecting = isSelected !== undefined;
  const swipeableRef = useRef<SwipeableMethods>(null);

  // Closes the row when another one opens, and when FlashList recycles it for another transaction.
  useLayoutEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.reset();
      swipeable?.close(); // reset leaves the tap gesture enabled, which would take the row's presses.
    };
  }, [isOpen]);

  function handlePress() {
    if (isOpen) return; // Swipeable closes the row on this tap.
    Keyboard.dismiss();
    if (isSelecting) onToggleSelection(id);
    else if (isUncategorized(transaction)) onCategorize(transaction);
    else onEdit(id);
  }

  function runAction(actionName: string) {
    Keyboard.dismiss(); // The search keyboard would cover the undo toast and the selection bar.
    onClose(id);
    if (actionName === 'edit') onEdit(id);
    if (actionName === 'delete') onDelete([id]);
    if (actionName === 'select') onToggleSelection(id);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onOpen(id)}
      onSwipeableClose={() => onClose(id)}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <SwipeActions
          isOpen={isOpen}
          onEdit={() => runAction('edit')}
          onDelete={() => runAction('delete')}
        />
      )}
    >
      <TransactionRow
        {...rowProps}
        onPress={handlePress}
        onLongPress={() => runAction('select')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.card },
}));
