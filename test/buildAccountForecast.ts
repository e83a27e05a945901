import type { IsoDate } from '@/lib/domain/dates/dates';
import type { AccountForecast } from '@/lib/domain/forecast/forecast';
import type { ForecastItem } from '@/lib/domain/forecast/forecastItem';
import { projectBalances } from '@/lib/domain/forecast/projection';
import { buildAccount, type AccountWithBalance } from '@/lib/domain/ledger/account';
import type { MinorUnits } from '@/lib/domain/money/money';

export const TODAY: IsoDate = '2027-03-15';

/** Projects an account from TODAY. Its id is its name. */
export function buildAccountForecast(
  { name = 'Checking', balance = 0, ...fields }: Partial<AccountWithBalance>,
  entries: [date: IsoDate, amount: MinorUnits, payee?: string][] = [],
): AccountForecast {
  const account = buildAccount({
    id: name,
    name,
    type: 'checking',
    openingBalance: balance,
    openingDate: TODAY,
    ...fields,
  });
  const items = entries.map<ForecastItem>(([date, amount, payee = ''], index) => ({
    accountId: account.id,
    date,
    amount,
    payee,
    otherSide: null,
    source: { kind: 'transaction', transactionId: String(index) },
  }));
  return {
    account: { ...account, startingBalance: balance, balance },
    projection: projectBalances(balance, items, TODAY),
    everydayAmount: 0,
  };
}
