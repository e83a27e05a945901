import * as fc from 'fast-check';
import { addDays } from '@/lib/domain/dates/dates';
import { getDailyBalance } from '@/lib/domain/forecast/projection';
import { FREQUENCIES } from '@/lib/domain/ledger/recurringRule';
import { readBalance } from '@/test/database/ledgerState';
import { seedAccount, seedRecurringRule, seedTransaction } from '@/test/database/seeds';
import { createTestLedger } from '@/test/testDependencies';
import { createDueTransactions } from '../recurring/createDueTransactions';
import { getForecast } from './getForecast';

const paymentFields = {
  accountIndex: fc.nat(1),
  amount: fc.integer({ min: -2000_00, max: 2000_00 }).filter((amount) => amount !== 0),
  dayOffset: fc.integer({ min: -60, max: 380 }),
};

// Every range of 12 months from these dates includes February 29, 2028.
const todayArbitrary = fc.nat(360).map((dayCount) => addDays('2027-03-01', dayCount));
const transactionsArbitrary = fc.array(fc.record(paymentFields));
const rulesArbitrary = fc.array(
  fc.record({
    ...paymentFields,
    frequency: fc.constantFrom(...FREQUENCIES),
    durationDays: fc.option(fc.nat(400), { freq: 2 }),
    isTransfer: fc.boolean(),
    active: fc.constantFrom(true, true, true, false),
  }),
  { minLength: 1 },
);
const visitOffsetsArbitrary = fc
  .array(fc.nat(365), { minLength: 1, maxLength: 5 })
  .map((offsets) => offsets.sort((left, right) => left - right));

it('projects the balance that advancing the clock to any date yields', async () => {
  const property = fc.asyncProperty(
    todayArbitrary,
    transactionsArbitrary,
    rulesArbitrary,
    visitOffsetsArbitrary,
    async (today, transactions, rules, visitOffsets) => {
      const dependencies = await createTestLedger({ today });
      const accountIds = [
        await seedAccount(dependencies, { openingBalance: 2400_00, minThreshold: 500_00 }),
        await seedAccount(dependencies, { openingBalance: -650_00, type: 'credit' }),
      ];
      for (const { accountIndex, amount, dayOffset } of transactions) {
        const date = addDays(today, dayOffset);
        await seedTransaction(dependencies, { accountId: accountIds[accountIndex], amount, date });
      }
      for (const { accountIndex, dayOffset, durationDays, isTransfer, ...fields } of rules) {
        await seedRecurringRule(dependencies, {
          ...fields,
          accountId: accountIds[accountIndex],
          kind: isTransfer ? 'transfer' : 'standard',
          transferAccountId: isTransfer ? accountIds[1 - accountIndex] : null,
          startDate: addDays(today, dayOffset),
          endDate: durationDays === null ? null : addDays(today, dayOffset + durationDays),
        });
      }
      const { accounts } = await getForecast(dependencies);

      for (const date of visitOffsets.map((offset) => addDays(today, offset))) {
        dependencies.clock.setToday(date);
        await createDueTransactions(dependencies);
        for (const { account, projection } of accounts) {
          const expectedBalance = getDailyBalance(projection, date).balance;
          expect(await readBalance(dependencies, account.id)).toBe(expectedBalance);
        }
      }
      dependencies.connection.close();
    },
  );

  await fc.assert(property, { seed: 6, numRuns: 100 });
});
