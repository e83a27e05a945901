import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Section } from '@/components/ui/layout/SectionHeading';
import { openRuleEditor, openTransactionEditor } from '@/hooks/ledger/ledgerNavigation';
import type { MonthEntry, RecurringOverview } from '@/lib/domain/recurring/overview';
import { RuleRow } from './RuleRow';

type Props = {
  title: string;
  actions?: ReactNode;
  entries: readonly MonthEntry[];
  overview: RecurringOverview;
};

const PAID_LABELS = { standard: 'Paid', income: 'Received', transfer: 'Moved' };

function openEntry({ rule, transactionId }: MonthEntry) {
  if (transactionId === null) openRuleEditor(rule.id);
  else openTransactionEditor(transactionId);
}

export function MonthEntryList({ title, actions, entries, overview }: Props) {
  function renderEntry(entry: MonthEntry) {
    const { rule, date, amount, transactionId, isPaid } = entry;
    return (
      <RuleRow
        key={transactionId ?? `${rule.id}:${date}`}
        rule={rule}
        overview={overview}
        date={date}
        amount={amount}
        caption={isPaid ? PAID_LABELS[rule.kind] : 'Upcoming'}
        onPress={() => openEntry(entry)}
      />
    );
  }

  return (
    <Section title={title} actions={actions}>
      <RowGroup>
        {entries.map(renderEntry)}
        {entries.length === 0 && (
          <Row
            icon="calendar-clear-outline"
            title="Nothing due"
            subtitle="No recurring bills, income or transfers."
          />
        )}
      </RowGroup>
    </Section>
  );
}
