import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipRow } from '@/components/ui/controls/ChipRow';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { AccountSummary } from '@/lib/domain/accounts/accountSummary';
import { HISTORY_DAY_COUNT } from '@/lib/domain/accounts/balanceHistory';
import { isOverdrawn } from '@/lib/domain/ledger/account';
import { BalanceCard } from './BalanceCard';
import { NextItemsSection } from './NextItemsSection';

type Props = { summary: AccountSummary };

export function AccountSummaryHeader({ summary: { account, history, nextItems } }: Props) {
  const { formatSignedMoney } = useFormatters();

  function openRoute(pathname: '/reconcile' | '/forecast') {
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
        warning={account.warning}
        statistics={[
          { label: `In, ${HISTORY_DAY_COUNT} days`, value: formatSignedMoney(history.inflow) },
          { label: `Out, ${HISTORY_DAY_COUNT} days`, value: formatSignedMoney(history.outflow) },
        ]}
      />
      <ChipRow>
        <Chip
          label="Check against my bank"
          icon="checkmark-done-outline"
          onPress={() => openRoute('/reconcile')}
        />
        {!account.archived && (
          <Chip
            label="Forecast"
            icon="trending-up-outline"
            onPress={() => openRoute('/forecast')}
          />
        )}
      </ChipRow>
      {nextItems.length > 0 && <NextItemsSection items={nextItems} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
