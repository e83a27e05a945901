import { readAllTables } from '@/test/database/fullLedger';
import { createTestLedger } from '@/test/testDependencies';
import { LEDGER_TABLE_DEFINITIONS, SETTINGS_TABLE_DEFINITION } from './tableDefinitions';

const TABLES = [SETTINGS_TABLE_DEFINITION, ...LEDGER_TABLE_DEFINITIONS];
const INTEGER_TYPES = ['integer', 'money', 'nonZeroMoney'];
const NON_MONEY_NAME_PATTERN =
  /^(is|are|has|rows)_|_(col|count|index|percent|enabled)$|^(id|sequence|sort|active|archived|premium|onboarded|free_category_limit)$/;

it('defines every table of the schema', async () => {
  const tableNames = Object.keys(await readAllTables(await createTestLedger()));

  expect(TABLES.map(({ name }) => name).sort()).toEqual(tableNames.sort());
});

it.each(TABLES)('defines every column of $name with its storage type', async (table) => {
  const { connection } = await createTestLedger();

  const schemaColumns = await connection.getAllAsync(
    `SELECT name, type FROM pragma_table_info('${table.name}')`,
  );

  expect(schemaColumns).toEqual(
    Object.entries(table.columns).map(([name, type]) => ({
      name,
      type: INTEGER_TYPES.includes(type) ? 'INTEGER' : 'TEXT',
    })),
  );
});

it('marks every integer column as money unless it is a known flag, count or index', () => {
  const integerColumnNames = TABLES.flatMap(({ columns }) =>
    Object.keys(columns).filter((name) => columns[name] === 'integer'),
  );

  expect(integerColumnNames.filter((name) => !NON_MONEY_NAME_PATTERN.test(name))).toEqual([]);
});
