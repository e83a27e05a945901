import type { IsoMonth } from '../dates/months';
import type { MinorUnits } from '../money/money';

export type CategoryGroup = {
  id: string;
  name: string;
  /** The share of monthly income, in the 50/30/20 and custom methods. */
  targetPercent: number | null;
  sort: number;
};

/** Ionicons names without their "-outline" suffix. They are stored, so never remove one. */
// prettier-ignore
export const CATEGORY_ICONS = [
  'pricetag', 'home', 'basket', 'flash', 'water', 'wifi', 'phone-portrait', 'car', 'bus', 'bicycle',
  'medkit', 'shield-checkmark', 'school', 'people', 'paw', 'construct', 'restaurant', 'cafe', 'wine',
  'shirt', 'bag-handle', 'cut', 'film', 'tv', 'musical-notes', 'game-controller', 'book', 'barbell',
  'airplane', 'gift', 'heart', 'umbrella', 'leaf', 'trending-up', 'card', 'receipt',
] as const;
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

export type Category = {
  id: string;
  groupId: string;
  name: string;
  icon: CategoryIcon;
  /** The amount to assign each month. */
  targetAmount: MinorUnits | null;
  sort: number;
  archived: boolean;
};

export type BudgetEntry = { id: string; categoryId: string; month: IsoMonth; assigned: MinorUnits };
