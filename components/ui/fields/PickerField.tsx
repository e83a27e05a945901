import { Keyboard, StyleSheet } from 'react-native';
import { ScalePressable } from '../controls/ScalePressable';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { SPACING } from '@/constants/layout';
import { INPUT_TEXT_STYLE } from '@/constants/typography';
import { Field, useInputStyles, type FieldProps } from './Field';

type Props = FieldProps & {
  valueText: string | undefined;
  placeholder: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  onPress: () => void;
};

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  leadingIcon,
  trailingIcon = 'chevron-down',
  onPress,
  ...fieldProps
}: Props) {
  const inputStyles = useInputStyles();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <ScalePressable
        aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
        onPress={openPicker}
        style={[inputStyles.box, fieldProps.error !== undefined && inputStyles.invalid]}
      >
        {leadingIcon && <Icon name={leadingIcon} size={18} />}
        <Text
          color={valueText === undefined ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon name={trailingIcon} size={18} color="textMuted" />
      </ScalePressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { ...INPUT_TEXT_STYLE, flex: 1, paddingVertical: SPACING.sm },
});
