import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getCategoryDisplay } from '@/components/ledger/categoryDisplay';
import { Chip } from '@/components/ui/controls/Chip';
import { SelectionMark } from '@/components/ui/controls/SelectionMark';
import { Row } from '@/components/ui/layout/Row';
import { Icon } from '@/components/ui/text/Icon';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { ImportFlow } from '@/hooks/import/useImportFlow';
import { playHaptic } from '@/hooks/ui/haptics';
import { setRowAction, setTransferLinked } from '@/lib/domain/import/reviewEdits';
import type { ReviewRow, RowAction } from '@/lib/domain/import/reviewRows';
import type { Category } from '@/lib/domain/ledger/category';
import { describeMatch, describeTransfer, getRowTitle, STATUS_LABELS } from './rowText';

type Props = {
  row: ReviewRow;
  categories: readonly Category[];
  onEdit: ImportFlow['editReview'];
  onPressCategory: (row: ReviewRow) => void;
};

const MARK_SIZE = 24;
const TEXT_INSET = SIZES.rowPaddingHorizontal + MARK_SIZE + SPACING.md;

export function ReviewRowItem({ row, categories, onEdit, onPressCategory }: Props) {
  const formatters = useFormatters();
  const { bankRow, status, action, match, transfer, isTransferLinked, categoryChoice } = row;
  const { lineNumber, amount } = bankRow;
  const title = getRowTitle(row);
  const dateText = formatters.formatDate(bankRow.date);
  const rowLabel = `${title}, ${formatters.formatSignedMoney(amount)}, ${dateText}`;
  const isSelected = action === 'import';

  function changeAction(nextAction: RowAction) {
    playHaptic('selection');
    onEdit((review) => setRowAction(review, lineNumber, nextAction));
  }

  function renderRow(label: string, mark: ReactNode, subtitle: ReactNode, onPress: () => void) {
    return (
      <Row
        aria-label={label}
        title={title}
        titleColor={action === 'skip' ? 'textSecondary' : undefined}
        leading={<View style={styles.mark}>{mark}</View>}
        subtitle={subtitle}
        trailing={
          <MoneyText amount={amount} isSigned color={action === 'skip' ? 'textMuted' : undefined} />
        }
        onPress={onPress}
      />
    );
  }

  if (match && action === 'match') {
    const matchText = `Matches ${describeMatch(match, amount, formatters)}`;
    return renderRow(
      `${rowLabel}. ${matchText}. Not the same`,
      <Icon name="link-outline" size={MARK_SIZE} color="textMuted" />,
      <>
        <Text variant="label" color="textMuted">{`${dateText} · ${matchText}`}</Text>
        <Text variant="chip">Not the same</Text>
      </>,
      () => changeAction('import'),
    );
  }

  const linkedTransfer = isTransferLinked ? transfer : null;
  const needsCategory = isSelected && !linkedTransfer && categoryChoice === 'uncategorized';
  const categoryText = linkedTransfer
    ? describeTransfer(linkedTransfer)
    : getCategoryDisplay(categoryChoice, categories).label;
  const statusText = STATUS_LABELS[status];
  return (
    <View>
      {renderRow(
        `Category of ${title}, ${categoryText}`,
        <SelectionMark isSelected={isSelected} />,
        <Text variant="label" color="textMuted">
          {`${dateText} · `}
          {needsCategory ? (
            <Text variant="label" color="warning">
              Choose a category
            </Text>
          ) : (
            (!isSelected && statusText) || categoryText
          )}
        </Text>,
        () => onPressCategory(row),
      )}
      <Pressable
        role="checkbox"
        aria-label={statusText ? `${rowLabel}, ${statusText}` : rowLabel}
        aria-checked={isSelected}
        onPress={() => changeAction(isSelected ? 'skip' : 'import')}
        style={styles.checkbox}
      />
      {match && (
        <View style={styles.suggestion}>
          <Chip
            icon="link-outline"
            label={`Same as ${describeMatch(match, amount, formatters)}`}
            onPress={() => changeAction('match')}
          />
        </View>
      )}
      {transfer && isSelected && (
        <View style={styles.suggestion}>
          <Chip
            icon={isTransferLinked ? 'unlink-outline' : 'swap-horizontal-outline'}
            label={isTransferLinked ? 'Unlink' : `${describeTransfer(transfer)}?`}
            onPress={() =>
              onEdit((review) => setTransferLinked(review, lineNumber, !isTransferLinked))
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE },
  // A sibling above the row's mark, because a pressable must not contain another.
  checkbox: { position: 'absolute', top: 0, bottom: 0, left: 0, width: TEXT_INSET },
  suggestion: {
    flexDirection: 'row',
    marginTop: -SPACING.sm,
    marginLeft: TEXT_INSET,
    paddingRight: SIZES.rowPaddingHorizontal,
    paddingBottom: SPACING.sm,
  },
});
