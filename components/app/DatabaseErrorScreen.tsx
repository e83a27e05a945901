import { EmptyState } from '@/components/ui/states/EmptyState';
import { ErrorState } from '@/components/ui/states/ErrorState';
import { NewerDatabaseError } from '@/lib/domain/newerDatabaseError';

type Props = { error: Error | null; onRetry: () => void };

export function DatabaseErrorScreen({ error, onRetry }: Props) {
  if (error instanceof NewerDatabaseError) {
    return (
      <EmptyState
        icon="arrow-up-circle-outline"
        tone="warning"
        title="Update Tallyfern"
        message="Your budget was saved by a newer version. It hasn’t been changed, and it will open after you update the app."
      />
    );
  }
  return (
    <ErrorState
      title="Your budget didn’t open"
      message="Nothing has been deleted. Check that your phone has free storage."
      onRetry={onRetry}
    />
  );
}
