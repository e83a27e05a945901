import { useState, type ReactNode } from 'react';
import { ModalSheet } from '../overlays/Sheet';
import type { FieldProps } from './Field';
import { OptionList, SearchableOptionList, type OptionListProps } from './OptionList';
import { PickerField } from './PickerField';

const MAX_UNSEARCHED_OPTION_COUNT = 9;

type OptionSheetProps<Value> = OptionListProps<Value> & {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
};

/** A sheet of choices that closes when one is chosen. A long list gets a search field. */
export function OptionSheet<Value>({
  title,
  footer,
  onClose,
  onChange,
  ...listProps
}: OptionSheetProps<Value>) {
  const isSearchable = listProps.options.length > MAX_UNSEARCHED_OPTION_COUNT;

  function chooseValue(value: Value) {
    onClose();
    onChange(value);
  }

  return (
    <ModalSheet
      title={title}
      footer={footer}
      isFullHeight={isSearchable}
      hasOwnScrollView={isSearchable}
      onClose={onClose}
    >
      {isSearchable ? (
        <SearchableOptionList searchPlaceholder="Search" onChange={chooseValue} {...listProps} />
      ) : (
        <OptionList onChange={chooseValue} {...listProps} />
      )}
    </ModalSheet>
  );
}

type SelectProps<Value> = FieldProps & OptionListProps<Value> & { placeholder?: string };

export function Select<Value>({
  options,
  value,
  onChange,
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
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
