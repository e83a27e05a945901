import { addDays, type IsoDate } from '@/lib/domain/dates/dates';
import { sortByDate } from '@/lib/domain/dates/sortByDate';
import { sumField, toDecimalText } from '@/lib/domain/money/money';
import type { FileReadResult } from '@/lib/services/ports/files';
import { buildHousehold } from './household';

const STATEMENT_DAY_COUNT = 95;

/** Debit card purchases that the sample household has not recorded. */
const UNRECORDED_PURCHASES = [
  { dayOffset: -9, payee: 'MEGAMART #0412', amount: -54_18 },
  { dayOffset: -7, payee: 'BEAN CART 2231', amount: -4_50 },
  { dayOffset: -7, payee: 'BEAN CART 2231', amount: -4_50 },
  { dayOffset: -5, payee: 'HILLTOP FUEL 88104', amount: -41_07 },
  { dayOffset: -2, payee: 'SQ *WILLOW FLORIST', amount: -28_00 },
  { dayOffset: -1, payee: 'MAPLE PHARMACY #77', amount: -12_49 },
];

function formatUsDate(date: IsoDate): string {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}

/** Returns three months of the sample household's Checking account, as a bank would export it. */
export function buildSampleStatement(today: IsoDate, createId: () => string): FileReadResult {
  const household = buildHousehold(
    { currency: 'USD', method: 'zeroBased', hasStarterCategories: true },
    today,
    createId,
  );
  const [checking] = household.accounts;
  const rows = sortByDate([
    ...household.transactions
      .filter(({ accountId }) => accountId === checking.id)
      .map(({ date, payee, amount }) => ({
        date,
        amount,
        payee: `${payee.toUpperCase()} 00${date.slice(5, 7)}41`,
      })),
    ...UNRECORDED_PURCHASES.map((purchase) => ({
      ...purchase,
      date: addDays(today, purchase.dayOffset),
    })),
  ]);

  const lines = rows.flatMap(({ date, payee, amount }, index) => {
    if (date < addDays(today, -STATEMENT_DAY_COUNT)) return [];
    const balance = checking.openingBalance + sumField(rows.slice(0, index + 1), 'amount');
    return [formatUsDate(date), payee, toDecimalText(amount, 2), toDecimalText(balance, 2)].join(
      ',',
    );
  });
  const text = ['Posted,Description,Amount,Running balance', ...lines].join('\r\n');
  return {
    status: 'read',
    fileName: 'checking-statement.csv',
    bytes: new TextEncoder().encode(text),
  };
}
