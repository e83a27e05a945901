import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Section } from '@/components/ui/layout/SectionHeading';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openActivity } from '@/hooks/ledger/ledgerNavigation';
import { formatCount } from '@/lib/domain/formatCount';
import type { CategoryReport, PayeeSpending } from '@/lib/domain/reports/categoryReport';
import { getHistoryRange, HISTORY_MONTH_COUNT } from '@/lib/domain/reports/reportMonths';

type Props = { report: CategoryReport };

export function TopPayees({ report: { category, month, topPayees } }: Props) {
  const { formatMoney } = useFormatters();

  function renderPayee({ payeeKey, payee, spent, transactionCount }: PayeeSpending) {
    const title = payee || 'No payee';
    const countText = formatCount(transactionCount, 'transaction');
    return (
      <Row
        key={payeeKey}
        aria-label={`${title}, ${countText}, ${formatMoney(spent)} spent`}
        title={title}
        subtitle={countText}
        trailing={<MoneyText amount={spent} />}
        hasChevron
        onPress={() =>
          openActivity(title, { ...getHistoryRange(month), categoryChoice: category.id, payeeKey })
        }
      />
    );
  }

  if (topPayees.length === 0) return null;
  return (
    <Section title="Top payees" detail={`${HISTORY_MONTH_COUNT} months`}>
      <RowGroup>{topPayees.map(renderPayee)}</RowGroup>
    </Section>
  );
}
