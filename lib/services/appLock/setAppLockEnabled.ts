import { updateSettings } from '@/lib/db/repositories/ledger/settings';
import type { Dependencies } from '../dependencies';

export function setAppLockEnabled(
  { database }: Dependencies,
  isAppLockEnabled: boolean,
): Promise<void> {
  return database.runTransaction((connection) => updateSettings(connection, { isAppLockEnabled }));
}
