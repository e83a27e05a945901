import type { AccountType } from '../../ledger/account';
import type { ChunkedTask } from '../chunkedTask';
import type { BalanceKind, CsvMapping } from '../csvMapping';
import { getRatio } from '../statistics';
import {
  findAmountLayout,
  findBalanceColumn,
  findFeeColumn,
  type AmountLayout,
} from './amountColumns';
import { hasRole, type ColumnProfile } from './columnProfiles';
import { findCurrencyColumn, isCurrencyColumn } from './currencyColumn';
import type { DetectionContext } from './detectionContext';
import { getSignAgreement, type RowOrder } from './runningBalance';
import { listSignFields } from './signFields';
import { findMemoColumn, findPayeeColumn, findPayerColumn, findStatusColumn } from './textColumns';

type ColumnAssignment = {
  fields: Omit<
    CsvMapping,
    | 'encoding'
    | 'hasHeader'
    | 'headerNames'
    | 'columnCount'
    | 'dateCol'
    | 'dateFormat'
    | 'decimalSep'
  >;
  /** `fields` contains the first option. */
  signOptions: Partial<CsvMapping>[];
  isUncertain: boolean;
};

/** Gives a role to each of `columns`, which excludes the date column. */
export function* assignColumns(
  columns: ColumnProfile[],
  rowOrder: RowOrder,
  { currencyCode, accountType }: DetectionContext,
): ChunkedTask<ColumnAssignment> {
  yield 0;
  const layout = findAmountLayout(columns, rowOrder, currencyCode);
  const balance = findBalanceColumn(columns, layout);
  const fee = findFeeColumn(columns, layout);
  const currency = findCurrencyColumn(columns, layout.columns, currencyCode);
  yield 0.25;

  const textColumns = excludeColumns(columns, [...layout.columns, balance, fee]).filter(
    (column) => column.kind !== 'date' && !isCurrencyColumn(column),
  );
  const payee = findPayeeColumn(textColumns) ?? columns[0];
  yield 0.5;
  const payer = findPayerColumn(textColumns, payee);
  const status = findStatusColumn(excludeColumns(textColumns, [payee]));
  const memo = findMemoColumn(excludeColumns(textColumns, [payee, payer, status]));
  yield 0.75;

  const signOptions = listSignFields(textColumns, layout, payee, accountType);
  const fields: ColumnAssignment['fields'] = {
    amountCol: layout.columns.length === 1 ? layout.columns[0].index : null,
    debitCol: null,
    creditCol: null,
    signRule: 'negativeIsOutflow',
    directionCol: null,
    inflowLabel: null,
    ...signOptions[0],
    feeCol: fee?.index ?? null,
    payeeCol: payee.index,
    payerCol: payer?.index ?? null,
    memoCol: memo?.index ?? null,
    balanceCol: balance?.index ?? null,
    balanceKind: getBalanceKind(layout, balance, accountType),
    statusCol: status?.index ?? null,
    currencyCol: currency?.index ?? null,
  };
  const hasPayee = payee.kind === 'text' || hasRole(payee, 'payee', 'name', 'description');
  const lacksDirection = fields.directionCol === null && contradictsBalance(layout);
  return { fields, signOptions, isUncertain: layout.isContested || !hasPayee || lacksDirection };
}

function getBalanceKind(
  layout: AmountLayout,
  balance: ColumnProfile | undefined,
  accountType: AccountType,
): BalanceKind {
  const balances = balance?.numbers.filter(Boolean) ?? [];
  const isMostlyPositive = getRatio(balances, (number = 0) => number > 0) > 0.5;
  if (accountType === 'credit' && isMostlyPositive) return 'amountOwed';
  return layout.balance?.fit.isBeforeRow ? 'beforeRow' : 'afterRow';
}

/** Whether amounts of one sign both raise and lower the balance, which no sign rule can explain. */
function contradictsBalance({ balance, amounts }: AmountLayout): boolean {
  if (!balance) return false;
  const agreementRatio = getSignAgreement(balance.fit, amounts);
  // Signed amounts can disagree by chance where the bank reorders the rows of one day.
  const tolerance = amounts.some((amount = 0) => amount < 0) ? 0.2 : 0;
  return agreementRatio > tolerance && agreementRatio < 1 - tolerance;
}

function excludeColumns(columns: ColumnProfile[], excluded: (ColumnProfile | undefined)[]) {
  return columns.filter((column) => !excluded.includes(column));
}
