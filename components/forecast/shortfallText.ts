import type { Formatters } from '@/lib/domain/appEnvironment';
import type { AccountForecast } from '@/lib/domain/forecast/forecast';
import type { Shortfall } from '@/lib/domain/forecast/shortfalls';
import type { Account } from '@/lib/domain/ledger/account';
import { getItemTitle } from './itemDisplay';

export function describeCause(
  { account, date, balance, cause }: Shortfall,
  accounts: readonly AccountForecast[],
  { formatDate, formatMoney }: Formatters,
): string {
  if (!cause) return `${account.name} is down to ${formatMoney(balance)}`;
  const causeTitle = getItemTitle(cause, accounts);
  return `${causeTitle} takes ${account.name} to ${formatMoney(balance)} on ${formatDate(date)}`;
}

export function describeRemedy(
  { account, date, cause, lowest, deficit, deadline }: Shortfall,
  source: Account | undefined,
  { formatDate, formatMoney }: Formatters,
): string {
  const amountText = formatMoney(deficit);
  const deadlineText = deadline === date ? 'today' : `by ${formatDate(deadline)}`;
  const levelText = account.minThreshold === null ? 'zero' : 'your minimum';
  const goalText = `${cause ? 'to stay at' : 'to get back to'} ${levelText}`;
  const remedy = source
    ? `Move ${amountText} from ${source.name} ${deadlineText} ${goalText}.`
    : `Add ${amountText} ${deadlineText} ${goalText}. No other account here can cover it.`;
  if (lowest.date === date) return remedy;
  return `It falls to ${formatMoney(lowest.balance)} on ${formatDate(lowest.date)}. ${remedy}`;
}
