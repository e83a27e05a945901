import { Chip } from '@/components/ui/controls/Chip';
import type { Option } from '@/components/ui/fields/OptionList';

type Props = {
  /** The options that match `text`, best first. */
  matches: readonly Option<string>[];
  text: string;
  selection: string | null;
  onChoose: (value: string) => void;
};

const MAX_CHIP_COUNT = 20;

/** Highlights the option that Next would keep: the best match of `text`, or else `selection`. */
export function OptionChips({ matches, text, selection, onChoose }: Props) {
  const highlightedValue = text.trim() === '' ? selection : matches.at(0)?.value;
  return matches
    .slice(0, MAX_CHIP_COUNT)
    .map(({ value, label, icon }) => (
      <Chip
        key={value}
        label={label}
        icon={icon}
        isSelected={value === highlightedValue}
        onPress={() => onChoose(value)}
      />
    ));
}
