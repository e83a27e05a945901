import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from '@/components/ui/fields/TextInput';
import { TEXT_STYLES } from '@/constants/typography';

type Props = TextInputProps & { 'aria-label': string };

/** An input with the text style of a row. Its placeholder has a lighter weight. */
export function RowInput(inputProps: Props) {
  return (
    <TextInput style={[styles.input, inputProps.value !== '' && styles.filled]} {...inputProps} />
  );
}

const { fontFamily, fontSize, letterSpacing } = TEXT_STYLES.row;

const styles = StyleSheet.create({
  input: { fontSize, letterSpacing },
  filled: { fontFamily },
});
