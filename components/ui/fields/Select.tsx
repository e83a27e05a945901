import { useState } from 'react';
import { OptionSheet } from '../overlays/OptionSheet';
import type { FieldProps } from './Field';
import type { OptionListProps } from './OptionList';
import { PickerField } from './PickerField';

type SelectProps<Value> = FieldProps &
  OptionListProps<Value> & { placeholder?: string; onCreate?: (name: string) => void };

export function Select<Value>({
  options,
  value,
  onChange,
  onCreate,
  placeholder = 'Choose',
  ...fieldProps
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        leadingIcon={selectedOption?.icon}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onCreate={onCreate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
