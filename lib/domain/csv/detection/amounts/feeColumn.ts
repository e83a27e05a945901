import { hasRole, type ColumnProfile } from '../columnProfiles';
import type { AmountLayout } from './amountColumns';
import { fitRunningBalance, type RowOrder } from './runningBalance';

/** `column` is undefined when the file has no fees, or its amounts already include them. */
type FeeDetection = { column: ColumnProfile | undefined; isCertain: boolean };

const NO_FEE: FeeDetection = { column: undefined, isCertain: true };

export function findFeeColumn(
  columns: ColumnProfile[],
  layout: AmountLayout,
  rowOrder: RowOrder,
): FeeDetection {
  const [amountColumn] = layout.columns;
  const otherColumns = columns.filter(
    (column) =>
      (column.kind === 'number' || column.kind === 'blank') && !layout.columns.includes(column),
  );
  const namedFee = otherColumns.find(
    (column) =>
      hasRole(column, 'fee') && !hasRole(column, 'net', 'foreign', 'otherFigure', 'identifier'),
  );
  const fee = namedFee ?? otherColumns.find(({ index }) => index === amountColumn.index + 1);
  if (!fee || hasRole(amountColumn, 'net')) return NO_FEE;

  const explainsBalance = (amounts: AmountLayout['amounts']) =>
    otherColumns.some((column) => {
      const fit = column === fee ? undefined : fitRunningBalance(amounts, column.numbers, rowOrder);
      return fit?.changes.some(({ rowIndex }) => fee.numbers[rowIndex]);
    });
  if (explainsBalance(layout.amounts)) return NO_FEE;
  const netAmounts = layout.amounts.map(
    (amount = 0, index) => amount - Math.abs(fee.numbers[index] ?? 0),
  );
  if (explainsBalance(netAmounts)) return { column: fee, isCertain: true };
  if (!namedFee) return NO_FEE;

  // A total follows its parts, so an amount to the right of the fee includes it.
  return {
    column: fee.index > amountColumn.index ? fee : undefined,
    isCertain: !fee.numbers.some(Boolean),
  };
}
