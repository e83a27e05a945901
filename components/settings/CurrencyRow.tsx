import { router } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { listCurrencyOptions } from '@/components/ledger/currencyOptions';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useCurrencyChange } from '@/hooks/settings/useCurrencyChange';
import { useColors } from '@/hooks/ui/useTheme';
import { findCurrency } from '@/lib/domain/money/currencies';
import { CurrencyDialog } from './CurrencyDialog';
import { SettingsRow } from './SettingsRow';

export function CurrencyRow() {
  const colors = useColors();
  const { currency } = useAppEnvironment().settings;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { proposal, isPreviewing, isSaving, proposeCurrency, confirmCurrency, dismissProposal } =
    useCurrencyChange();

  function openPicker() {
    dismissProposal();
    setIsPickerOpen(true);
  }

  function openBackup() {
    dismissProposal();
    router.navigate('/backup');
  }

  return (
    <>
      <SettingsRow
        icon="cash-outline"
        title="Currency"
        subtitle={findCurrency(currency)?.name}
        value={currency}
        trailing={isPreviewing && <ActivityIndicator aria-hidden color={colors.textMuted} />}
        disabled={isPreviewing}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <OptionSheet
          title="Currency"
          options={listCurrencyOptions(currency)}
          value={currency}
          onChange={proposeCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {proposal && (
        <CurrencyDialog
          {...proposal}
          isSaving={isSaving}
          onConfirm={() => confirmCurrency(proposal.currency)}
          onChooseAnother={openPicker}
          onBackUp={openBackup}
          onClose={dismissProposal}
        />
      )}
    </>
  );
}
