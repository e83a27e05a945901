import { getFieldKind } from '../values/fieldKind';
import type { AmountLayout } from './amounts/amountColumns';
import { getSignAgreement } from './amounts/runningBalance';
import { hasRole, type ColumnProfile } from './columnProfiles';

/** Signed amounts can disagree with the balance by chance, where a bank reorders one day's rows. */
const SIGNED_AMOUNT_TOLERANCE = 0.2;

/** Returns whether the file has evidence that `layout` maps the wrong amount columns. */
export function hasInconsistency(layout: AmountLayout, columns: ColumnProfile[]): boolean {
  return (
    isNamedAsOtherFigure(layout) ||
    hasNumbersBeyondHeader(columns) ||
    hasSplitCents(layout, columns) ||
    hasIrregularFirstRow(columns)
  );
}

/** Returns whether the best amount column is named as something else, such as a balance. */
function isNamedAsOtherFigure({ columns }: AmountLayout): boolean {
  return columns.some((column) => hasRole(column, 'balance', 'otherFigure'));
}

/**
 * Returns whether amounts of one sign both raise and lower the balance, which no sign rule can
 * explain.
 */
export function contradictsBalance({ balance, amounts }: AmountLayout): boolean {
  if (!balance) return false;
  const agreementRatio = getSignAgreement(balance.fit, amounts);
  const tolerance = amounts.some((amount = 0) => amount < 0) ? SIGNED_AMOUNT_TOLERANCE : 0;
  return agreementRatio > tolerance && agreementRatio < 1 - tolerance;
}

/** Numbers to the right of the last header name mean that the names are over the wrong columns. */
function hasNumbersBeyondHeader(columns: ColumnProfile[]): boolean {
  const lastNamedIndex = columns.findLastIndex(({ name }) => name !== '');
  return (
    lastNamedIndex >= 0 && columns.slice(lastNamedIndex + 1).some(({ kind }) => kind === 'number')
  );
}

/** Whole amounts before an unnamed column of two digits can be split at a decimal comma. */
function hasSplitCents(layout: AmountLayout, columns: ColumnProfile[]): boolean {
  const [{ index, amountTexts }] = layout.columns;
  const nextColumn = columns.find((column) => column.index === index + 1);
  return (
    nextColumn?.name === '' &&
    nextColumn.values.every((value) => /^\d\d$/.test(value)) &&
    amountTexts.every(({ numeral }) => /^\d+$/.test(numeral))
  );
}

/** Without a header, a first row that alone has text among numbers can be an account summary. */
function hasIrregularFirstRow(columns: ColumnProfile[]): boolean {
  if (columns.some(({ name }) => name !== '')) return false;
  return columns.some(({ values, filledValues }) => {
    if (filledValues.length < 2 || getFieldKind(values[0]) !== 'text') return false;
    return filledValues.slice(1).every((value) => getFieldKind(value) === 'number');
  });
}
