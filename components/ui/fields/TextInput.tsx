import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { SIZES, SPACING } from '@/constants/layout';
import { INPUT_TEXT_STYLE, MAX_FONT_SCALES } from '@/constants/typography';
import { useColors } from '@/hooks/ui/useTheme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a border. Its container shows the focus. */
export function TextInput({ style, ...inputProps }: TextInputProps & { 'aria-label': string }) {
  const colors = useColors();
  return (
    <NativeTextInput
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.positiveFill}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
