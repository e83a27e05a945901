import { createUtcDateFormat } from './createUtcDateFormat';

export type DateOrder = 'DMY' | 'MDY' | 'YMD';

/** Returns the order in which `languageTag` writes a numeric date. */
export function getLocaleDateOrder(languageTag: string): DateOrder {
  const sample = createUtcDateFormat(languageTag, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  }).format(new Date('2033-11-22'));
  if (sample.indexOf('33') < sample.indexOf('11')) return 'YMD';
  return sample.indexOf('11') < sample.indexOf('22') ? 'MDY' : 'DMY';
}
