import { useEffect, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';
import { NEXT_KEY_PROPS } from '@/constants/keyboard';
import type { EntryFieldName } from '@/lib/domain/quickEntry/entryFields';
import type { EntryForm } from './useEntryForm';

/** Registers an input in the form's focus order, and returns its props and its error. */
export function useEntryInput(entry: EntryForm, name: EntryFieldName) {
  const { form, focusRequest } = entry;
  const isActive = entry.activeFieldName === name;
  const inputRef = useRef<TextInput>(null);
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: fieldRef } = field;

  // react-hook-form focuses the first invalid field through this handle.
  useImperativeHandle(fieldRef, () => ({ focus: () => inputRef.current?.focus() }), []);
  useEffect(() => {
    if (focusRequest.name === name) inputRef.current?.focus();
  }, [focusRequest, name]);

  const keyboardProps = {
    ...NEXT_KEY_PROPS,
    autoFocus: isActive,
    onFocus: () => entry.activateField(name),
    onSubmitEditing: () => entry.completeField(name),
  } satisfies TextInputProps;
  return {
    inputProps: { ...keyboardProps, ref: inputRef },
    isActive,
    error: fieldState.error?.message,
  };
}
