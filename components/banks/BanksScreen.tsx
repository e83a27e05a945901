import { router } from 'expo-router';
import { Button } from '@/components/ui/controls/Button';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Row } from '@/components/ui/layout/Row';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { Text } from '@/components/ui/text/Text';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useImportLists, type ImportLists } from '@/hooks/import/useImportLists';
import { closeScreen } from '@/hooks/ui/navigation';
import type { BankProfile } from '@/lib/domain/banks/bankProfile';

function BankList({ profiles, accounts }: ImportLists) {
  const { settings } = useAppEnvironment();

  function describeAccount({ accountId }: BankProfile) {
    const account = accounts.find(({ id }) => id === accountId);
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
            onPress={() =>
              router.navigate({ pathname: '/bank', params: { profileId: profile.id } })
            }
          />
        ))}
      </RowGroup>
      <Text variant="label" color="textMuted">
        {settings.premium
          ? 'To add a bank, import one of its statements.'
          : 'Free includes one bank, for any of your accounts. Premium adds as many as you need.'}
      </Text>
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
  const listsQuery = useImportLists();
  return (
    <StackScreen title="Saved banks" onBack={closeScreen}>
      <QueryBoundary query={listsQuery}>
        {(lists) => (lists.profiles.length > 0 ? <BankList {...lists} /> : <NoBanksState />)}
      </QueryBoundary>
    </StackScreen>
  );
}
