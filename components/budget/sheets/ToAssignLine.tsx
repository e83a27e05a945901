import { StyleSheet, View } from 'react-native';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import type { MinorUnits } from '@/lib/domain/money/money';
import { getBalanceColor } from '../getBalanceColor';

type Props = { label: string; amount: MinorUnits };

/** Shows the effect of a sheet's choices on "To assign". */
export function ToAssignLine({ label, amount }: Props) {
  return (
    <View accessible aria-live="polite" style={styles.line}>
      <Text variant="row" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <MoneyText amount={amount} variant="button" color={getBalanceColor(amount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
