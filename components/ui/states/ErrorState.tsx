import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

type Props = { title?: string; message?: string; onRetry: () => void };

export function ErrorState({
  title = 'This didn’t load',
  message = 'Your data hasn’t changed.',
  onRetry,
}: Props) {
  return (
    <EmptyState icon="alert-circle-outline" tone="negative" title={title} message={message}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
