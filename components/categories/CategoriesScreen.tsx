import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { SPACING } from '@/constants/layout';
import { useCategoryLists } from '@/hooks/categories/useCategoryQueries';
import { closeScreen } from '@/hooks/ui/navigation';
import { CategoryList } from './CategoryList';
import { NoCategoriesState } from './NoCategoriesState';

export function CategoriesScreen() {
  const listsQuery = useCategoryLists();
  const isEmpty = listsQuery.data?.categories.length === 0;
  return (
    <StackScreen
      title="Categories"
      onBack={closeScreen}
      footer={
        !listsQuery.isError && (
          <View style={styles.buttons}>
            <Button
              label="Edit groups"
              variant="secondary"
              onPress={() => router.navigate('/groups')}
              style={styles.button}
            />
            {!isEmpty && (
              <Button
                label="Add category"
                onPress={() => router.navigate('/category')}
                style={styles.button}
              />
            )}
          </View>
        )
      }
    >
      <QueryBoundary query={listsQuery}>
        {(lists) =>
          isEmpty ? (
            <ContentScrollView>
              <NoCategoriesState />
            </ContentScrollView>
          ) : (
            <CategoryList {...lists} />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
