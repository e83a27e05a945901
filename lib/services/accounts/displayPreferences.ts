import type { Dependencies } from '../dependencies';
import { saveSettings } from '../settings/saveSettings';

export function setAmountsHidden(
  dependencies: Dependencies,
  areAmountsHidden: boolean,
): Promise<void> {
  return saveSettings(dependencies, { areAmountsHidden });
}

export function dismissBackupReminder(dependencies: Dependencies): Promise<void> {
  return saveSettings(dependencies, { backupReminderBaseDate: dependencies.clock.getToday() });
}
