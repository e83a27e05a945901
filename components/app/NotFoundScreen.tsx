import { router } from 'expo-router';
import { Button } from '@/components/ui/controls/Button';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';

export function NotFoundScreen() {
  return (
    <StackScreen>
      <EmptyState
        icon="compass-outline"
        title="Nothing here"
        message="That link doesn’t lead anywhere."
      >
        <Button label="Go to Accounts" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
