import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { ErrorState } from '@/components/ui/states/ErrorState';
import { useCategoryLists, type CategoryLists } from '@/hooks/categories/useCategoryQueries';

type Props = { title: string; children: (lists: CategoryLists) => ReactNode };

/** Renders nothing while loading, so that the sheet in `children` opens once, at its own height. */
export function CategoryListsLoader({ title, children }: Props) {
  const { data, isPending, refetch } = useCategoryLists();
  // Later results are ignored, so that a sheet does not react to its own save while it closes.
  const [lists, setLists] = useState(data);
  if (data && !lists) setLists(data);

  if (lists) return children(lists);
  if (isPending) return null;
  return (
    <Sheet title={title}>
      <ErrorState onRetry={refetch} />
    </Sheet>
  );
}
