import { buildAccountForecast } from '@/test/buildAccountForecast';
import type { AccountProjection } from './projectedAccount';
import { listShortfalls } from './shortfalls';
import { findTransferSource } from './transferSource';

const SAVINGS = { name: 'Savings', type: 'savings', minThreshold: 1000_00 } as const;

/** Checking needs 360.00 by March 31. */
function findSourceName(...otherAccounts: AccountProjection[]) {
  const checking = buildAccountForecast({ balance: 1590_00, minThreshold: 500_00 }, [
    ['2027-04-01', -1450_00],
  ]);
  return findTransferSource(listShortfalls(checking)[0], [checking, ...otherAccounts])?.name;
}

it('suggests an account that ends exactly at its minimum', () => {
  expect(findSourceName(buildAccountForecast({ ...SAVINGS, balance: 1360_00 }))).toBe('Savings');
});

it('does not suggest an account that would go below its minimum', () => {
  expect(findSourceName(buildAccountForecast({ ...SAVINGS, balance: 1359_99 }))).toBeUndefined();
});

it('does not suggest an account that needs the amount later', () => {
  const savings = buildAccountForecast({ ...SAVINGS, balance: 2000_00 }, [['2027-11-01', -900_00]]);

  expect(findSourceName(savings)).toBeUndefined();
});

it('counts an inflow that arrives by the deadline', () => {
  const savings = buildAccountForecast({ ...SAVINGS, balance: 1000_00 }, [['2027-03-31', 400_00]]);

  expect(findSourceName(savings)).toBe('Savings');
});

it('does not suggest a credit account', () => {
  const card = buildAccountForecast({ name: 'Card', type: 'credit', minThreshold: -5000_00 });

  expect(findSourceName(card)).toBeUndefined();
});

it('prefers savings to a larger checking account', () => {
  const joint = buildAccountForecast({ name: 'Joint', balance: 9000_00 });
  const savings = buildAccountForecast({ ...SAVINGS, balance: 2000_00 });

  expect(findSourceName(joint, savings)).toBe('Savings');
});
