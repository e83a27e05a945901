import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { Card } from '@/components/ui/layout/Card';
import { ProgressBar } from '@/components/ui/layout/ProgressBar';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import {
  countActiveCategories,
  isCategoryLimitReached,
} from '@/lib/domain/categories/categoryLimit';
import type { Category } from '@/lib/domain/ledger/category';

type Props = { categories: readonly Category[] };

export function CategoryLimitCard({ categories }: Props) {
  const { settings } = useAppEnvironment();
  if (settings.premium) return null;
  const activeCount = countActiveCategories(categories);
  return (
    <Card>
      <View style={styles.line}>
        <View accessible style={styles.count}>
          <Text variant="label" color="textMuted">
            Free categories used
          </Text>
          <Text variant="sheetTitle">{`${activeCount} of ${settings.freeCategoryLimit}`}</Text>
        </View>
        <Chip label="Get unlimited" onPress={() => router.navigate('/premium')} />
      </View>
      <ProgressBar
        ratio={activeCount / settings.freeCategoryLimit}
        tone={isCategoryLimitReached(categories, settings) ? 'warning' : 'positive'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  count: { flexGrow: 1, gap: 2 },
});
