/** Uses the Gregorian calendar and Latin digits in every locale. An IsoDate parses as UTC. */
export function createUtcDateFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const locale = `${languageTag}-u-ca-gregory-nu-latn`;
  return new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
}
