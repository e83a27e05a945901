import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { Card, RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Section } from '@/components/ui/layout/SectionHeading';
import { Text } from '@/components/ui/text/Text';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import type { CategoryLists } from '@/hooks/categories/useCategoryQueries';
import { groupItems } from '@/lib/domain/collections';
import { usesPercentages } from '@/lib/domain/ledger/settings';
import { CategoryLimitCard } from './CategoryLimitCard';
import { CategoryRow } from './CategoryRow';
import { SortableCategories } from './SortableCategories';

export function CategoryList({ groups, categories }: CategoryLists) {
  const { method } = useAppEnvironment().settings;
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const archivedCategories = categories.filter(({ archived }) => archived);
  const activeCategories = categories.filter(({ archived }) => !archived);
  const categoriesByGroupId = groupItems(activeCategories, ({ groupId }) => groupId);

  function renderGroupRows(groupId: string) {
    const groupCategories = categoriesByGroupId.get(groupId);
    if (!groupCategories)
      return (
        <Card>
          <Text variant="label" color="textMuted">
            No categories in this group yet.
          </Text>
        </Card>
      );
    return (
      <RowGroup>
        <SortableCategories
          groupId={groupId}
          categories={groupCategories}
          scrollViewRef={scrollViewRef}
          renderRow={(category, reorderProps) => (
            <CategoryRow category={category} reorderProps={reorderProps} />
          )}
        />
      </RowGroup>
    );
  }

  return (
    <ContentScrollView ref={scrollViewRef}>
      <CategoryLimitCard categories={categories} />
      {groups.map(({ id, name, targetPercent }, index) => (
        <Section
          key={id}
          title={usesPercentages(method) ? `${name} · ${targetPercent ?? 0}%` : name}
          detail={index === 0 && activeCategories.length > 1 ? 'Hold to reorder' : undefined}
        >
          {renderGroupRows(id)}
        </Section>
      ))}
      {archivedCategories.length > 0 && (
        <Section title="Archived">
          <RowGroup>
            {archivedCategories.map((category) => (
              <CategoryRow key={category.id} category={category} />
            ))}
          </RowGroup>
        </Section>
      )}
    </ContentScrollView>
  );
}
