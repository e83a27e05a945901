import { scaleProgress, type ChunkedTask } from '../../chunkedTask';
import type { CsvFile } from '../csvFile';
import type { CsvAmbiguity, CsvMapping } from '../csvMapping';
import { getInvalidRatio } from '../reading/invalidRatio';
import { parseDate } from '../values/dateText';
import { listDecimalSeparators } from './amounts/decimalSeparator';
import { getRowOrder } from './amounts/runningBalance';
import { assignColumns } from './assignColumns';
import { profileColumns } from './columnProfiles';
import { findDateColumn } from './dateColumn';
import { listDateFormats } from './dateFormat';
import type { DetectionContext } from './detectionContext';
import { buildQuestion, type UnresolvedChoice } from './questions';

const MAX_INVALID_RATIO = 0.34;

/** Returns the most likely mapping of `file`, and the ambiguities that the user must resolve. */
export function* detectMapping(
  file: CsvFile,
  context: DetectionContext,
): ChunkedTask<{ mapping: CsvMapping; ambiguities: CsvAmbiguity[] }> {
  const columns = yield* profileColumns(file);
  const dateColumn = findDateColumn(columns) ?? columns[0];
  const dateFormats = yield* scaleProgress(listDateFormats(file, dateColumn, context), 0, 0.3);
  const dates = dateColumn.values.flatMap((value) => parseDate(value, dateFormats[0]) ?? []);

  const otherColumns = columns.filter((column) => column !== dateColumn);
  const assignment = yield* scaleProgress(
    assignColumns(otherColumns, getRowOrder(dates), context),
    0.3,
    0.4,
  );
  const separators = yield* scaleProgress(
    listDecimalSeparators(file, assignment.fields, context),
    0.4,
    1,
  );

  const mapping: CsvMapping = {
    encoding: file.encoding,
    hasHeader: file.header !== null,
    headerNames: file.header ?? [],
    columnCount: file.columnCount,
    dateCol: dateColumn.index,
    dateFormat: dateFormats[0],
    decimalSep: separators[0],
    ...assignment.fields,
  };
  const choices: UnresolvedChoice[] = [
    { kind: 'dateOrder', options: dateFormats.map((dateFormat) => ({ dateFormat })) },
    { kind: 'decimalSeparator', options: separators.map((decimalSep) => ({ decimalSep })) },
    { kind: 'sign', options: assignment.signOptions },
  ];
  const ambiguities: CsvAmbiguity[] = file.hasUndecodableText ? [{ kind: 'encoding' }] : [];
  let areColumnsUncertain =
    assignment.isUncertain ||
    getInvalidRatio(file, mapping, context.currencyCode) > MAX_INVALID_RATIO;
  for (const choice of choices.filter(({ options }) => options.length > 1)) {
    yield 1;
    const question = buildQuestion(file, mapping, choice, context.currencyCode);
    if (question) ambiguities.push(question);
    else areColumnsUncertain = true;
  }
  if (areColumnsUncertain) ambiguities.push({ kind: 'columns' });
  return { mapping, ambiguities };
}
