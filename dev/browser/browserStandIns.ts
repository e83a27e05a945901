import { getDeviceLocale } from '@/lib/platform/deviceLocale';
import type { Dependencies } from '@/lib/services/dependencies';
import type { DevOptions } from '../devOptions';
import { createFakeDeviceAuthentication } from '../fakeDeviceAuthentication';
import { createFakeNotifications } from '../fakeNotifications';
import { browserFiles } from './browserFiles';

/** Returns replacements for the native modules that a browser lacks. */
export function createBrowserStandIns(options: DevOptions): Partial<Dependencies> {
  const notifications = createFakeNotifications();
  if (options.notifications === 'denied') notifications.permission = 'denied';
  const deviceAuthentication = createFakeDeviceAuthentication();
  if (options.authentication === 'failed' || options.authentication === 'unavailable') {
    deviceAuthentication.result = options.authentication;
  }
  return {
    files: browserFiles,
    notifications,
    deviceAuthentication,
    getLocale() {
      const locale = getDeviceLocale();
      // Browsers do not report the first weekday consistently.
      return { ...locale, firstWeekday: locale.languageTag === 'en-US' ? 0 : 1 };
    },
  };
}
