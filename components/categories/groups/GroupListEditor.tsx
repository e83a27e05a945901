import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { SPACING } from '@/constants/layout';
import { useGroupDrafts, type GroupForm } from '@/hooks/categories/useGroupForm';
import {
  appendBlankDraft,
  moveCategories,
  type GroupDraft,
} from '@/lib/domain/categories/groupLayout';
import { SortableList } from '../SortableList';
import { GroupFields } from './GroupFields';

type Props = { form: GroupForm; hasPercents: boolean };

export function GroupListEditor({ form, hasPercents }: Props) {
  const [drafts, setDrafts] = useGroupDrafts(form);
  const [draftToDelete, setDraftToDelete] = useState<GroupDraft>();
  const remainingDrafts = drafts.filter(({ id }) => id !== draftToDelete?.id);

  function requestDeletion(draft: GroupDraft) {
    if (draft.categoryIds.length > 0) setDraftToDelete(draft);
    else setDrafts(drafts.filter(({ id }) => id !== draft.id));
  }

  return (
    <>
      <View style={styles.list}>
        <SortableList
          items={drafts}
          hasHandle
          rowGap={SPACING.md}
          onReorder={setDrafts}
          renderItem={(draft, reorderProps) => (
            <GroupFields
              form={form}
              groupId={draft.id}
              hasPercents={hasPercents}
              reorderProps={reorderProps}
              onDelete={() => requestDeletion(draft)}
            />
          )}
        />
      </View>
      <Button
        label="Add group"
        icon="add"
        variant="secondary"
        onPress={() => setDrafts(appendBlankDraft(drafts))}
      />
      {draftToDelete && (
        <OptionSheet
          title="Move categories to"
          options={remainingDrafts.map(({ id, name }) => ({
            value: id,
            label: name || 'New group',
          }))}
          value={undefined}
          onChange={(groupId) =>
            setDrafts(moveCategories(remainingDrafts, draftToDelete.categoryIds, groupId))
          }
          onClose={() => setDraftToDelete(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch targets at both ends of a row extend into the sheet's gutters.
  list: { marginHorizontal: -SPACING.md },
});
