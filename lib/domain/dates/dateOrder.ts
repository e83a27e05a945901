export type DateOrder = 'DMY' | 'MDY' | 'YMD';

/** Returns the order in which `languageTag` writes a numeric date. */
export function getLocaleDateOrder(languageTag: string): DateOrder {
  const sample = new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory-nu-latn`, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    timeZone: 'UTC',
  }).format(new Date('2033-11-22'));
  if (sample.indexOf('33') < sample.indexOf('11')) return 'YMD';
  return sample.indexOf('11') < sample.indexOf('22') ? 'MDY' : 'DMY';
}
