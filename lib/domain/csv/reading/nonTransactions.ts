import { memoizeByText } from '../../memoizeByText';
import { countItems } from '../../statistics';
import { getField, type CsvFile, type CsvRecord } from '../csvFile';
import type { CsvMapping } from '../csvMapping';
import { isBlankAmount } from '../values/amountText';
import { getFieldKind, hasDateAndNumber } from '../values/fieldKind';
import {
  isBalanceLabel,
  isBareBalanceLabel,
  isTotalLabel,
  mentionsSummary,
} from '../vocabulary/summaryWords';
import { getAmountField } from './amountReader';

/** A first or last line that lacks this many columns is not a row of the table. */
const MIN_MISSING_FIELD_COUNT = 3;
const DIGITS_PATTERN = /\d+/g;
const DATE_LIKE_PATTERN = /\d\D{1,12}\d|\d{8}/;
const SEPARATOR_PATTERN = /^[*=_-]*$/;
/** A date and then an amount in one field: a row that uses another delimiter. */
const UNSPLIT_ROW_PATTERN = /^"?\d{1,4}[./-]\w{1,3}[./-]\d{1,4}\b.*\d[.,]\d\d(?![./\d])/;

/** Returns a test for a record that states a balance, which it can do with a date and an amount. */
export function createBalanceLineMatcher(
  file: CsvFile,
  mapping: CsvMapping,
): (record: CsvRecord) => boolean {
  const isKnownLabel = memoizeByText(isBalanceLabel);
  // Without their store and reference numbers, payees repeat, and so hit the cache.
  const isLabel = (text: string) => isKnownLabel(text.replace(DIGITS_PATTERN, ''));

  return (record) => {
    const payee = getField(record, mapping.payeeCol);
    const labels = payee === '' ? record.fields.filter(Boolean) : [payee];
    if (labels.some(isLabel)) return true;
    if (record !== file.records[0] && record !== file.records.at(-1)) return false;
    const isShort = file.columnCount - record.fields.length >= MIN_MISSING_FIELD_COUNT;
    if (isShort && payee === '' && !file.header) return true;
    // In any other column, "Balance" can be the payment method.
    return isBareBalanceLabel(payee || getField(record, mapping.memoCol));
  };
}

/**
 * Returns whether a record with an invalid date or amount is a transaction, not a title or a total.
 */
export function resemblesTransaction(
  record: CsvRecord,
  mapping: CsvMapping,
  hasValidDate: boolean,
): boolean {
  const dateField = getField(record, mapping.dateCol);
  const payee = getField(record, mapping.payeeCol) || getField(record, mapping.memoCol);
  const hasAmountText = !isBlankAmount(getAmountField(record, mapping));
  const filledCount = countItems(record.fields, Boolean);

  if (hasValidDate) {
    if (hasAmountText) return true;
    return payee === '' ? filledCount > 2 : !mentionsSummary(payee);
  }
  if (dateField.endsWith(':') || mentionsSummary(dateField)) return false;
  if (!hasAmountText) {
    if (UNSPLIT_ROW_PATTERN.test(record.fields.join(','))) return true;
    const isShifted = filledCount > 2 && hasDateAndNumber(record.fields.map(getFieldKind));
    return isShifted && !record.fields.some(mentionsSummary);
  }
  if (DATE_LIKE_PATTERN.test(dateField)) return true;
  const isSeparatorLine = record.fields.every((field) => SEPARATOR_PATTERN.test(field));
  if (payee === '' || isSeparatorLine) return false;
  return dateField !== '' || !record.fields.some(isTotalLabel);
}
