import { Sheet } from '@/components/ui/overlays/Sheet';
import { EmptyState } from '@/components/ui/states/EmptyState';
import type { CategoryLists } from '@/hooks/categories/useCategoryQueries';
import { CategoryListsLoader } from '../CategoryListsLoader';
import { CategoryForm } from './CategoryForm';

type Props = {
  /** Undefined for a new category. */
  categoryId: string | undefined;
};

export function CategorySheet({ categoryId }: Props) {
  function renderSheet(lists: CategoryLists) {
    const category = lists.categories.find(({ id }) => id === categoryId);
    if (category || categoryId === undefined)
      return <CategoryForm {...lists} category={category} />;
    return (
      <Sheet title="Category">
        <EmptyState
          icon="pricetag-outline"
          title="Category not found"
          message="It may have been deleted. Choose another one in Categories."
        />
      </Sheet>
    );
  }

  return <CategoryListsLoader title="Category">{renderSheet}</CategoryListsLoader>;
}
