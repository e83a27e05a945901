import { useController, useWatch } from 'react-hook-form';
import { listAccountOptions, UNTRACKED_ACCOUNT_DISPLAY } from '@/components/ledger/accountDisplay';
import { listCategoryOptions } from '@/components/ledger/categoryDisplay';
import type { Option } from '@/components/ui/fields/OptionList';
import { Select } from '@/components/ui/fields/Select';
import { useChooseNewCategory } from '@/hooks/categories/useCreateCategory';
import type { RuleForm } from '@/hooks/recurring/useRuleForm';
import type { RuleEditorData } from '@/lib/domain/recurring/ruleDraft';

type Props = { form: RuleForm; editorData: RuleEditorData };

const UNTRACKED_ACCOUNT_OPTION: Option<string | null> = {
  value: null,
  ...UNTRACKED_ACCOUNT_DISPLAY,
};

const SPLIT_HINT = 'A recurring transaction has one category, so this is the split’s largest.';

function TransferFields({ form: { control, setValue, trigger }, editorData: { accounts } }: Props) {
  const source = useController({ control, name: 'fromAccountId' });
  const destination = useController({ control, name: 'toAccountId' });

  function changeAccount(fieldName: 'fromAccountId' | 'toAccountId', accountId: string | null) {
    setValue(fieldName, accountId, { shouldDirty: true });
    void trigger('toAccountId');
  }

  return (
    <>
      <Select
        label="From"
        options={[...listAccountOptions(accounts, source.field.value), UNTRACKED_ACCOUNT_OPTION]}
        value={source.field.value}
        onChange={(accountId) => changeAccount('fromAccountId', accountId)}
      />
      <Select
        label="To"
        options={[
          ...listAccountOptions(accounts, destination.field.value),
          UNTRACKED_ACCOUNT_OPTION,
        ]}
        value={destination.field.value}
        error={destination.fieldState.error?.message}
        onChange={(accountId) => changeAccount('toAccountId', accountId)}
      />
    </>
  );
}

function CategoryFields({ form: { control }, editorData: { accounts, categories, draft } }: Props) {
  const { field: account } = useController({ control, name: 'accountId' });
  const { field: category } = useController({ control, name: 'categoryChoice' });
  const chooseNewCategory = useChooseNewCategory(category.onChange);
  const categoryOptions = listCategoryOptions(categories, category.value);
  return (
    <>
      <Select
        label="Account"
        options={listAccountOptions(accounts, account.value)}
        value={account.value}
        onChange={account.onChange}
      />
      <Select
        label="Category"
        hint={draft.isFromSplit ? SPLIT_HINT : undefined}
        options={categoryOptions.filter(({ value }) => value !== 'transfer')}
        value={category.value}
        onChange={category.onChange}
        onCreate={chooseNewCategory}
      />
    </>
  );
}

/** Two accounts for a transfer, or one account and a category. */
export function RuleAccountFields(props: Props) {
  const type = useWatch({ control: props.form.control, name: 'type' });
  return type === 'transfer' ? <TransferFields {...props} /> : <CategoryFields {...props} />;
}
