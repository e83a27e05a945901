import { buildListItems } from '@/lib/domain/transactionList/listItems';
import type { TransactionFilter } from '@/lib/domain/transactionList/transactionFilter';
import { PAGE_SIZE, type TransactionPage } from '@/lib/domain/transactionList/transactionPage';
import {
  seedAccount,
  seedCategory,
  seedSplit,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { getTransactionPage } from './getTransactionPage';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger({ today: '2027-05-15' });
  accountId = await seedAccount(dependencies, { openingBalance: 1000_00 });
});

async function seedRows(rowCount: number, date = '2027-05-15') {
  const ids: string[] = [];
  for (let index = 0; index < rowCount; index += 1)
    ids.push(await seedTransaction(dependencies, { accountId, date, amount: -1_00 }));
  return ids;
}

function loadPage(filter: TransactionFilter, previousPage?: TransactionPage) {
  return getTransactionPage(dependencies, {
    filter,
    cursor: previousPage?.nextCursor ?? undefined,
  });
}

async function listIds(filter: TransactionFilter, previousPage?: TransactionPage) {
  return (await loadPage(filter, previousPage)).transactions.map(({ id }) => id);
}

async function listBalances(filter: TransactionFilter, previousPage?: TransactionPage) {
  return (await loadPage(filter, previousPage)).transactions.map((row) => row.runningBalance);
}

describe('paging', () => {
  it('orders rows by date and then by entry, newest first', async () => {
    const [firstId, secondId] = await seedRows(2, '2027-05-10');
    const [earlierId] = await seedRows(1, '2027-05-09');

    expect(await listIds({})).toEqual([secondId, firstId, earlierId]);
  });

  it('continues within a date on the next page', async () => {
    const [oldestId] = await seedRows(PAGE_SIZE + 1);

    expect(await listIds({}, await loadPage({}))).toEqual([oldestId]);
  });

  it('has no next page when the rows fill exactly one', async () => {
    await seedRows(PAGE_SIZE);

    expect((await loadPage({})).nextCursor).toBeNull();
  });

  it.each([1, 2, 3])(
    'totals the whole day when %i of its 3 pages are loaded',
    async (pageCount) => {
      await seedRows(1, '2027-05-14');
      await seedRows(2 * PAGE_SIZE + 1);
      const pages: TransactionPage[] = [];
      while (pages.length < pageCount) pages.push(await loadPage({}, pages.at(-1)));

      const [dayHeading] = buildListItems(pages);

      expect(dayHeading).toMatchObject({ date: '2027-05-15', total: (2 * PAGE_SIZE + 1) * -1_00 });
    },
  );
});

describe('running balance', () => {
  it('is the balance after each row, a future one too', async () => {
    await seedTransaction(dependencies, { accountId, date: '2027-05-10', amount: -45_50 });
    await seedTransaction(dependencies, { accountId, date: '2027-06-01', amount: -100_00 });

    expect(await listBalances({ accountId })).toEqual([854_50, 954_50]);
  });

  it('continues on the next page', async () => {
    await seedRows(PAGE_SIZE + 1);

    expect(await listBalances({ accountId }, await loadPage({ accountId }))).toEqual([999_00]);
  });

  it('reaches the opening balance after the rows that it includes', async () => {
    for (const amount of [-300_00, -400_00])
      await seedTransaction(dependencies, {
        accountId,
        date: '2026-12-01',
        amount,
        isIncludedInOpeningBalance: true,
      });

    expect(await listBalances({ accountId })).toEqual([1000_00, 1400_00]);
  });

  it('is absent when a search can omit rows', async () => {
    await seedRows(1);

    expect(await listBalances({ accountId, searchText: 'mega' })).toEqual([null]);
  });
});

describe('search', () => {
  it.each([
    ['CAFE noel', { payee: 'Café Noël' }],
    ['birthday', { memo: 'Birthday cake' }],
    ['45.50', { amount: -45_50 }],
    ['%', { payee: '100% Juice' }],
    ['_', { payee: 'ACH_DEBIT' }],
    ["'", { payee: 'Baker’s Dozen' }],
    ['"plus"', { payee: 'Nuts, Bolts "Plus"' }],
  ])('finds only the row that has %s', async (searchText, fields) => {
    await seedRows(1);
    const expectedId = await seedTransaction(dependencies, { accountId, ...fields });

    expect(await listIds({ searchText })).toEqual([expectedId]);
  });
});

describe('filters', () => {
  it('lists the side of a transfer that belongs to the account', async () => {
    const transferAccountId = await seedAccount(dependencies, { name: 'Savings' });
    await seedTransfer(dependencies, { accountId, transferAccountId });

    const { transactions } = await loadPage({ accountId, categoryChoice: 'transfer' });

    expect(transactions).toMatchObject([
      { accountName: 'Checking', transferAccountName: 'Savings' },
    ]);
  });

  it('lists a split once under a category, with the total of its parts there', async () => {
    const categoryId = await seedCategory(dependencies);
    const parts = [
      { categoryId, amount: -100_00 },
      { categoryId, amount: -40_00 },
      { categoryId: null, amount: -40_00 },
    ];
    await seedSplit(dependencies, { accountId, parts });

    const { transactions } = await loadPage({ categoryChoice: categoryId });

    expect(transactions).toMatchObject([{ amount: -180_00, matchedAmount: -140_00 }]);
  });

  it('does not list income, transfers or categorized rows as uncategorized', async () => {
    const [expectedId] = await seedRows(1);
    await seedTransaction(dependencies, { accountId, kind: 'income' });
    await seedTransaction(dependencies, { accountId, kind: 'transfer' });
    await seedTransaction(dependencies, {
      accountId,
      categoryId: await seedCategory(dependencies),
    });

    expect(await listIds({ categoryChoice: 'uncategorized' })).toEqual([expectedId]);
  });

  it('includes both ends of a date range', async () => {
    for (const date of ['2027-03-31', '2027-04-01', '2027-04-30', '2027-05-01'])
      await seedRows(1, date);

    const { transactions } = await loadPage({ startDate: '2027-04-01', endDate: '2027-04-30' });

    expect(transactions.map(({ date }) => date)).toEqual(['2027-04-30', '2027-04-01']);
  });

  it('matches a payee whatever its store number', async () => {
    const expectedId = await seedTransaction(dependencies, { accountId, payee: 'MEGAMART #0412' });
    await seedTransaction(dependencies, { accountId, payee: 'Bean Cart' });

    expect(await listIds({ payeeKey: 'megamart' })).toEqual([expectedId]);
  });
});
