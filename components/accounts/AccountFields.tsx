import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { ACCOUNT_TYPE_DISPLAY } from '@/components/ledger/accountDisplay';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { DateField } from '@/components/ui/fields/DateField';
import { FormAmountField, FormTextField } from '@/components/ui/fields/FormFields';
import { NEXT_KEY_PROPS } from '@/constants/keyboard';
import type { AccountFormValues, AccountInput } from '@/lib/domain/accounts/accountInput';
import { MAX_NAME_LENGTH } from '@/lib/domain/fieldSchemas';
import { ACCOUNT_TYPES, type AccountType } from '@/lib/domain/ledger/account';

type Props = {
  form: UseFormReturn<AccountFormValues, unknown, AccountInput>;
  isNewAccount: boolean;
};

const TYPE_OPTIONS = ACCOUNT_TYPES.map((type) => ({
  value: type,
  label: ACCOUNT_TYPE_DISPLAY[type].label,
}));

const NAME_PLACEHOLDERS: Record<AccountType, string> = {
  checking: 'Such as Joint checking',
  savings: 'Such as Rainy day fund',
  credit: 'Such as Travel card',
  cash: 'Such as Wallet',
};

const CASH_TEXT = {
  balanceLabel: 'Opening balance',
  balanceHint: 'What the account held on the opening date.',
  minimumHint: 'You’re warned before the balance falls below this.',
};

const CREDIT_TEXT = {
  balanceLabel: 'Amount owed',
  balanceHint: 'What you owed on the opening date.',
  minimumHint: 'Enter −500 to be warned before you owe over 500.',
};

export function AccountFields({ form, isNewAccount }: Props) {
  const { control, setFocus } = form;
  const type = useWatch({ control, name: 'type' });
  const text = type === 'credit' ? CREDIT_TEXT : CASH_TEXT;
  return (
    <>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentedControl
            label="Account type"
            options={TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={NAME_PLACEHOLDERS[type]}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={isNewAccount}
        autoCapitalize="words"
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => setFocus('openingBalance')}
      />
      <FormAmountField
        control={control}
        name="openingBalance"
        label={text.balanceLabel}
        hint={text.balanceHint}
        allowsNegative
      />
      <Controller
        control={control}
        name="openingDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Opening date"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormAmountField
        control={control}
        name="minThreshold"
        label="Minimum balance"
        placeholder="Optional"
        hint={text.minimumHint}
        allowsNegative
      />
    </>
  );
}
