import type { Dependencies } from '../dependencies';
import { saveSettings } from '../settings/saveSettings';

/** Separate from `shareBackup`, because only the user knows whether the file was saved. */
export function recordBackupDate(dependencies: Dependencies): Promise<void> {
  return saveSettings(dependencies, { lastBackupDate: dependencies.clock.getToday() });
}
