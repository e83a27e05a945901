import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { NoAccountState } from '@/components/ledger/NoAccountState';
import { IconButton } from '@/components/ui/controls/IconButton';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Row } from '@/components/ui/layout/Row';
import { TabScreen } from '@/components/ui/layout/TabScreen';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { useForecast } from '@/hooks/forecast/useForecast';
import { ALL_ACCOUNTS_ID, scopeForecast, type Forecast } from '@/lib/domain/forecast/forecast';
import { FORECAST_MONTH_COUNT } from '@/lib/domain/forecast/projection';
import { AccountChips } from './AccountChips';
import { AffordabilitySheet } from './affordability/AffordabilitySheet';
import { ForecastSummary } from './ForecastSummary';
import { NoRulesNotice } from './NoRulesNotice';
import { ShortfallList } from './ShortfallList';
import { UpcomingList } from './UpcomingList';

type Props = { accountId: string | undefined };

type ContentProps = Props & { forecast: Forecast; onTryPurchase: () => void };

function ForecastContent({ forecast, accountId, onTryPurchase }: ContentProps) {
  const [monthCount, setMonthCount] = useState(FORECAST_MONTH_COUNT);
  const scoped = useMemo(() => scopeForecast(forecast, accountId), [forecast, accountId]);
  const { accounts } = forecast;
  const selectedId = scoped.account?.id ?? ALL_ACCOUNTS_ID;
  const canSetMinimum = scoped.account?.minThreshold === null && scoped.account.type !== 'credit';
  return (
    <>
      <AccountChips
        accounts={accounts}
        selectedId={selectedId}
        hasAllChip
        onSelect={(nextId) => router.setParams({ accountId: nextId })}
      />
      {!forecast.hasRules && <NoRulesNotice />}
      <ForecastSummary
        forecast={scoped}
        accounts={accounts}
        monthCount={monthCount}
        onChangeMonthCount={setMonthCount}
      />
      <ShortfallList shortfalls={scoped.shortfalls} accounts={accounts} />
      <RowGroup>
        <Row
          icon="calculator-outline"
          title="Can I afford this?"
          subtitle="Try out a purchase first"
          hasChevron
          onPress={onTryPurchase}
        />
        {canSetMinimum && (
          <Row
            icon="notifications-outline"
            title="Set a minimum balance"
            subtitle="Get a warning before you run low"
            hasChevron
            onPress={() =>
              router.navigate({ pathname: '/account', params: { accountId: selectedId } })
            }
          />
        )}
      </RowGroup>
      <UpcomingList key={selectedId} forecast={scoped} accounts={accounts} />
    </>
  );
}

export function ForecastScreen({ accountId }: Props) {
  const query = useForecast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const hasAccounts = query.data !== undefined && query.data.accounts.length > 0;
  return (
    <TabScreen
      title="Forecast"
      isAddButtonHidden
      actions={
        hasAccounts && (
          <IconButton icon="calculator-outline" label="Try a purchase" onPress={openSheet} />
        )
      }
    >
      <QueryBoundary query={query}>
        {(forecast) => (
          <ContentScrollView>
            {hasAccounts ? (
              <ForecastContent
                forecast={forecast}
                accountId={accountId}
                onTryPurchase={openSheet}
              />
            ) : (
              <NoAccountState
                icon="trending-up-outline"
                title="See what’s ahead"
                message="Add an account to project its balance over the next 12 months."
              />
            )}
          </ContentScrollView>
        )}
      </QueryBoundary>
      {isSheetOpen && hasAccounts && (
        <AffordabilitySheet
          forecast={query.data}
          initialAccountId={accountId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </TabScreen>
  );
}
