import { router } from 'expo-router';
import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipGroup } from '@/components/ui/controls/ChipRow';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { TabScreen } from '@/components/ui/layout/TabScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { ADD_BUTTON_CLEARANCE } from '@/constants/layout';
import { useAccountsOverview } from '@/hooks/accounts/useAccountQueries';
import { useSetAmountsHidden } from '@/hooks/accounts/useDisplayPreferences';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { AccountsOverview } from '@/lib/domain/accounts/accountsOverview';
import { AccountSections } from './AccountSections';
import { BackupReminder } from './BackupReminder';
import { BalanceCard } from './BalanceCard';

function AmountVisibilityButton() {
  const { areAmountsHidden } = useAppEnvironment().settings;
  const { mutate: setAmountsHidden } = useSetAmountsHidden();
  return (
    <IconButton
      icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
      label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
      onPress={() => setAmountsHidden(!areAmountsHidden)}
    />
  );
}

function EmptyAccounts() {
  return (
    <EmptyState
      icon="wallet-outline"
      title="Start with an account"
      message="Add checking, savings, a credit card or cash, with today’s balance."
    >
      <Button label="Add your first account" onPress={() => router.navigate('/account')} />
    </EmptyState>
  );
}

function NetBalanceCard({ overview }: { overview: AccountsOverview }) {
  const { formatMoney } = useFormatters();
  const { cash, credit, netBalance, monthEndBalance, history } = overview;
  return (
    <BalanceCard
      label="Net balance"
      balance={netBalance}
      isOverdrawn={netBalance < 0}
      monthEndBalance={monthEndBalance}
      history={history}
      statistics={[
        { label: 'Cash', value: formatMoney(cash.balance) },
        {
          label: credit.balance > 0 ? 'Overpaid' : 'Owed',
          value: formatMoney(Math.abs(credit.balance)),
        },
      ]}
    />
  );
}

function Overview({ overview }: { overview: AccountsOverview }) {
  const { cash, credit, archived } = overview;
  if (cash.accounts.length + credit.accounts.length === 0)
    return archived.accounts.length === 0 ? (
      <EmptyAccounts />
    ) : (
      <AccountSections overview={overview} />
    );
  return (
    <>
      <NetBalanceCard overview={overview} />
      <BackupReminder />
      <AccountSections overview={overview} />
      <ChipGroup>
        <Chip
          label="Import a statement"
          icon="download-outline"
          onPress={() => router.navigate('/import')}
        />
      </ChipGroup>
    </>
  );
}

export function AccountsScreen() {
  const overviewQuery = useAccountsOverview();
  return (
    <TabScreen
      title="Accounts"
      actions={
        <>
          <AmountVisibilityButton />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    >
      <ContentScrollView bottomPadding={ADD_BUTTON_CLEARANCE}>
        <QueryBoundary query={overviewQuery}>
          {(overview) => <Overview overview={overview} />}
        </QueryBoundary>
      </ContentScrollView>
    </TabScreen>
  );
}
