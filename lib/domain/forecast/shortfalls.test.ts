import { buildAccountForecast, TODAY } from '@/test/buildAccountForecast';
import { listShortfalls } from './shortfalls';

const CHECKING = { balance: 1600_00, minThreshold: 500_00 };

it('names the largest outflow, the deficit and the day before as the deadline', () => {
  const checking = buildAccountForecast(CHECKING, [
    ['2027-04-01', -10_00, 'Streamly'],
    ['2027-04-01', -1450_00, 'Rent'],
  ]);

  expect(listShortfalls(checking)).toMatchObject([
    { cause: { payee: 'Rent' }, balance: 140_00, deficit: 360_00, deadline: '2027-03-31' },
  ]);
});

it('lists one shortfall for each run of days below the minimum', () => {
  const checking = buildAccountForecast(CHECKING, [
    ['2027-04-01', -1200_00],
    ['2027-04-02', -100_00],
    ['2027-04-03', 200_00],
    ['2027-04-20', -1],
  ]);

  expect(listShortfalls(checking)).toMatchObject([
    { date: '2027-04-01', deficit: 200_00 },
    { date: '2027-04-20', deficit: 1 },
  ]);
});

it('covers one month of a balance that never recovers', () => {
  const checking = buildAccountForecast(CHECKING, [
    ['2027-04-01', -1450_00],
    ['2027-04-30', -40_00],
    ['2027-05-01', -1450_00],
  ]);

  expect(listShortfalls(checking)).toMatchObject([{ deficit: 390_00 }]);
});

it('ignores an outflow that an inflow covers on the same day', () => {
  const checking = buildAccountForecast(CHECKING, [
    ['2027-04-01', -1450_00],
    ['2027-04-01', 1900_00],
  ]);

  expect(listShortfalls(checking)).toEqual([]);
});

it('is due today and has no cause when the account is already below its minimum', () => {
  const checking = buildAccountForecast({ ...CHECKING, balance: 450_00 });

  expect(listShortfalls(checking)).toMatchObject([{ cause: undefined, deadline: TODAY }]);
});

it('measures against zero when the account has no minimum', () => {
  const checking = buildAccountForecast({ balance: 100_00 }, [['2027-04-01', -130_00]]);

  expect(listShortfalls(checking)).toMatchObject([{ deficit: 30_00 }]);
});

it('does not count the debt of a credit account that has no minimum', () => {
  expect(listShortfalls(buildAccountForecast({ type: 'credit', balance: -650_00 }))).toEqual([]);
});
