import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/controls/Button';
import { FormAmountField } from '@/components/ui/fields/FormFields';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useAddBalanceAdjustment } from '@/hooks/accounts/useAccountMutations';
import { useFormatters } from '@/hooks/app/useFormatters';
import { closeScreen } from '@/hooks/ui/navigation';
import { showToast } from '@/hooks/ui/toastStore';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { createBankBalanceSchema } from '@/lib/domain/accounts/accountInput';
import type { AccountWithBalance } from '@/lib/domain/ledger/account';
import { AccountSheetLoader } from './AccountSheetLoader';
import { BalanceComparison } from './BalanceComparison';

type Props = { accountId: string };

function ReconcileForm({ account }: { account: AccountWithBalance }) {
  const { amountNotation } = useFormatters();
  const schema = createBankBalanceSchema(amountNotation, account.type);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { bankBalance: '' } });
  const bankBalance = schema.safeParse(useWatch({ control: form.control })).data?.bankBalance;
  const adjustmentMutation = useAddBalanceAdjustment(account.id);
  const submitForm = useFormSubmit(form, adjustmentMutation, (result) => {
    if (result === 'tooLarge') {
      form.setError('bankBalance', { message: 'The difference is too large for one adjustment.' });
      return;
    }
    showToast({ message: `${account.name} now matches your bank` });
    closeScreen();
  });

  return (
    <Sheet
      title="Check against my bank"
      footer={
        bankBalance === account.balance ? (
          <Button label="Done" onPress={closeScreen} />
        ) : (
          <Button
            label="Add adjustment"
            isLoading={adjustmentMutation.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      <FormAmountField
        control={form.control}
        name="bankBalance"
        label={account.type === 'credit' ? 'Amount owed at the bank' : 'Balance at the bank'}
        hint={`What your bank shows for ${account.name} today.`}
        autoFocus
        allowsNegative
      />
      <BalanceComparison account={account} bankBalance={bankBalance} />
    </Sheet>
  );
}

export function ReconcileSheet({ accountId }: Props) {
  return (
    <AccountSheetLoader accountId={accountId}>
      {(account) => <ReconcileForm account={account} />}
    </AccountSheetLoader>
  );
}
