import { useExclusiveMutation } from '@/hooks/app/useExclusiveMutation';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { deleteCategory } from '@/lib/services/categories/deleteCategory';
import { mergeCategory } from '@/lib/services/categories/mergeCategory';
import { reorderCategories } from '@/lib/services/categories/reorderCategories';
import { saveGroupLayout } from '@/lib/services/categories/saveGroupLayout';

export function useDeleteCategory() {
  return useExclusiveMutation(deleteCategory);
}

export function useMergeCategory() {
  return useExclusiveMutation(mergeCategory);
}

export function useReorderCategories() {
  return useServiceMutation(reorderCategories);
}

export function useSaveGroupLayout() {
  return useServiceMutation(saveGroupLayout);
}
