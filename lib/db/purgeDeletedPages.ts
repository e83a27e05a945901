import type { SqlConnection } from './sqlConnection';

/**
 * Removes deleted text from the database file and its write-ahead log. The first checkpoint frees
 * the storage that VACUUM needs. Call it outside a transaction.
 */
export function purgeDeletedPages(connection: SqlConnection): Promise<void> {
  return connection.execAsync(
    'PRAGMA wal_checkpoint(TRUNCATE); VACUUM; PRAGMA wal_checkpoint(TRUNCATE);',
  );
}
