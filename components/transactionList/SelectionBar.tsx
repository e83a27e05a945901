import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ShrinkToFit } from '@/components/ui/text/ShrinkToFit';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import type { TransactionSelection } from '@/hooks/transactionList/useTransactionSelection';
import { useDeleteTransactions } from '@/hooks/transactions/useDeleteTransactions';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatCount } from '@/lib/domain/formatCount';
import { CategorizeSheet } from './CategorizeSheet';

type Props = { selection: TransactionSelection };

export function SelectionBar({ selection: { selectedIds, clearSelection } }: Props) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const deleteTransactions = useDeleteTransactions();
  const [isCategorizing, setIsCategorizing] = useState(false);

  function deleteSelection() {
    void deleteTransactions(selectedIds);
    clearSelection();
  }

  return (
    <View style={[styles.bar, hasLargeText && styles.wrapping]}>
      <View style={styles.status}>
        <IconButton
          icon="close"
          label="Cancel selection"
          variant="plain"
          onPress={clearSelection}
        />
        <View style={styles.count}>
          <ShrinkToFit>
            <Text aria-live="polite" variant="row">
              {selectedIds.length} selected
            </Text>
          </ShrinkToFit>
        </View>
      </View>
      <Chip label="Delete" tone="negative" onPress={deleteSelection} />
      <Chip label="Categorize" isEmphasized onPress={() => setIsCategorizing(true)} />
      {isCategorizing && (
        <CategorizeSheet
          title={`Categorize ${formatCount(selectedIds.length, 'transaction')}`}
          transactionIds={selectedIds}
          onChoose={clearSelection}
          onClose={() => setIsCategorizing(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: SIZES.border,
    borderColor: colors.border,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  status: { flex: 1, minWidth: '35%', flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
}));
