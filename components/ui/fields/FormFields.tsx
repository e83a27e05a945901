import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { MINUS_SIGN } from '@/lib/domain/money/moneyFormatter';
import { Chip } from '../controls/Chip';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

/** Holds text, which the form's schema converts with createTypedAmountSchema. */
export function FormAmountField<Values extends FieldValues, Output>({
  allowsNegative = false,
  ...fieldProps
}: Props<Values, Output> & { allowsNegative?: boolean }) {
  const { settings } = useAppEnvironment();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });

  // The decimal pad has no minus key.
  function toggleSign() {
    const text: string = field.value;
    field.onChange(/^[-−]/.test(text) ? text.slice(1) : MINUS_SIGN + text);
  }

  return (
    <FormTextField
      inputMode="decimal"
      placeholder="0"
      maxLength={24}
      suffix={settings.currency}
      accessory={
        allowsNegative && (
          <Chip
            label="+/−"
            accessibilityLabel={`Switch sign of ${fieldProps.label.toLowerCase()}`}
            onPress={toggleSign}
          />
        )
      }
      {...fieldProps}
    />
  );
}
