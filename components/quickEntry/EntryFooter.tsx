import { StyleSheet, View } from 'react-native';
import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/controls/Button';
import { ChipRow } from '@/components/ui/controls/ChipRow';
import { SIZES, SPACING } from '@/constants/layout';
import type { EntryForm } from '@/hooks/quickEntry/useEntryForm';
import type { DisplayOptions } from './entryDisplay';
import { EntryKeypad } from './EntryKeypad';
import { Suggestions } from './suggestions/Suggestions';

type Props = { entry: EntryForm; options: DisplayOptions };

/**
 * The suggestions above the keypad. The system keyboard slides over the keypad rather than lifting
 * it, so the suggestions stay in place, and Save then moves beside them.
 */
export function EntryFooter({ entry, options }: Props) {
  const bottomInset = useSafeAreaInsets().bottom;
  // iOS reports a keyboard of height 0 for the amount's input.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible && keyboard.height > 0);
  const { height: keyboardOffset, progress } = useReanimatedKeyboardAnimation();
  // Cancels the padding that Overlay adds for the keyboard. keyboardOffset is negative.
  const keypadStyle = useAnimatedStyle(() => ({
    marginBottom: Math.min(0, keyboardOffset.get() + progress.get() * bottomInset),
  }));

  return (
    <View>
      <View style={styles.toolbar}>
        <View style={styles.suggestions}>
          {/* The key resets the scroll position for each field. */}
          <ChipRow key={entry.activeFieldName}>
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
