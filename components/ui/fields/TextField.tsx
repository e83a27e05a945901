import { use, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FocusedFieldContext } from '../layout/ContentScrollView';
import { Text } from '../text/Text';
import { Field, useInputStyles, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    /** A unit at the right, such as a currency code. */
    suffix?: string;
    /** A control inside the field, after the suffix. */
    accessory?: ReactNode;
  };

export function TextField({
  label,
  hint,
  error,
  suffix,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useInputStyles();
  const fieldRef = useRef<View>(null);
  const revealField = use(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);

  // An error increases the height of the field, which can move its end out of view.
  function revealIfFocused() {
    if (isFocused) revealField?.(fieldRef.current);
  }

  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error} onLayout={revealIfFocused}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            revealField?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            revealField?.(null);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="chip" color="textMuted">
            {suffix}
          </Text>
        )}
        {accessory}
      </View>
    </Field>
  );
}
