import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

type Props<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Shows the loading or error state until `query` has current data. */
export function QueryBoundary<Data>({ query, children }: Props<Data>) {
  const { data, isError, refetch } = query;
  if (isError) return <ErrorState onRetry={refetch} />;
  return data === undefined ? <LoadingState /> : children(data);
}
