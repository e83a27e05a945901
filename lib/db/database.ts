import { applyMigrations, assertSupportedVersion } from './migrations/migrations';
import type { SqlConnection } from './sqlConnection';
import { executeTransaction } from './sqlTransactions';

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/** Tasks run one at a time, so a task that calls back into the Database deadlocks. */
export type Database = {
  /** Runs `task` outside a transaction: reads, and statements such as VACUUM. */
  runExclusive: <Result>(task: Task<Result>) => Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  runTransaction: <Result>(task: Task<Result>) => Promise<Result>;
};

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
`;

/** The first task opens and migrates the one connection. If that fails, the next task retries. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let connection: SqlConnection | undefined;
  let isMigrated = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getMigratedConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await assertSupportedVersion(connection);
      await connection.execAsync(CONNECTION_PRAGMAS);
      await applyMigrations(connection);
      isMigrated = true;
    }
    return connection;
  }

  function runExclusive<Result>(task: Task<Result>): Promise<Result> {
    const result = queueTail.then(getMigratedConnection).then(task);
    queueTail = result.then(
      () => undefined,
      () => undefined, // The caller receives the rejection through `result`.
    );
    return result;
  }

  return {
    runExclusive,
    runTransaction: (task) =>
      runExclusive((taskConnection) => executeTransaction(taskConnection, task)),
  };
}
