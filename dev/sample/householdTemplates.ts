import type { Account } from '@/lib/domain/ledger/account';
import type { Frequency } from '@/lib/domain/ledger/recurringRule';
import type { MinorUnits } from '@/lib/domain/money/money';

export type AccountKey = 'checking' | 'savings' | 'wallet' | 'card';

type AccountTemplate = Pick<Account, 'name' | 'type' | 'openingBalance' | 'minThreshold'>;

export type SampleRuleTemplate = {
  payee: string;
  amount: MinorUnits;
  account: AccountKey;
  frequency: Frequency;
  /** The day of the month of the first occurrence. */
  day: number;
  /** With neither this nor `transferAccount`, the rule is income. */
  category?: string;
  transferAccount?: AccountKey;
};

type PurchaseTemplate = {
  payees: string[];
  category: string;
  account: AccountKey;
  amountRange: [MinorUnits, MinorUnits];
  intervalDayRange: [number, number];
};

export const ACCOUNT_TEMPLATES: Record<AccountKey, AccountTemplate> = {
  checking: { name: 'Checking', type: 'checking', openingBalance: 2350_00, minThreshold: 500_00 },
  savings: { name: 'Savings', type: 'savings', openingBalance: 4200_00, minThreshold: 1000_00 },
  wallet: { name: 'Wallet', type: 'cash', openingBalance: 80_00, minThreshold: null },
  card: { name: 'Everyday Visa', type: 'credit', openingBalance: -2040_00, minThreshold: null },
};

// prettier-ignore
export const RULE_TEMPLATES: SampleRuleTemplate[] = [
  { payee: 'Acme Payroll', amount: 1900_00, account: 'checking', frequency: 'biweekly', day: 3 },
  { payee: 'Rent', amount: -1450_00, account: 'checking', frequency: 'monthly', day: 1, category: 'Housing' },
  { payee: 'City Power', amount: -128_00, account: 'checking', frequency: 'monthly', day: 14, category: 'Utilities' },
  { payee: 'Northline Fiber', amount: -59_99, account: 'checking', frequency: 'monthly', day: 5, category: 'Utilities' },
  { payee: 'Harbor Auto Insurance', amount: -135_50, account: 'checking', frequency: 'monthly', day: 20, category: 'Insurance' },
  { payee: 'Streamly', amount: -15_99, account: 'card', frequency: 'monthly', day: 11, category: 'Subscriptions' },
  { payee: 'Monthly saving', amount: -840_00, account: 'checking', frequency: 'monthly', day: 7, transferAccount: 'savings' },
  { payee: 'Visa payment', amount: -1380_00, account: 'checking', frequency: 'monthly', day: 22, transferAccount: 'card' },
  { payee: 'Cash withdrawal', amount: -40_00, account: 'checking', frequency: 'monthly', day: 16, transferAccount: 'wallet' },
];

/** Regular payments that have no rule, so that Recurring suggests them. */
// prettier-ignore
export const UNSCHEDULED_TEMPLATES: SampleRuleTemplate[] = [
  { payee: 'Summit Fitness', amount: -35_00, account: 'card', frequency: 'monthly', day: 8, category: 'Health' },
  { payee: 'Orbit Mobile', amount: -42_00, account: 'checking', frequency: 'monthly', day: 25, category: 'Utilities' },
];

// prettier-ignore
export const PURCHASE_TEMPLATES: PurchaseTemplate[] = [
  { payees: ['Megamart', 'Megamart', 'Greenleaf Grocer'], category: 'Groceries', account: 'card', amountRange: [38_00, 128_00], intervalDayRange: [3, 6] },
  { payees: ['Bean Cart'], category: 'Eating out', account: 'card', amountRange: [3_80, 6_90], intervalDayRange: [1, 4] },
  { payees: ['Noodle House', 'Fig & Olive Deli', 'Taco Garden'], category: 'Eating out', account: 'card', amountRange: [18_00, 62_00], intervalDayRange: [4, 11] },
  { payees: ['City Transit', 'Hilltop Fuel'], category: 'Transport', account: 'card', amountRange: [12_00, 52_00], intervalDayRange: [4, 8] },
  { payees: ['Shoe Barn', 'Corner Books', 'Oak Street Hardware'], category: 'Shopping', account: 'card', amountRange: [14_00, 96_00], intervalDayRange: [6, 16] },
  { payees: ['Riverside Cinema', 'Pinewood Bowling'], category: 'Fun', account: 'card', amountRange: [16_00, 58_00], intervalDayRange: [8, 18] },
  { payees: ['Maple Pharmacy'], category: 'Health', account: 'card', amountRange: [8_00, 44_00], intervalDayRange: [14, 30] },
  { payees: ['Farmers Market'], category: 'Groceries', account: 'wallet', amountRange: [12_00, 24_00], intervalDayRange: [9, 19] },
];

export const MONTHLY_ASSIGNMENTS: Record<string, MinorUnits> = {
  Housing: 1450_00,
  Groceries: 620_00,
  Utilities: 230_00,
  Transport: 170_00,
  Health: 75_00,
  Insurance: 135_50,
  'Eating out': 220_00,
  Shopping: 160_00,
  Subscriptions: 16_00,
  Fun: 90_00,
  'Emergency fund': 780_00,
  Vacation: 80_00,
};
