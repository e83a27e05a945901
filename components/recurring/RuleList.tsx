import { RowGroup } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/SectionHeading';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openRuleEditor } from '@/hooks/ledger/ledgerNavigation';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import { groupRules, type RecurringOverview } from '@/lib/domain/recurring/overview';
import { NextPaymentCard } from './NextPaymentCard';
import { RuleRow } from './RuleRow';

type Props = { overview: RecurringOverview };

/** Lists every rule once, by its next date. */
export function RuleList({ overview }: Props) {
  const { today } = useAppEnvironment();
  const { formatDate, formatRelativeDate } = useFormatters();
  const { nextPayment, thisWeek, later, paused, ended } = groupRules(overview.rules, today);

  function renderSection(
    title: string,
    rules: RecurringRule[],
    getCaption: (rule: RecurringRule) => string,
  ) {
    if (rules.length === 0) return null;
    return (
      <Section title={title}>
        <RowGroup>
          {rules.map((rule) => (
            <RuleRow
              key={rule.id}
              rule={rule}
              overview={overview}
              caption={getCaption(rule)}
              onPress={() => openRuleEditor(rule.id)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <>
      {nextPayment && <NextPaymentCard rule={nextPayment} overview={overview} />}
      {renderSection('This week', thisWeek, ({ nextDate }) => formatRelativeDate(nextDate))}
      {renderSection('Later', later, ({ nextDate }) => formatDate(nextDate))}
      {renderSection('Paused', paused, () => 'Paused')}
      {renderSection('Ended', ended, () => 'Ended')}
    </>
  );
}
