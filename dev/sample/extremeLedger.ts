import { MAX_NAME_LENGTH } from '@/lib/domain/fieldSchemas';
import type { SampleLedger } from './household';

const AMOUNT_FACTOR = 54_321;

function toExtremeName(name: string): string {
  return `${name} for the Whole Extended Household Together`.slice(0, MAX_NAME_LENGTH - 1) + 'W';
}

function scaleOptionalAmount(amount: number | null): number | null {
  return amount === null ? null : amount * AMOUNT_FACTOR;
}

function toExtremePayment<Payment extends { payee: string; amount: number }>(
  payment: Payment,
): Payment {
  return {
    ...payment,
    payee: toExtremeName(payment.payee),
    amount: payment.amount * AMOUNT_FACTOR,
  };
}

/** Returns `ledger` with 40-character names and nine-digit amounts, for checking layouts. */
export function toExtremeLedger(ledger: SampleLedger): SampleLedger {
  return {
    groups: ledger.groups.map((group) => ({ ...group, name: toExtremeName(group.name) })),
    categories: ledger.categories.map((category) => ({
      ...category,
      name: toExtremeName(category.name),
      targetAmount: scaleOptionalAmount(category.targetAmount),
    })),
    accounts: ledger.accounts.map((account) => ({
      ...account,
      name: toExtremeName(account.name),
      openingBalance: account.openingBalance * AMOUNT_FACTOR,
      minThreshold: scaleOptionalAmount(account.minThreshold),
    })),
    rules: ledger.rules.map(toExtremePayment),
    transactions: ledger.transactions.map(toExtremePayment),
    splitParts: ledger.splitParts.map((part) => ({ ...part, amount: part.amount * AMOUNT_FACTOR })),
    budgetEntries: ledger.budgetEntries.map((entry) => ({
      ...entry,
      assigned: entry.assigned * AMOUNT_FACTOR,
    })),
  };
}
