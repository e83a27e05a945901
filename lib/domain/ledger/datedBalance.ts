import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';

export type DatedBalance = { date: IsoDate; balance: MinorUnits };
