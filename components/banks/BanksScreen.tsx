import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Row } from '@/components/ui/layout/Row';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { Text } from '@/components/ui/text/Text';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useBankProfiles } from '@/hooks/banks/useBankProfiles';
import { useAccounts } from '@/hooks/ledger/useLedgerLists';
import { closeScreen } from '@/hooks/ui/navigation';
import type { BankProfile } from '@/lib/domain/banks/bankProfile';
import { BankSheet } from './BankSheet';

function BankList({ profiles }: { profiles: readonly BankProfile[] }) {
  const { settings } = useAppEnvironment();
  const { data: accounts } = useAccounts();
  const [editedProfile, setEditedProfile] = useState<BankProfile>();

  function describeAccount({ accountId }: BankProfile) {
    const account = accounts?.find(({ id }) => id === accountId);
    return account ? `Imports into ${account.name}` : 'Works with any account';
  }

  return (
    <ContentScrollView>
      <RowGroup>
        {profiles.map((profile) => (
          <Row
            key={profile.id}
            icon="business-outline"
            title={profile.name}
            subtitle={describeAccount(profile)}
            hasChevron
            onPress={() => setEditedProfile(profile)}
          />
        ))}
      </RowGroup>
      <Text variant="label" color="textMuted">
        {settings.premium
          ? 'To add a bank, import one of its statements.'
          : 'Free includes one bank, for any of your accounts. Premium adds as many as you need.'}
      </Text>
      {editedProfile && accounts && (
        <BankSheet
          profile={editedProfile}
          accounts={accounts}
          onClose={() => setEditedProfile(undefined)}
        />
      )}
    </ContentScrollView>
  );
}

function NoBanksState() {
  return (
    <EmptyState
      icon="business-outline"
      title="No banks yet"
      message="Your first import saves how to read your bank’s files."
    >
      <Button label="Import a statement" onPress={() => router.dismissTo('/import')} />
    </EmptyState>
  );
}

export function BanksScreen() {
  const profilesQuery = useBankProfiles();
  return (
    <StackScreen title="Saved banks" onBack={closeScreen}>
      <QueryBoundary query={profilesQuery} hasForm>
        {(profiles) => (profiles.length > 0 ? <BankList profiles={profiles} /> : <NoBanksState />)}
      </QueryBoundary>
    </StackScreen>
  );
}
