import { useController } from 'react-hook-form';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { FormAmountField, FormTextField } from '@/components/ui/fields/FormFields';
import { NEXT_KEY_PROPS } from '@/constants/keyboard';
import type { RuleForm } from '@/hooks/recurring/useRuleForm';
import type { RuleFormValues } from '@/lib/domain/recurring/ruleForm';

type Props = { form: RuleForm };

const TYPE_OPTIONS = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
  { value: 'transfer', label: 'Transfer' },
] as const;

const PAYEE_PROMPTS = {
  expense: { label: 'Payee', placeholder: 'Rent, power, insurance' },
  income: { label: 'Payee', placeholder: 'Who pays you?' },
  transfer: { label: 'Name', placeholder: 'Optional' },
};

export function PaymentFields({ form }: Props) {
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'type' });

  function changeType(type: RuleFormValues['type']) {
    if (type === typeField.value) return;
    typeField.onChange(type);
    if (type === 'income') form.setValue('categoryChoice', 'income');
    else if (form.getValues('categoryChoice') === 'income')
      form.setValue('categoryChoice', 'uncategorized');
  }

  return (
    <>
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={changeType}
      />
      <FormTextField
        control={control}
        name="payee"
        {...PAYEE_PROMPTS[typeField.value]}
        autoCapitalize="words"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <FormAmountField control={control} name="amount" label="Amount" enterKeyHint="done" />
    </>
  );
}
