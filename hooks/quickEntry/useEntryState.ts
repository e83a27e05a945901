import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type FieldPath, type FieldPathValue } from 'react-hook-form';
import type { EntryContext } from '@/lib/domain/quickEntry/entryContext';
import {
  isChoiceField,
  listFieldNames,
  type ChoiceFieldName,
  type EntryFieldName,
} from '@/lib/domain/quickEntry/entryFields';
import { createEntrySchema } from '@/lib/domain/quickEntry/entrySchema';
import {
  createBlankValues,
  createChoiceValue,
  toEntryValues,
  type EntryValues,
} from '@/lib/domain/quickEntry/entryValues';
import { resolveEntry } from '@/lib/domain/quickEntry/resolveEntry';
import { findTypedSelection } from '@/lib/domain/quickEntry/typedChoice';
import type { TransactionInput } from '@/lib/domain/transactions/transactionInput';

export type EntryState = ReturnType<typeof useEntryState>;

/** Holds the values and the focus of the form. `accountId` presets a new transaction's account. */
export function useEntryState(context: EntryContext, accountId: string | undefined) {
  const { editedTransaction, amountNotation } = context;
  const form = useForm<EntryValues, unknown, TransactionInput>({
    defaultValues: editedTransaction
      ? toEntryValues(editedTransaction, amountNotation)
      : createBlankValues(accountId),
    resolver: zodResolver(createEntrySchema(context)),
    // Half-typed text in a choice field is not an error yet.
    reValidateMode: 'onSubmit',
  });
  const values = useWatch({ control: form.control, compute: (current: EntryValues) => current });
  const resolved = resolveEntry(values, context);

  // The keypad and the chips edit the active field, which stays active after a blur.
  const [lastFocusedName, setLastFocusedName] = useState<EntryFieldName>('amountText');
  const activeFieldName = listFieldNames(resolved).includes(lastFocusedName)
    ? lastFocusedName
    : 'amountText';
  // A new object each time, so that a repeated request for one field focuses it again.
  const [focusRequest, setFocusRequest] = useState({ name: activeFieldName });

  function setField<Name extends FieldPath<EntryValues>>(
    name: Name,
    value: FieldPathValue<EntryValues, Name>,
  ) {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors([name, 'parts']); // Any amount changes what the parts must total.
  }

  function moveCategoryToFirstPart() {
    if (values.parts[0].category.selection !== null) return;
    const isCategory = context.categories.some(({ id }) => id === resolved.categoryChoice);
    if (isCategory) setField('parts.0.category', createChoiceValue(resolved.categoryChoice));
  }

  function selectChoice(name: ChoiceFieldName, selection: string) {
    if (selection === 'split') moveCategoryToFirstPart();
    setField(name, createChoiceValue(selection));
  }

  /** Reads the form rather than `values`, which lacks the changes of the current event. */
  function listVisibleFieldNames() {
    return listFieldNames(resolveEntry(form.getValues(), context));
  }

  /** Replaces the text of each choice field with its best match. Text without one stays. */
  function acceptTypedChoices() {
    const { account } = resolveEntry(form.getValues(), context);
    for (const name of listVisibleFieldNames().filter(isChoiceField)) {
      const selection = findTypedSelection(name, form.getValues(name).text, account.id, context);
      if (selection !== undefined) selectChoice(name, selection);
    }
  }

  /** Records that the input of `name` has the focus. */
  function activateField(name: EntryFieldName) {
    if (name !== activeFieldName) acceptTypedChoices();
    setLastFocusedName(name);
  }

  function focusField(name: EntryFieldName) {
    activateField(name);
    setFocusRequest({ name });
  }

  function focusFieldAfter(name: EntryFieldName) {
    acceptTypedChoices(); // "Split" and "Transfer" add fields.
    const names = listVisibleFieldNames();
    focusField(names[(names.indexOf(name) + 1) % names.length]);
  }

  return {
    form,
    context,
    values,
    resolved,
    isDirty: form.formState.isDirty,
    activeFieldName,
    focusRequest,
    setField,
    selectChoice,
    acceptTypedChoices,
    activateField,
    focusField,
    focusFieldAfter,
  };
}
