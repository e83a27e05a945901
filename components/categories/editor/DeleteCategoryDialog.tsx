import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useDeleteCategory } from '@/hooks/categories/useCategoryMutations';
import { useCategoryUsage } from '@/hooks/categories/useCategoryQueries';
import type { Formatters } from '@/lib/domain/appEnvironment';
import type { CategoryUsage } from '@/lib/domain/categories/categoryUsage';
import { formatCount } from '@/lib/domain/formatCount';
import type { Category } from '@/lib/domain/ledger/category';

type Props = {
  category: Category;
  /** Undefined when there is no other category to move everything to. */
  onMerge: (() => void) | undefined;
  onDeleted: () => void;
  onClose: () => void;
};

const UNCOUNTED_MESSAGE =
  'Its transactions will become uncategorized, and what you assigned returns to “To assign”.';

function describeDeletion(usage: CategoryUsage, { formatMoney }: Formatters): string {
  const { transactionCount, ruleCount, assignedTotal } = usage;
  const affectedItems = [
    transactionCount > 0 && formatCount(transactionCount, 'transaction'),
    ruleCount > 0 && formatCount(ruleCount, 'recurring item'),
  ].filter(Boolean);
  return [
    affectedItems.length > 0
      ? `${affectedItems.join(' and ')} will become uncategorized.`
      : 'No transaction uses it.',
    assignedTotal !== 0 && `The ${formatMoney(assignedTotal)} you assigned returns to “To assign”.`,
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function DeleteCategoryDialog({ category, onMerge, onDeleted, onClose }: Props) {
  const formatters = useFormatters();
  const { data: usage, isPending } = useCategoryUsage(category.id);
  const deleteMutation = useDeleteCategory();
  if (isPending) return null;
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={`Delete ${category.name}?`}
      message={usage ? describeDeletion(usage, formatters) : UNCOUNTED_MESSAGE}
      confirmLabel="Delete category"
      isDestructive
      isLoading={deleteMutation.isPending}
      onConfirm={() => deleteMutation.mutate(category.id, { onSuccess: onDeleted })}
      alternative={onMerge && { label: 'Move to another category', onPress: onMerge }}
      onClose={onClose}
    />
  );
}
