import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/ui/fields/Field';
import { TypedAmountField } from '@/components/ui/fields/TypedAmountField';
import { SIZES, SPACING } from '@/constants/layout';
import { getAmountBinding } from '@/hooks/quickEntry/amountBinding';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { useEntryInput } from '@/hooks/quickEntry/useEntryInput';
import { useHasTallLayout } from '@/hooks/quickEntry/useHasTallLayout';
import { FieldFrame } from './FieldFrame';

type Props = {
  entry: EntryForm;
  /** Shown under the amount while it has no error. */
  children: ReactNode;
};

export function AmountField({ entry, children }: Props) {
  const { inputProps, isActive, error } = useEntryInput(entry, 'amountText');
  const hasTallLayout = useHasTallLayout();
  return (
    <FieldFrame isActive={isActive} style={hasTallLayout && styles.tallFrame}>
      <TypedAmountField
        {...inputProps}
        {...getAmountBinding(entry, 'amountText')}
        label="Amount"
        isActive={isActive}
      />
      <View style={[styles.status, entry.context.editedTransaction && styles.editorStatus]}>
        {error === undefined ? children : <FieldError message={error} />}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tallFrame: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  // The height is reserved, so that a message does not move the fields.
  status: { minHeight: SPACING.xl, alignItems: 'center', justifyContent: 'center' },
  editorStatus: { minHeight: SIZES.touchTarget },
});
