import type { Transaction } from '@/lib/domain/ledger/transaction';
import {
  seedAccount,
  seedCategory,
  seedRecurringRule,
  seedTransaction,
  seedTransfer,
} from '@/test/database/seeds';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { suggestPayees } from './suggestPayees';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger();
  accountId = await seedAccount(dependencies);
});

async function seedRows(...rows: Partial<Transaction>[]) {
  for (const row of rows)
    await seedTransaction(dependencies, { accountId, payee: 'Megamart', ...row });
}

async function suggestNames(text: string) {
  return (await suggestPayees(dependencies, text)).map(({ payee }) => payee);
}

describe('before typing', () => {
  it('lists the most frequent payee first', async () => {
    await seedRows({ payee: 'Bean Cart' }, { payee: 'Bean Cart' }, { payee: 'Megamart' });

    expect(await suggestNames('')).toEqual(['Bean Cart', 'Megamart']);
  });

  it('names a payee without the store number and date of an imported row', async () => {
    await seedRows({ payee: 'MEGAMART #0412 03/01' }, { payee: 'MEGAMART #0077 03/08' });

    expect(await suggestNames('')).toEqual(['MEGAMART']);
  });

  it('omits a payee that only a rule enters', async () => {
    const recurringRuleId = await seedRecurringRule(dependencies, {
      accountId,
      startDate: '2027-06-01',
    });
    await seedRows({ payee: 'Rent', recurringRuleId });

    expect(await suggestNames('')).toEqual([]);
  });
});

describe('while typing', () => {
  it('ranks an exact name, then a prefix, then a later word', async () => {
    await seedRows(
      { payee: 'Bean Cart' },
      { payee: 'Cartwheel Toys' },
      { payee: 'Cart' },
      { payee: 'Minicart' },
    );

    expect(await suggestNames('cart')).toEqual(['Cart', 'Cartwheel Toys', 'Bean Cart']);
  });

  it('ignores case and accents', async () => {
    await seedRows({ payee: 'Café Noël' });

    expect(await suggestNames('CAFE no')).toEqual(['Café Noël']);
  });

  it('lists a payee once, without the store number of its bank text', async () => {
    await seedRows({ payee: 'Megamart' }, { payee: 'MEGAMART #0412' });

    expect(await suggestNames('mega')).toEqual(['Megamart']);
  });
});

describe('usual values', () => {
  it('takes the most frequent category over the latest one', async () => {
    const foodId = await seedCategory(dependencies);
    const giftsId = await seedCategory(dependencies, { name: 'Gifts' });
    await seedRows({ categoryId: foodId }, { categoryId: foodId }, { categoryId: giftsId });

    expect(await suggestPayees(dependencies, 'mega')).toMatchObject([{ categoryChoice: foodId }]);
  });

  it('omits an archived category and account', async () => {
    await seedRows({
      categoryId: await seedCategory(dependencies, { archived: true }),
      accountId: await seedAccount(dependencies, { archived: true }),
    });

    expect(await suggestPayees(dependencies, 'mega')).toMatchObject([
      { categoryChoice: null, accountId: null },
    ]);
  });

  it('does not become an inflow after one refund', async () => {
    await seedRows({ amount: -90_00 }, { amount: 90_00 });

    expect(await suggestPayees(dependencies, 'mega')).toMatchObject([{ isInflow: false }]);
  });

  it('repeats a transfer from its outflow side', async () => {
    const transferAccountId = await seedAccount(dependencies, { name: 'Savings' });
    await seedTransfer(dependencies, { accountId, transferAccountId, payee: 'Top-up' });

    expect(await suggestPayees(dependencies, 'top')).toMatchObject([
      { categoryChoice: 'transfer', isInflow: false, accountId, transferAccountId },
    ]);
  });
});
