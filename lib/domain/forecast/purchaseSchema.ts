import { z } from 'zod';
import type { IsoDate } from '../dates/dates';
import { createOptionalTypedAmountSchema } from '../fieldSchemas';
import type { AmountNotation } from '../money/typedAmount';
import type { Purchase } from './affordability';
import { FORECAST_MONTH_COUNT, getForecastRange } from './projection';

export type PurchaseFields = { amount: string; date: IsoDate };

/** A blank or zero amount is an unfinished entry, so it gives no purchase and no error. */
export function createPurchaseSchema(
  amountNotation: AmountNotation,
  today: IsoDate,
): z.ZodType<Purchase | undefined, PurchaseFields> {
  const { startDate, endDate } = getForecastRange(today);
  return z
    .object({
      amount: createOptionalTypedAmountSchema(amountNotation),
      date: z
        .string()
        .refine(
          (date) => date >= startDate && date <= endDate,
          `Choose a date in the next ${FORECAST_MONTH_COUNT} months.`,
        ),
    })
    .transform(({ amount, date }) => (amount ? { amount: Math.abs(amount), date } : undefined));
}
