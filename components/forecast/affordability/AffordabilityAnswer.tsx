import type { ComponentProps } from 'react';
import { Notice } from '@/components/ui/layout/Notice';
import { preventWrapping } from '@/components/ui/text/preventWrapping';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { Formatters } from '@/lib/domain/appEnvironment';
import type { Affordability } from '@/lib/domain/forecast/affordability';
import type { Account } from '@/lib/domain/ledger/account';
import { describeBalance } from '../shortfallText';

type Props = { affordability: Affordability; account: Account };

function describeAlternatives(
  { maxAmount, earliestDate }: Extract<Affordability, { kind: 'unaffordable' }>,
  { formatDate, formatMoney }: Formatters,
): string {
  const alternatives = [];
  if (maxAmount > 0) alternatives.push(`spend up to ${formatMoney(maxAmount)}`);
  if (earliestDate !== undefined)
    alternatives.push(`wait until ${preventWrapping(formatDate(earliestDate))}`);
  return alternatives.length > 0 ? ` You could ${alternatives.join(', or ')}.` : '';
}

function buildNoticeProps(
  { affordability, account }: Props,
  formatters: Formatters,
): ComponentProps<typeof Notice> {
  const balanceText = describeBalance(affordability.decisiveDay, formatters);
  const minimumText = account.minThreshold === null ? '' : ', below your minimum';
  const dropText = `${account.name} would drop to ${balanceText}${minimumText}.`;

  switch (affordability.kind) {
    case 'affordable':
      return {
        tone: 'positive',
        icon: 'checkmark-circle',
        title: 'Yes, you can afford it',
        message: `At its lowest, ${account.name} would have ${balanceText}.`,
      };
    case 'affordableNearTerm':
      return {
        tone: 'warning',
        icon: 'warning',
        title: affordability.isShortfallNew
          ? 'Yes for now, but you’d run low later'
          : 'Yes for now, but a later shortfall grows',
        message: dropText,
      };
    case 'unaffordable':
      return {
        tone: 'negative',
        icon: 'close-circle',
        title: 'No, you’d run low',
        message: dropText + describeAlternatives(affordability, formatters),
      };
  }
}

export function AffordabilityAnswer(props: Props) {
  return <Notice {...buildNoticeProps(props, useFormatters())} />;
}
