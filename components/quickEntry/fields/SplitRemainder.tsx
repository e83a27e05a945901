import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { Text } from '@/components/ui/text/Text';
import type { ColorName } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import type { Formatters } from '@/lib/domain/appEnvironment';
import { toTypedAmount } from '@/lib/domain/money/typedAmount';
import type { ResolvedEntry } from '@/lib/domain/quickEntry/resolveEntry';

type Props = { entry: EntryForm };

function describeRemainder(
  { amount, remainder, isInflow }: ResolvedEntry,
  { formatTypedMoney, amountNotation }: Formatters,
): { text: string; color: ColorName } {
  if (amount === 0) return { text: 'Enter the total first', color: 'textMuted' };
  if (remainder === 0) return { text: 'Adds up', color: 'positive' };
  // Formatted as typed money, which stays readable while amounts are hidden.
  const remainderText = formatTypedMoney(toTypedAmount(Math.abs(remainder), amountNotation));
  const isOver = isInflow ? remainder < 0 : remainder > 0;
  return isOver
    ? { text: `${remainderText} over`, color: 'negative' }
    : { text: `${remainderText} left`, color: 'warning' };
}

export function SplitRemainder({ entry }: Props) {
  const { text, color } = describeRemainder(entry.resolved, useFormatters());
  return (
    <View style={styles.row}>
      <Chip label="Add part" icon="add" onPress={entry.addPart} />
      <Text aria-live="polite" variant="chip" color={color} style={styles.remainder}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SIZES.rowPaddingHorizontal,
    paddingVertical: 2,
  },
  remainder: { fontVariant: ['tabular-nums'] },
});
