import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { RowGroup } from '@/components/ui/layout/Card';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { useAccountBalance } from '@/hooks/quickEntry/useEntryQueries';
import type { Transaction } from '@/lib/domain/ledger/transaction';
import { getBalanceAfterEdit } from '@/lib/domain/transactions/balanceEffect';

type Props = { entry: EntryForm; storedTransaction: Transaction };

export function OpeningBalanceChoice({ entry, storedTransaction }: Props) {
  const { formatMoney } = useFormatters();
  const { account, date, amount } = entry.resolved;
  const { isIncludedInOpeningBalance } = entry.values;
  const { data: balance } = useAccountBalance(account.id);
  const edited = { accountId: account.id, date, amount, isIncludedInOpeningBalance };
  const balanceText =
    balance === undefined
      ? '…'
      : formatMoney(getBalanceAfterEdit(balance, storedTransaction, edited, entry.context.today));
  return (
    <RowGroup>
      <SwitchRow
        title="Already in the opening balance"
        subtitle={`${account.name} will be ${balanceText}`}
        value={isIncludedInOpeningBalance}
        onChange={(value) => entry.setField('isIncludedInOpeningBalance', value)}
      />
    </RowGroup>
  );
}
