import { View } from 'react-native';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { MinorUnits } from '@/lib/domain/money/money';

type HistoryCell = { label: string; amount: MinorUnits; onPress?: () => void };

type Props = { rows: readonly { title: string; cells: readonly HistoryCell[] }[] };

/** One row a month. The cells move below the month's name when all do not fit. */
export function HistoryTable({ rows }: Props) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();

  function renderCell(title: string, { label, amount, onPress }: HistoryCell, hasHeading: boolean) {
    const accessibilityLabel = `${label} in ${title}, ${formatMoney(amount)}`;
    const content = (
      <>
        {hasHeading && (
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        )}
        <MoneyText amount={amount} variant="chip" />
      </>
    );
    if (!onPress)
      return (
        <View
          key={label}
          accessible
          role="group"
          aria-label={accessibilityLabel}
          style={styles.cell}
        >
          {content}
        </View>
      );
    return (
      <ScalePressable
        key={label}
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={styles.cell}
      >
        {content}
      </ScalePressable>
    );
  }

  return (
    <View style={styles.table}>
      {rows.map(({ title, cells }, rowIndex) => (
        <View key={title} style={styles.row}>
          <Text variant="chip" color="textSecondary" style={styles.title}>
            {title}
          </Text>
          <View style={styles.cells}>
            {cells.map((cell) => renderCell(title, cell, rowIndex === 0))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { marginBottom: -SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: 2,
    borderTopWidth: SIZES.border,
    borderColor: colors.border,
  },
  title: { flexGrow: 1, paddingVertical: SPACING.xs },
  cells: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  cell: {
    minWidth: 78,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
