import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { useCreateCategory } from '@/hooks/categories/useCreateCategory';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import type { CategoryChoice } from '@/lib/domain/ledger/categoryChoice';
import type { CategoryFieldName } from '@/lib/domain/quickEntry/entryFields';
import { listFieldOptions, matchOptions } from '@/lib/domain/quickEntry/typedChoice';
import { normalizeSearchText } from '@/lib/domain/searchText';
import { BUILT_IN_CHOICES, type DisplayOptions } from '../entryDisplay';
import { OptionChips } from './OptionChips';

type Props = { entry: EntryForm; name: CategoryFieldName; options: DisplayOptions };

export function CategoryChips({ entry, name, options }: Props) {
  const createCategory = useCreateCategory();
  const [isCreating, setIsCreating] = useState(false);
  const [isListOpen, setIsListOpen] = useState(false);
  const choice = useWatch({ control: entry.form.control, name });
  const text = choice.text.trim();
  const selection = name === 'category' ? entry.resolved.categoryChoice : choice.selection;
  // The row scrolls to the highlighted chip, and a blank field must start at the frequent ones.
  const highlightedChoice = selection === 'uncategorized' ? null : selection;
  const fieldOptions = listFieldOptions(name, options, entry.resolved.account.id);
  const matches = matchOptions(fieldOptions, text);
  const isNewName =
    text !== '' &&
    !matches.some(({ label }) => normalizeSearchText(label) === normalizeSearchText(text));

  function chooseCategory(categoryChoice: CategoryChoice) {
    entry.selectChoice(name, categoryChoice);
    if (categoryChoice === 'transfer') entry.focusField('transferAccount');
    else if (categoryChoice === 'split') entry.focusField('parts.0.category');
    else if (entry.activeFieldName === name) entry.focusFieldAfter(name);
  }

  async function createTypedCategory() {
    Keyboard.dismiss(); // Premium opens at the free limit.
    setIsCreating(true);
    const categoryId = await createCategory({ name: text });
    setIsCreating(false);
    if (categoryId !== undefined) chooseCategory(categoryId);
  }

  function openList() {
    Keyboard.dismiss();
    setIsListOpen(true);
  }

  return (
    <>
      {text === '' && (
        <Chip
          label="All"
          accessibilityLabel="All categories"
          trailingIcon="chevron-down"
          onPress={openList}
        />
      )}
      <OptionChips
        matches={matches}
        text={text}
        selection={highlightedChoice}
        onChoose={chooseCategory}
      />
      {isNewName && (
        <Chip
          label={`Create “${text}”`}
          icon="add"
          tone="positive"
          isDisabled={isCreating}
          onPress={createTypedCategory}
        />
      )}
      {isListOpen && (
        <OptionSheet
          title="Category"
          options={[
            ...fieldOptions.filter(({ value }) => BUILT_IN_CHOICES.includes(value)),
            ...fieldOptions.filter(({ value }) => !BUILT_IN_CHOICES.includes(value)),
          ]}
          value={selection ?? undefined}
          onChange={chooseCategory}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
