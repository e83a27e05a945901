import { useState, type ReactNode } from 'react';
import { ModalSheet } from '../overlays/Sheet';
import type { FieldProps } from './Field';
import { OptionList, SearchableOptionList, type OptionListProps } from './OptionList';
import { PickerField } from './PickerField';

const MAX_UNSEARCHED_OPTION_COUNT = 9;

type OptionSheetProps<Value> = OptionListProps<Value> & {
  title: string;
  footer?: ReactNode;
  onCreate?: (name: string) => void;
  onClose: () => void;
};

/** A sheet that closes when an option is chosen. A long list or `onCreate` adds a search field. */
export function OptionSheet<Value>({
  title,
  footer,
  onClose,
  onChange,
  onCreate,
  ...listProps
}: OptionSheetProps<Value>) {
  const isSearchable =
    onCreate !== undefined || listProps.options.length > MAX_UNSEARCHED_OPTION_COUNT;

  function chooseValue(value: Value) {
    onClose();
    onChange(value);
  }

  function createOption(name: string) {
    onClose();
    onCreate?.(name);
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
        <SearchableOptionList
          searchPlaceholder={onCreate ? 'Search or create' : 'Search'}
          onChange={chooseValue}
          onCreate={onCreate && createOption}
          {...listProps}
        />
      ) : (
        <OptionList onChange={chooseValue} {...listProps} />
      )}
    </ModalSheet>
  );
}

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
