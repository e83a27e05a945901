import { describeWarning } from '@/components/alerts/LowBalanceBadge';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipRow } from '@/components/ui/controls/ChipRow';
import { useFormatters } from '@/hooks/app/useFormatters';
import { findBalanceWarning } from '@/lib/domain/alerts/balanceWarning';
import { ALL_ACCOUNTS_ID, type AccountForecast } from '@/lib/domain/forecast/forecast';

type Props = {
  accounts: readonly AccountForecast[];
  selectedId: string;
  /** Adds a first chip that selects ALL_ACCOUNTS_ID. */
  hasAllChip?: boolean;
  onSelect: (accountId: string) => void;
};

export function AccountChips({ accounts, selectedId, hasAllChip, onSelect }: Props) {
  const formatters = useFormatters();
  if (accounts.length < 2) return null;
  return (
    <ChipRow>
      {hasAllChip && (
        <Chip
          label="All"
          accessibilityLabel="All accounts"
          isSelected={selectedId === ALL_ACCOUNTS_ID}
          onPress={() => onSelect(ALL_ACCOUNTS_ID)}
        />
      )}
      {accounts.map(({ account, projection }) => {
        const { id, name } = account;
        const warning = findBalanceWarning(account, projection);
        return (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={warning ? `${name}, ${describeWarning(warning, formatters)}` : name}
            icon={warning ? 'warning' : undefined}
            tone={warning ? 'warning' : undefined}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </ChipRow>
  );
}
