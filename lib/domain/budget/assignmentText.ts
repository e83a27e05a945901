import type { AmountResult } from '../money/money';
import { MINUS_SIGN } from '../money/moneyFormatter';
import { applyKeypadEdit, parseTypedAmount, type AmountNotation } from '../money/typedAmount';

// The text of an assignment is keypad text, after a minus sign when the amount is negative.

export function splitSign(text: string): { sign: string; unsignedText: string } {
  return text.startsWith(MINUS_SIGN)
    ? { sign: MINUS_SIGN, unsignedText: text.slice(1) }
    : { sign: '', unsignedText: text };
}

export function toggleSign(text: string): string {
  const { sign, unsignedText } = splitSign(text);
  return sign ? unsignedText : MINUS_SIGN + unsignedText;
}

/** Applies an edit from a hardware keyboard, on which the minus key toggles the sign. */
export function applyKeyboardEdit(
  currentText: string,
  nextText: string,
  amountNotation: AmountNotation,
): string {
  const nextUnsignedText = nextText.replace(/[-−]/g, '');
  const minusCount = nextText.length - nextUnsignedText.length;
  const { unsignedText } = splitSign(currentText);
  const sign = minusCount % 2 === 1 ? MINUS_SIGN : '';
  return sign + applyKeypadEdit(unsignedText, nextUnsignedText, amountNotation);
}

/** Text without digits is zero. */
export function parseAssignmentText(text: string, amountNotation: AmountNotation): AmountResult {
  if (splitSign(text).unsignedText === '') return { amount: 0 };
  return parseTypedAmount(text, amountNotation);
}
