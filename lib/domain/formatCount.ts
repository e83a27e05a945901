const COUNT_FORMAT = new Intl.NumberFormat();

/** Groups the digits as the device's locale does. */
export function formatInteger(value: number): string {
  return COUNT_FORMAT.format(value);
}

/** Returns "1 transaction" or "12,840 transactions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
