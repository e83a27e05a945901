import type { Database } from '@/lib/db/database';
import type { SqlConnection } from '@/lib/db/sqlConnection';
import { NewerDatabaseError } from '@/lib/domain/newerDatabaseError';

function createRejectingDatabase(error: Error): Database {
  return { runExclusive: () => Promise.reject(error), runTransaction: () => Promise.reject(error) };
}

/** The settings stay readable, because the app does not launch without them. */
function rejectReads(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    getAllAsync: (sql, parameters) =>
      sql.includes('FROM settings')
        ? connection.getAllAsync(sql, parameters)
        : Promise.reject(new Error('disk I/O error')),
  };
}

function rejectWrites(connection: SqlConnection): SqlConnection {
  return { ...connection, runAsync: () => Promise.reject(new Error('disk I/O error')) };
}

/** Returns a `database` that fails as `faultName` describes. The stored ledger is not changed. */
export function injectDatabaseFault(database: Database, faultName: string | undefined): Database {
  switch (faultName) {
    case 'unopenable':
      return createRejectingDatabase(new Error('unable to open database file'));
    case 'newer':
      return createRejectingDatabase(new NewerDatabaseError(2, 1));
    case 'failingReads':
      return {
        ...database,
        runExclusive: (task) =>
          database.runExclusive((connection) => task(rejectReads(connection))),
      };
    case 'failingWrites':
      return {
        ...database,
        runTransaction: (task) =>
          database.runTransaction((connection) => task(rejectWrites(connection))),
      };
    default:
      return database;
  }
}
