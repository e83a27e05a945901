import { preventWrapping } from '@/components/ui/text/preventWrapping';
import type { Formatters } from '@/lib/domain/appEnvironment';
import type { AccountForecast } from '@/lib/domain/forecast/forecast';
import type { Shortfall } from '@/lib/domain/forecast/shortfalls';
import type { Account } from '@/lib/domain/ledger/account';
import type { DatedBalance } from '@/lib/domain/ledger/datedBalance';
import { getItemTitle } from './itemDisplay';

/** Returns "$140.00 on Apr 1". */
export function describeBalance(
  { balance, date }: DatedBalance,
  { formatDate, formatMoney }: Formatters,
): string {
  return `${preventWrapping(formatMoney(balance))} on ${preventWrapping(formatDate(date))}`;
}

export function describeCause(
  { account, date, balance, cause }: Shortfall,
  accounts: readonly AccountForecast[],
  formatters: Formatters,
): string {
  if (!cause)
    return `${account.name} is down to ${preventWrapping(formatters.formatMoney(balance))}`;
  const causeTitle = getItemTitle(cause, accounts);
  return `${causeTitle} takes ${account.name} to ${describeBalance({ balance, date }, formatters)}`;
}

export function describeRemedy(
  { account, date, cause, lowest, deficit, deadline }: Shortfall,
  source: Account | undefined,
  formatters: Formatters,
): string {
  const amountText = formatters.formatMoney(deficit);
  const deadlineText =
    deadline === date ? 'today' : `by ${preventWrapping(formatters.formatDate(deadline))}`;
  const levelText = account.minThreshold === null ? 'zero' : 'your minimum';
  const goalText = `${cause ? 'to stay at' : 'to get back to'} ${levelText}`;
  const remedy = source
    ? `Move ${amountText} from ${source.name} ${deadlineText} ${goalText}.`
    : `Add ${amountText} ${deadlineText} ${goalText}. No other account here can cover it.`;
  if (lowest.date === date) return remedy;
  return `It falls to ${describeBalance(lowest, formatters)}. ${remedy}`;
}
