import { StyleSheet, View } from 'react-native';
import { getCategoryDisplay } from '@/components/ledger/categoryDisplay';
import { IconButton } from '@/components/ui/controls/IconButton';
import { TypedAmountField } from '@/components/ui/fields/TypedAmountField';
import { SPACING } from '@/constants/layout';
import { getAmountBinding } from '@/hooks/quickEntry/amountBinding';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { useEntryInput } from '@/hooks/quickEntry/useEntryInput';
import { ChoiceInput } from './ChoiceInput';
import { FieldRow } from './FieldRow';

type Props = { entry: EntryForm; partIndex: number };

export function SplitPartRow({ entry, partIndex }: Props) {
  const categoryName = `parts.${partIndex}.category` as const;
  const amountName = `parts.${partIndex}.amountText` as const;
  const categoryInput = useEntryInput(entry, categoryName);
  const amountInput = useEntryInput(entry, amountName);
  const { category } = entry.values.parts[partIndex];
  const partNumber = partIndex + 1;
  return (
    <FieldRow
      isActive={categoryInput.isActive || amountInput.isActive}
      error={categoryInput.error ?? amountInput.error}
    >
      <IconButton
        icon="remove-circle-outline"
        label={`Remove part ${partNumber}`}
        variant="plain"
        onPress={() => entry.removePart(partIndex)}
      />
      <ChoiceInput
        {...categoryInput.inputProps}
        label={`Part ${partNumber} category`}
        placeholder="Category"
        selectionLabel={
          category.selection === null
            ? undefined
            : getCategoryDisplay(category.selection, entry.context.categories).label
        }
        choice={category}
        onChangeChoice={(choice) => entry.setField(categoryName, choice)}
      />
      <View style={styles.amount}>
        <TypedAmountField
          {...amountInput.inputProps}
          {...getAmountBinding(entry, amountName)}
          label={`Part ${partNumber} amount`}
          size="row"
          isActive={amountInput.isActive}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: 80, marginLeft: SPACING.sm },
});
