import { updateSettings } from '@/lib/db/repositories/ledger/settings';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';

export function setAlertsEnabled(
  dependencies: Dependencies,
  alertsEnabled: boolean,
): Promise<void> {
  return commitChange(dependencies, (connection) => updateSettings(connection, { alertsEnabled }));
}

export async function requestAlertPermission(dependencies: Dependencies): Promise<void> {
  const isGranted = await dependencies.notifications.requestPermission();
  // An empty change schedules the reminders that were waiting for the permission.
  if (isGranted) await commitChange(dependencies, async () => undefined);
}
