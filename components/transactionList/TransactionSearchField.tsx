import { useEffect, useEffectEvent, useState } from 'react';
import { SearchField } from '@/components/ui/fields/SearchField';

type Props = { searchText: string; onSearch: (searchText: string) => void };

const DEBOUNCE_DELAY_MS = 200;

/** Holds the text until typing pauses, so that a keystroke renders only this field. */
export function TransactionSearchField({ searchText, onSearch }: Props) {
  const [pendingText, setPendingText] = useState<string>();
  if (pendingText === searchText) setPendingText(undefined);

  const submitSearch = useEffectEvent(onSearch);
  useEffect(() => {
    if (pendingText === undefined) return;
    const timeoutId = setTimeout(() => submitSearch(pendingText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [pendingText]);

  return (
    <SearchField
      placeholder="Search payee, memo, amount"
      value={pendingText ?? searchText}
      onChangeText={setPendingText}
    />
  );
}
