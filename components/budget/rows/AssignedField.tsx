import { View } from 'react-native';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { TypedAmountField } from '@/components/ui/fields/TypedAmountField';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { RADII, SIZES } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { updateDraft, useBudgetStore } from '@/hooks/budget/budgetStore';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { CategoryBudget } from '@/lib/domain/budget/budgetMonth';

type Props = { category: CategoryBudget };

export function AssignedButton({ category, onPress }: Props & { onPress: () => void }) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  return (
    <ScalePressable
      aria-label={`Assigned to ${category.name}, ${formatMoney(category.assigned)}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.pill}>
        <MoneyText amount={category.assigned} variant="chip" />
      </View>
      <Text variant="label" color="textMuted">
        assigned
      </Text>
    </ScalePressable>
  );
}

/** Shows the stored amount until the first key press replaces it. */
export function AssignedInput({ category, onSubmit }: Props & { onSubmit: () => void }) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const { text, isNegative, error } = useBudgetStore(({ draft }) => draft) ?? {};
  return (
    <View style={styles.input}>
      <View style={[styles.outline, error !== undefined && styles.invalidOutline]} />
      <TypedAmountField
        size="row"
        label={`Assigned to ${category.name}`}
        text={text ?? ''}
        placeholder={text === undefined ? formatMoney(category.assigned) : undefined}
        isPositive={isNegative ? false : undefined}
        onChangeText={(nextText) => updateDraft({ text: nextText })}
        onChangeSign={(isPositive) => updateDraft({ isNegative: !isPositive })}
        onSubmitEditing={() => onSubmit()}
        autoFocus
        submitBehavior="submit"
        blurOnSubmit={false}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 5,
  },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.controlOnCard,
  },
  input: { paddingHorizontal: 10 },
  // The outline is shorter than the input, which keeps a full touch target.
  outline: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
    borderColor: colors.positiveFill,
  },
  invalidOutline: { borderColor: colors.negative },
}));
