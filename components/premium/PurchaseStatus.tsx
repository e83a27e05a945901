import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '@/components/ui/layout/Notice';
import { Text } from '@/components/ui/text/Text';
import type { RestoreResult } from '@/lib/domain/premium/billingResults';

type Props = { result: RestoreResult | undefined; isWaiting: boolean };

const NOTICES: Record<RestoreResult, ComponentProps<typeof Notice> | undefined> = {
  success: undefined,
  cancelled: {
    icon: 'close-circle-outline',
    title: 'Canceled',
    message: 'You weren’t charged.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Purchase needs a connection',
    message: 'Go online, then try again.',
  },
  pending: {
    icon: 'time-outline',
    tone: 'warning',
    title: 'Waiting for approval',
    message: 'Premium unlocks by itself once the payment goes through.',
  },
  refused: {
    icon: 'alert-circle-outline',
    tone: 'negative',
    title: 'That didn’t go through',
    message: 'Check your store account and payment method, then try again.',
  },
  unavailable: {
    icon: 'storefront-outline',
    tone: 'warning',
    title: 'The store isn’t available',
    message: 'Check that you’re signed in to it, or try again later.',
  },
  nothingToRestore: {
    icon: 'search-outline',
    title: 'No purchase to restore',
    message: 'Use the store account that bought Premium.',
  },
};

/** The terms of the purchase, replaced by a notice when there is a `result`. */
export function PurchaseStatus({ result, isWaiting }: Props) {
  const notice = result && !isWaiting ? NOTICES[result] : undefined;

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.message}`);
  }, [notice]);

  if (notice) return <Notice {...notice} />;
  return (
    <Text variant="label" color="textMuted" align="center">
      {isWaiting ? 'Waiting for the store…' : 'One purchase. No subscription.'}
    </Text>
  );
}
