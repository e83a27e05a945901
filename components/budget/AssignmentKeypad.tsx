import { View } from 'react-native';
import { AmountKeypad } from '@/components/ui/controls/AmountKeypad';
import { Chip } from '@/components/ui/controls/Chip';
import { FieldError } from '@/components/ui/fields/Field';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { ShrinkToFit } from '@/components/ui/text/ShrinkToFit';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { updateDraft, useBudgetStore } from '@/hooks/budget/budgetStore';
import type { AssignmentEditor } from '@/hooks/budget/useAssignmentEditor';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { parseDraftAmount } from '@/lib/domain/budget/assignmentDraft';
import type { CategoryBudget } from '@/lib/domain/budget/budgetMonth';
import type { MinorUnits } from '@/lib/domain/money/money';
import { toTypedAmount } from '@/lib/domain/money/typedAmount';
import { getBalanceColor } from './getBalanceColor';

type Props = { category: CategoryBudget; toAssign: MinorUnits; editor: AssignmentEditor };

/** The keypad, under what would be left to assign if the typed amount were saved. */
export function AssignmentKeypad({ category, toAssign, editor }: Props) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { amountNotation } = useFormatters();
  const draft = useBudgetStore((state) => state.draft);
  if (!draft) return null;

  const { text = '', isNegative, error } = draft;
  const { assigned, targetAmount } = category;
  const result = parseDraftAmount(draft, amountNotation);
  const typedAmount = result && 'amount' in result ? result.amount : assigned;
  const nextToAssign = toAssign + assigned - typedAmount;
  return (
    <View style={styles.panel}>
      <View style={[styles.toolbar, hasLargeText && styles.wrapping]}>
        <View accessible style={styles.preview}>
          <FieldError message={error} />
          {error === undefined && (
            <>
              <Text variant="caption" color="textMuted">
                Left to assign
              </Text>
              <ShrinkToFit>
                <MoneyText amount={nextToAssign} color={getBalanceColor(nextToAssign)} />
              </ShrinkToFit>
            </>
          )}
        </View>
        {targetAmount !== null && targetAmount !== typedAmount && (
          <Chip
            label="Use target"
            onPress={() =>
              updateDraft({ text: toTypedAmount(targetAmount, amountNotation), isNegative: false })
            }
          />
        )}
        <Chip label="Cancel" onPress={editor.cancelEditing} />
      </View>
      <AmountKeypad
        text={text}
        onChangeText={(nextText) => updateDraft({ text: nextText })}
        onToggleSign={() => updateDraft({ text, isNegative: !isNegative })}
        onNext={() => editor.editCategoryAfter(category.id)}
        onSubmit={editor.finishEditing}
        submitLabel="Save"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopWidth: SIZES.border,
    borderColor: colors.border,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 2 },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  preview: { flex: 1, minWidth: '30%' },
}));
