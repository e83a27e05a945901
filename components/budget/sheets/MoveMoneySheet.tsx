import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { getCategoryIconName } from '@/components/ledger/categoryDisplay';
import { Button } from '@/components/ui/controls/Button';
import { FormAmountField } from '@/components/ui/fields/FormFields';
import type { Option } from '@/components/ui/fields/OptionList';
import { Select } from '@/components/ui/fields/Select';
import { ModalSheet } from '@/components/ui/overlays/Sheet';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useAssignmentToast, useMoveMoney } from '@/hooks/budget/useBudgetMutations';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import type { Formatters } from '@/lib/domain/appEnvironment';
import type { BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { isListedInBudget } from '@/lib/domain/budget/categoryStatus';
import { createMoneyMoveSchema, TO_ASSIGN_ID, type MoneyMove } from '@/lib/domain/budget/moneyMove';
import { toTypedAmount } from '@/lib/domain/money/typedAmount';

type Props = {
  budget: BudgetMonth;
  /** Fills in the form to cover a category's overspending. */
  coveringMove?: MoneyMove;
  onClose: () => void;
};

function listMoveOptions(budget: BudgetMonth, { formatMoney }: Formatters): Option<string>[] {
  return [
    {
      value: TO_ASSIGN_ID,
      label: 'To assign',
      icon: 'wallet-outline',
      description: `${formatMoney(budget.toAssign)} left to assign`,
    },
    ...budget.categories.filter(isListedInBudget).map(({ id, name, icon, available }) => ({
      value: id,
      label: name,
      icon: getCategoryIconName(icon),
      description: `${formatMoney(Math.abs(available))} ${available < 0 ? 'overspent' : 'available'}`,
    })),
  ];
}

export function MoveMoneySheet({ budget, coveringMove, onClose }: Props) {
  const formatters = useFormatters();
  const { amountNotation, formatMoney } = formatters;
  const showAssignmentToast = useAssignmentToast();
  const form = useForm({
    resolver: zodResolver(createMoneyMoveSchema(budget, amountNotation)),
    defaultValues: {
      sourceId: coveringMove?.sourceId ?? '',
      destinationId: coveringMove?.destinationId ?? '',
      amount: coveringMove ? toTypedAmount(coveringMove.amount, amountNotation) : '',
    },
  });
  const { control, formState } = form;
  const source = useController({ control, name: 'sourceId', rules: { deps: 'amount' } });
  const destination = useController({ control, name: 'destinationId' });
  const submitForm = useFormSubmit(form, useMoveMoney(), (result, { amount }) => {
    onClose();
    showAssignmentToast(result, `Moved ${formatMoney(amount)}`);
  });
  const options = listMoveOptions(budget, formatters);

  function getSelectProps(
    { field, fieldState }: typeof source | typeof destination,
    excludedId: string,
  ) {
    return {
      options: options.filter(({ value }) => value !== excludedId),
      value: field.value,
      onChange: field.onChange,
      hint: options.find(({ value }) => value === field.value)?.description,
      error: fieldState.error?.message,
    };
  }

  return (
    <ModalSheet
      title={coveringMove ? 'Cover overspending' : 'Move money'}
      hasUnsavedInput={formState.dirtyFields.amount}
      onClose={onClose}
      footer={<Button label={coveringMove ? 'Cover it' : 'Move it'} onPress={submitForm} />}
    >
      <Select label="From" {...getSelectProps(source, destination.field.value)} />
      <Select label="To" {...getSelectProps(destination, source.field.value)} />
      <FormAmountField
        control={control}
        name="amount"
        label="Amount"
        onSubmitEditing={submitForm}
      />
    </ModalSheet>
  );
}
