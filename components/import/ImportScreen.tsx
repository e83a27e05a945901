import { NoAccountState } from '@/components/ledger/NoAccountState';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { useImportFlow, type ImportRequest } from '@/hooks/import/useImportFlow';
import { useImportLists, type ImportLists } from '@/hooks/import/useImportLists';
import { closeScreen } from '@/hooks/ui/navigation';
import { FileStep } from './FileStep';
import { MappingStep } from './mapping/MappingStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './review/ReviewStep';

type Props = { request: ImportRequest };

function ImportSteps({ request, accounts, categories, profiles }: Props & ImportLists) {
  const flow = useImportFlow(request);
  const { step } = flow;
  switch (step.name) {
    case 'file':
      return <FileStep flow={flow} profiles={profiles} error={step.error} />;
    case 'mapping':
      return <MappingStep flow={flow} step={step} accounts={accounts} profiles={profiles} />;
    case 'review':
      return <ReviewStep flow={flow} step={step} accounts={accounts} categories={categories} />;
    case 'result':
      return <ResultStep result={step.result} />;
  }
}

export function ImportScreen({ request }: Props) {
  const listsQuery = useImportLists();
  const lists = listsQuery.data;
  if (lists?.accounts.some(({ archived }) => !archived)) {
    return <ImportSteps request={request} {...lists} />;
  }
  return (
    <StackScreen title="Import" onBack={closeScreen}>
      <QueryBoundary query={listsQuery}>
        {() => (
          <NoAccountState message="A statement’s transactions go into one of your accounts." />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
