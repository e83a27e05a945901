import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { MinorUnits } from '@/lib/domain/money/money';
import { MoneyText } from '../text/MoneyText';
import { Text } from '../text/Text';
import { Card, Separator } from './Card';

export type CalculationTerm = { label: string; amount: MinorUnits; color?: ColorName };

type Props = { terms: readonly CalculationTerm[]; total: CalculationTerm };

/** The arithmetic behind a figure: signed terms above their total. */
export function Calculation({ terms, total }: Props) {
  return (
    <Card>
      {terms.map(({ label, amount, color }, index) => (
        <View key={index} accessible style={styles.line}>
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <MoneyText amount={amount} isSigned={index > 0} color={color ?? 'text'} />
        </View>
      ))}
      <Separator />
      <View accessible style={styles.line}>
        <Text variant="button" style={styles.label}>
          {total.label}
        </Text>
        <MoneyText amount={total.amount} variant="button" color={total.color} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1, flexBasis: 140 },
});
