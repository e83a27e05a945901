import type { Account } from '@/lib/domain/ledger/account';
import type { MinorUnits } from '@/lib/domain/money/money';
import type { SampleRuleTemplate } from '../householdTemplates';

type AccountTemplate = Pick<Account, 'name' | 'type' | 'minThreshold'> & { purchaseWeight: number };

/** `weight` is the relative frequency of the category's purchases. */
type SpendingTemplate = [category: string, payeeSuffix: string, weight: number, amount: MinorUnits];

export const LARGE_ACCOUNT_TEMPLATES: Record<string, AccountTemplate> = {
  checking: { name: 'Checking', type: 'checking', minThreshold: 500_00, purchaseWeight: 18 },
  joint: { name: 'Joint Checking', type: 'checking', minThreshold: null, purchaseWeight: 7 },
  savings: { name: 'Savings', type: 'savings', minThreshold: 1000_00, purchaseWeight: 0 },
  card: { name: 'Everyday Visa', type: 'credit', minThreshold: null, purchaseWeight: 16 },
  travelCard: { name: 'Travel Card', type: 'credit', minThreshold: null, purchaseWeight: 6 },
  wallet: { name: 'Wallet', type: 'cash', minThreshold: null, purchaseWeight: 3 },
};

// prettier-ignore
export const BILL_TEMPLATES: SampleRuleTemplate[] = [
  { payee: 'Rent', amount: -1450_00, account: 'checking', frequency: 'monthly', day: 2, category: 'Housing' },
  { payee: 'Northline Fiber', amount: -59_99, account: 'checking', frequency: 'monthly', day: 5, category: 'Internet' },
  { payee: 'Streamly', amount: -15_99, account: 'checking', frequency: 'monthly', day: 11, category: 'Subscriptions' },
  { payee: 'City Power', amount: -128_00, account: 'checking', frequency: 'monthly', day: 14, category: 'Utilities' },
  { payee: 'County Waterworks', amount: -46_00, account: 'checking', frequency: 'monthly', day: 17, category: 'Water' },
  { payee: 'Harbor Auto Insurance', amount: -135_50, account: 'checking', frequency: 'monthly', day: 20, category: 'Insurance' },
  { payee: 'Keystone Auto Finance', amount: -310_00, account: 'checking', frequency: 'monthly', day: 23, category: 'Car loan' },
  { payee: 'Monthly saving', amount: -400_00, account: 'checking', frequency: 'monthly', day: 26, transferAccount: 'savings' },
];

// prettier-ignore
export const SPENDING_TEMPLATES_BY_GROUP: Record<string, SpendingTemplate[]> = {
  Everyday: [
    ['Groceries', 'MARKET', 44, 48_00], ['Fuel', 'GAS', 14, 44_00], ['Transport', 'RIDES', 12, 3_50],
    ['Home supplies', 'HOME GOODS', 10, 29_00], ['Health', 'DRUGSTORE', 6, 19_00],
    ['Parking', 'GARAGE', 6, 7_00], ['Pets', 'PET SUPPLY', 4, 36_00], ['Haircuts', 'BARBERS', 3, 33_00],
    ['Doctor', 'MEDICAL', 2, 72_00], ['Childcare', 'SITTERS', 2, 95_00], ['School', 'TUTORING', 2, 28_00],
    ['Repairs', 'LUMBER', 2, 60_00], ['Laundry', 'CLEANERS', 2, 16_00], ['Postage', 'SHIPPING', 1, 9_00],
    ['Dentist', 'DENTISTRY', 1, 130_00], ['Car care', 'TIRES', 1, 220_00],
  ],
  Leisure: [
    ['Coffee', 'CAFÉ', 28, 5_50], ['Eating out', 'BISTRO', 20, 41_00], ['Takeout', 'NOODLES', 12, 26_00],
    ['Clothes', 'OUTFITTERS', 4, 54_00], ['Presents', 'TOYS & GIFTS', 3, 38_00], ['Hobbies', 'ART SUPPLY', 3, 30_00],
    ['Books', 'BOOKSHOP', 2, 21_00], ['Games', 'ARCADE', 2, 22_00], ['Sports', 'CLIMBING', 2, 27_00],
    ['Concerts', 'BOX OFFICE', 2, 45_00], ['Movies', 'CINEMA', 2, 24_00], ['Garden', 'NURSERY', 2, 32_00],
    ['Vacation', 'INN', 1, 260_00], ['Gadgets', 'ELECTRONICS', 1, 98_00], ['Giving', 'FOOD BANK', 1, 30_00],
    ['Furniture', 'INTERIORS', 1, 180_00], ['Museums', 'GALLERY', 1, 18_00],
  ],
};

// prettier-ignore
export const PAYEE_PREFIXES = [
  'ALDER', 'BAYSIDE', 'BIRCHWOOD', 'BLUE HERON', 'CAÑADA', 'COPPER HILL', 'CROSSROADS', 'EASTGATE',
  'ELM ROW', 'FERNDALE', 'FIVE CORNERS', 'FOOTHILL', 'GLENVIEW', 'GRÜNWALD', 'HAWTHORN', 'HIGHLAND',
  'IRONBRIDGE', 'JUNIPER', "KING'S WHARF", 'LAKESHORE', 'LANTERN', 'MEADOW', 'MILL CREEK', 'OLD TOWN',
  'ORCHARD', 'PRAIRIE', 'QUARRY LANE', 'REDWOOD', 'SANDPIPER', 'SOUTHBANK', 'THISTLE', 'WESTWIND',
];

export const PAYEE_CITIES = ['DENVER CO', 'BOULDER, CO', 'FORT COLLINS CO'];

// prettier-ignore
export const MEMOS = [
  'for the party', 'to be paid back', 'half each', 'work trip, day 2', 'the "good" one', 'on sale',
];
