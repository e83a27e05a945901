import { getCalendars } from 'expo-localization';
import type { Clock } from '@/lib/services/ports/clock';

const dateFormatsByTimeZone = new Map<string | undefined, Intl.DateTimeFormat>();

function createDateFormat(timeZone: string | undefined): Intl.DateTimeFormat {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    // The system can report an identifier that Intl rejects, such as "GMT+05:30".
    return new Intl.DateTimeFormat('en-US', options);
  }
}

// Hermes caches the time zone that Date uses, so the current zone comes from the system.
function getLocalDateFormat(): Intl.DateTimeFormat {
  const timeZone = getCalendars()[0].timeZone ?? undefined;
  const dateFormat = dateFormatsByTimeZone.get(timeZone) ?? createDateFormat(timeZone);
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  return dateFormat;
}

export const deviceClock: Clock = {
  getToday() {
    const [month, day, year] = getLocalDateFormat().format(new Date()).split('/');
    return `${year}-${month}-${day}`;
  },
  getTimestamp: () => new Date().toISOString(),
};
