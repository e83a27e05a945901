import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { listFieldOptions, matchOptions } from '@/lib/domain/quickEntry/typedChoice';
import type { DisplayOptions } from '../entryDisplay';
import { OptionChips } from './OptionChips';
import { SuggestionHint } from './SuggestionHint';

type Props = { entry: EntryForm; name: 'account' | 'transferAccount'; options: DisplayOptions };

export function AccountChips({ entry, name, options }: Props) {
  const { account, transferAccountId } = entry.resolved;
  const { text } = entry.values[name];
  const matches = matchOptions(listFieldOptions(name, options, account.id), text);

  function chooseAccount(accountId: string) {
    entry.selectChoice(name, accountId);
    entry.focusFieldAfter(name);
  }

  if (matches.length === 0) return <SuggestionHint text="No matching account" />;
  return (
    <OptionChips
      matches={matches}
      text={text}
      selection={name === 'account' ? account.id : transferAccountId}
      onChoose={chooseAccount}
    />
  );
}
