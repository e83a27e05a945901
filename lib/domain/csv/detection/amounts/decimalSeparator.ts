import { visitInChunks, type ChunkedTask } from '../../../chunkedTask';
import { getMinorUnitDigits } from '../../../money/currencies';
import { OTHER_SEPARATORS, type DecimalSeparator } from '../../../money/typedAmount';
import { getField, sampleRecords, type CsvFile, type CsvRecord } from '../../csvFile';
import type { CsvMapping } from '../../csvMapping';
import { isWellFormedNumeral, splitAmountText } from '../../values/amountText';
import type { DetectionContext } from '../detectionContext';

type SeparatorEvidence = {
  /** The count of numerals that are well formed only with this decimal separator. */
  exclusiveCounts: Record<DecimalSeparator, number>;
  /** The separator of a numeral such as "1.234", which is well formed either way. */
  ambiguousSeparator?: DecimalSeparator;
  /** Whether such a numeral ends in a nonzero digit, which a two-decimal currency lacks. */
  hasThirdDigit?: boolean;
};

/** Returns the separators that all of the file's amounts allow, the most likely first. */
export function* listDecimalSeparators(
  file: CsvFile,
  columns: Pick<CsvMapping, 'amountCol' | 'debitCol' | 'creditCol' | 'balanceCol'>,
  { currencyCode, languageTag }: DetectionContext,
): ChunkedTask<DecimalSeparator[]> {
  const evidence = createEvidence();
  const addField = (record: CsvRecord, columnIndex: number | null) => {
    const field = getField(record, columnIndex);
    const amountText = field === '' ? undefined : splitAmountText(field);
    if (amountText) addEvidence(evidence, amountText.numeral);
  };
  yield* visitInChunks(file.records, (record) => {
    addField(record, columns.amountCol ?? columns.debitCol);
    addField(record, columns.creditCol);
  });
  if (!findProvenSeparator(evidence)) {
    for (const record of sampleRecords(file)) addField(record, columns.balanceCol);
  }
  const provenSeparator = findProvenSeparator(evidence);
  if (provenSeparator) return [provenSeparator];

  const localeSeparator = new Intl.NumberFormat(languageTag).format(0.5).includes(',') ? ',' : '.';
  const { ambiguousSeparator } = evidence;
  if (!ambiguousSeparator) return [localeSeparator];

  const otherSeparator = OTHER_SEPARATORS[ambiguousSeparator];
  const minorUnitDigits = getMinorUnitDigits(currencyCode);
  if (minorUnitDigits === 3) return [ambiguousSeparator, otherSeparator];
  const isGroupSeparator = minorUnitDigits === 0 || localeSeparator === otherSeparator;
  if (isGroupSeparator) return [otherSeparator];
  return evidence.hasThirdDigit
    ? [otherSeparator, ambiguousSeparator]
    : [ambiguousSeparator, otherSeparator];
}

/** Returns the most likely separator of a sample. Three digits after one count as a group. */
export function estimateDecimalSeparator(numerals: string[]): DecimalSeparator {
  const evidence = createEvidence();
  for (const numeral of numerals) addEvidence(evidence, numeral);
  return findProvenSeparator(evidence) ?? OTHER_SEPARATORS[evidence.ambiguousSeparator ?? ','];
}

function createEvidence(): SeparatorEvidence {
  return { exclusiveCounts: { '.': 0, ',': 0 } };
}

function addEvidence(evidence: SeparatorEvidence, numeral: string): void {
  const allowsPeriod = isWellFormedNumeral(numeral, '.');
  const allowsComma = isWellFormedNumeral(numeral, ',');
  if (allowsPeriod !== allowsComma) {
    evidence.exclusiveCounts[allowsPeriod ? '.' : ','] += 1;
  } else if (allowsPeriod && /[.,]/.test(numeral)) {
    evidence.ambiguousSeparator = numeral.includes('.') ? '.' : ',';
    evidence.hasThirdDigit ||= !numeral.endsWith('0');
  }
}

function findProvenSeparator({ exclusiveCounts }: SeparatorEvidence): DecimalSeparator | undefined {
  if (exclusiveCounts['.'] === exclusiveCounts[',']) return undefined;
  return exclusiveCounts['.'] > exclusiveCounts[','] ? '.' : ',';
}
