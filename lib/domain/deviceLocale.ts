import type { DecimalSeparator } from './money/typedAmount';

export type DeviceLocale = {
  /** A BCP 47 tag without Unicode extensions, such as "de-DE". */
  languageTag: string;
  currencyCode: string | null;
  decimalSeparator: DecimalSeparator;
  /** 0 is Sunday. */
  firstWeekday: number;
};
