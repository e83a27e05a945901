import { router } from 'expo-router';
import { Button } from '@/components/ui/controls/Button';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { useBankProfiles } from '@/hooks/banks/useBankProfiles';
import { useImportFlow, type ImportRequest } from '@/hooks/import/useImportFlow';
import { useAccounts } from '@/hooks/ledger/useLedgerLists';
import { closeScreen } from '@/hooks/ui/navigation';
import type { BankProfile } from '@/lib/domain/banks/bankProfile';
import type { Account } from '@/lib/domain/ledger/account';
import { FileStep } from './FileStep';
import { MappingStep } from './mapping/MappingStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './review/ReviewStep';

type Props = { request: ImportRequest };

type StepsProps = Props & { accounts: readonly Account[]; profiles: readonly BankProfile[] };

function ImportSteps({ request, accounts, profiles }: StepsProps) {
  const flow = useImportFlow(request);
  const { step } = flow;
  switch (step.name) {
    case 'file':
      return <FileStep flow={flow} profiles={profiles} error={step.error} />;
    case 'mapping':
      return <MappingStep flow={flow} step={step} accounts={accounts} profiles={profiles} />;
    case 'review':
      return <ReviewStep flow={flow} step={step} accounts={accounts} />;
    case 'result':
      return <ResultStep result={step.result} />;
  }
}

function NoAccountState() {
  return (
    <EmptyState
      icon="wallet-outline"
      title="Add an account first"
      message="A statement’s transactions go into one of your accounts."
    >
      <Button label="Add an account" onPress={() => router.navigate('/account')} />
    </EmptyState>
  );
}

export function ImportScreen({ request }: Props) {
  const accountsQuery = useAccounts();
  const profilesQuery = useBankProfiles();
  const accounts = accountsQuery.data;
  const profiles = profilesQuery.data;
  if (profiles && accounts?.some(({ archived }) => !archived)) {
    return <ImportSteps request={request} accounts={accounts} profiles={profiles} />;
  }
  return (
    <StackScreen title="Import" onBack={closeScreen}>
      <QueryBoundary<unknown> query={accounts ? profilesQuery : accountsQuery}>
        {() => <NoAccountState />}
      </QueryBoundary>
    </StackScreen>
  );
}
