import type { ImportDraft } from '@/lib/domain/banks/importDraft';
import { summarizeReview } from '@/lib/domain/import/reviewSummary';
import { readTransactions } from '@/test/database/ledgerState';
import { seedAccount } from '@/test/database/seeds';
import { buildCsv, importCsv, openCsv, reviewCsv } from '@/test/importCsv';
import { createTestLedger, type TestDependencies } from '@/test/testDependencies';
import { confirmImport } from '../import/confirmImport';
import { prepareReview } from '../import/prepareReview';
import { saveSettings } from '../settings/saveSettings';
import { deleteBankProfile, listBankProfiles, updateBankProfile } from './bankProfiles';

const FIRST_BANK_CSV = buildCsv('23/04/2027,METRO,-2.80');
const SECOND_BANK_CSV = 'Buchungstag;Empfänger;Betrag\n24.04.2027;Bäckerei;-3,20';

let dependencies: TestDependencies;
let accountId: string;

beforeEach(async () => {
  dependencies = await createTestLedger();
  await seedAccount(dependencies, { name: 'Wallet', type: 'cash' });
  accountId = await seedAccount(dependencies);
  await importCsv(dependencies, accountId, FIRST_BANK_CSV);
});

const setPremium = (premium: boolean) => saveSettings(dependencies, { premium });

async function confirmSecondBank(changes: Partial<ImportDraft> = {}) {
  const draft = await openCsv(dependencies, accountId, SECOND_BANK_CSV);
  const outcome = await prepareReview(dependencies, { ...draft, ...changes });
  return outcome.status === 'ready'
    ? (await confirmImport(dependencies, outcome.review)).status
    : outcome.status;
}

it('reads an ambiguous date in the saved order, not that of the locale', async () => {
  const { rows } = await reviewCsv(dependencies, accountId, buildCsv('04/05/2027,METRO,-2.80'));

  expect(rows[0].bankRow.date).toBe('2027-05-04');
});

it('preselects the account of the first import', async () => {
  await seedAccount(dependencies, { type: 'savings' });

  expect((await openCsv(dependencies, undefined, FIRST_BANK_CSV)).accountId).toBe(accountId);
});

it('names a profile after its account', async () => {
  expect(await listBankProfiles(dependencies)).toMatchObject([{ name: 'Checking' }]);
});

it('numbers the name of a second profile for the same account', async () => {
  await setPremium(true);

  await confirmSecondBank();

  expect(await listBankProfiles(dependencies)).toMatchObject([
    { name: 'Checking' },
    { name: 'Checking 2' },
  ]);
});

it('preselects a bank account without a profile for a new layout', async () => {
  const savingsId = await seedAccount(dependencies, { type: 'savings' });

  expect((await openCsv(dependencies, undefined, SECOND_BANK_CSV)).accountId).toBe(savingsId);
});

it('preselects a credit account for a new layout whose purchases are positive', async () => {
  await seedAccount(dependencies, { type: 'savings' });
  const cardId = await seedAccount(dependencies, { type: 'credit' });
  const csv = [
    'Posted,Merchant,Amount',
    '2027-04-23,METRO,2.80',
    '2027-04-24,MEGAMART,54.18',
    '2027-04-25,BEAN CART,4.50',
    '2027-04-26,PAYMENT THANK YOU,-300.00',
  ].join('\n');

  expect((await openCsv(dependencies, undefined, csv)).accountId).toBe(cardId);
});

it('preserves one profile and its default account when a file is imported elsewhere', async () => {
  await importCsv(dependencies, await seedAccount(dependencies), FIRST_BANK_CSV);

  expect(await listBankProfiles(dependencies)).toMatchObject([{ accountId }]);
});

it('reads with the edited mapping', async () => {
  const [profile] = await listBankProfiles(dependencies);
  await updateBankProfile(dependencies, {
    ...profile,
    mapping: { ...profile.mapping, signRule: 'positiveIsOutflow' },
  });

  const { rows } = await reviewCsv(dependencies, accountId, FIRST_BANK_CSV);

  expect(rows[0].bankRow.amount).toBe(2_80);
});

it('warns when a card file fits the saved layout and its purchases read as inflows', async () => {
  const cardId = await seedAccount(dependencies, { type: 'credit' });
  const csv = buildCsv(
    '23/04/2027,METRO,2.80',
    '24/04/2027,MEGAMART,54.18',
    '25/04/2027,BEAN CART,4.50',
  );

  const summary = summarizeReview(await reviewCsv(dependencies, cardId, csv));

  expect(summary.mayHaveReversedSigns).toBe(true);
});

it('requires Premium for a second profile', async () => {
  expect(await confirmSecondBank()).toBe('premiumRequired');
});

it('updates the one free profile to another layout', async () => {
  const [{ id }] = await listBankProfiles(dependencies);

  await confirmSecondBank({ profileId: id });

  expect(await listBankProfiles(dependencies)).toMatchObject([
    { id, mapping: { decimalSep: ',' } },
  ]);
});

it('still imports with a second profile after Premium lapses', async () => {
  await setPremium(true);
  await confirmSecondBank();
  await setPremium(false);

  expect(await confirmSecondBank()).toBe('imported');
});

it('allows a new free profile after the first is deleted', async () => {
  await deleteBankProfile(dependencies, (await listBankProfiles(dependencies))[0].id);

  expect(await confirmSecondBank()).toBe('imported');
});

it('preserves the transactions of a deleted profile', async () => {
  await deleteBankProfile(dependencies, (await listBankProfiles(dependencies))[0].id);

  expect(await readTransactions(dependencies)).toHaveLength(1);
});
