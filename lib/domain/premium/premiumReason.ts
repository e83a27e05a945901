/** The free limit that interrupted an action. */
export type PremiumReason =
  { kind: 'categoryLimit'; categoryName: string } | { kind: 'secondBank' };
