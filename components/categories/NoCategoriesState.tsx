import { router } from 'expo-router';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/states/EmptyState';

type Props = {
  /** Adds a link to Categories, where they can be unarchived. */
  hasArchivedCategories?: boolean;
};

export function NoCategoriesState({ hasArchivedCategories = false }: Props) {
  return (
    <EmptyState
      icon="pie-chart-outline"
      title="Give your money a plan"
      message="Add a category for each thing you spend on or save for."
    >
      <Button label="Add a category" icon="add" onPress={() => router.navigate('/category')} />
      {hasArchivedCategories && (
        <Button
          label="See archived categories"
          variant="plain"
          onPress={() => router.navigate('/categories')}
        />
      )}
    </EmptyState>
  );
}
