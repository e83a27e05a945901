import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/controls/Button';
import { FormAmountField, FormTextField } from '@/components/ui/fields/FormFields';
import { Select } from '@/components/ui/fields/Select';
import { Notice } from '@/components/ui/layout/Notice';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { NEXT_KEY_PROPS } from '@/constants/keyboard';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { CategoryLists } from '@/hooks/categories/useCategoryQueries';
import { useSaveCategory } from '@/hooks/categories/useSaveCategory';
import { closeScreen } from '@/hooks/ui/navigation';
import { showToast } from '@/hooks/ui/toastStore';
import {
  createCategoryFormSchema,
  type CategoryInput,
} from '@/lib/domain/categories/categoryInput';
import { isCategoryLimitReached } from '@/lib/domain/categories/categoryLimit';
import { MAX_NAME_LENGTH } from '@/lib/domain/fieldSchemas';
import type { Category } from '@/lib/domain/ledger/category';
import { toTypedAmount } from '@/lib/domain/money/typedAmount';
import { CategoryRemovalActions } from './CategoryRemovalActions';
import { IconField } from './IconField';

type Props = CategoryLists & { category: Category | undefined };

export function CategoryForm({ category, categories, groups }: Props) {
  const { settings } = useAppEnvironment();
  const { amountNotation } = useFormatters();
  const saveCategory = useSaveCategory();
  const otherActiveCategories = categories.filter(
    ({ id, archived }) => !archived && id !== category?.id,
  );
  const existingNames = otherActiveCategories
    .map(({ name }) => name)
    .filter((name) => name !== category?.name);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createCategoryFormSchema(amountNotation, existingNames)),
    defaultValues: {
      name: category?.name ?? '',
      icon: category?.icon ?? 'pricetag',
      groupId: category?.groupId ?? groups[0].id,
      targetAmount: category?.targetAmount
        ? toTypedAmount(category.targetAmount, amountNotation)
        : '',
    },
  });

  async function saveFields(fields: CategoryInput, message: string) {
    const categoryId = await saveCategory({ ...fields, id: category?.id });
    if (categoryId === undefined) return;
    closeScreen();
    showToast({ message });
  }

  const submitForm = handleSubmit((fields) =>
    saveFields(fields, category ? 'Category saved' : 'Category added'),
  );
  const toggleArchived = handleSubmit((fields) => {
    const archived = !category?.archived;
    return saveFields(
      { ...fields, archived },
      archived ? 'Category archived' : 'Category unarchived',
    );
  });

  return (
    <Sheet
      title={category ? 'Edit category' : 'New category'}
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Save category" onPress={submitForm} />}
    >
      {!category && isCategoryLimitReached(categories, settings) && (
        <Notice
          icon="sparkles-outline"
          title={`All ${settings.freeCategoryLimit} free categories are in use`}
          message="Saving another one needs Premium, or you can archive one first."
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Pets, Gifts, New laptop"
        maxLength={MAX_NAME_LENGTH}
        autoFocus={!category}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('targetAmount')}
      />
      <FormAmountField
        control={control}
        name="targetAmount"
        label="Monthly target"
        placeholder="Optional"
        hint="What you plan to assign each month."
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Controller
        control={control}
        name="groupId"
        render={({ field }) => (
          <Select
            label="Group"
            options={groups.map(({ id, name }) => ({ value: id, label: name }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => <IconField value={field.value} onChange={field.onChange} />}
      />
      {category && (
        <CategoryRemovalActions
          category={category}
          otherActiveCategories={otherActiveCategories}
          onToggleArchived={toggleArchived}
        />
      )}
    </Sheet>
  );
}
