import { groupItems } from '../../../collections';
import type { AccountType } from '../../../ledger/account';
import { memoizeByText } from '../../../memoizeByText';
import { findMaxItem, findMode, getRatio } from '../../../statistics';
import { isDirectionMarker, parseDirection, type Direction } from '../../vocabulary/directionWords';
import type { AmountLayout } from '../amounts/amountColumns';
import type { BalanceFit } from '../amounts/runningBalance';
import { hasRole, type ColumnProfile } from '../columnProfiles';

export type DirectionColumn = {
  column: ColumnProfile;
  inflowLabel: string | null;
  /** One item per sampled transaction. */
  directions: (Direction | undefined)[];
};

const MAX_LABEL_COUNT = 20;
const MIN_KNOWN_RATIO = 0.5;
const MAX_CODE_LENGTH = 2;

/** Returns the column that states each row's direction, by its words or by the running balance. */
export function findDirectionColumn(
  columns: ColumnProfile[],
  layout: AmountLayout,
  accountType: AccountType,
): DirectionColumn | undefined {
  const labelColumns = columns.filter(({ distinctCount }) => distinctCount <= MAX_LABEL_COUNT);
  const wordColumns = labelColumns.flatMap((column) => readLabels(column, layout) ?? []);
  // A card's balance can rise with either direction, so it cannot identify the inflow label.
  const fit = accountType === 'credit' ? undefined : layout.balance?.fit;
  const inferredColumns =
    fit && !fit.isBeforeRow ? labelColumns.flatMap((column) => inferLabels(column, fit) ?? []) : [];
  return findMaxItem(
    [...wordColumns, ...inferredColumns],
    ({ column, directions }) => getRatio(directions, Boolean) + Number(hasDirectionName(column)),
  );
}

/** Returns a column whose two labels look like directions, with the likelier inflow label first. */
export function findUnknownLabels(
  columns: ColumnProfile[],
  layout: AmountLayout,
): { column: ColumnProfile; labels: string[] } | undefined {
  const column = columns.find((candidate) => {
    const labels = listLabels(candidate);
    if (labels.length !== 2 || labels.includes('') || isFreeText(candidate)) return false;
    const areCodes = labels.every((label) => label.length <= MAX_CODE_LENGTH);
    return (
      hasDirectionName(candidate) ||
      (areCodes
        ? candidate.kind === 'text' && isAdjacent(candidate, layout)
        : labels.some(parseDirection))
    );
  });
  if (!column) return undefined;
  const labels = listLabels(column);
  const inflowLabel = findMaxItem(labels, (label) => {
    const direction = label.length > 1 ? parseDirection(label) : undefined;
    if (direction) return direction === 'inflow' ? 2 : -2;
    return label === findMode(column.values) ? 0 : 1;
  });
  return { column, labels: inflowLabel === labels[0] ? labels : labels.reverse() };
}

/**
 * Returns whether `column` states directions, and not kinds of transaction that only suggest one.
 */
export function isMarkerColumn(column: ColumnProfile): boolean {
  if (column.distinctCount > MAX_LABEL_COUNT) return false;
  const markerRatio = getRatio(column.filledValues, memoizeByText(isDirectionMarker));
  return hasDirectionName(column) || markerRatio > MIN_KNOWN_RATIO;
}

function readLabels(column: ColumnProfile, layout: AmountLayout): DirectionColumn | undefined {
  if (isFreeText(column)) return undefined;
  const directions = column.values.map(memoizeByText(parseDirection));
  const knownDirections = new Set(directions.filter(Boolean));
  if (knownDirections.size === 0) return undefined;
  const isNamed = hasDirectionName(column);
  const wordColumn = { column, inflowLabel: null, directions };
  if (knownDirections.size === 2 || (isNamed && listLabels(column).length > 2)) {
    return isNamed || getRatio(directions, Boolean) >= MIN_KNOWN_RATIO ? wordColumn : undefined;
  }

  const [label, ...otherLabels] = listLabels(column).filter(Boolean);
  if (otherLabels.length > 0) return undefined;
  const isMarker = isDirectionMarker(label) && (label.length > 1 || isAdjacent(column, layout));
  if (column.values.includes('')) {
    // The file marks one direction and leaves the other blank.
    const inflowLabel = knownDirections.has('inflow') ? label : '';
    return isNamed || isMarker ? createLabelColumn(column, inflowLabel) : undefined;
  }
  // Alone, "Credit" is as likely a card type, "Sale" a seller's income, and "-" an empty field.
  const isOutflowMarker = isMarker && knownDirections.has('outflow') && label !== '-';
  return isNamed || isOutflowMarker ? wordColumn : undefined;
}

/** Finds two labels, of which one always raises the balance and the other lowers it. */
function inferLabels(column: ColumnProfile, { changes }: BalanceFit): DirectionColumn | undefined {
  if (listLabels(column).length !== 2 || isFreeText(column)) return undefined;
  const changesBySign = groupItems(changes, ({ sign }) => sign);
  const [inflowLabels, outflowLabels] = [1, -1].map((sign) => [
    ...new Set(changesBySign.get(sign)?.map(({ rowIndex }) => column.values[rowIndex])),
  ]);
  const isConsistent =
    inflowLabels.length === 1 && outflowLabels.length === 1 && inflowLabels[0] !== outflowLabels[0];
  return isConsistent ? createLabelColumn(column, inflowLabels[0]) : undefined;
}

function createLabelColumn(column: ColumnProfile, inflowLabel: string): DirectionColumn {
  const directions = column.values.map((value) => (value === inflowLabel ? 'inflow' : 'outflow'));
  return { column, inflowLabel, directions };
}

function listLabels(column: ColumnProfile): string[] {
  return [...new Set(column.values)];
}

function hasDirectionName(column: ColumnProfile): boolean {
  return hasRole(column, 'direction') || (hasRole(column, 'debit') && hasRole(column, 'credit'));
}

function isFreeText(column: ColumnProfile): boolean {
  if (column.filledValues.every(isDirectionMarker)) return false;
  return hasRole(column, 'description', 'payee', 'name', 'memo');
}

function isAdjacent(column: ColumnProfile, layout: AmountLayout): boolean {
  return Math.abs(column.index - layout.columns[0].index) === 1;
}
