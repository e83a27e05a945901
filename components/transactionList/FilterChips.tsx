import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { listAccountOptions } from '@/components/ledger/accountDisplay';
import { listCategoryOptions } from '@/components/ledger/categoryDisplay';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipRow } from '@/components/ui/controls/ChipRow';
import type { Option } from '@/components/ui/fields/OptionList';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { useAccounts, useCategories } from '@/hooks/ledger/useLedgerLists';
import { useTransactionTotals } from '@/hooks/transactionList/useTransactionTotals';
import type { TransactionFilter } from '@/lib/domain/transactionList/transactionFilter';

type Props = { filter: TransactionFilter; onChange: (changes: TransactionFilter) => void };

type FilterChipProps = {
  label: string;
  /** The label of the option that removes the filter. */
  resetLabel: string;
  options: readonly Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
};

function FilterChip({ label, resetLabel, options, value, onChange }: FilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={styles.chip}>
      <Chip
        label={selectedOption?.label ?? label}
        accessibilityLabel={`${label} filter, ${selectedOption?.label ?? resetLabel}`}
        trailingIcon="chevron-down"
        isEmphasized={value !== undefined}
        onPress={openOptions}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: resetLabel, icon: 'albums-outline' }, ...options]}
          value={value ?? null}
          onChange={(nextValue) => onChange(nextValue ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

export function FilterChips({ filter: { accountId, categoryChoice }, onChange }: Props) {
  const { data: accounts = [] } = useAccounts();
  const { data: categories = [] } = useCategories();
  const uncategorizedCount =
    useTransactionTotals({ accountId, categoryChoice: 'uncategorized' }).data?.transactionCount ??
    0;
  return (
    <ChipRow>
      <FilterChip
        label="Account"
        resetLabel="All accounts"
        options={listAccountOptions(accounts, accountId)}
        value={accountId}
        onChange={(value) => onChange({ accountId: value })}
      />
      <FilterChip
        label="Category"
        resetLabel="All categories"
        options={listCategoryOptions(categories, categoryChoice)}
        value={categoryChoice}
        onChange={(value) => onChange({ categoryChoice: value })}
      />
      {uncategorizedCount > 0 && categoryChoice !== 'uncategorized' && (
        <Chip
          label={`${uncategorizedCount} to categorize`}
          tone="warning"
          onPress={() => onChange({ categoryChoice: 'uncategorized', searchText: undefined })}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  // A 40-character name would push the other filters off the screen.
  chip: { maxWidth: 180 },
});
