import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openActivity } from '@/hooks/ledger/ledgerNavigation';
import { useTransactionTotals } from '@/hooks/transactionList/useTransactionTotals';
import { getMonthEnd, shiftMonth, type IsoMonth } from '@/lib/domain/dates/months';
import { formatCount } from '@/lib/domain/formatCount';
import { negateAmount } from '@/lib/domain/money/money';

type Props = { month: IsoMonth };

/** The Uncategorized row covers only `month`, so no other figure shows this spending. */
export function EarlierUncategorizedNotice({ month }: Props) {
  const { formatMoney } = useFormatters();
  const filter = { categoryChoice: 'uncategorized', endDate: getMonthEnd(shiftMonth(month, -1)) };
  const { data: totals } = useTransactionTotals(filter);
  if (!totals || totals.total >= 0) return null;
  return (
    <Notice
      icon="help-circle-outline"
      title="Earlier spending has no category"
      message={`Your budget still counts ${formatMoney(negateAmount(totals.total))} that you’ve already spent.`}
      actions={
        <Chip
          label={`Categorize ${formatCount(totals.transactionCount, 'transaction')}`}
          onPress={() => openActivity('Uncategorized', filter)}
        />
      }
    />
  );
}
