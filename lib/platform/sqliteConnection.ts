import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlParameters } from '@/lib/db/sqlConnection';

const DATABASE_NAME = 'tallyfern.db';

function toNamedParameters(parameters: SqlParameters = {}): SqlParameters {
  return Object.fromEntries(Object.entries(parameters).map(([name, value]) => [`$${name}`, value]));
}

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: async (sql, parameters) => {
      await database.runAsync(sql, toNamedParameters(parameters));
    },
    getAllAsync: (sql, parameters) => database.getAllAsync(sql, toNamedParameters(parameters)),
  };
}
