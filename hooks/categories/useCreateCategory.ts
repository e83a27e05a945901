import { showToast } from '@/hooks/ui/toastStore';
import type { CategoryInput } from '@/lib/domain/categories/categoryInput';
import { nameSchema } from '@/lib/domain/fieldSchemas';
import { useSaveCategory } from './useSaveCategory';

/** Like useSaveCategory, for a new name that no form has validated. */
export function useCreateCategory() {
  const saveCategory = useSaveCategory();
  return async function createCategory(input: Omit<CategoryInput, 'id' | 'archived'>) {
    const { data: name, error } = nameSchema.safeParse(input.name);
    if (!error) return saveCategory({ ...input, name });
    showToast({ message: error.issues[0].message, isError: true });
    return undefined;
  };
}

/** Returns the `onCreate` handler of a category picker, which passes the new id to `onChoose`. */
export function useChooseNewCategory(onChoose: (categoryId: string) => void) {
  const createCategory = useCreateCategory();
  return async function chooseNewCategory(name: string): Promise<void> {
    const categoryId = await createCategory({ name });
    if (categoryId !== undefined) onChoose(categoryId);
  };
}
