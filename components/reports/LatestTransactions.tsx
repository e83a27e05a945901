import { Chip } from '@/components/ui/controls/Chip';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Section } from '@/components/ui/layout/SectionHeading';
import { DateTile } from '@/components/ui/layout/Tiles';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openActivity, openTransactionEditor } from '@/hooks/ledger/ledgerNavigation';
import { getMonthRange } from '@/lib/domain/dates/months';
import type { CategoryReport } from '@/lib/domain/reports/categoryReport';

type Props = { report: CategoryReport };

export function LatestTransactions({ report: { category, month, latestTransactions } }: Props) {
  const { formatMonth } = useFormatters();
  const hasTransactions = latestTransactions.length > 0;

  function openAllTransactions() {
    openActivity(category.name, { ...getMonthRange(month), categoryChoice: category.id });
  }

  return (
    <Section
      title="Transactions"
      actions={
        hasTransactions && (
          <Chip label="See all" trailingIcon="chevron-forward" onPress={openAllTransactions} />
        )
      }
    >
      <RowGroup>
        {latestTransactions.map(({ id, date, payee, kind, accountName, matchedAmount }) => (
          <Row
            key={id}
            leading={<DateTile date={date} />}
            title={payee || 'No payee'}
            subtitle={kind === 'split' ? `Split · ${accountName}` : accountName}
            trailing={<MoneyText amount={matchedAmount} isSigned />}
            onPress={() => openTransactionEditor(id)}
          />
        ))}
        {!hasTransactions && (
          <Row
            icon="receipt-outline"
            title={`None in ${formatMonth(month, 'long')}`}
            subtitle="Transactions in this category appear here."
          />
        )}
      </RowGroup>
    </Section>
  );
}
