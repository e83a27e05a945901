import { Badge } from '@/components/ui/text/Badge';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { BalanceWarning } from '@/lib/domain/alerts/balanceWarning';
import type { Formatters } from '@/lib/domain/appEnvironment';

type Props = { warning: BalanceWarning };

export function describeWarning(warning: BalanceWarning, { formatDate }: Formatters): string {
  return warning.kind === 'current'
    ? 'Below minimum'
    : `Below minimum on ${formatDate(warning.date)}`;
}

export function LowBalanceBadge({ warning }: Props) {
  const formatters = useFormatters();
  const isCurrent = warning.kind === 'current';
  return (
    <Badge
      label={describeWarning(warning, formatters)}
      tone={isCurrent ? 'negative' : 'warning'}
      icon={isCurrent ? 'alert-circle' : 'warning'}
    />
  );
}
