import { useState } from 'react';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useExclusiveMutation } from '@/hooks/app/useExclusiveMutation';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { clearLedgerUiState } from '@/hooks/ledger/clearLedgerUiState';
import { playHaptic } from '@/hooks/ui/haptics';
import { showToast } from '@/hooks/ui/toastStore';
import type { CurrencyChangeEffect } from '@/lib/domain/settings/currencyChange';
import { changeCurrency, previewCurrencyChange } from '@/lib/services/settings/changeCurrency';

export function useCurrencyChange() {
  const { settings } = useAppEnvironment();
  const [proposal, setProposal] = useState<{ currency: string; effect: CurrencyChangeEffect }>();
  const previewMutation = useServiceMutation(previewCurrencyChange);
  const changeMutation = useExclusiveMutation(changeCurrency);

  function proposeCurrency(currency: string) {
    if (currency === settings.currency) return;
    previewMutation.mutate(currency, { onSuccess: (effect) => setProposal({ currency, effect }) });
  }

  function confirmCurrency(currency: string) {
    clearLedgerUiState();
    changeMutation.mutate(currency, {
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
    isPreviewing: previewMutation.isPending,
    isSaving: changeMutation.isPending,
    proposeCurrency,
    confirmCurrency,
    dismissProposal: () => setProposal(undefined),
  };
}
