import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCategoryIconName } from '@/components/ledger/categoryDisplay';
import { Button } from '@/components/ui/controls/Button';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { SPACING } from '@/constants/layout';
import { useMergeCategory } from '@/hooks/categories/useCategoryMutations';
import { playHaptic } from '@/hooks/ui/haptics';
import { closeScreen } from '@/hooks/ui/navigation';
import { showToast } from '@/hooks/ui/toastStore';
import type { Category } from '@/lib/domain/ledger/category';
import { DeleteCategoryDialog } from './DeleteCategoryDialog';

type Props = {
  category: Category;
  otherActiveCategories: readonly Category[];
  onToggleArchived: () => void;
};

export function CategoryRemovalActions({
  category,
  otherActiveCategories,
  onToggleArchived,
}: Props) {
  const [overlayName, setOverlayName] = useState<'delete' | 'destinationPicker'>();
  const [destination, setDestination] = useState<Category>();
  const mergeMutation = useMergeCategory();
  const canMerge = otherActiveCategories.length > 0;
  const closeOverlay = () => setOverlayName(undefined);
  const openDestinationPicker = () => setOverlayName('destinationPicker');

  function finishRemoval(message: string) {
    closeOverlay();
    setDestination(undefined);
    playHaptic('delete');
    showToast({ message });
    closeScreen();
  }

  function mergeInto({ id, name }: Category) {
    mergeMutation.mutate(
      { sourceId: category.id, destinationId: id },
      { onSuccess: () => finishRemoval(`Merged into ${name}`) },
    );
  }

  return (
    <View style={styles.actions}>
      <Button
        label={category.archived ? 'Unarchive' : 'Archive'}
        variant="secondary"
        onPress={onToggleArchived}
        style={styles.button}
      />
      {canMerge && (
        <Button
          label="Merge"
          variant="secondary"
          onPress={openDestinationPicker}
          style={styles.button}
        />
      )}
      <Button
        label="Delete"
        variant="destructive"
        onPress={() => setOverlayName('delete')}
        style={styles.button}
      />
      {overlayName === 'delete' && (
        <DeleteCategoryDialog
          category={category}
          onMerge={canMerge ? openDestinationPicker : undefined}
          onDeleted={() => finishRemoval('Category deleted')}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'destinationPicker' && (
        <OptionSheet
          title="Move everything to"
          options={otherActiveCategories.map(({ id, name, icon }) => ({
            value: id,
            label: name,
            icon: getCategoryIconName(icon),
          }))}
          value={undefined}
          onChange={(categoryId) =>
            setDestination(otherActiveCategories.find(({ id }) => id === categoryId))
          }
          onClose={closeOverlay}
        />
      )}
      {destination && (
        <ConfirmDialog
          icon="git-merge-outline"
          title={`Merge into ${destination.name}?`}
          message={`${category.name} will be deleted once its transactions, recurring items and money have moved. This can’t be undone.`}
          confirmLabel="Merge categories"
          isLoading={mergeMutation.isPending}
          onConfirm={() => mergeInto(destination)}
          onClose={() => setDestination(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.xs },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
