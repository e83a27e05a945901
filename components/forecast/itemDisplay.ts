import type { Tone } from '@/constants/colors';
import { openRuleEditor, openTransactionEditor } from '@/hooks/ledger/ledgerNavigation';
import type { AccountForecast } from '@/lib/domain/forecast/forecast';
import type { ForecastItem } from '@/lib/domain/forecast/forecastItem';
import type { MinorUnits } from '@/lib/domain/money/money';

export function findAccountName(
  accounts: readonly AccountForecast[],
  accountId: string | undefined,
): string | undefined {
  return accounts.find(({ account }) => account.id === accountId)?.account.name;
}

export function getItemTitle(
  { payee, amount, otherSide, source }: ForecastItem,
  accounts: readonly AccountForecast[],
): string {
  if (source.kind === 'simulation') return 'This purchase';
  if (payee !== '') return payee;
  if (!otherSide) return amount < 0 ? 'Payment' : 'Deposit';
  const otherName = findAccountName(accounts, otherSide.accountId) ?? 'another account';
  return `Transfer ${amount < 0 ? 'to' : 'from'} ${otherName}`;
}

/** Opens the editor of the rule or transaction behind `item`. */
export function openItem({ source }: ForecastItem): void {
  if (source.kind === 'rule') openRuleEditor(source.ruleId);
  if (source.kind === 'transaction') openTransactionEditor(source.transactionId);
}

export function getLowBalanceColor(
  balance: MinorUnits,
  minimum: MinorUnits | null,
): Tone | undefined {
  return minimum !== null && balance < minimum ? 'negative' : undefined;
}
