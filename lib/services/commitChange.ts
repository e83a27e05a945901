import type { SqlConnection } from '@/lib/db/sqlConnection';
import { enqueueAlertDelivery } from './alerts/enqueueAlertDelivery';
import { evaluateAlerts } from './alerts/evaluateAlerts';
import type { Dependencies } from './dependencies';

/**
 * Runs a write that can move a balance or a projection. The write and the alert state that follows
 * from it share one database transaction, so overlapping calls cannot both report the same drop.
 * Notifications follow the commit, and the result does not wait for them.
 */
export async function commitChange<Result>(
  dependencies: Dependencies,
  writeChange: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const { database, clock } = dependencies;
  const { result, alerts } = await database.runTransaction(async (connection) => ({
    result: await writeChange(connection),
    alerts: await evaluateAlerts(connection, clock.getToday()),
  }));
  enqueueAlertDelivery(dependencies, alerts);
  return result;
}
