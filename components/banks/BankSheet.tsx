import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ColumnSection } from '@/components/import/mapping/ColumnSection';
import { FormatSection } from '@/components/import/mapping/FormatSection';
import { listAccountOptions } from '@/components/ledger/accountDisplay';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { FormTextField } from '@/components/ui/fields/FormFields';
import { Select } from '@/components/ui/fields/Select';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { useDeleteBankProfile, useUpdateBankProfile } from '@/hooks/banks/useBankMutations';
import { useImportLists } from '@/hooks/import/useImportLists';
import { playHaptic } from '@/hooks/ui/haptics';
import { closeScreen } from '@/hooks/ui/navigation';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { bankProfileSchema, type BankProfile } from '@/lib/domain/banks/bankProfile';
import type { CsvMapping } from '@/lib/domain/csv/csvMapping';
import { MAX_NAME_LENGTH } from '@/lib/domain/fieldSchemas';
import type { Account } from '@/lib/domain/ledger/account';

type Props = { profileId: string };

type FormProps = { profile: BankProfile; accounts: readonly Account[] };

function BankForm({ profile, accounts }: FormProps) {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm({ resolver: zodResolver(bankProfileSchema), defaultValues: profile });
  const { field: accountField } = useController({ control: form.control, name: 'accountId' });
  const { field: mappingField } = useController({ control: form.control, name: 'mapping' });
  const updateMutation = useUpdateBankProfile();
  const deleteMutation = useDeleteBankProfile();
  const submitForm = useFormSubmit(form, updateMutation, closeScreen);
  const mapping = mappingField.value;

  function changeMapping(changes: Partial<CsvMapping>) {
    mappingField.onChange({ ...mapping, ...changes });
  }

  function finishDeletion() {
    playHaptic('delete');
    setIsConfirmingDeletion(false);
    closeScreen();
  }

  return (
    <Sheet
      title="Edit bank"
      hasUnsavedInput={form.formState.isDirty}
      actions={
        <IconButton
          icon="trash-outline"
          label="Delete"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
      footer={
        <Button label="Save bank" isLoading={updateMutation.isPending} onPress={submitForm} />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Bank name"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Select
        label="Usual account"
        hint="You can choose another account for any import."
        options={listAccountOptions(accounts, accountField.value)}
        value={accountField.value}
        onChange={accountField.onChange}
      />
      <ColumnSection mapping={mapping} records={[]} onChange={changeMapping} />
      <FormatSection mapping={mapping} encodingSamples={[]} onChange={changeMapping} />
      {isConfirmingDeletion && (
        <ConfirmDialog
          icon="trash-outline"
          title={`Delete the bank “${profile.name}”?`}
          message="Your transactions stay. You’ll check the columns again the next time you import from this bank."
          confirmLabel="Delete bank"
          isDestructive
          isLoading={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate(profile.id, { onSuccess: finishDeletion })}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Sheet>
  );
}

export function BankSheet({ profileId }: Props) {
  const listsQuery = useImportLists();
  const lists = listsQuery.data;
  const profile = lists?.profiles.find(({ id }) => id === profileId);
  if (lists && profile) return <BankForm profile={profile} accounts={lists.accounts} />;
  if (listsQuery.isPending) return null; // The sheet then opens once, at its own height.
  return (
    <Sheet title="Edit bank">
      <QueryBoundary query={listsQuery}>
        {() => (
          <EmptyState
            icon="business-outline"
            title="This bank was deleted"
            message="Import one of its statements to save it again."
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
