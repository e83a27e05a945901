import type { IsoDate } from '@/lib/domain/dates/dates';

export type Clock = {
  /** Returns the device's local calendar date. */
  getToday: () => IsoDate;
  /** Returns the current instant in ISO 8601. */
  getTimestamp: () => string;
};
