import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { MINUS_SIGN } from '@/lib/domain/money/moneyFormatter';
import {
  parseTypedAmount,
  toTypedAmount,
  type AmountNotation,
} from '@/lib/domain/money/typedAmount';
import { ShrinkToFit } from '../text/ShrinkToFit';
import { Text } from '../text/Text';
import { KeypadInput, type KeypadInputProps } from './KeypadInput';

type Props = KeypadInputProps & {
  /** Shows a plus sign in green, or a minus sign. Without it the amount has no sign. */
  isPositive?: boolean;
  /** Shows the caret, while the keypad edits this field. */
  isActive?: boolean;
  /** "large" is centered and shrinks to fit. "row" is as wide as its text. */
  size?: 'large' | 'row';
};

function getAmountColor(text: string, isPositive: boolean | undefined): ColorName {
  if (text === '') return 'textMuted';
  return isPositive ? 'positive' : 'text';
}

function padDecimals(text: string, amountNotation: AmountNotation): string {
  const result = parseTypedAmount(text || '0', amountNotation);
  return 'amount' in result ? toTypedAmount(result.amount, amountNotation) : text;
}

/** The amount that an AmountKeypad edits, with its currency symbol and digit grouping. */
export function TypedAmountField({
  isPositive,
  isActive = true,
  size = 'large',
  placeholder,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const { formatTypedMoney, amountNotation } = useFormatters();
  const isLarge = size === 'large';
  const { text } = inputProps;
  // Rows show every decimal, so that their column aligns. A large whole amount stays as typed.
  const isLargeInteger = isLarge && /^\d*$/.test(text);
  const displayedText = isActive || isLargeInteger ? text : padDecimals(text, amountNotation);
  const sign = isPositive ? '+' : MINUS_SIGN;
  const amountText = (isPositive === undefined ? '' : sign) + formatTypedMoney(displayedText);
  const amount = (
    <View style={styles.line}>
      <Text
        variant={isLarge ? 'typedAmount' : 'row'}
        color={getAmountColor(text, isPositive)}
        style={styles.digits}
      >
        {text === '' ? (placeholder ?? amountText) : amountText}
      </Text>
      <View style={[styles.caret, isLarge && styles.largeCaret, !isActive && styles.hidden]} />
    </View>
  );
  return (
    <View style={styles.field}>
      {isLarge ? <ShrinkToFit isCentered>{amount}</ShrinkToFit> : amount}
      <KeypadInput {...inputProps} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  line: { flexDirection: 'row', justifyContent: 'flex-end' },
  digits: { fontVariant: ['tabular-nums'] },
  caret: {
    width: 2,
    marginLeft: 1,
    borderRadius: RADII.round,
    backgroundColor: colors.positiveFill,
  },
  largeCaret: { width: 3, marginLeft: SPACING.xs, marginVertical: 6 },
  hidden: { opacity: 0 },
}));
