import type { ReactNode } from 'react';
import { SearchableOptionList } from '../fields/SearchableOptionList';
import { ModalSheet } from './Sheet';
import { OptionList, type OptionListProps } from '../fields/OptionList';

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
