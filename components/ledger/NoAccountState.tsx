import { router } from 'expo-router';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/states/EmptyState';
import type { IconName } from '@/components/ui/text/Icon';

type Props = { icon?: IconName; title?: string; message: string };

export function NoAccountState({
  icon = 'wallet-outline',
  title = 'Add an account first',
  message,
}: Props) {
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button label="Add an account" onPress={() => router.navigate('/account')} />
    </EmptyState>
  );
}
