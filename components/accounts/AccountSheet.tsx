import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useSaveAccount } from '@/hooks/accounts/useAccountMutations';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { closeScreen } from '@/hooks/ui/navigation';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import type { AccountDetails } from '@/lib/domain/accounts/accountDetails';
import {
  createAccountFormSchema,
  createBlankAccountFormValues,
  toAccountFormValues,
} from '@/lib/domain/accounts/accountInput';
import { AccountFields } from './AccountFields';
import { AccountRemovalActions } from './AccountRemovalActions';
import { AccountSheetLoader } from './AccountSheetLoader';

type Props = {
  /** Without it the sheet adds an account. */
  accountId?: string;
};

function AccountForm({ account }: { account?: AccountDetails }) {
  const { today } = useAppEnvironment();
  const { amountNotation } = useFormatters();
  const form = useForm({
    resolver: zodResolver(createAccountFormSchema(amountNotation)),
    defaultValues: account
      ? toAccountFormValues(account, amountNotation)
      : createBlankAccountFormValues(today),
  });
  const saveMutation = useSaveAccount(account?.id);
  const submitForm = useFormSubmit(form, saveMutation, closeScreen);
  return (
    <Sheet
      title={account ? 'Edit account' : 'New account'}
      hasUnsavedInput={form.formState.isDirty}
      footer={
        <Button label="Save account" isLoading={saveMutation.isPending} onPress={submitForm} />
      }
    >
      <AccountFields form={form} isNewAccount={!account} />
      {account && <AccountRemovalActions account={account} />}
    </Sheet>
  );
}

export function AccountSheet({ accountId }: Props) {
  if (accountId === undefined) return <AccountForm />;
  return (
    <AccountSheetLoader accountId={accountId}>
      {(account) => <AccountForm account={account} />}
    </AccountSheetLoader>
  );
}
