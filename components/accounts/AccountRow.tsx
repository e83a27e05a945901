import { router } from 'expo-router';
import { describeWarning, LowBalanceBadge } from '@/components/alerts/LowBalanceBadge';
import { ACCOUNT_TYPE_DISPLAY } from '@/components/ledger/accountDisplay';
import { Row } from '@/components/ui/layout/Row';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { getMonth, getMonthEnd } from '@/lib/domain/dates/months';
import type { ProjectedAccount } from '@/lib/domain/forecast/projectedAccount';
import { isOverdrawn } from '@/lib/domain/ledger/account';

type Props = { account: ProjectedAccount };

export function AccountRow({ account }: Props) {
  const { today } = useAppEnvironment();
  const formatters = useFormatters();
  const { formatMoney, formatDate } = formatters;
  const { id: accountId, name, type, balance, monthEndBalance, warning } = account;
  const { label: typeLabel, icon } = ACCOUNT_TYPE_DISPLAY[type];
  const monthEndText = formatDate(getMonthEnd(getMonth(today)));
  const description = `${name}, ${formatMoney(balance)}, ${formatMoney(monthEndBalance)} projected for ${monthEndText}`;
  return (
    <Row
      aria-label={warning ? `${description}, ${describeWarning(warning, formatters)}` : description}
      icon={icon}
      title={name}
      trailing={
        <MoneyText amount={balance} color={isOverdrawn(account) ? 'negative' : undefined} />
      }
      footer={
        <>
          <Text variant="label" color="textMuted">
            {account.archived
              ? typeLabel
              : `${formatMoney(monthEndBalance)} expected by ${monthEndText}`}
          </Text>
          {warning && <LowBalanceBadge warning={warning} />}
        </>
      }
      onPress={() => router.navigate({ pathname: '/transactions', params: { accountId } })}
    />
  );
}
