import { memoizeByText } from '../../memoizeByText';
import { getMinorUnitDigits } from '../../money/currencies';
import { getField, type CsvFile, type CsvRecord } from '../csvFile';
import type { CsvMapping } from '../csvMapping';
import type { CsvRow, SkippedRow, SkipReason } from '../csvRow';
import { namesOtherCurrency } from '../values/currencyText';
import { parseDate } from '../values/dateText';
import { parseStatusField } from '../vocabulary/statusWords';
import { createAmountReader } from './amountReader';
import { createDateTextGetter } from './dateTextGetter';
import { createBalanceLineMatcher, resemblesTransaction } from './nonTransactions';

/** Returns undefined for a record that is not a transaction, such as a total. */
type RecordReader = (record: CsvRecord) => CsvRow | SkippedRow | undefined;

export function createRecordReader(
  file: CsvFile,
  mapping: CsvMapping,
  currencyCode: string,
): RecordReader {
  const minorUnitDigits = getMinorUnitDigits(currencyCode);
  const { readAmount, readBalance } = createAmountReader(file, mapping, minorUnitDigits);
  const isBalanceLine = createBalanceLineMatcher(file, mapping);
  const getDateText = createDateTextGetter(file, mapping.dateCol);
  const readDate = memoizeByText((text) => parseDate(text, mapping.dateFormat));
  const statusHeaderName = mapping.headerNames[mapping.statusCol ?? -1] ?? '';
  const readStatus = memoizeByText((text) => parseStatusField(text, statusHeaderName));
  const isOtherCurrency = memoizeByText((text) => namesOtherCurrency(text, currencyCode));

  return (record) => {
    if (isBalanceLine(record)) return undefined;
    const date = readDate(getDateText(record));
    const amount = readAmount(record);
    const hasAmount = typeof amount === 'number';
    if (!(date && hasAmount) && !resemblesTransaction(record, mapping, date !== undefined)) {
      return undefined;
    }

    if (record.hasUnclosedQuote) return skipRecord(record, 'unclosedQuote', null);
    const status = readStatus(getField(record, mapping.statusCol));
    if (status && status !== 'posted') return skipRecord(record, status, mapping.statusCol);
    if (!date) {
      const isPending = readStatus(getField(record, mapping.dateCol)) === 'pending';
      return skipRecord(record, isPending ? 'pending' : 'invalidDate', mapping.dateCol);
    }
    if (isOtherCurrency(getField(record, mapping.currencyCol))) {
      return skipRecord(record, 'otherCurrency', mapping.currencyCol);
    }
    if (!hasAmount) return { lineNumber: record.lineNumber, ...amount };

    const payer = amount > 0 ? getField(record, mapping.payerCol) : '';
    return {
      lineNumber: record.lineNumber,
      date,
      amount,
      payee: payer || getField(record, mapping.payeeCol),
      memo: getField(record, mapping.memoCol),
      balance: readBalance(record, amount),
    };
  };
}

function skipRecord(record: CsvRecord, reason: SkipReason, columnIndex: number | null): SkippedRow {
  return { lineNumber: record.lineNumber, reason, fieldValue: getField(record, columnIndex) };
}
