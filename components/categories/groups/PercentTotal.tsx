import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/layout/ProgressBar';
import { Text } from '@/components/ui/text/Text';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { REQUIRED_PERCENT_TOTAL } from '@/lib/domain/categories/groupLayout';

type Props = { total: number };

function getStatus(total: number): { message: string; tone: Tone } {
  const remainder = REQUIRED_PERCENT_TOTAL - total;
  if (remainder > 0) return { message: `Add ${remainder}% to reach 100%`, tone: 'warning' };
  if (remainder < 0) return { message: `Remove ${-remainder}% to reach 100%`, tone: 'negative' };
  return { message: 'All of your income', tone: 'positive' };
}

export function PercentTotal({ total }: Props) {
  const { message, tone } = getStatus(total);
  return (
    <View style={styles.total}>
      <View accessible aria-live="polite" style={styles.line}>
        <Text variant="row">{`Total ${total}%`}</Text>
        <Text variant="label" color={tone}>
          {message}
        </Text>
      </View>
      <ProgressBar ratio={total / REQUIRED_PERCENT_TOTAL} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: 6, paddingHorizontal: 2, paddingBottom: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
