import { ACCOUNT_TYPE_DISPLAY } from '@/components/ledger/accountDisplay';
import { RowGroup } from '@/components/ui/layout/Card';
import { Notice } from '@/components/ui/layout/Notice';
import { Row } from '@/components/ui/layout/Row';
import { Section } from '@/components/ui/layout/SectionHeading';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { useCurrencyFormatters } from '@/hooks/app/useCurrencyFormatters';
import { FormattersContext } from '@/hooks/app/useFormatters';
import type { BackupSummary } from '@/lib/domain/backup/backupContents';
import { formatInteger } from '@/lib/domain/formatCount';
import { sumField } from '@/lib/domain/money/money';

type Props = { summary: BackupSummary };

/** Shows amounts in the backup's currency, which can differ from the current ledger's. */
export function BackupContents({ summary }: Props) {
  const formatters = useCurrencyFormatters(summary.currency);
  const { formatDate } = formatters;
  const { firstDate, lastDate } = summary;
  const activeAccounts = summary.accounts.filter(({ archived }) => !archived);
  const spanText =
    firstDate && lastDate
      ? `Its transactions run from ${formatDate(firstDate)} to ${formatDate(lastDate)}.`
      : 'It has no transactions.';
  return (
    <FormattersContext value={formatters}>
      <Notice
        tone="positive"
        icon="checkmark-circle-outline"
        title={`Backup from ${formatDate(summary.createdDate, 'full')}`}
        message={`The file is complete. ${spanText}`}
      />
      <SummaryCard
        label="Net balance"
        amount={sumField(activeAccounts, 'balance')}
        statistics={[
          { label: 'Transactions', value: formatInteger(summary.transactionCount) },
          { label: 'Categories', value: formatInteger(summary.categoryCount) },
          { label: 'Recurring', value: formatInteger(summary.ruleCount) },
        ]}
      />
      {summary.accounts.length > 0 && (
        <Section title="Accounts">
          <RowGroup>
            {summary.accounts.map(({ id, name, type, archived, balance }) => (
              <Row
                key={id}
                icon={ACCOUNT_TYPE_DISPLAY[type].icon}
                title={name}
                subtitle={archived ? 'Archived' : undefined}
                trailing={<MoneyText amount={balance} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormattersContext>
  );
}
