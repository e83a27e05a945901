import { buildAccountForecast } from '@/test/buildAccountForecast';
import { listUpcomingItems } from './upcomingItems';

it('gives the balance after each item, with the inflows of a day first', () => {
  const { projection } = buildAccountForecast({ balance: 100_00 }, [
    ['2027-04-01', -1450_00, 'Rent'],
    ['2027-04-01', 1900_00, 'Pay'],
    ['2027-03-20', -40_00, 'Power'],
  ]);

  expect(listUpcomingItems(projection)).toMatchObject([
    { payee: 'Power', balanceAfter: 60_00 },
    { payee: 'Pay', balanceAfter: 1960_00 },
    { payee: 'Rent', balanceAfter: 510_00 },
  ]);
});
