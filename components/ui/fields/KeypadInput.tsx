import { Platform, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useFormatters } from '@/hooks/app/useFormatters';
import { applyKeypadEdit } from '@/lib/domain/money/typedAmount';
import { TextInput, type TextInputProps } from './TextInput';

export type KeypadInputProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'style'> & {
  /** The accessibility label. */
  label: string;
  /** The unsigned text, as AmountKeypad edits it. */
  text: string;
  onChangeText: (text: string) => void;
  /** Called for the plus and minus keys of a hardware keyboard. */
  onChangeSign?: (isPositive: boolean) => void;
};

/**
 * An invisible input that covers its parent, which draws the amount. It lets hardware keyboards and
 * screen readers edit the text of an AmountKeypad.
 */
export function KeypadInput({
  label,
  text,
  onChangeText,
  onChangeSign,
  onFocus,
  ...inputProps
}: KeypadInputProps) {
  const { amountNotation } = useFormatters();

  function editText(nextText: string) {
    const unsignedText = nextText.replace(/[-−+]/g, '');
    if (unsignedText !== nextText) onChangeSign?.(nextText.includes('+'));
    onChangeText(applyKeypadEdit(text, unsignedText, amountNotation));
  }

  return (
    <TextInput
      aria-label={label}
      value={text}
      onChangeText={editText}
      onFocus={(event) => {
        // Android leaves the previous field's keyboard open, despite showSoftInputOnFocus.
        if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
        onFocus?.(event);
      }}
      showSoftInputOnFocus={false}
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      style={[StyleSheet.absoluteFill, styles.input]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // With tiny text, a tap anywhere positions the caret after the last digit.
  input: { minHeight: 0, color: 'transparent', fontSize: 1 },
});
