const COUNT_FORMAT = new Intl.NumberFormat();

/** Returns "1 transaction" or "12,840 transactions", grouped as the device's locale does. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
