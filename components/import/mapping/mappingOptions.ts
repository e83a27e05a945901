import type { Option } from '@/components/ui/fields/OptionList';
import type { ColumnField } from '@/lib/domain/banks/columnChanges';
import {
  CSV_ENCODINGS,
  type CsvEncoding,
  type EncodingSample,
} from '@/lib/domain/csv/csvEncodings';
import type { BalanceKind, SignRule } from '@/lib/domain/csv/csvMapping';
import type { DateOrder } from '@/lib/domain/dates/dateOrder';
import type { DecimalSeparator } from '@/lib/domain/money/typedAmount';

export const COLUMN_LABELS: Record<ColumnField, string> = {
  dateCol: 'Date',
  amountCol: 'Amount',
  debitCol: 'Money out',
  creditCol: 'Money in',
  payeeCol: 'Payee',
  memoCol: 'Memo',
  payerCol: 'Sender',
  directionCol: 'In or out',
  balanceCol: 'Balance',
  feeCol: 'Fee',
  statusCol: 'Status',
  currencyCol: 'Currency',
};

export const DATE_FORMAT_OPTIONS: readonly Option<DateOrder>[] = [
  { value: 'MDY', label: 'Month, day, year', description: '12/31/2027' },
  { value: 'DMY', label: 'Day, month, year', description: '31/12/2027' },
  { value: 'YMD', label: 'Year, month, day', description: '2027-12-31' },
];

export const DECIMAL_OPTIONS: readonly Option<DecimalSeparator>[] = [
  { value: '.', label: 'Point', description: '1,234.56' },
  { value: ',', label: 'Comma', description: '1.234,56' },
];

export const SIGN_OPTIONS: readonly Option<SignRule>[] = [
  { value: 'negativeIsOutflow', label: 'Has a minus sign', description: '−25 is out, 25 is in' },
  { value: 'positiveIsOutflow', label: 'Is positive', description: '25 is out, −25 is in' },
  { value: 'unsignedIsOutflow', label: 'Has no plus sign', description: '25 is out, +25 is in' },
];

export const BALANCE_KIND_OPTIONS: readonly Option<BalanceKind>[] = [
  { value: 'afterRow', label: 'After each transaction' },
  { value: 'beforeRow', label: 'Before each transaction' },
  { value: 'amountOwed', label: 'What you owe', description: 'Debt has no minus sign' },
];

const ENCODING_LABELS: Record<CsvEncoding, string> = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'iso-8859-2': 'Central European (ISO)',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1257': 'Baltic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  shift_jis: 'Japanese',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
  macintosh: 'Western European (Mac)',
  'utf-16le': 'UTF-16 LE',
  'utf-16be': 'UTF-16 BE',
};

export function listEncodingOptions(samples: readonly EncodingSample[]): Option<CsvEncoding>[] {
  return CSV_ENCODINGS.map((value) => ({
    value,
    label: ENCODING_LABELS[value],
    description: samples.find(({ encoding }) => encoding === value)?.sample,
    keywords: value,
  }));
}
