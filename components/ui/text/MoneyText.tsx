import { StyleSheet } from 'react-native';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { MinorUnits } from '@/lib/domain/money/money';
import { Text, type TextProps } from './Text';

type Props = Omit<TextProps, 'children'> & {
  amount: MinorUnits;
  /** Shows an inflow with a plus sign, in green unless `color` is set. */
  isSigned?: boolean;
};

export function MoneyText({
  amount,
  isSigned = false,
  variant = 'row',
  color,
  style,
  ...textProps
}: Props) {
  const { formatMoney, formatSignedMoney } = useFormatters();
  const defaultColor = isSigned && amount > 0 ? 'positive' : 'text';
  return (
    <Text
      variant={variant}
      color={color ?? defaultColor}
      style={[styles.amount, style]}
      {...textProps}
    >
      {isSigned ? formatSignedMoney(amount) : formatMoney(amount)}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
