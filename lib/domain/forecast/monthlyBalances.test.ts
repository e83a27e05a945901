import { buildAccountForecast, TODAY } from '@/test/buildAccountForecast';
import { getBalanceBounds, listMonthlyBalances } from './monthlyBalances';
import { getForecastRange } from './projection';

const { projection } = buildAccountForecast({ balance: 1000_00 }, [
  ['2027-04-10', -900_00],
  ['2027-04-20', 1200_00],
]);

it('lists the balance today and at each month end', () => {
  expect(listMonthlyBalances(projection).slice(0, 3)).toMatchObject([
    { date: '2027-03-15', balance: 1000_00 },
    { date: '2027-03-31', balance: 1000_00 },
    { date: '2027-04-30', balance: 1300_00 },
  ]);
});

it('ends on the last date of the forecast', () => {
  expect(listMonthlyBalances(projection).at(-1)?.date).toBe(getForecastRange(TODAY).endDate);
});

it('bounds a date by the balances within 15 days of it', () => {
  expect(getBalanceBounds(projection, '2027-03-26')).toMatchObject({
    low: { balance: 100_00 },
    high: { balance: 1000_00 },
  });
});

it('excludes a dip 16 days away from the bounds', () => {
  expect(getBalanceBounds(projection, '2027-03-25').low.balance).toBe(1000_00);
});
