import { useState } from 'react';
import { FREQUENCY_LABELS } from '@/components/ledger/frequencyDisplay';
import { Button } from '@/components/ui/controls/Button';
import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Section } from '@/components/ui/layout/SectionHeading';
import { DateTile } from '@/components/ui/layout/Tiles';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { AccountForecast, ScopedForecast } from '@/lib/domain/forecast/forecast';
import { listUpcomingItems, type UpcomingItem } from '@/lib/domain/forecast/upcomingItems';
import { findAccountName, getLowBalanceColor, getItemTitle, openItem } from './itemDisplay';

type Props = { forecast: ScopedForecast; accounts: readonly AccountForecast[] };

const INITIAL_ROW_COUNT = 12;
const ROW_COUNT_INCREMENT = 30;

function UpcomingRow({ item, forecast, accounts }: Props & { item: UpcomingItem }) {
  const { formatDate, formatMoney, formatSignedMoney } = useFormatters();
  const { accountId, date, amount, balanceAfter, source } = item;
  const title = getItemTitle(item, accounts);
  const balanceColor = getLowBalanceColor(balanceAfter, forecast.minimum);
  const details = [
    source.kind === 'rule' ? FREQUENCY_LABELS[source.frequency] : 'Planned',
    forecast.account ? undefined : findAccountName(accounts, accountId),
    balanceColor && 'Low balance',
  ].filter((detail) => detail !== undefined);
  const accessibilityLabel = [
    title,
    formatDate(date, 'long'),
    formatSignedMoney(amount),
    `balance after ${formatMoney(balanceAfter)}`,
    ...details,
  ].join(', ');
  return (
    <Row
      title={title}
      subtitle={details.join(' · ')}
      aria-label={accessibilityLabel}
      leading={<DateTile date={date} />}
      trailing={
        <>
          <MoneyText amount={amount} isSigned />
          <MoneyText amount={balanceAfter} variant="label" color={balanceColor ?? 'textMuted'} />
        </>
      }
      onPress={() => openItem(item)}
    />
  );
}

export function UpcomingList({ forecast, accounts }: Props) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const items = listUpcomingItems(forecast.projection);
  if (items.length === 0) return null;
  return (
    <>
      <Section title="Coming up" detail="Balance after">
        <RowGroup>
          {items.slice(0, rowCount).map((item, index) => (
            <UpcomingRow key={index} item={item} forecast={forecast} accounts={accounts} />
          ))}
        </RowGroup>
      </Section>
      {items.length > rowCount && (
        <Button
          variant="plain"
          icon="chevron-down"
          label="Show more"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}
