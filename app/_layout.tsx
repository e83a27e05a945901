import type { ErrorBoundaryProps } from 'expo-router';
import { RootNavigator } from '@/components/app/RootNavigator';
import { ErrorState } from '@/components/ui/states/ErrorState';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <ErrorState title="Something went wrong" onRetry={retry} />;
}

export default RootNavigator;
