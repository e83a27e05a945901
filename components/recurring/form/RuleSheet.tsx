import { NoAccountState } from '@/components/ledger/NoAccountState';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { ErrorState } from '@/components/ui/states/ErrorState';
import { useRuleEditorData } from '@/hooks/recurring/useRecurringQueries';
import { closeScreen } from '@/hooks/ui/navigation';
import type { RuleEditorData, RuleSource } from '@/lib/domain/recurring/ruleDraft';
import { RuleEditor } from './RuleEditor';

type Props = { source: RuleSource };

function hasUsableAccount({ draft, accounts }: RuleEditorData): boolean {
  return draft.template !== null || accounts.some(({ archived }) => !archived);
}

/** Renders nothing while loading, so that the sheet opens once. */
export function RuleSheet({ source }: Props) {
  const { data: editorData, isPending, refetch } = useRuleEditorData(source);
  if (isPending) return null;
  if (editorData && hasUsableAccount(editorData))
    return <RuleEditor source={source} editorData={editorData} />;
  return (
    <Sheet title="Recurring">
      {editorData === undefined && <ErrorState onRetry={refetch} />}
      {editorData === null && (
        <EmptyState
          icon="calendar-outline"
          title="This item is gone"
          message="It may have been deleted."
        >
          <Button label="Go back" variant="secondary" onPress={closeScreen} />
        </EmptyState>
      )}
      {editorData && (
        <NoAccountState message="Every bill and paycheck belongs to one of your accounts." />
      )}
    </Sheet>
  );
}
