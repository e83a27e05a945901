import { router } from 'expo-router';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Section } from '@/components/ui/layout/SectionHeading';
import { useRuleSuggestions } from '@/hooks/recurring/useRecurringQueries';
import { useTransactionTotals } from '@/hooks/transactionList/useTransactionTotals';
import { formatCount } from '@/lib/domain/formatCount';

type Props = { accountId: string };

/** Links to the work that the budget and the forecast need after an import into `accountId`. */
export function NextSteps({ accountId }: Props) {
  const filter = { accountId, categoryChoice: 'uncategorized' };
  const uncategorizedCount = useTransactionTotals(filter).data?.transactionCount ?? 0;
  const { data: suggestions = [] } = useRuleSuggestions();
  const hasSuggestion = suggestions.some((suggestion) => suggestion.accountId === accountId);
  if (uncategorizedCount === 0 && !hasSuggestion) return null;
  return (
    <Section title="Next">
      <RowGroup>
        {uncategorizedCount > 0 && (
          <Row
            icon="help-outline"
            iconTone="warning"
            title={`Categorize ${formatCount(uncategorizedCount, 'transaction')}`}
            subtitle="Each payee is remembered"
            hasChevron
            onPress={() => router.dismissTo({ pathname: '/transactions', params: filter })}
          />
        )}
        {hasSuggestion && (
          <Row
            icon="sparkles-outline"
            iconTone="positive"
            title={`Review ${formatCount(suggestions.length, 'suggestion')}`}
            subtitle="Bills and pay for your forecast"
            hasChevron
            onPress={() => router.dismissTo('/recurring')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
