import { View } from 'react-native';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { TextInput } from '@/components/ui/fields/TextInput';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useFormatters } from '@/hooks/app/useFormatters';
import { setDraftText, useBudgetStore } from '@/hooks/budget/budgetStore';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { applyKeyboardEdit } from '@/lib/domain/budget/assignmentText';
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

/** The keypad edits its text. It holds the focus for hardware keyboards and screen readers. */
export function AssignedInput({ category, onSubmit }: Props & { onSubmit: () => void }) {
  const styles = useStyles();
  const { amountNotation, formatMoney } = useFormatters();
  const draft = useBudgetStore((state) => state.draft);
  const text = draft?.text ?? '';
  return (
    <View style={[styles.inputBox, draft?.error !== undefined && styles.invalidInputBox]}>
      <TextInput
        aria-label={`Assigned to ${category.name}`}
        value={text}
        placeholder={draft?.text === undefined ? formatMoney(category.assigned) : '0'}
        onChangeText={(nextText) => setDraftText(applyKeyboardEdit(text, nextText, amountNotation))}
        onSubmitEditing={() => onSubmit()}
        autoFocus
        autoCorrect={false}
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        style={styles.input}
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
  inputBox: {
    // Takes the line's free width before the activity figure does.
    flexGrow: 100,
    flexBasis: 120,
    minWidth: 0,
    flexDirection: 'row',
    marginVertical: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADII.iconTile,
    borderWidth: SIZES.border,
    borderColor: colors.positiveFill,
    backgroundColor: colors.control,
  },
  invalidInputBox: { borderColor: colors.negative },
  // The negative margin keeps the row's height when the input replaces the button.
  input: {
    marginVertical: -(SPACING.xs + SIZES.border),
    fontFamily: FONT_FAMILIES.semiBold,
    fontVariant: ['tabular-nums'],
  },
}));
