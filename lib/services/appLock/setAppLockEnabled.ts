import type { Dependencies } from '../dependencies';
import { saveSettings } from '../settings/saveSettings';

export function setAppLockEnabled(
  dependencies: Dependencies,
  isAppLockEnabled: boolean,
): Promise<void> {
  return saveSettings(dependencies, { isAppLockEnabled });
}
