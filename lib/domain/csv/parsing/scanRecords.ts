import type { CsvRecord } from '../csvFile';
import { getFieldKind, hasDateAndNumber } from '../values/fieldKind';

const QUOTE = '"';
/** These limits far exceed any statement. They bound the work on a file of another kind. */
const MAX_LINE_LENGTH = 20_000;
const MAX_FIELD_COUNT = 128;
const MAX_FIELD_LINE_COUNT = 100;
const MAX_STRAY_QUOTE_COUNT = 12;

type Position = { lineIndex: number; offset: number };

/** `end` is at the delimiter or the line end that follows the field. */
type ScannedField = { value: string; end: Position; isUnclosed?: boolean };

/** Yields every record, empty ones too. Unquoted fields retain their surrounding white space. */
export function* scanRecords(
  lines: readonly string[],
  delimiter: string,
): Generator<CsvRecord, void, void> {
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex += 1) {
    const lineNumber = lineIndex + 1;
    const line = lines[lineIndex];
    if (line.length <= MAX_LINE_LENGTH && line.includes(QUOTE)) {
      const { fields, lastLineIndex, hasUnclosedQuote } = scanQuotedRecord(
        lines,
        lineIndex,
        delimiter,
      );
      lineIndex = lastLineIndex;
      // A spreadsheet that expects another delimiter saves each line as one quoted field.
      const isQuotedLine = fields.length === 1 && fields[0].includes(delimiter);
      yield {
        lineNumber,
        fields: isQuotedLine ? scanQuotedRecord(fields, 0, delimiter).fields : fields,
        hasUnclosedQuote,
      };
    } else {
      yield {
        lineNumber,
        fields: line.slice(0, MAX_LINE_LENGTH).split(delimiter, MAX_FIELD_COUNT),
      };
    }
  }
}

function scanQuotedRecord(lines: readonly string[], firstLineIndex: number, delimiter: string) {
  const fields: string[] = [];
  let hasUnclosedQuote = false;
  let start: Position = { lineIndex: firstLineIndex, offset: 0 };
  while (start.offset <= lines[start.lineIndex].length && fields.length < MAX_FIELD_COUNT) {
    const { value, end, isUnclosed } = scanField(lines, start, delimiter);
    fields.push(value);
    if (isUnclosed) hasUnclosedQuote = true;
    start = { lineIndex: end.lineIndex, offset: end.offset + 1 };
  }
  return { fields, lastLineIndex: start.lineIndex, hasUnclosedQuote };
}

function scanField(lines: readonly string[], start: Position, delimiter: string): ScannedField {
  const { lineIndex, offset } = start;
  const line = lines[lineIndex];
  const endOffset = findFieldEnd(line, offset, delimiter);
  const value = line.slice(offset, endOffset);
  const trimmedValue = value.trimStart();
  // ="0042" is how exporters stop a spreadsheet from reformatting a value.
  const isQuoted = trimmedValue.startsWith(QUOTE) || trimmedValue.startsWith('="');
  const end = { lineIndex, offset: endOffset };
  if (!isQuoted) return { value, end };

  const textOffset = line.indexOf(QUOTE, offset) + 1;
  const quotedField = scanQuotedField(lines, { lineIndex, offset: textOffset }, delimiter);
  // An inch mark in a later row, as in TV 55", looks like the closing quote of a multi-line field.
  const isMultiLine = quotedField !== undefined && quotedField.end.lineIndex > lineIndex;
  const consumesRows =
    isMultiLine && areSeparateRows(line, lines[quotedField.end.lineIndex], delimiter);
  if (quotedField && !consumesRows) return quotedField;
  return { value, end, isUnclosed: !line.includes(QUOTE, textOffset) };
}

/** Returns whether both lines have as many fields, a number, and a date in the same column. */
function areSeparateRows(firstLine: string, secondLine: string, delimiter: string): boolean {
  const [firstKinds, secondKinds] = [firstLine, secondLine].map((line) =>
    line
      .split(delimiter, MAX_FIELD_COUNT)
      .map((field) => (field.includes(QUOTE) ? 'text' : getFieldKind(field.trim()))),
  );
  return (
    firstKinds.length === secondKinds.length &&
    firstKinds.indexOf('date') === secondKinds.indexOf('date') &&
    [firstKinds, secondKinds].every(hasDateAndNumber)
  );
}

/** Returns undefined when the quote never closes, so that it cannot consume the rows after it. */
function scanQuotedField(
  lines: readonly string[],
  start: Position,
  delimiter: string,
): ScannedField | undefined {
  const endLineIndex = Math.min(lines.length, start.lineIndex + MAX_FIELD_LINE_COUNT);
  let value = '';
  let strayQuoteCount = 0;
  let offset = start.offset;
  for (let lineIndex = start.lineIndex; lineIndex < endLineIndex; lineIndex += 1) {
    const line = lines[lineIndex];
    if (value.length + line.length > MAX_LINE_LENGTH) return undefined;
    let quoteOffset = line.indexOf(QUOTE, offset);
    while (quoteOffset >= 0) {
      value += line.slice(offset, quoteOffset);
      offset = quoteOffset + 1;
      if (line[offset] === QUOTE) {
        offset += 1;
      } else {
        const endOffset = findFieldEnd(line, offset, delimiter);
        const isClosingQuote = line.slice(offset, endOffset).trim() === '';
        if (isClosingQuote) return { value, end: { lineIndex, offset: endOffset } };
        strayQuoteCount += 1;
        if (lineIndex > start.lineIndex || strayQuoteCount > MAX_STRAY_QUOTE_COUNT)
          return undefined;
      }
      value += QUOTE;
      quoteOffset = line.indexOf(QUOTE, offset);
    }
    value += `${line.slice(offset)}\n`;
    offset = 0;
  }
  return undefined;
}

function findFieldEnd(line: string, offset: number, delimiter: string): number {
  const delimiterOffset = line.indexOf(delimiter, offset);
  return delimiterOffset < 0 ? line.length : delimiterOffset;
}

/** Removes surrounding white space, and the single quotes that some exporters use. */
export function trimField(field: string): string {
  const text = field.trim();
  const isSingleQuoted = text[0] === "'" && text.length > 1 && text.endsWith("'");
  return isSingleQuoted ? text.slice(1, -1).trim() : text;
}
