import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listCategoryOptions } from '@/components/ledger/categoryDisplay';
import { Chip } from '@/components/ui/controls/Chip';
import { RowGroupItem } from '@/components/ui/layout/Card';
import { SectionHeading } from '@/components/ui/layout/SectionHeading';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { SPACING } from '@/constants/layout';
import { useChooseNewCategory } from '@/hooks/categories/useCreateCategory';
import type { ImportFlow } from '@/hooks/import/useImportFlow';
import { formatInteger } from '@/lib/domain/formatCount';
import { setNewRowsSelected, setRowCategory } from '@/lib/domain/import/reviewEdits';
import type { ReviewRow } from '@/lib/domain/import/reviewRows';
import type { Category } from '@/lib/domain/ledger/category';
import type { CategoryChoice } from '@/lib/domain/ledger/categoryChoice';
import { isReviewRow, listReviewItems, type ReviewItem, type ReviewSection } from './reviewItems';
import { ReviewRowItem } from './ReviewRowItem';
import { getRowTitle } from './rowText';

type Props = {
  rows: readonly ReviewRow[];
  categories: readonly Category[];
  header: ReactElement;
  onEdit: ImportFlow['editReview'];
};

const SECTION_TITLES: Record<ReviewSection['name'], string> = {
  matches: 'Already in your ledger',
  new: 'New',
  duplicates: 'Already imported',
};

function ReviewHeading({ section, onEdit }: { section: ReviewSection } & Pick<Props, 'onEdit'>) {
  const { name, rows } = section;
  const hasSelection = rows.some(({ action, match }) => action === 'import' && !match);
  return (
    <View style={styles.heading}>
      <SectionHeading
        title={`${SECTION_TITLES[name]} · ${formatInteger(rows.length)}`}
        actions={
          name === 'new' &&
          rows.length > 1 && (
            <Chip
              label={hasSelection ? 'Uncheck all' : 'Check all'}
              onPress={() => onEdit((review) => setNewRowsSelected(review, !hasSelection))}
            />
          )
        }
      />
    </View>
  );
}

export function ReviewList({ rows, categories, header, onEdit }: Props) {
  const [editedRow, setEditedRow] = useState<ReviewRow>();
  const items = useMemo(() => listReviewItems(rows), [rows]);
  const chooseNewCategory = useChooseNewCategory(chooseCategory);

  function chooseCategory(choice: CategoryChoice) {
    if (editedRow) onEdit((review) => setRowCategory(review, editedRow.bankRow.lineNumber, choice));
  }

  function renderItem({ item, index }: ListRenderItemInfo<ReviewItem>) {
    if (!isReviewRow(item)) return <ReviewHeading section={item} onEdit={onEdit} />;
    return (
      <RowGroupItem
        isFirst={!isReviewRow(items[index - 1])}
        isLast={!isReviewRow(items[index + 1])}
      >
        <ReviewRowItem
          row={item}
          categories={categories}
          onEdit={onEdit}
          onPressCategory={setEditedRow}
        />
      </RowGroupItem>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (isReviewRow(item) ? String(item.bankRow.lineNumber) : item.name)}
        getItemType={(item) => (isReviewRow(item) ? 'row' : 'heading')}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
      />
      {editedRow && (
        <OptionSheet
          title={getRowTitle(editedRow)}
          options={listCategoryOptions(categories)}
          value={editedRow.isTransferLinked ? 'transfer' : editedRow.categoryChoice}
          onChange={chooseCategory}
          onCreate={chooseNewCategory}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  heading: { paddingTop: SPACING.md },
});
