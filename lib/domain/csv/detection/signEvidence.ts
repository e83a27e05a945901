import type { AccountType } from '../../ledger/account';
import { countItems, getRatio } from '../statistics';
import { describesCardPayment, describesIncome } from '../vocabulary/directionWords';
import { normalizeWords } from '../vocabulary/termMatcher';
import type { AmountLayout } from './amountColumns';
import type { ColumnProfile } from './columnProfiles';
import { getSignAgreement } from './runningBalance';

/** `isInverted` means that the positive values of `AmountLayout.amounts` are the outflows. */
type SignVerdict = { isInverted: boolean; isCertain: boolean };

const MAX_DESCRIPTION_LENGTH = 60;

/** Weighs the running balance, the descriptions, and the rule that most transactions are outflows. */
export function weighSignEvidence(
  layout: AmountLayout,
  payeeColumn: ColumnProfile,
  accountType: AccountType,
): SignVerdict {
  const { amounts, balance } = layout;
  // A card's balance can be stated as debt or as funds, so it proves nothing.
  if (balance && accountType !== 'credit') {
    const agreementRatio = getSignAgreement(balance.fit, amounts);
    if (agreementRatio === 1) return { isInverted: false, isCertain: true };
    // Amounts that all lower the balance can be unsigned, with an inflow in a row that is not checked.
    if (agreementRatio === 0) return { isInverted: true, isCertain: layout.columns.length === 2 };
  }

  const negativeCount = countItems(amounts, (amount = 0) => amount < 0);
  const positiveCount = countItems(amounts, (amount = 0) => amount > 0);
  const isMostlyPositive = positiveCount > negativeCount;
  const inflowSign = findDescribedInflowSign(amounts, payeeColumn, accountType);

  if (accountType === 'credit' || layout.columns.length === 2) {
    const isInverted = inflowSign === 0 ? isMostlyPositive : inflowSign < 0;
    const isCertain = inflowSign !== 0 && inflowSign === Math.sign(negativeCount - positiveCount);
    return { isInverted, isCertain };
  }
  if (inflowSign < 0 && isMostlyPositive) return { isInverted: true, isCertain: false };
  const hasUsualSigns = 2 * negativeCount >= positiveCount || inflowSign > 0;
  return { isInverted: false, isCertain: negativeCount > 0 && hasUsualSigns };
}

/** Returns the sign whose rows are more often described as inflows, or 0 when neither's are. */
function findDescribedInflowSign(
  amounts: AmountLayout['amounts'],
  payeeColumn: ColumnProfile,
  accountType: AccountType,
): number {
  const describesInflow = (description: string) => {
    const words = normalizeWords(description.slice(0, MAX_DESCRIPTION_LENGTH));
    return describesIncome(words) || (accountType === 'credit' && describesCardPayment(words));
  };
  const [positiveRatio, negativeRatio] = [1, -1].map((sign) =>
    getRatio(
      payeeColumn.values.filter((_, index) => Math.sign(amounts[index] ?? 0) === sign),
      describesInflow,
    ),
  );
  return Math.sign(positiveRatio - negativeRatio);
}
