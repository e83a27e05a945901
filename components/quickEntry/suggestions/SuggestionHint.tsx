import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text/Text';

type Props = { text: string };

/** Replaces the chips when there is nothing to suggest. */
export function SuggestionHint({ text }: Props) {
  return (
    <Text variant="label" color="textMuted" style={styles.hint}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center' },
});
