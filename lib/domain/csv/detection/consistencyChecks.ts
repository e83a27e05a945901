import { getFieldKind } from '../values/fieldKind';
import type { AmountLayout } from './amounts/amountColumns';
import { getSignAgreement } from './amounts/runningBalance';
import { hasRole, type ColumnProfile } from './columnProfiles';

/** Signed amounts can disagree with the balance by chance, where a bank reorders one day's rows. */
const SIGNED_AMOUNT_TOLERANCE = 0.2;

/** Whether the best amount column is named as something else, such as a balance. */
export function isNamedAsOtherFigure({ columns }: AmountLayout): boolean {
  return columns.some((column) => hasRole(column, 'balance', 'otherFigure'));
}

/** Whether amounts of one sign both raise and lower the balance, which no sign rule can explain. */
export function contradictsBalance({ balance, amounts }: AmountLayout): boolean {
  if (!balance) return false;
  const agreementRatio = getSignAgreement(balance.fit, amounts);
  const tolerance = amounts.some((amount = 0) => amount < 0) ? SIGNED_AMOUNT_TOLERANCE : 0;
  return agreementRatio > tolerance && agreementRatio < 1 - tolerance;
}

/** Without a header, a first row that alone has text among numbers can be an account summary. */
export function hasIrregularFirstRow(columns: ColumnProfile[]): boolean {
  if (columns.some(({ name }) => name !== '')) return false;
  return columns.some(({ values, filledValues }) => {
    if (filledValues.length < 2 || getFieldKind(values[0]) !== 'text') return false;
    return filledValues.slice(1).every((value) => getFieldKind(value) === 'number');
  });
}
