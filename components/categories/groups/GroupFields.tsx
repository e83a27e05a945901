import { useFormState } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { TextField } from '@/components/ui/fields/TextField';
import { Icon } from '@/components/ui/text/Icon';
import { SIZES, SPACING } from '@/constants/layout';
import { useGroupDrafts, type GroupForm } from '@/hooks/categories/useGroupForm';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { GroupDraft } from '@/lib/domain/categories/groupLayout';
import { MAX_NAME_LENGTH } from '@/lib/domain/fieldSchemas';
import { formatCount } from '@/lib/domain/formatCount';
import type { ReorderProps } from '../SortableList';

type Props = {
  form: GroupForm;
  groupId: string;
  hasPercents: boolean;
  reorderProps: ReorderProps;
  onDelete: () => void;
};

const PERCENT_FIELD_WIDTH = 84;

/** Reads its draft from the form, because a sortable list passes props on one render late. */
export function GroupFields({ form, groupId, hasPercents, reorderProps, onDelete }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [drafts, setDrafts] = useGroupDrafts(form);
  const { errors } = useFormState({ control: form.control });
  const index = drafts.findIndex(({ id }) => id === groupId);
  if (index === -1) return null;
  const { name, percentText, categoryIds } = drafts[index];
  const displayName = name.trim() || 'new group';

  function updateDraft(changes: Partial<GroupDraft>) {
    setDrafts(drafts.map((draft) => (draft.id === groupId ? { ...draft, ...changes } : draft)));
  }

  return (
    <View style={styles.row}>
      <Sortable.Handle style={styles.control}>
        <ScalePressable
          aria-label={`Reorder ${displayName}`}
          style={styles.handle}
          {...reorderProps}
        >
          <Icon name="reorder-two-outline" size={24} color="textMuted" />
        </ScalePressable>
      </Sortable.Handle>
      <View style={styles.fields}>
        <View style={styles.nameField}>
          <TextField
            label="Name"
            aria-label={`Name of group ${index + 1}`}
            value={name}
            placeholder="New group"
            hint={formatCount(categoryIds.length, 'category', 'categories')}
            error={errors.groups?.[index]?.name?.message}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={(text) => updateDraft({ name: text })}
          />
        </View>
        {hasPercents && (
          <View style={{ width: PERCENT_FIELD_WIDTH * fontScale }}>
            <TextField
              label="Share"
              aria-label={`Percentage for ${displayName}`}
              value={percentText}
              placeholder="0"
              suffix="%"
              inputMode="numeric"
              maxLength={3}
              selectTextOnFocus
              onChangeText={(text) => updateDraft({ percentText: text.replace(/\D/g, '') })}
            />
          </View>
        )}
      </View>
      <View style={styles.control}>
        <IconButton
          icon="trash-outline"
          label={`Delete ${displayName}`}
          variant="plain"
          isDisabled={drafts.length === 1}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', backgroundColor: colors.background },
  // Aligns a control with the input beneath the field's label.
  control: { marginTop: 27 },
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fields: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  nameField: { flexGrow: 1, flexBasis: 110 },
}));
