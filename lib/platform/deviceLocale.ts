import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '@/lib/domain/deviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencyCode, decimalSeparator }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  return {
    // Android appends regional preferences as extensions, as in "en-US-u-fw-mon".
    languageTag: languageTag.split(/-[a-z]-|@/)[0],
    currencyCode,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    firstWeekday: (firstWeekday ?? 1) - 1, // expo-localization numbers Sunday as 1.
  };
}
