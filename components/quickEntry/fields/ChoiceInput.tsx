import { StyleSheet, View } from 'react-native';
import type { TextInputProps } from '@/components/ui/fields/TextInput';
import { Text } from '@/components/ui/text/Text';
import { MAX_NAME_LENGTH } from '@/lib/domain/fieldSchemas';
import type { ChoiceValue } from '@/lib/domain/quickEntry/entryValues';
import { RowInput } from './RowInput';

type Props = TextInputProps & {
  label: string;
  choice: ChoiceValue;
  onChangeChoice: (choice: ChoiceValue) => void;
  /** The name of the selection, or of the default that applies without one. */
  selectionLabel: string | undefined;
};

/** Draws the selection behind an empty input, so that typing starts a search with no deleting. */
export function ChoiceInput({
  label,
  choice,
  onChangeChoice,
  selectionLabel,
  placeholder,
  ...inputProps
}: Props) {
  const hasSelection = selectionLabel !== undefined;
  return (
    <View style={styles.container}>
      {hasSelection && choice.text === '' && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.selection]}>
          <Text variant="row" numberOfLines={1}>
            {selectionLabel}
          </Text>
        </View>
      )}
      <RowInput
        aria-label={hasSelection ? `${label}, ${selectionLabel}` : label}
        placeholder={hasSelection ? undefined : placeholder}
        value={choice.text}
        onChangeText={(text) => onChangeChoice({ ...choice, text })}
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  selection: { justifyContent: 'center', pointerEvents: 'none' },
});
