import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { useFormatters } from '@/hooks/app/useFormatters';
import { usePlanTransfer } from '@/hooks/forecast/usePlanTransfer';
import type { AccountForecast } from '@/lib/domain/forecast/forecast';
import type { Shortfall } from '@/lib/domain/forecast/shortfalls';
import { findTransferSource } from '@/lib/domain/forecast/transferSource';
import { formatCount } from '@/lib/domain/formatCount';
import { openItem } from './itemDisplay';
import { describeCause, describeRemedy } from './shortfallText';

type Props = { shortfalls: readonly Shortfall[]; accounts: readonly AccountForecast[] };

type NoticeProps = Pick<Props, 'accounts'> & { shortfall: Shortfall; extraAction: ReactNode };

function ShortfallNotice({ shortfall, accounts, extraAction }: NoticeProps) {
  const formatters = useFormatters();
  const planTransfer = usePlanTransfer();
  const { cause } = shortfall;
  const source = findTransferSource(shortfall, accounts);
  const remedyAction = source ? (
    <Chip
      label="Plan this transfer"
      isEmphasized
      onPress={() => void planTransfer(shortfall, source.id)}
    />
  ) : (
    cause && <Chip label="Review payment" isEmphasized onPress={() => openItem(cause)} />
  );
  return (
    <Notice
      tone={cause ? 'warning' : 'negative'}
      icon={cause ? 'warning' : 'alert-circle'}
      title={describeCause(shortfall, accounts, formatters)}
      message={describeRemedy(shortfall, source, formatters)}
      actions={
        (remedyAction || extraAction) && (
          <>
            {remedyAction}
            {extraAction}
          </>
        )
      }
    />
  );
}

/** Starts with the earliest shortfall alone, because covering it changes the later ones. */
export function ShortfallList({ shortfalls, accounts }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const laterCount = shortfalls.length - 1;
  const toggleChip = laterCount > 0 && (
    <Chip
      label={`${laterCount} more`}
      accessibilityLabel={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(laterCount, 'more shortfall')}`}
      trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (isExpanded ? shortfalls : shortfalls.slice(0, 1)).map((shortfall, index) => (
    <ShortfallNotice
      key={`${shortfall.account.id}-${shortfall.date}`}
      shortfall={shortfall}
      accounts={accounts}
      extraAction={index === 0 && toggleChip}
    />
  ));
}
