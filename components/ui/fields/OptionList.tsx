import type { ReactNode } from 'react';
import { playHaptic } from '@/hooks/ui/haptics';
import { SelectionMark } from '../controls/SelectionMark';
import { RowGroup } from '../layout/Card';
import { Row } from '../layout/Row';
import type { IconName } from '../text/Icon';

export type Option<Value> = {
  /** Compared with ===, so it is a primitive or null. */
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Shown instead of an icon. */
  leading?: ReactNode;
  /** Additional terms that a search matches. */
  keywords?: string;
};

export type OptionListProps<Value> = {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

type OptionRowProps<Value> = Omit<OptionListProps<Value>, 'options'> & { option: Option<Value> };

export function OptionRow<Value>({ option, value, onChange }: OptionRowProps<Value>) {
  const isSelected = option.value === value;

  function selectOption() {
    playHaptic('selection');
    onChange(option.value);
  }

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      leading={option.leading}
      trailing={<SelectionMark isSelected={isSelected} />}
      onPress={selectOption}
    />
  );
}

/** A card of choices, of which one is selected. */
export function OptionList<Value>({ options, ...selection }: OptionListProps<Value>) {
  return (
    <RowGroup role="radiogroup">
      {options.map((option) => (
        <OptionRow key={String(option.value)} option={option} {...selection} />
      ))}
    </RowGroup>
  );
}
