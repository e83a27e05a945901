import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { describeWarning } from '@/components/alerts/LowBalanceBadge';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipGroup } from '@/components/ui/controls/ChipRow';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { isOverdrawn } from '@/lib/domain/accounts/accountDetails';
import type { AccountSummary } from '@/lib/domain/accounts/accountSummary';
import { HISTORY_DAY_COUNT } from '@/lib/domain/accounts/balanceHistory';
import { BalanceCard } from './BalanceCard';
import { NextItemsSection } from './NextItemsSection';

type Props = { summary: AccountSummary };

export function AccountSummaryHeader({ summary: { account, history, nextItems } }: Props) {
  const formatters = useFormatters();
  const { formatSignedMoney } = formatters;

  function openRoute(pathname: '/account' | '/reconcile' | '/forecast') {
    router.navigate({ pathname, params: { accountId: account.id } });
  }

  return (
    <View style={styles.header}>
      <BalanceCard
        label={account.archived ? 'Archived balance' : 'Balance'}
        balance={account.balance}
        isOverdrawn={isOverdrawn(account)}
        monthEndBalance={account.monthEndBalance}
        history={history}
        statistics={[
          { label: `In, ${HISTORY_DAY_COUNT} days`, value: formatSignedMoney(history.inflow) },
          { label: `Out, ${HISTORY_DAY_COUNT} days`, value: formatSignedMoney(history.outflow) },
        ]}
      />
      <ChipGroup>
        <Chip
          label="Check against my bank"
          icon="git-compare-outline"
          onPress={() => openRoute('/reconcile')}
        />
        <Chip
          label="Edit"
          accessibilityLabel="Edit account"
          icon="create-outline"
          onPress={() => openRoute('/account')}
        />
        {account.warning && (
          <Chip
            label={describeWarning(account.warning, formatters)}
            icon="warning"
            trailingIcon="chevron-forward"
            tone={account.warning.kind === 'current' ? 'negative' : 'warning'}
            onPress={() => openRoute('/forecast')}
          />
        )}
      </ChipGroup>
      {nextItems.length > 0 && <NextItemsSection items={nextItems} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
