const DAY_MS = 86_400_000;

export function shiftDate(date: string, dayCount: number) {
  const utcDate = new Date(date);
  utcDate.setUTCDate(utcDate.getUTCDate() + dayCount);
  return utcDate.toISOString().slice(0, 10);
}

/** Returns the last day of the month that is `monthCount` months after `date`. */
export function getLastDay(date: string, monthCount = 0) {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month + monthCount, 0)).toISOString().slice(0, 10);
}

export function toMonth(date: string) {
  return date.slice(0, 7);
}

export function countDaysApart(first: { date: string }, second: { date: string }) {
  return Math.abs(Date.parse(first.date) - Date.parse(second.date)) / DAY_MS;
}
