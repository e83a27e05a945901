import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipGroup } from '@/components/ui/controls/ChipRow';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Icon } from '@/components/ui/text/Icon';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useAcceptSuggestion, useDismissSuggestion } from '@/hooks/recurring/useSuggestionActions';
import { formatCount } from '@/lib/domain/formatCount';
import type { RecurringOverview } from '@/lib/domain/recurring/overview';
import type { RuleSuggestion } from '@/lib/domain/recurring/suggestions';
import { getRuleDisplay } from './ruleDisplay';
import { RuleRow } from './RuleRow';

type Props = { suggestions: readonly RuleSuggestion[]; overview: RecurringOverview };

/** Starts expanded only when there are no rules, and stays expanded while the user adds some. */
export function SuggestionList({ suggestions, overview }: Props) {
  const { formatDate } = useFormatters();
  const acceptSuggestion = useAcceptSuggestion();
  const dismissSuggestion = useDismissSuggestion();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? overview.rules.length === 0;

  function addRule(suggestion: RuleSuggestion) {
    setIsExpandedByUser(true);
    acceptSuggestion(suggestion);
  }

  function renderSuggestion(suggestion: RuleSuggestion) {
    const { template, nextDate, transactionIds } = suggestion;
    const { title } = getRuleDisplay(template, overview);
    return (
      <View key={transactionIds[0]}>
        <RuleRow rule={template} overview={overview} caption={`Next ${formatDate(nextDate)}`} />
        <View style={styles.actions}>
          <ChipGroup>
            <Chip
              label="Add"
              accessibilityLabel={`Add ${title}`}
              icon="checkmark"
              isEmphasized
              onPress={() => addRule(suggestion)}
            />
            <Chip
              label="Dismiss"
              accessibilityLabel={`Dismiss ${title}`}
              onPress={() => dismissSuggestion(suggestion)}
            />
          </ChipGroup>
        </View>
      </View>
    );
  }

  if (suggestions.length === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="sparkles-outline"
        iconTone="positive"
        title={formatCount(suggestions.length, 'suggestion')}
        subtitle="Found in your transactions"
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
      />
      {isExpanded && suggestions.map(renderSuggestion)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: {
    marginTop: -SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingLeft: SIZES.rowPaddingHorizontal + SIZES.iconTile + SPACING.md,
  },
});
