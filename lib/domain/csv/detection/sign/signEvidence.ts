import type { AccountType } from '../../../ledger/account';
import { sumAmounts } from '../../../money/money';
import { countItems, getRatio } from '../../../statistics';
import { describesCardPayment, describesIncome } from '../../vocabulary/directionWords';
import { normalizeWords } from '../../vocabulary/termMatcher';
import type { AmountLayout } from '../amounts/amountColumns';
import { getSignAgreement } from '../amounts/runningBalance';
import type { ColumnProfile } from '../columnProfiles';

/** `isInverted` means that the positive values of `AmountLayout.amounts` are the outflows. */
type SignDetection = { isInverted: boolean; isCertain: boolean };

const MAX_DESCRIPTION_LENGTH = 60;
/** A longer statement without one negative amount more likely lists spending. */
const MAX_INCOME_ONLY_COUNT = 5;
const MAX_PAYMENT_ONLY_COUNT = 2;

/**
 * Weighs the running balance, the descriptions, and the rule that most transactions are outflows.
 */
export function evaluateSignEvidence(
  layout: AmountLayout,
  descriptionColumns: ColumnProfile[],
  accountType: AccountType,
): SignDetection {
  const { amounts, balance, columns } = layout;
  const isPair = columns.length === 2;
  const negativeCount = countItems(amounts, (amount = 0) => amount < 0);
  const positiveCount = countItems(amounts, (amount = 0) => amount > 0);
  // With as many of each sign, the smaller amounts are the spending.
  const total = sumAmounts(amounts.map((amount = 0) => amount));
  const isSpendingPositive =
    positiveCount === negativeCount ? total < 0 : positiveCount > negativeCount;

  // A card's balance can be stated as debt or as funds, so it proves nothing.
  if (balance && accountType !== 'credit') {
    const agreementRatio = getSignAgreement(balance.fit, amounts);
    // The arithmetic skips the oldest row, so it cannot prove amounts without any sign.
    const isCertain = negativeCount > 0 || balance.fit.changes.length > 1;
    if (agreementRatio === 1) return { isInverted: false, isCertain };
    if (agreementRatio === 0 && !balance.fit.isBeforeRow) {
      return { isInverted: isPair || isSpendingPositive, isCertain: isPair };
    }
  }

  // No card statement lists only payments, whatever words its purchases contain.
  const hasOneSign = negativeCount === 0 || positiveCount === 0;
  if (accountType === 'credit' && hasOneSign && amounts.length > MAX_PAYMENT_ONLY_COUNT) {
    return { isInverted: isSpendingPositive, isCertain: false };
  }

  const inflowSign =
    descriptionColumns
      .map((column) => findDescribedInflowSign(amounts, column, accountType))
      .find(Boolean) ?? 0;
  if (accountType === 'credit' || isPair) {
    const isInverted = inflowSign === 0 ? isSpendingPositive : inflowSign < 0;
    const isCertain = inflowSign !== 0 && inflowSign === Math.sign(negativeCount - positiveCount);
    return { isInverted, isCertain };
  }
  if (negativeCount === 0) {
    const isLikelyIncome =
      inflowSign > 0 ||
      accountType === 'savings' ||
      (layout.isNamedByHeader && positiveCount <= MAX_INCOME_ONLY_COUNT);
    return { isInverted: !isLikelyIncome, isCertain: false };
  }
  if (inflowSign < 0 && isSpendingPositive) return { isInverted: true, isCertain: false };
  return { isInverted: false, isCertain: 2 * negativeCount >= positiveCount || inflowSign > 0 };
}

/** Returns the sign whose rows are more often described as inflows, or 0 when neither's are. */
function findDescribedInflowSign(
  amounts: AmountLayout['amounts'],
  { values }: ColumnProfile,
  accountType: AccountType,
): number {
  const describesInflow = (description: string) => {
    const words = normalizeWords(description.slice(0, MAX_DESCRIPTION_LENGTH));
    return describesIncome(words) || (accountType === 'credit' && describesCardPayment(words));
  };
  const [positiveRatio, negativeRatio] = [1, -1].map((sign) =>
    getRatio(
      values.filter((_, index) => Math.sign(amounts[index] ?? 0) === sign),
      describesInflow,
    ),
  );
  return Math.sign(positiveRatio - negativeRatio);
}
