import BetterSqlite from 'better-sqlite3';
import type { SqlConnection, SqlParameters, SqlValue } from '@/lib/db/sqlConnection';

export type NodeConnection = SqlConnection & { close: () => void };

// The android-binding Jest project defines this global. Without it numbers bind as REAL, as on iOS.
const bindsIntegers = 'BINDS_INTEGERS' in globalThis;

function toDriverValue(value: SqlValue): string | number | bigint | null {
  if (typeof value === 'boolean') return BigInt(value);
  return bindsIntegers && Number.isInteger(value) ? BigInt(Number(value)) : value;
}

function toDriverParameters(parameters: SqlParameters = {}) {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [name, toDriverValue(value)]),
  );
}

// The native addon creates errors outside the current Jest realm, where rejects.toThrow misses
// them.
async function callDriver<Result>(callback: () => Result): Promise<Result> {
  try {
    return callback();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

export function openNodeConnection(filePath = ':memory:'): NodeConnection {
  const driver = new BetterSqlite(filePath);
  driver.pragma('foreign_keys = OFF'); // As in expo-sqlite, so that the app's PRAGMA is tested.
  return {
    execAsync: (sql) => callDriver(() => void driver.exec(sql)),
    runAsync: (sql, parameters) =>
      callDriver(() => void driver.prepare(sql).run(toDriverParameters(parameters))),
    getAllAsync: <Row>(sql: string, parameters?: SqlParameters) =>
      callDriver(() =>
        Array.from(driver.prepare(sql).all(toDriverParameters(parameters)) as Row[]),
      ),
    close: () => void driver.close(),
  };
}
