import { buildAccountForecast, TODAY } from '@/test/buildAccountForecast';
import type { AccountProjection } from './projectedAccount';
import { calculateSafeToSpend } from './safeToSpend';

const calculateAmount = (...accounts: AccountProjection[]) =>
  calculateSafeToSpend(accounts, TODAY)?.amount;

it('is 50 with a balance of 1,000, pay of 500 tomorrow and rent of 1,450 the day after', () => {
  const checking = buildAccountForecast({ balance: 1000_00 }, [
    ['2027-03-16', 500_00],
    ['2027-03-17', -1450_00],
  ]);

  expect(calculateAmount(checking)).toBe(50_00);
});

it('subtracts the minimum', () => {
  expect(calculateAmount(buildAccountForecast({ balance: 250_00, minThreshold: 200_00 }))).toBe(
    50_00,
  );
});

it('counts day 31 and not day 32', () => {
  const checking = buildAccountForecast({ balance: 1000_00 }, [
    ['2027-04-15', -100_00],
    ['2027-04-16', -200_00],
  ]);

  expect(calculateAmount(checking)).toBe(900_00);
});

it('is never below zero', () => {
  expect(calculateAmount(buildAccountForecast({ balance: 150_00, minThreshold: 200_00 }))).toBe(0);
});

it('does not exist for a credit account', () => {
  expect(calculateAmount(buildAccountForecast({ type: 'credit', balance: 20_00 }))).toBeUndefined();
});

it('subtracts the deficit of one account from the surplus of another', () => {
  const checking = buildAccountForecast({ balance: 150_00, minThreshold: 200_00 });
  const savings = buildAccountForecast({ name: 'Savings', balance: 1000_00 });

  expect(calculateAmount(checking, savings)).toBe(950_00);
});

it('totals inflow and outflow only through the lowest day', () => {
  const checking = buildAccountForecast({ balance: 1000_00 }, [
    ['2027-03-16', 500_00],
    ['2027-03-17', -1450_00],
    ['2027-03-18', 900_00],
  ]);

  expect(calculateSafeToSpend([checking], TODAY)?.surpluses).toMatchObject([
    { inflow: 500_00, outflow: -1450_00 },
  ]);
});
