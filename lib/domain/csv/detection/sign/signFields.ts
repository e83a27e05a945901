import type { AccountType } from '../../../ledger/account';
import { getRatio } from '../../../statistics';
import type { CsvMapping, SignRule } from '../../csvMapping';
import { getHeaderSide } from '../amounts/amountCandidates';
import type { AmountLayout } from '../amounts/amountColumns';
import { hasRole, type ColumnProfile } from '../columnProfiles';
import {
  findDirectionColumn,
  findUnknownLabels,
  isMarkerColumn,
  type DirectionColumn,
} from './directionColumn';
import { evaluateSignEvidence } from './signEvidence';

/** The mapping fields that decide which rows are outflows. */
type SignFields = Partial<
  Pick<CsvMapping, 'debitCol' | 'creditCol' | 'signRule' | 'directionCol' | 'inflowLabel'>
>;

const MAX_REVERSAL_RATIO = 0.5;

/** Returns the readings that the file allows, the most likely first. */
export function listSignFields(
  columns: ColumnProfile[],
  layout: AmountLayout,
  payeeColumn: ColumnProfile,
  accountType: AccountType,
): SignFields[] {
  const [first, second] = layout.columns;
  const options: SignFields[] = second
    ? [
        { debitCol: first.index, creditCol: second.index },
        { debitCol: second.index, creditCol: first.index },
      ]
    : [{ signRule: 'negativeIsOutflow' }, { signRule: 'positiveIsOutflow' }];
  const [asWritten, inverted] = options;

  if (second && layout.isNamedByHeader) return [asWritten];
  const statedFields = second ? undefined : listStatedFields(columns, layout, accountType);
  if (statedFields) return statedFields;
  if (!second && getHeaderSide(first) === 'debit' && getRatio(first.numbers, isNegative) < 0.5) {
    return [inverted, asWritten];
  }

  const typeColumns = columns.filter((column) => hasRole(column, 'category'));
  const { isInverted, isCertain } = evaluateSignEvidence(
    layout,
    [payeeColumn, ...typeColumns],
    accountType,
  );
  const rankedOptions = isInverted ? [inverted, asWritten] : options;
  return isCertain ? rankedOptions.slice(0, 1) : rankedOptions;
}

/** Returns the readings of a single amount column whose rows state their direction. */
function listStatedFields(
  columns: ColumnProfile[],
  layout: AmountLayout,
  accountType: AccountType,
): SignFields[] | undefined {
  const [{ amountTexts }] = layout.columns;
  const markers = new Set(amountTexts.map(({ direction, sign }) => direction ?? sign));
  if (markers.has('outflow')) return [{ signRule: 'negativeIsOutflow' }];
  if (markers.has('inflow') && !markers.has('-')) return [{ signRule: 'unsignedIsOutflow' }];

  const isSigned = markers.has('-') || !markers.has(undefined);
  // A "Sale" or a "Credit transfer" has either direction outside a card, so the sign decides.
  const needsMarkers = isSigned && accountType !== 'credit';
  const labelColumns = needsMarkers ? columns.filter(isMarkerColumn) : columns;
  const direction = findDirectionColumn(labelColumns, layout, accountType);
  if (direction) {
    const byDirection = {
      directionCol: direction.column.index,
      inflowLabel: direction.inflowLabel,
    };
    if (!markers.has('-')) return [byDirection];
    const signRule = findAgreeingRule(layout, direction);
    if (signRule) return [{ signRule }];
    if (direction.directions.every(Boolean) && direction.directions.includes('inflow')) {
      return [byDirection, { directionCol: null, inflowLabel: null }];
    }
  }
  if (isSigned) return undefined;
  if (markers.has('+')) {
    return [{ signRule: 'unsignedIsOutflow' }, { signRule: 'negativeIsOutflow' }];
  }
  const unknown = findUnknownLabels(columns, layout);
  return unknown?.labels.map((inflowLabel) => ({
    directionCol: unknown.column.index,
    inflowLabel,
  }));
}

/** Signed amounts also represent reversals, so a direction column only selects their rule. */
function findAgreeingRule(
  { amounts }: AmountLayout,
  { directions }: DirectionColumn,
): SignRule | undefined {
  const [outflows, inflows] = ['outflow', 'inflow'].map((direction) =>
    amounts.filter((amount, index) => amount && directions[index] === direction),
  );
  const hasSigns = (negatives: typeof amounts, positives: typeof amounts) =>
    getRatio(negatives, (amount) => !isNegative(amount)) < MAX_REVERSAL_RATIO &&
    getRatio(positives, isNegative) < MAX_REVERSAL_RATIO;
  if (hasSigns(outflows, inflows)) return 'negativeIsOutflow';
  return inflows.length > 0 && hasSigns(inflows, outflows) ? 'positiveIsOutflow' : undefined;
}

function isNegative(amount = 0): boolean {
  return amount < 0;
}
