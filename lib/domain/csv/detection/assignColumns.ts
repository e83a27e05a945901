import type { ChunkedTask } from '../../chunkedTask';
import type { AccountType } from '../../ledger/account';
import { getRatio } from '../../statistics';
import type { BalanceKind, CsvMapping } from '../csvMapping';
import { findAmountLayout, findBalanceColumn, type AmountLayout } from './amounts/amountColumns';
import { findCurrencyColumn, hasIgnoredCurrency, isCurrencyColumn } from './amounts/currencyColumn';
import { findFeeColumn } from './amounts/feeColumn';
import { getSignAgreement, type RowOrder } from './amounts/runningBalance';
import { hasRole, type ColumnProfile } from './columnProfiles';
import { contradictsBalance, hasInconsistency } from './consistencyChecks';
import type { DetectionContext } from './detectionContext';
import { findPayeeColumns } from './payeeColumns';
import { listSignFields } from './sign/signFields';
import { findMemoColumn, findPendingDateColumn, findStatusColumn } from './textColumns';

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
  const fee = findFeeColumn(columns, layout, rowOrder);
  const currency = findCurrencyColumn(columns, layout.columns, currencyCode);
  yield 0.25;

  const textColumns = excludeColumns(columns, [...layout.columns, balance, fee.column]).filter(
    (column) => column.kind !== 'date' && !isCurrencyColumn(column),
  );
  const { payee = columns[0], payer } = findPayeeColumns(textColumns, layout.amounts);
  yield 0.5;
  const status =
    findStatusColumn(excludeColumns(textColumns, [payee])) ?? findPendingDateColumn(columns);
  const memo = findMemoColumn(excludeColumns(textColumns, [payee, payer, status]));
  yield 0.75;

  const signOptions = listSignFields(
    excludeColumns(textColumns, [payee]),
    layout,
    payee,
    accountType,
  );
  const fields: ColumnAssignment['fields'] = {
    amountCol: layout.columns.length === 1 ? layout.columns[0].index : null,
    debitCol: null,
    creditCol: null,
    signRule: 'negativeIsOutflow',
    directionCol: null,
    inflowLabel: null,
    ...signOptions[0],
    feeCol: fee.column?.index ?? null,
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
  const isUncertain =
    layout.isAmbiguous ||
    !fee.isCertain ||
    !hasPayee ||
    lacksDirection ||
    hasIgnoredCurrency(columns, layout.columns, currency, currencyCode) ||
    hasInconsistency(layout, columns);
  return { fields, signOptions, isUncertain };
}

function getBalanceKind(
  layout: AmountLayout,
  balance: ColumnProfile | undefined,
  accountType: AccountType,
): BalanceKind {
  const balances = balance?.numbers.filter(Boolean) ?? [];
  const isMostlyPositive = getRatio(balances, (number = 0) => number > 0) > 0.5;
  if (accountType === 'credit' && isMostlyPositive) return 'amountOwed';
  const fit = layout.balance?.fit;
  return fit?.isBeforeRow && getSignAgreement(fit, layout.amounts) > 0 ? 'beforeRow' : 'afterRow';
}

function excludeColumns(columns: ColumnProfile[], excluded: (ColumnProfile | undefined)[]) {
  return columns.filter((column) => !excluded.includes(column));
}
