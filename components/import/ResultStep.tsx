import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Section, SectionHeading } from '@/components/ui/layout/SectionHeading';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { closeScreen } from '@/hooks/ui/navigation';
import { formatInteger } from '@/lib/domain/formatCount';
import type { ImportResult } from '@/lib/domain/import/importResult';
import { describeRowCounts } from './describeRowCounts';
import { NextSteps } from './NextSteps';
import { SkippedRowList } from './SkippedRowList';
import { VerificationLine } from './VerificationLine';

type Props = { result: ImportResult };

const SKIP_GROUPS = [
  { key: 'matched', icon: 'link-outline', title: 'Matched with your own entries' },
  { key: 'duplicate', icon: 'copy-outline', title: 'Already imported' },
  { key: 'deleted', icon: 'trash-outline', title: 'Deleted earlier' },
  { key: 'unselected', icon: 'ellipse-outline', title: 'Left out by you' },
] as const;

function ResultSummary({ result }: Props) {
  const { rowsImported, rowCounts, skippedRows, accountName, verification } = result;
  const skipGroups = SKIP_GROUPS.filter(({ key }) => rowCounts[key] > 0);
  return (
    <View style={styles.summary}>
      <EmptyState
        icon="checkmark"
        title={describeRowCounts(result)}
        message={
          rowsImported + rowCounts.matched > 0
            ? 'You can undo this in Import history.'
            : 'No transactions were added.'
        }
      />
      <SummaryCard label={`${accountName} balance`} amount={result.balance}>
        {verification && <VerificationLine verification={verification} />}
      </SummaryCard>
      <NextSteps accountId={result.accountId} />
      {skipGroups.length > 0 && (
        <Section title="Skipped">
          <RowGroup>
            {skipGroups.map(({ key, icon, title }) => (
              <Row
                key={key}
                icon={icon}
                title={title}
                trailing={<Text variant="row">{formatInteger(rowCounts[key])}</Text>}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {skippedRows.length > 0 && (
        <SectionHeading title={`Couldn’t be imported · ${formatInteger(skippedRows.length)}`} />
      )}
    </View>
  );
}

export function ResultStep({ result }: Props) {
  function showTransactions() {
    router.dismissTo({ pathname: '/transactions', params: { accountId: result.accountId } });
  }

  return (
    <StackScreen
      hasGradient
      actions={<IconButton icon="close" label="Done" onPress={closeScreen} />}
      footer={<Button label="See transactions" onPress={showTransactions} />}
    >
      <SkippedRowList rows={result.skippedRows} header={<ResultSummary result={result} />} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
