import { groupItems } from '../../collections';
import type { AccountType } from '../../ledger/account';
import { memoizeByText } from '../memoizeByText';
import { findMaxItem, getRatio } from '../statistics';
import { parseDirection, type Direction } from '../vocabulary/directionWords';
import { hasRole, type ColumnProfile } from './columnProfiles';
import type { BalanceFit } from './runningBalance';

export type DirectionColumn = {
  column: ColumnProfile;
  inflowLabel: string | null;
  /** One item per sampled transaction. */
  directions: (Direction | undefined)[];
};

const MAX_LABEL_COUNT = 20;
const MIN_KNOWN_RATIO = 0.5;
const MARKER_PATTERN = /^(?:cr|dr|db|credit|debit|[+-])$/i;

export function findDirectionColumn(
  columns: ColumnProfile[],
  balanceFit: BalanceFit | undefined,
  accountType: AccountType,
): DirectionColumn | undefined {
  const labelColumns = columns.filter(
    ({ kind, distinctCount }) => kind !== 'date' && distinctCount <= MAX_LABEL_COUNT,
  );
  const namedColumns = labelColumns.flatMap((column) => readLabels(column) ?? []);
  // A card's balance can rise with either direction, so it cannot say which label is the inflow.
  const inferredColumns =
    balanceFit && accountType !== 'credit'
      ? labelColumns.flatMap((column) => inferLabels(column, balanceFit) ?? [])
      : [];
  return findMaxItem(
    [...namedColumns, ...inferredColumns],
    ({ column, directions }) => getRatio(directions, Boolean) + Number(hasDirectionName(column)),
  );
}

function readLabels(column: ColumnProfile): DirectionColumn | undefined {
  const directions = column.values.map(memoizeByText(parseDirection));
  const knownDirections = new Set(directions.filter(Boolean));
  if (knownDirections.size === 0) return undefined;
  const isMostlyKnown = getRatio(directions, Boolean) >= MIN_KNOWN_RATIO;
  const isNamed = hasDirectionName(column);
  const wordColumn = { column, inflowLabel: null, directions };
  if (knownDirections.size === 2) return isMostlyKnown || isNamed ? wordColumn : undefined;

  // Some files mark one direction and leave the other blank.
  const labels = [...new Set(column.values)];
  const marker = labels.find(Boolean) ?? '';
  if (labels.length === 2 && labels.includes('') && (isNamed || MARKER_PATTERN.test(marker))) {
    return createLabelColumn(column, knownDirections.has('inflow') ? marker : '');
  }
  // A lone "C" or "Credit" is as likely a status or a card type.
  const isOutflowWord = knownDirections.has('outflow') && marker.length > 1 && isMostlyKnown;
  return isNamed || (isOutflowWord && !hasRole(column, 'description', 'payee', 'memo'))
    ? wordColumn
    : undefined;
}

/** Finds two unknown labels, of which one always raises the balance and the other lowers it. */
function inferLabels(column: ColumnProfile, { changes }: BalanceFit): DirectionColumn | undefined {
  if (new Set(column.values).size !== 2 || hasRole(column, 'description', 'payee', 'name')) {
    return undefined;
  }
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

function hasDirectionName(column: ColumnProfile): boolean {
  return hasRole(column, 'direction') || (hasRole(column, 'debit') && hasRole(column, 'credit'));
}
