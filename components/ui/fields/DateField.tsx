import { useState } from 'react';
import { useFormatters } from '@/hooks/app/useFormatters';
import { DatePicker, type DateValueProps } from './DatePicker';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type DateFieldProps = FieldProps & DateValueProps & { placeholder?: string };

export function DateField({
  value,
  onChange,
  onClear,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps) {
  const { formatRelativeDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value === null ? undefined : formatRelativeDate(value)}
        placeholder={placeholder}
        trailingIcon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={value}
          onChange={onChange}
          onClear={onClear}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
