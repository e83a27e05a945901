import type { Database } from '@/lib/db/database';
import type { DeviceLocale } from '@/lib/domain/deviceLocale';
import type { Billing } from './ports/billing';
import type { Clock } from './ports/clock';
import type { Crypto } from './ports/crypto';
import type { DeviceAuthentication } from './ports/deviceAuthentication';
import type { Files } from './ports/files';
import type { Notifications } from './ports/notifications';

/** Everything outside the app that a service uses. Each entry point supplies its own. */
export type Dependencies = {
  database: Database;
  clock: Clock;
  crypto: Crypto;
  files: Files;
  notifications: Notifications;
  billing: Billing;
  deviceAuthentication: DeviceAuthentication;
  getLocale: () => DeviceLocale;
};
