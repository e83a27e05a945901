import { createDateFormatter } from '@/lib/domain/dates/dateFormatter';
import { getDateParts, listDates } from '@/lib/domain/dates/dates';
import { deviceClock } from '@/lib/platform/deviceClock';
import { createDueTransactions } from '@/lib/services/recurring/createDueTransactions';
import { seedAccount, seedRecurringRule } from '@/test/database/seeds';
import { buildCsv, importCsv } from '@/test/importCsv';
import { createTestLedger } from '@/test/testDependencies';
import { readTransactionDates } from '../database/ledgerState';

// These run in the zone that TZ names. A whole year includes both of its daylight-saving changes.
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: process.env.TZ }] }));

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const padNumber = (value: number) => String(value).padStart(2, '0');

const YEAR_DATES = MONTH_LENGTHS.flatMap((length, monthIndex) =>
  Array.from(
    { length },
    (_, dayIndex) => `2027-${padNumber(monthIndex + 1)}-${padNumber(dayIndex + 1)}`,
  ),
);

afterEach(() => jest.useRealTimers());

it('lists each day of a year once', () => {
  expect(listDates('2027-01-01', '2027-12-31')).toEqual(YEAR_DATES);
});

it('formats each day of a year as that day', () => {
  const { formatDate } = createDateFormatter('en-US', '2027-01-01');

  const formattedDays = YEAR_DATES.map((date) => Number(formatDate(date).split(' ')[1]));

  expect(formattedDays).toEqual(YEAR_DATES.map((date) => getDateParts(date).day));
});

it.each(['00:00', '23:59'])('reads the local date at %s on each day of a year', (time) => {
  jest.useFakeTimers();

  const dates = YEAR_DATES.map((date) => {
    jest.setSystemTime(new Date(`${date}T${time}`));
    return deviceClock.getToday();
  });

  expect(dates).toEqual(YEAR_DATES);
});

it.each([
  ['weekly', YEAR_DATES.filter((_, index) => index % 7 === 2)],
  ['monthly', YEAR_DATES.filter((date) => date.endsWith('-01'))],
] as const)(
  'creates a %s rule’s occurrences on its day for a year',
  async (frequency, expectedDates) => {
    const dependencies = await createTestLedger({ today: '2027-12-31' });
    const accountId = await seedAccount(dependencies);
    await seedRecurringRule(dependencies, { accountId, frequency, startDate: expectedDates[0] });

    await createDueTransactions(dependencies);

    expect(await readTransactionDates(dependencies)).toEqual(expectedDates);
  },
);

it.each(['T23:30:00-11:00', 'T00:30:00+14:00', ' 02:30'])(
  'imports the written date of a timestamp that ends in "%s"',
  async (time) => {
    const dependencies = await createTestLedger({ today: '2027-12-31' });
    const csv = buildCsv(...YEAR_DATES.map((date) => `${date}${time},METRO,-2.80`));

    await importCsv(dependencies, await seedAccount(dependencies), csv);

    expect(await readTransactionDates(dependencies)).toEqual(YEAR_DATES);
  },
);
