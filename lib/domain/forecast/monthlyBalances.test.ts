import { buildAccountForecast, TODAY } from '@/test/buildAccountForecast';
import { listMonthlyBalances } from './monthlyBalances';

const { projection } = buildAccountForecast({ balance: 1000_00 }, [
  ['2027-04-10', -900_00],
  ['2027-04-20', 1200_00],
]);
const range = { startDate: TODAY, endDate: '2027-05-15' };

it('lists today and each month end inside the range as closings', () => {
  expect(listMonthlyBalances(projection, range).closings).toMatchObject([
    { date: TODAY, balance: 1000_00 },
    { date: '2027-03-31', balance: 1000_00 },
    { date: '2027-04-30', balance: 1300_00 },
  ]);
});

it('keeps a mid-month low on its exact date', () => {
  expect(listMonthlyBalances(projection, range).lows).toContainEqual(
    expect.objectContaining({ date: '2027-04-10', balance: 100_00 }),
  );
});
