import { memoizeByText } from '../../memoizeByText';
import { exceedsMaxAmount, negateAmount, type MinorUnits } from '../../money/money';
import { getRatio } from '../../statistics';
import { getField, sampleRecords, type CsvFile, type CsvRecord } from '../csvFile';
import type { CsvMapping, SignRule } from '../csvMapping';
import type { SkippedRow } from '../csvRow';
import {
  isBlankAmount,
  parseNumeral,
  splitAmountText,
  type AmountText,
} from '../values/amountText';
import { parseDirection, type Direction } from '../vocabulary/directionWords';

type AmountOutcome = MinorUnits | Omit<SkippedRow, 'lineNumber'>;

type AmountReader = {
  readAmount: (record: CsvRecord) => AmountOutcome;
  readBalance: (record: CsvRecord, amount: MinorUnits) => MinorUnits | null;
};

type ParsedAmount = Omit<AmountText, 'numeral'> & { magnitude: MinorUnits };

export function createAmountReader(
  file: CsvFile,
  mapping: CsvMapping,
  minorUnitDigits: number,
): AmountReader {
  const parseLabel = memoizeByText(parseDirection);
  const partReaders =
    mapping.amountCol === null
      ? [
          createSideReader(mapping.debitCol, 'outflow'),
          createSideReader(mapping.creditCol, 'inflow'),
        ]
      : [readSingleAmount];
  if (mapping.feeCol !== null) partReaders.push(createSideReader(mapping.feeCol, 'outflow'));

  function parseAmount(text: string): ParsedAmount | undefined {
    const amountText = splitAmountText(text);
    if (!amountText) return undefined;
    const { numeral, sign, direction } = amountText;
    const magnitude = parseNumeral(numeral, mapping.decimalSep, minorUnitDigits);
    return magnitude === undefined ? undefined : { magnitude, sign, direction };
  }

  function readSingleAmount(record: CsvRecord): AmountOutcome {
    const fieldValue = getField(record, mapping.amountCol);
    const parsed = parseAmount(fieldValue);
    if (!parsed) return { reason: 'invalidAmount', fieldValue };
    if (mapping.directionCol === null || parsed.magnitude === 0) {
      return applySignRule(parsed, mapping.signRule);
    }
    const label = getField(record, mapping.directionCol);
    const direction = readDirection(label);
    if (!direction) return { reason: 'unknownDirection', fieldValue: label };
    return applyDirection(parsed.magnitude, direction);
  }

  function readDirection(label: string): Direction | undefined {
    if (mapping.inflowLabel === null) return parseLabel(label);
    if (label.toLowerCase() === mapping.inflowLabel.toLowerCase()) return 'inflow';
    // A letter's meaning varies by language, and a word such as "Refund" does not.
    return (label.length > 1 ? parseLabel(label) : undefined) ?? 'outflow';
  }

  /** Banks write a debit, credit or fee column with either sign. The rarer sign is a reversal. */
  function createSideReader(columnIndex: number | null, direction: Direction) {
    const sample = sampleRecords(file)
      .map((record) => parseAmount(getField(record, columnIndex)))
      .filter((parsed) => parsed?.magnitude);
    const isUsuallyNegative = getRatio(sample, (parsed) => parsed?.sign === '-') > 0.5;

    return (record: CsvRecord): AmountOutcome => {
      const fieldValue = getField(record, columnIndex);
      if (isBlankAmount(fieldValue)) return 0;
      const parsed = parseAmount(fieldValue);
      if (!parsed) return { reason: 'invalidAmount', fieldValue };
      const isNegative = parsed.sign === '-';
      if (direction === 'inflow' && !isNegative) return parsed.magnitude;
      const amount = applyDirection(parsed.magnitude, direction);
      return isNegative === isUsuallyNegative ? amount : negateAmount(amount);
    };
  }

  function readAmount(record: CsvRecord): AmountOutcome {
    let amount = 0;
    for (const readPart of partReaders) {
      const part = readPart(record);
      if (typeof part !== 'number') return part;
      amount += part;
    }
    if (amount !== 0 && !exceedsMaxAmount(amount)) return amount;
    const fieldValue = getAmountField(record, mapping);
    const isZero = amount === 0 && !isBlankAmount(fieldValue);
    return { reason: isZero ? 'zeroAmount' : 'invalidAmount', fieldValue };
  }

  function readBalance(record: CsvRecord, amount: MinorUnits): MinorUnits | null {
    if (mapping.balanceCol === null) return null;
    const parsed = parseAmount(getField(record, mapping.balanceCol));
    if (!parsed) return null;
    const isOwed = mapping.balanceKind === 'amountOwed';
    const balance = applySignRule(parsed, isOwed ? 'positiveIsOutflow' : 'negativeIsOutflow');
    return mapping.balanceKind === 'beforeRow' ? balance + amount : balance;
  }

  return { readAmount, readBalance };
}

/** Returns the text of the amount, from whichever mapped column holds it. */
export function getAmountField(record: CsvRecord, mapping: CsvMapping): string {
  if (mapping.amountCol !== null) return getField(record, mapping.amountCol);
  const debitField = getField(record, mapping.debitCol);
  const creditField = getField(record, mapping.creditCol);
  return /[1-9]/.test(debitField) || isBlankAmount(creditField) ? debitField : creditField;
}

function applySignRule({ magnitude, sign, direction }: ParsedAmount, signRule: SignRule) {
  return applyDirection(magnitude, direction ?? getSignDirection(sign, signRule));
}

function getSignDirection(sign: AmountText['sign'], signRule: SignRule): Direction {
  switch (signRule) {
    case 'negativeIsOutflow':
      return sign === '-' ? 'outflow' : 'inflow';
    case 'positiveIsOutflow':
      return sign === '-' ? 'inflow' : 'outflow';
    case 'unsignedIsOutflow':
      return sign === '+' ? 'inflow' : 'outflow';
  }
}

function applyDirection(magnitude: MinorUnits, direction: Direction): MinorUnits {
  return direction === 'inflow' ? magnitude : negateAmount(magnitude);
}
