import type { AmountLayout } from './amountColumns';
import { hasRole, type ColumnProfile } from '../columnProfiles';
import { fitRunningBalance, type RowOrder } from './runningBalance';

/** `column` is undefined when the file has no fees, or its amounts already include them. */
type FeeVerdict = { column: ColumnProfile | undefined; isCertain: boolean };

export function findFeeColumn(
  columns: ColumnProfile[],
  layout: AmountLayout,
  balance: ColumnProfile | undefined,
  rowOrder: RowOrder,
): FeeVerdict {
  const [amountColumn] = layout.columns;
  const fee = columns.find(
    (column) =>
      hasRole(column, 'fee') &&
      !hasRole(column, 'net', 'foreign', 'otherFigure') &&
      (column.kind === 'number' || column.kind === 'blank') &&
      !layout.columns.includes(column),
  );
  if (!fee || hasRole(amountColumn, 'net')) return { column: undefined, isCertain: true };

  const explainsBalance = (amounts: AmountLayout['amounts']) => {
    const fit = balance && fitRunningBalance(amounts, balance.numbers, rowOrder);
    return fit?.changes.some(({ rowIndex }) => fee.numbers[rowIndex]);
  };
  if (explainsBalance(layout.amounts)) return { column: undefined, isCertain: true };
  const netAmounts = layout.amounts.map(
    (amount = 0, index) => amount - Math.abs(fee.numbers[index] ?? 0),
  );
  if (explainsBalance(netAmounts)) return { column: fee, isCertain: true };

  // A total follows its parts, so an amount to the right of the fee includes it.
  return {
    column: fee.index > amountColumn.index ? fee : undefined,
    isCertain: !fee.numbers.some(Boolean),
  };
}
