import { listDates, type DateRange } from '@/lib/domain/dates/dates';
import type { Transaction } from '@/lib/domain/ledger/transaction';
import type { MinorUnits } from '@/lib/domain/money/money';
import { createSeededRandom, type SeededRandom } from '../seededRandom';
import {
  LARGE_ACCOUNT_TEMPLATES,
  MEMOS,
  PAYEE_CITIES,
  PAYEE_PREFIXES,
  SPENDING_TEMPLATES_BY_GROUP,
} from './largeTemplates';

export type SamplePurchase = Pick<Transaction, 'date' | 'amount' | 'payee' | 'memo'> & {
  accountKey: string;
  /** Empty for an uncategorized purchase. A split has two. */
  categoryNames: string[];
};

/** Each call continues one random sequence, over the same payees. */
export type PurchaseGenerator = (purchaseCount: number, range: DateRange) => SamplePurchase[];

/** Gives about 600 payees in all. */
const PAYEE_COUNT_FACTOR = 9;
const PERCENTAGES = { refund: 2, uncategorized: 4, split: 1, memo: 20, storeNumber: 60 };
/** Smaller amounts are multiples of PRICE_STEP, so that identical rows occur on one day. */
const MAX_STEPPED_AMOUNT = 10_00;
const PRICE_STEP = 25;

/** A uniform pick from the result is a weighted pick from `items`. */
function repeatByWeight<Item>(items: Item[], getWeight: (item: Item, index: number) => number) {
  return items.flatMap((item, index) => Array<Item>(getWeight(item, index)).fill(item));
}

function isSampled(random: SeededRandom, trait: keyof typeof PERCENTAGES): boolean {
  return random.getInteger(1, 100) <= PERCENTAGES[trait];
}

/** The payee of rank N is picked 1/N as often as the first. */
function buildWeightedPayees(random: SeededRandom, suffix: string, weight: number): string[] {
  const length = Math.round(PAYEE_COUNT_FACTOR * Math.sqrt(weight));
  const offset = random.getInteger(0, PAYEE_PREFIXES.length);
  const payees = Array.from({ length }, (_, index) => {
    const prefix = PAYEE_PREFIXES[(offset + index) % PAYEE_PREFIXES.length];
    const name = `${index < PAYEE_PREFIXES.length ? '' : 'NEW '}${prefix} ${suffix}`;
    if (!isSampled(random, 'storeNumber')) return name;
    return `${name} #${random.getInteger(100, 9999)} ${random.pickItem(PAYEE_CITIES)}`;
  });
  return repeatByWeight(payees, (_, index) => Math.round(length / (index + 1)));
}

function sampleAmount(random: SeededRandom, meanAmount: MinorUnits): MinorUnits {
  const step = meanAmount < MAX_STEPPED_AMOUNT ? PRICE_STEP : 1;
  const magnitude =
    step * Math.ceil(random.getInteger(meanAmount / 5, (meanAmount * 9) / 5) / step);
  return isSampled(random, 'refund') ? magnitude : -magnitude;
}

export function createPurchaseGenerator(seed: number): PurchaseGenerator {
  const random = createSeededRandom(seed);
  const accountKeys = repeatByWeight(
    Object.keys(LARGE_ACCOUNT_TEMPLATES),
    (key) => LARGE_ACCOUNT_TEMPLATES[key].purchaseWeight,
  );
  const categories = repeatByWeight(
    Object.values(SPENDING_TEMPLATES_BY_GROUP)
      .flat()
      .map(([name, payeeSuffix, weight, meanAmount]) => ({
        name,
        weight,
        meanAmount,
        payees: buildWeightedPayees(random, payeeSuffix, weight),
      })),
    ({ weight }) => weight,
  );

  function sampleCategoryNames(usualName: string): string[] {
    if (isSampled(random, 'uncategorized')) return [];
    return isSampled(random, 'split') ? [usualName, random.pickItem(categories).name] : [usualName];
  }

  return function generatePurchases(purchaseCount, { startDate, endDate }) {
    const dates = listDates(startDate, endDate);
    return Array.from({ length: purchaseCount }, () => {
      const category = random.pickItem(categories);
      return {
        date: random.pickItem(dates),
        amount: sampleAmount(random, category.meanAmount),
        payee: random.pickItem(category.payees),
        memo: isSampled(random, 'memo') ? random.pickItem(MEMOS) : '',
        accountKey: random.pickItem(accountKeys),
        categoryNames: sampleCategoryNames(category.name),
      };
    });
  };
}
