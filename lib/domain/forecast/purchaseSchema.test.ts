import { USD_NOTATION } from '@/test/amountNotation';
import { createPurchaseSchema } from './purchaseSchema';

const TODAY = '2027-03-15';
const schema = createPurchaseSchema(USD_NOTATION, TODAY);

it('accepts a comma as the decimal separator', () => {
  expect(schema.parse({ amount: '7,85', date: TODAY })).toEqual({ amount: 7_85, date: TODAY });
});

it.each(['', '0'])('gives no purchase for the unfinished amount "%s"', (amount) => {
  expect(schema.parse({ amount, date: TODAY })).toBeUndefined();
});

it.each(['2027-03-14', '2028-03-16'])('rejects %s, which is outside the forecast', (date) => {
  expect(schema.safeParse({ amount: '10', date }).success).toBe(false);
});
