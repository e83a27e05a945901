import type { SqlConnection } from '@/lib/db/sqlConnection';

/** Drops the schema too, so that an edited migration runs again. */
export async function resetDatabase(connection: SqlConnection): Promise<void> {
  const tables = await connection.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
  );
  const dropStatements = tables.map(({ name }) => `DROP TABLE ${name};`).join(' ');
  await connection.execAsync(
    `PRAGMA foreign_keys = OFF; ${dropStatements} PRAGMA user_version = 0;`,
  );
}
