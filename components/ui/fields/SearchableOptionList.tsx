import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { normalizeSearchText } from '@/lib/domain/searchText';
import { RowGroup, RowGroupItem } from '../layout/Card';
import { Row } from '../layout/Row';
import { EmptyState } from '../states/EmptyState';
import { OptionRow, type OptionListProps } from './OptionList';
import { SearchField } from './SearchField';

type SearchableOptionListProps<Value> = OptionListProps<Value> & {
  searchPlaceholder: string;
  /** Offers search text that is no option's label as the name of a new one. */
  onCreate?: (name: string) => void;
};

/** A search field above a virtualized OptionList. It fills its parent and adds the gutters. */
export function SearchableOptionList<Value>({
  options,
  searchPlaceholder,
  onCreate,
  ...selection
}: SearchableOptionListProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeSearchText(searchText);
  const matchingOptions = options.filter(({ label, description = '', keywords = '' }) =>
    normalizeSearchText(`${label} ${description} ${keywords}`).includes(searchTerm),
  );
  const newName = searchText.trim();
  const canCreate =
    onCreate !== undefined &&
    newName !== '' &&
    matchingOptions.every(({ label }) => normalizeSearchText(label) !== searchTerm);
  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField
          placeholder={searchPlaceholder}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          canCreate ? null : (
            <EmptyState
              icon="search-outline"
              title="No matches"
              message="Check the spelling or try another word."
            />
          )
        }
        ListFooterComponent={
          canCreate ? (
            <View style={matchingOptions.length > 0 && styles.footer}>
              <RowGroup>
                <Row
                  icon="add"
                  iconTone="positive"
                  title={`Create “${newName}”`}
                  onPress={() => onCreate(newName)}
                />
              </RowGroup>
            </View>
          ) : null
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matchingOptions.length - 1}>
            <OptionRow option={item} {...selection} />
          </RowGroupItem>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { paddingTop: SPACING.md },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
