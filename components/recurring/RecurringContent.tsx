import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { ADD_BUTTON_CLEARANCE } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openRuleEditor } from '@/hooks/ledger/ledgerNavigation';
import { getMonth } from '@/lib/domain/dates/months';
import type { RecurringOverview } from '@/lib/domain/recurring/overview';
import type { RuleSuggestion } from '@/lib/domain/recurring/suggestions';
import { MonthEntryList } from './MonthEntryList';
import { MonthSummaryCard } from './MonthSummaryCard';
import { RecurringCalendar } from './RecurringCalendar';
import { RuleList } from './RuleList';
import { SuggestionList } from './SuggestionList';

type Props = { overview: RecurringOverview; suggestions: readonly RuleSuggestion[] };

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
] as const;

export function RecurringContent({ overview, suggestions }: Props) {
  const { today } = useAppEnvironment();
  const { formatMonth } = useFormatters();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewName, setViewName] = useState<'list' | 'calendar'>('list');
  const { month, entries, rules } = overview;
  const hasRules = rules.length > 0;
  const isRuleListVisible = viewName === 'list' && month === getMonth(today);

  function renderView() {
    if (isRuleListVisible) return <RuleList overview={overview} />;
    if (viewName === 'calendar') {
      const scrollToDay = () => scrollViewRef.current?.scrollToEnd();
      return <RecurringCalendar key={month} overview={overview} onDayLayout={scrollToDay} />;
    }
    const title = `All of ${formatMonth(month, 'long')}`;
    return <MonthEntryList title={title} entries={entries} overview={overview} />;
  }

  return (
    <ContentScrollView ref={scrollViewRef} bottomPadding={ADD_BUTTON_CLEARANCE}>
      {hasRules && <MonthSummaryCard entries={entries} />}
      {hasRules && (
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={viewName}
          onChange={setViewName}
        />
      )}
      {(isRuleListVisible || !hasRules) && (
        <SuggestionList suggestions={suggestions} overview={overview} />
      )}
      {hasRules ? (
        renderView()
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="Add bills and income"
          message="Tallyfern enters each one on its date and builds your forecast from them."
        >
          <Button label="Add recurring" icon="add" onPress={openRuleEditor} />
          {suggestions.length === 0 && (
            <Button
              label="Find them in a statement"
              variant="plain"
              onPress={() => router.navigate('/import')}
            />
          )}
        </EmptyState>
      )}
    </ContentScrollView>
  );
}
