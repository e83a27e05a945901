import { useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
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

type NoticeProps = Pick<Props, 'accounts'> & { shortfall: Shortfall };

function ShortfallNotice({ shortfall, accounts }: NoticeProps) {
  const formatters = useFormatters();
  const planTransfer = usePlanTransfer();
  const { cause } = shortfall;
  const source = findTransferSource(shortfall, accounts);
  return (
    <Notice
      tone={cause ? 'warning' : 'negative'}
      icon={cause ? 'warning' : 'alert-circle'}
      title={describeCause(shortfall, accounts, formatters)}
      message={describeRemedy(shortfall, source, formatters)}
      actions={
        source ? (
          <Chip
            label="Plan this transfer"
            isEmphasized
            onPress={() => void planTransfer(shortfall, source.id)}
          />
        ) : (
          cause && <Chip label="Review this payment" onPress={() => openItem(cause)} />
        )
      }
    />
  );
}

/** Starts with the earliest shortfall alone, because covering it changes every later one. */
export function ShortfallList({ shortfalls, accounts }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const laterCount = shortfalls.length - 1;
  return (
    <>
      {(isExpanded ? shortfalls : shortfalls.slice(0, 1)).map((shortfall) => (
        <ShortfallNotice
          key={`${shortfall.account.id}-${shortfall.date}`}
          shortfall={shortfall}
          accounts={accounts}
        />
      ))}
      {laterCount > 0 && (
        <Button
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(laterCount, 'later shortfall')}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
