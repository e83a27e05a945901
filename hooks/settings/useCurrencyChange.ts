import { useState } from 'react';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { clearLedgerUiState } from '@/hooks/ledger/clearLedgerUiState';
import { playHaptic } from '@/hooks/ui/haptics';
import { showToast } from '@/hooks/ui/toastStore';
import type { CurrencyChangeEffect } from '@/lib/domain/settings/currencyChange';
import { changeCurrency, previewCurrencyChange } from '@/lib/services/settings/changeCurrency';

export function useCurrencyChange() {
  const { settings } = useAppEnvironment();
  const [proposal, setProposal] = useState<{ currency: string; effect: CurrencyChangeEffect }>();
  const preview = useServiceMutation(previewCurrencyChange);
  const change = useServiceMutation(changeCurrency);

  function proposeCurrency(currency: string) {
    if (currency === settings.currency) return;
    preview.mutate(currency, { onSuccess: (effect) => setProposal({ currency, effect }) });
  }

  function confirmCurrency(currency: string) {
    clearLedgerUiState();
    change.mutate(currency, {
      onSuccess: (result) => {
        if (result.status === 'tooLarge') return setProposal({ currency, effect: result });
        setProposal(undefined);
        playHaptic('save');
        showToast({ message: `Your amounts are now in ${currency}` });
      },
    });
  }

  return {
    proposal,
    isPreviewing: preview.isPending,
    isSaving: change.isPending,
    proposeCurrency,
    confirmCurrency,
    dismissProposal: () => setProposal(undefined),
  };
}
