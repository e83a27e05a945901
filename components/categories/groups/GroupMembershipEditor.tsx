import { StyleSheet, View } from 'react-native';
import { getCategoryIconName } from '@/components/ledger/categoryDisplay';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipGroup } from '@/components/ui/controls/ChipRow';
import { RowGroup } from '@/components/ui/layout/Card';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { useGroupDrafts, type GroupForm } from '@/hooks/categories/useGroupForm';
import { moveCategories } from '@/lib/domain/categories/groupLayout';
import type { Category } from '@/lib/domain/ledger/category';

type Props = { form: GroupForm; categories: readonly Category[] };

export function GroupMembershipEditor({ form, categories }: Props) {
  const [drafts, setDrafts] = useGroupDrafts(form);
  return (
    <RowGroup>
      {categories.map(({ id, name, icon, archived }) => (
        <View key={id} role="radiogroup" aria-label={name} style={styles.row}>
          <View style={styles.titleLine}>
            <Icon name={getCategoryIconName(icon)} size={18} />
            <Text variant="row" style={styles.name}>
              {archived ? `${name} (archived)` : name}
            </Text>
          </View>
          <ChipGroup>
            {drafts.map((draft) => (
              <Chip
                key={draft.id}
                label={draft.name}
                accessibilityLabel={`${name} in ${draft.name}`}
                isSelected={draft.categoryIds.includes(id)}
                onPress={() => setDrafts(moveCategories(drafts, [id], draft.id))}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SIZES.rowPaddingHorizontal,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
