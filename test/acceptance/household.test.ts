import { getMonth } from '@/lib/domain/dates/months';
import { isUncategorized } from '@/lib/domain/ledger/transaction';
import { getBudgetMonth } from '@/lib/services/budget/getBudgetMonth';
import { readBalance, readTransactions } from '@/test/database/ledgerState';
import { createHousehold } from '@/test/household/createHousehold';

it.each`
  date            | checking   | savings    | card
  ${'2027-04-30'} | ${4460_00} | ${5300_00} | ${-439_00}
  ${'2027-05-31'} | ${4816_00} | ${5600_00} | ${-310_00}
  ${'2027-06-30'} | ${5286_00} | ${5900_00} | ${-350_00}
`('household: the balances on $date equal the bank’s', async ({ date, ...expected }) => {
  const { dependencies, ids } = await createHousehold(date);

  expect({
    checking: await readBalance(dependencies, ids.Checking),
    savings: await readBalance(dependencies, ids.Savings),
    card: await readBalance(dependencies, ids.Card),
  }).toEqual(expected);
});

it.each`
  date            | income     | toAssign
  ${'2027-04-30'} | ${5700_00} | ${2170_00}
  ${'2027-05-31'} | ${3800_00} | ${2440_00}
  ${'2027-06-30'} | ${3800_00} | ${2710_00}
`('household: only pay is income and funds "To assign" on $date', async ({ date, ...expected }) => {
  const { dependencies } = await createHousehold(date);

  expect(await getBudgetMonth(dependencies, getMonth(date))).toMatchObject(expected);
});

it.each`
  date            | food      | clothing  | total
  ${'2027-04-30'} | ${100_00} | ${-40_00} | ${401_00}
  ${'2027-05-31'} | ${100_00} | ${100_00} | ${916_00}
  ${'2027-06-30'} | ${150_00} | ${150_00} | ${1376_00}
`('household: available amounts carry forward to $date', async ({ date, ...expected }) => {
  const { dependencies, ids } = await createHousehold(date);

  const { categories, totals } = await getBudgetMonth(dependencies, getMonth(date));

  expect({
    food: categories.find(({ id }) => id === ids.Food)?.available,
    clothing: categories.find(({ id }) => id === ids.Clothing)?.available,
    total: totals.available,
  }).toEqual(expected);
});

it('household: two rules and nine overlapping statements leave 36 transactions', async () => {
  const { dependencies } = await createHousehold('2027-06-30');

  expect(await readTransactions(dependencies)).toHaveLength(36);
});

it('household: the choices of April categorize every later row', async () => {
  const { dependencies } = await createHousehold('2027-06-30');

  expect((await readTransactions(dependencies)).filter(isUncategorized)).toEqual([]);
});

it('household: three savings transfers and three card payments are linked on both sides', async () => {
  const { dependencies } = await createHousehold('2027-06-30');

  const transactions = await readTransactions(dependencies);

  expect(transactions.filter((row) => row.linkedTransactionId !== null)).toHaveLength(12);
});
