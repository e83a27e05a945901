import type { IsoDate } from '../dates/dates';
import type { Account, AccountType } from '../ledger/account';
import type { MinorUnits } from '../money/money';
import type { AccountProjection } from './projectedAccount';
import { findLowestBalance, sliceProjectionFrom } from './projection';
import type { Shortfall } from './shortfalls';

/** In order of preference. A transfer from a credit account would be a loan. */
const SOURCE_TYPES: readonly AccountType[] = ['savings', 'checking', 'cash'];

function getSurplus({ account, projection }: AccountProjection, startDate: IsoDate): MinorUnits {
  const lowest = findLowestBalance(sliceProjectionFrom(projection, startDate));
  return lowest.balance - (account.minThreshold ?? 0);
}

/** Returns an account that can cover `shortfall` without ever falling below its own minimum. */
export function findTransferSource(
  shortfall: Shortfall,
  candidates: readonly AccountProjection[],
): Account | undefined {
  return candidates
    .filter(({ account }) => SOURCE_TYPES.includes(account.type))
    .map((candidate) => ({
      account: candidate.account,
      rank: SOURCE_TYPES.indexOf(candidate.account.type),
      surplus: getSurplus(candidate, shortfall.deadline),
    }))
    .filter(({ surplus }) => surplus >= shortfall.deficit)
    .sort((left, right) => left.rank - right.rank || right.surplus - left.surplus)
    .at(0)?.account;
}
