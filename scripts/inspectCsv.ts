// Prints what the Import screen reads from a CSV file. See docs/csv-formats.md.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { completeTask } from '@/lib/domain/chunkedTask';
import { CSV_ENCODINGS } from '@/lib/domain/csv/csvEncodings';
import { detectMapping } from '@/lib/domain/csv/detection/detectMapping';
import { parseCsvFile } from '@/lib/domain/csv/parsing/parseCsvFile';
import { readRows } from '@/lib/domain/csv/reading/readRows';
import { ACCOUNT_TYPES } from '@/lib/domain/ledger/account';

const USAGE =
  'Usage: npm run inspect-csv -- FILE [--locale en-US] [--currency USD] [--account-type checking] [--encoding utf-8] [--mapping]';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    locale: { type: 'string', default: 'en-US' },
    currency: { type: 'string', default: 'USD' },
    'account-type': { type: 'string', default: 'checking' },
    encoding: { type: 'string', default: 'utf-8' },
    mapping: { type: 'boolean', default: false },
  },
});

function exitWithUsage(message: string): never {
  console.error(`${message}\n${USAGE}`);
  process.exit(2);
}

function parseChoice<Choice>(optionName: string, value: string, choices: readonly Choice[]) {
  return (
    choices.find((choice) => choice === value) ??
    exitWithUsage(`--${optionName} must be one of ${choices.join(', ')}, received ${value}`)
  );
}

function inspectFile(filePath: string) {
  const encodingName = normalizeEncoding(options.encoding) ?? options.encoding;
  const encoding = parseChoice('encoding', encodingName, CSV_ENCODINGS);
  const context = {
    languageTag: options.locale,
    currencyCode: options.currency,
    accountType: parseChoice('account-type', options['account-type'], ACCOUNT_TYPES),
    today: new Date().toISOString().slice(0, 10),
  };

  const parsed = completeTask(parseCsvFile(readFileSync(filePath), encoding));
  if ('error' in parsed) return parsed;
  const { mapping, ambiguities } = completeTask(detectMapping(parsed.file, context));
  const { rows, skippedRows } = completeTask(readRows(parsed.file, mapping, context.currencyCode));
  return {
    rows: rows.map(({ date, amount, payee, memo }) => ({ date, amount, payee, memo })),
    skippedRows,
    ambiguities: ambiguities.map(({ kind }) => kind),
    ...(options.mapping && { mapping }),
  };
}

if (positionals.length !== 1) exitWithUsage(`Expected 1 FILE, received ${positionals.length}`);
const output = inspectFile(positionals[0]);
console.log(JSON.stringify(output, null, 2));
process.exitCode = 'error' in output ? 1 : 0;
