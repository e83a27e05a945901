import { buildAccountForecast, TODAY } from '@/test/buildAccountForecast';
import { assessAffordability } from './affordability';

const checking = buildAccountForecast({ balance: 2000_00, minThreshold: 200_00 }, [
  ['2027-04-01', -1450_00],
  ['2027-04-09', 1900_00],
  ['2027-08-01', -2000_00],
]);

it('is affordable when the account maintains its minimum for the whole forecast', () => {
  expect(assessAffordability(checking, { amount: 250_00, date: TODAY })).toMatchObject({
    kind: 'affordable',
    decisiveDay: { date: '2027-08-01', balance: 200_00 },
  });
});

it('is affordable in the near term when it causes a shortfall more than 31 days later', () => {
  expect(assessAffordability(checking, { amount: 300_00, date: TODAY })).toMatchObject({
    kind: 'affordableNearTerm',
    decisiveDay: { date: '2027-08-01', balance: 150_00 },
    isShortfallNew: true,
  });
});

it('offers a smaller amount and a later date for an unaffordable purchase', () => {
  expect(assessAffordability(checking, { amount: 600_00, date: TODAY })).toMatchObject({
    kind: 'unaffordable',
    maxAmount: 350_00,
    earliestDate: '2027-04-09',
  });
});

it('ignores a shortfall that ends before the purchase', () => {
  const overdrawn = buildAccountForecast({ balance: -50_00 }, [['2027-04-09', 1900_00]]);

  const { kind } = assessAffordability(overdrawn, { amount: 600_00, date: '2027-04-10' });

  expect(kind).toBe('affordable');
});
