import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getCategoryDisplay } from '@/components/ledger/categoryDisplay';
import { Chip } from '@/components/ui/controls/Chip';
import { SelectionMark } from '@/components/ui/controls/SelectionMark';
import { Row } from '@/components/ui/layout/Row';
import { Icon } from '@/components/ui/text/Icon';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { OPACITIES } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { ImportFlow } from '@/hooks/import/useImportFlow';
import { playHaptic } from '@/hooks/ui/haptics';
import type { MatchCandidate } from '@/lib/domain/import/matches';
import { setRowAction, setTransferLinked } from '@/lib/domain/import/reviewEdits';
import type { ReviewRow, RowAction } from '@/lib/domain/import/reviewRows';
import type { Category } from '@/lib/domain/ledger/category';
import {
  describeMatch,
  describeRow,
  describeTransfer,
  getRowTitle,
  STATUS_LABELS,
} from './rowText';

type Props = {
  row: ReviewRow;
  categories: readonly Category[];
  onEdit: ImportFlow['editReview'];
  onPressCategory: (row: ReviewRow) => void;
};

const MARK_SIZE = 24;
const TEXT_INSET = SIZES.rowPaddingHorizontal + MARK_SIZE + SPACING.md;

function changeAction({ row, onEdit }: Props, action: RowAction) {
  playHaptic('selection');
  onEdit((review) => setRowAction(review, row.bankRow.lineNumber, action));
}

function MatchedRow({ match, ...props }: Props & { match: MatchCandidate }) {
  const formatters = useFormatters();
  const { row } = props;
  const matchText = `Matches ${describeMatch(match, row.bankRow, formatters)}`;
  return (
    <Row
      aria-label={`${describeRow(row, formatters)}. ${matchText}. Not the same`}
      title={getRowTitle(row)}
      leading={<Icon name="link-outline" size={MARK_SIZE} color="textMuted" />}
      trailing={<MoneyText amount={row.bankRow.amount} isSigned />}
      footer={
        <View style={styles.matchLine}>
          <Text variant="label" color="textMuted">
            {`${formatters.formatDate(row.bankRow.date)} · ${matchText}`}
          </Text>
          <Text variant="label" color="textSecondary" style={styles.link}>
            Not the same
          </Text>
        </View>
      }
      onPress={() => changeAction(props, 'import')}
    />
  );
}

function SelectableRow(props: Props) {
  const formatters = useFormatters();
  const { row, categories, onPressCategory } = props;
  const { bankRow, categoryChoice } = row;
  const isSelected = row.action === 'import';
  const linkedTransfer = row.isTransferLinked ? row.transfer : null;
  const categoryText = linkedTransfer
    ? describeTransfer(linkedTransfer)
    : getCategoryDisplay(categoryChoice, categories).label;
  const needsCategory = isSelected && !linkedTransfer && categoryChoice === 'uncategorized';
  const detailText = isSelected ? categoryText : (STATUS_LABELS[row.status] ?? 'Left out');
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-label={describeRow(row, formatters)}
        aria-checked={isSelected}
        onPress={() => changeAction(props, isSelected ? 'skip' : 'import')}
        style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
      >
        <SelectionMark isSelected={isSelected} />
      </Pressable>
      <Row
        aria-label={
          isSelected
            ? `Category of ${getRowTitle(row)}, ${categoryText}`
            : `Include ${getRowTitle(row)}`
        }
        title={getRowTitle(row)}
        titleColor={isSelected ? undefined : 'textSecondary'}
        footer={
          <Text variant="label" color="textMuted">
            {`${formatters.formatDate(bankRow.date)} · `}
            <Text variant="label" color={needsCategory ? 'warning' : 'textMuted'}>
              {needsCategory ? 'Choose a category' : detailText}
            </Text>
          </Text>
        }
        leading={<View style={styles.checkboxSpace} />}
        trailing={
          <MoneyText
            amount={bankRow.amount}
            isSigned
            color={isSelected ? undefined : 'textMuted'}
          />
        }
        onPress={() => (isSelected ? onPressCategory(row) : changeAction(props, 'import'))}
      />
    </View>
  );
}

/** Restores a rejected match, or links and unlinks a suggested transfer. */
function SuggestionChip(props: Props) {
  const formatters = useFormatters();
  const { bankRow, action, match, transfer, isTransferLinked } = props.row;

  function toggleTransfer() {
    props.onEdit((review) => setTransferLinked(review, bankRow.lineNumber, !isTransferLinked));
  }

  if (match) {
    const label = `Same as ${describeMatch(match, bankRow, formatters)}`;
    return (
      <View style={styles.suggestion}>
        <Chip icon="link-outline" label={label} onPress={() => changeAction(props, 'match')} />
      </View>
    );
  }
  if (!transfer || action !== 'import') return null;
  return (
    <View style={styles.suggestion}>
      <Chip
        icon={isTransferLinked ? 'unlink-outline' : 'swap-horizontal-outline'}
        label={isTransferLinked ? 'Unlink' : `${describeTransfer(transfer)}?`}
        onPress={toggleTransfer}
      />
    </View>
  );
}

export const ReviewRowItem = memo(function ReviewRowItem(props: Props) {
  const { action, match } = props.row;
  if (match && action === 'match') return <MatchedRow {...props} match={match} />;
  return (
    <>
      <SelectableRow {...props} />
      <SuggestionChip {...props} />
    </>
  );
});

const styles = StyleSheet.create({
  matchLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  link: { textDecorationLine: 'underline' },
  // The checkbox overlays the row as its sibling, because pressables must not nest.
  checkbox: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    width: TEXT_INSET,
    justifyContent: 'center',
    paddingLeft: SIZES.rowPaddingHorizontal,
  },
  checkboxSpace: { width: MARK_SIZE },
  pressed: { opacity: OPACITIES.pressed },
  suggestion: {
    flexDirection: 'row',
    marginTop: -SPACING.sm,
    marginLeft: TEXT_INSET,
    paddingRight: SIZES.rowPaddingHorizontal,
    paddingBottom: SPACING.sm,
  },
});
