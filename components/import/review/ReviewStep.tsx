import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { RowGroup } from '@/components/ui/layout/Card';
import { Notice } from '@/components/ui/layout/Notice';
import { Row } from '@/components/ui/layout/Row';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import type { ImportFlow, ImportStep } from '@/hooks/import/useImportFlow';
import type { SkippedRow } from '@/lib/domain/csv/csvRow';
import { formatCount } from '@/lib/domain/formatCount';
import { summarizeReview } from '@/lib/domain/import/reviewSummary';
import type { RowCounts } from '@/lib/domain/import/reviewTotals';
import type { Account } from '@/lib/domain/ledger/account';
import type { Category } from '@/lib/domain/ledger/category';
import { SkippedRowsSheet } from '../SkippedRowList';
import { StepScreen } from '../StepScreen';
import { OpeningBalanceSection } from './OpeningBalanceSection';
import { ReviewList } from './ReviewList';
import { ReviewSummaryCard } from './ReviewSummaryCard';

type Props = {
  flow: ImportFlow;
  step: Extract<ImportStep, { name: 'review' }>;
  accounts: readonly Account[];
  categories: readonly Category[];
};

function getButtonLabel({ imported, matched }: RowCounts): string {
  if (imported > 0) return `Import ${formatCount(imported, 'transaction')}`;
  return matched > 0
    ? `Confirm ${formatCount(matched, 'match', 'matches')}`
    : 'Finish with nothing new';
}

function SkippedRowsLink({ rows }: { rows: readonly SkippedRow[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const title = `${formatCount(rows.length, 'row')} can’t be imported`;
  return (
    <>
      <RowGroup>
        <Row
          leading={<Icon name="alert-circle-outline" size={24} color="warning" />}
          title={title}
          trailing={
            <Text variant="label" color="textMuted">
              See why
            </Text>
          }
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <SkippedRowsSheet title={title} rows={rows} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function ReviewStep({ flow, step: { draft, review }, accounts, categories }: Props) {
  const summary = useMemo(() => summarizeReview(review), [review]);
  const { skippedRows } = review.statement;
  return (
    <StepScreen
      flow={flow}
      title="Review"
      buttonLabel={getButtonLabel(summary.rowCounts)}
      onPressButton={() => flow.confirmReview(review)}
    >
      <ReviewList
        rows={review.rows}
        categories={categories}
        onEdit={flow.editReview}
        header={
          <View style={styles.header}>
            <ReviewSummaryCard
              review={review}
              summary={summary}
              accounts={accounts}
              onChangeAccount={(accountId) => flow.reviewDraft({ ...draft, accountId })}
            />
            {summary.mayHaveReversedSigns && (
              <Notice
                tone="warning"
                title="Most of these rows are money in"
                message="If they’re purchases, change “Spending” under Formats."
                actions={
                  <Chip
                    label="Check the columns"
                    onPress={() => flow.showStep({ name: 'mapping', draft, review })}
                  />
                }
              />
            )}
            <OpeningBalanceSection review={review} summary={summary} onEdit={flow.editReview} />
            {skippedRows.length > 0 && <SkippedRowsLink rows={skippedRows} />}
          </View>
        }
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
