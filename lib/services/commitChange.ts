import type { SqlConnection } from '@/lib/db/sqlConnection';
import type { Dependencies } from './dependencies';

/** Runs a write that can move a balance or a projection, in one database transaction. */
export function commitChange<Result>(
  dependencies: Dependencies,
  writeChange: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  return dependencies.database.runTransaction(writeChange);
}
