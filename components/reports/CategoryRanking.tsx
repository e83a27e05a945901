import { Pressable, View } from 'react-native';
import { getCategoryDisplay } from '@/components/ledger/categoryDisplay';
import { describeMonthChange } from '@/components/ledger/monthChangeText';
import { RowGroup } from '@/components/ui/layout/Card';
import { ProgressBar } from '@/components/ui/layout/ProgressBar';
import { Section } from '@/components/ui/layout/SectionHeading';
import { IconTile } from '@/components/ui/layout/Tiles';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openActivity } from '@/hooks/ledger/ledgerNavigation';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { getMonthRange } from '@/lib/domain/dates/months';
import type { RankedCategory } from '@/lib/domain/reports/spendingReport';

type Props = { budget: BudgetMonth; rankedCategories: readonly RankedCategory[] };

function describeShare({ spent, share }: RankedCategory): string {
  if (spent < 0) return 'Refunded';
  if (spent === 0) return 'Nothing spent';
  return share < 0.01 ? 'Under 1%' : `${Math.round(share * 100)}%`;
}

export function CategoryRanking({ budget, rankedCategories }: Props) {
  const styles = useStyles();
  const formatters = useFormatters();

  function renderCategory(rankedCategory: RankedCategory) {
    const { categoryChoice, spent, share, change } = rankedCategory;
    const { label, icon } = getCategoryDisplay(categoryChoice, budget.categories);
    const tone = categoryChoice === 'uncategorized' ? 'warning' : undefined;
    const shareText = describeShare(rankedCategory);
    const changeText = describeMonthChange(change, budget.month, formatters);
    return (
      <Pressable
        key={categoryChoice}
        role="button"
        aria-label={`${label}, ${formatters.formatMoney(spent)}, ${shareText}, ${changeText}`}
        onPress={() => openActivity(label, { ...getMonthRange(budget.month), categoryChoice })}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <IconTile icon={icon} tone={tone} />
        <View style={styles.figures}>
          <View style={styles.line}>
            <Text variant="row" numberOfLines={2} style={styles.name}>
              {label}
            </Text>
            <MoneyText amount={spent} />
          </View>
          <ProgressBar ratio={share} tone={tone} />
          <View style={styles.line}>
            <Text variant="label" color="textMuted">
              {shareText}
            </Text>
            <Text variant="label" color="textMuted">
              {changeText}
            </Text>
          </View>
        </View>
      </Pressable>
    );
  }

  return (
    <Section title="Share by category">
      <RowGroup>{rankedCategories.map(renderCategory)}</RowGroup>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIZES.rowPaddingHorizontal,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
  figures: { flex: 1, gap: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
}));
