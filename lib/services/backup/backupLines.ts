import { z } from 'zod';
import type { TableRow } from '@/lib/db/repositories/ledger/tableRows';
import {
  LEDGER_TABLE_DEFINITIONS,
  type ColumnType,
  type TableDefinition,
} from '@/lib/db/tableDefinitions';
import { manifestSchema, type BackupManifest } from '@/lib/domain/backup/backupContents';
import { BackupError } from '@/lib/domain/backup/backupError';

const pageSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.unknown()).nonempty(),
});

const DATE_PATTERN = z.regexes.date;
const isText = (value: unknown) => typeof value === 'string';

// Plain functions, because a zod schema per value is too slow for millions of values on Hermes.
// The database checks nulls, ranges, uniqueness and references when the rows are inserted.
const VALUE_VALIDATORS: Record<ColumnType, (value: unknown) => boolean> = {
  text: isText,
  derived: isText,
  date: (value) => isText(value) && DATE_PATTERN.test(value),
  month: (value) => isText(value) && DATE_PATTERN.test(`${value}-01`),
  integer: Number.isSafeInteger,
  money: Number.isSafeInteger,
  nonZeroMoney: Number.isSafeInteger,
};

function parseLine<Value>(schema: z.ZodType<Value>, line: string): Value {
  try {
    return schema.parse(JSON.parse(line));
  } catch (error) {
    throw new BackupError('altered', `line is invalid: ${error}`);
  }
}

export function parseManifestLine(line: string): BackupManifest {
  return parseLine(manifestSchema, line);
}

export function parsePageLine(line: string): { table: TableDefinition; rows: TableRow[] } {
  const { table: tableName, columns, rows } = parseLine(pageSchema, line);
  const table = LEDGER_TABLE_DEFINITIONS.find(({ name }) => name === tableName);
  if (!table || columns.join() !== Object.keys(table.columns).join())
    throw new BackupError('altered', `table ${tableName} with columns ${columns} is not defined`);

  const validators = Object.values(table.columns).map((type) => VALUE_VALIDATORS[type]);
  const isValidRow = (row: unknown): row is TableRow =>
    Array.isArray(row) &&
    row.length === validators.length &&
    row.every((value, index) => value === null || validators[index](value));
  if (!rows.every(isValidRow))
    throw new BackupError('altered', `a row does not match the columns of table ${tableName}`);
  return { table, rows };
}
