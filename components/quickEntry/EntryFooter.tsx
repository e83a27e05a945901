import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '@/components/ui/controls/Button';
import { ChipRow } from '@/components/ui/controls/ChipRow';
import { SIZES, SPACING } from '@/constants/layout';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import { useKeyboardOverlap } from '@/hooks/quickEntry/useKeyboardOverlap';
import type { DisplayOptions } from './entryDisplay';
import { EntryKeypad } from './EntryKeypad';
import { Suggestions } from './suggestions/Suggestions';

type Props = { entry: EntryForm; options: DisplayOptions };

/**
 * The suggestions above the keypad. The system keyboard slides over the keypad rather than lifting
 * it, so the suggestions do not move, and Save then moves beside them.
 */
export function EntryFooter({ entry, options }: Props) {
  const { isKeyboardOpen, overlapHeight } = useKeyboardOverlap();
  const keypadStyle = useAnimatedStyle(() => ({ marginBottom: -overlapHeight.get() }));

  return (
    <View>
      <View style={styles.toolbar}>
        <View style={styles.suggestions}>
          {/* The key resets the scroll position for each field and each entry. */}
          <ChipRow key={`${entry.activeFieldName} ${entry.submittedAt}`}>
            <Suggestions entry={entry} options={options} />
          </ChipRow>
        </View>
        {isKeyboardOpen && <Button label="Save" onPress={entry.saveEntry} style={styles.save} />}
      </View>
      <View aria-hidden={isKeyboardOpen} style={styles.keypadFrame}>
        <Animated.View style={[styles.keypad, keypadStyle]}>
          <EntryKeypad entry={entry} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.sm, marginHorizontal: -SPACING.lg },
  suggestions: { flex: 1, paddingHorizontal: SPACING.lg },
  save: { minHeight: SIZES.touchTarget, marginRight: SPACING.lg },
  keypadFrame: { overflow: 'hidden' },
  keypad: { paddingTop: SPACING.sm },
});
