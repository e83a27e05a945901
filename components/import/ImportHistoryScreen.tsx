import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { RowGroupItem } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { Badge } from '@/components/ui/text/Badge';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useImportHistory, useUndoImport } from '@/hooks/import/useImportHistory';
import { playHaptic } from '@/hooks/ui/haptics';
import { closeScreen } from '@/hooks/ui/navigation';
import { showToast } from '@/hooks/ui/toastStore';
import type { ImportHistoryEntry } from '@/lib/domain/banks/importBatch';
import { formatCount } from '@/lib/domain/formatCount';
import { describeRowCounts } from './describeRowCounts';

function UndoDialog({ entry, onClose }: { entry: ImportHistoryEntry; onClose: () => void }) {
  const { formatMoney } = useFormatters();
  const undoMutation = useUndoImport();
  const { rowsImported, accountName, previousOpeningBalance } = entry;
  const sentences = [
    `This removes ${formatCount(rowsImported, 'transaction')} from ${accountName}, with any changes you made since.`,
    'Your own entries stay, and you can import the file again.',
    previousOpeningBalance !== null &&
      `The opening balance goes back to ${formatMoney(previousOpeningBalance)}.`,
  ];

  function finishUndo(isUndone: boolean) {
    onClose();
    if (!isUndone) return;
    playHaptic('undo');
    showToast({ message: 'Import undone' });
  }

  return (
    <ConfirmDialog
      icon="arrow-undo-outline"
      title="Undo this import?"
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Undo import"
      isDestructive
      isLoading={undoMutation.isPending}
      onConfirm={() => undoMutation.mutate(entry.id, { onSuccess: finishUndo })}
      onClose={onClose}
    />
  );
}

function HistoryList({ entries }: { entries: readonly ImportHistoryEntry[] }) {
  const { formatDate } = useFormatters();
  const [entryToUndo, setEntryToUndo] = useState<ImportHistoryEntry>();
  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          <Text variant="label" color="textMuted" style={styles.note}>
            You can undo each account’s newest import, then the one before it.
          </Text>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <Row
              icon="document-text-outline"
              title={item.fileName}
              subtitle={`${formatDate(item.importDate)} · ${item.accountName}\n${describeRowCounts(item)}`}
              trailing={item.canUndo && <Badge label="Undo" icon="arrow-undo-outline" />}
              onPress={item.canUndo ? () => setEntryToUndo(item) : undefined}
            />
          </RowGroupItem>
        )}
      />
      {entryToUndo && <UndoDialog entry={entryToUndo} onClose={() => setEntryToUndo(undefined)} />}
    </>
  );
}

function NoImportsState() {
  return (
    <EmptyState
      icon="time-outline"
      title="No imports yet"
      message="Each statement you import is listed here, and you can undo it."
    >
      <Button label="Import a statement" onPress={() => router.dismissTo('/import')} />
    </EmptyState>
  );
}

export function ImportHistoryScreen() {
  const historyQuery = useImportHistory();
  return (
    <StackScreen title="Import history" onBack={closeScreen}>
      <QueryBoundary query={historyQuery}>
        {(entries) => (entries.length > 0 ? <HistoryList entries={entries} /> : <NoImportsState />)}
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  note: { paddingHorizontal: 2, paddingTop: SPACING.md },
});
