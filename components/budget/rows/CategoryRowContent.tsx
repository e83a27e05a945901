import { memo, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getCategoryIconName } from '@/components/ledger/categoryDisplay';
import { ProgressBar } from '@/components/ui/layout/ProgressBar';
import { IconTile } from '@/components/ui/layout/Tiles';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import type { CategoryBudget } from '@/lib/domain/budget/budgetMonth';
import { getSpendingProgress } from '@/lib/domain/budget/categoryStatus';
import type { IsoMonth } from '@/lib/domain/dates/months';
import { AssignedButton, AssignedInput } from './AssignedField';
import { CategoryStatusLine } from './CategoryStatusLine';
import { AvailableFigure, CarriedDeficitFigure, ChangeFigure, SpentFigure } from './RowFigures';

type Props = {
  category: CategoryBudget;
  month: IsoMonth;
  isEdited: boolean;
  figureLineRef: Ref<View> | undefined;
  onEdit: () => void;
  onSubmit: () => void;
  onCoverOverspending: () => void;
};

/** In a narrower window the figures also use the space under the icon. */
const MIN_INDENTED_WINDOW_WIDTH = 375;

/** Memoized, because Budget renders at every tab switch, keypad opening and saved amount. */
export const CategoryRowContent = memo(function CategoryRowContent({
  category,
  month,
  isEdited,
  figureLineRef,
  onEdit,
  onSubmit,
  onCoverOverspending,
}: Props) {
  const isIndented = useWindowDimensions().width >= MIN_INDENTED_WINDOW_WIDTH;
  const { name, icon } = category;
  return (
    <>
      <View accessible style={styles.header}>
        <IconTile icon={getCategoryIconName(icon)} />
        <View style={styles.headerColumn}>
          <View style={styles.titleLine}>
            <Text variant="row" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <AvailableFigure figures={category} />
          </View>
          <ProgressBar {...getSpendingProgress(category)} />
        </View>
      </View>
      <View style={[styles.details, isIndented && styles.indentedDetails]}>
        <View ref={figureLineRef} collapsable={false} style={styles.figureLine}>
          {isEdited ? (
            <AssignedInput category={category} onSubmit={onSubmit} />
          ) : (
            <AssignedButton category={category} onPress={onEdit} />
          )}
          <View style={styles.spent}>
            <SpentFigure figures={category} />
          </View>
        </View>
        <View style={styles.captionLine}>
          <CarriedDeficitFigure figures={category} />
          <ChangeFigure figures={category} month={month} />
        </View>
        <CategoryStatusLine category={category} onCoverOverspending={onCoverOverspending} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    pointerEvents: 'none',
  },
  headerColumn: { flex: 1, gap: SPACING.sm, paddingTop: 2, paddingBottom: 6 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 },
  name: { flexShrink: 1, marginRight: 'auto' },
  details: { pointerEvents: 'box-none' },
  indentedDetails: { marginLeft: SIZES.iconTile + SPACING.md },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  spent: { flexShrink: 1, marginLeft: 'auto', paddingVertical: SPACING.sm, pointerEvents: 'none' },
  // It overlaps the blank edge of the assigned button's touch target.
  captionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    minHeight: 6,
    marginTop: -6,
    paddingBottom: 2,
    pointerEvents: 'none',
  },
});
