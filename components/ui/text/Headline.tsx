import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Text } from './Text';

type Props = { firstLine: string; secondLine: string; description: string };

export function Headline({ firstLine, secondLine, description }: Props) {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="screenTitle">
        {`${firstLine}\n`}
        <Text variant="screenTitle" color="positive">
          {secondLine}
        </Text>
      </Text>
      <Text color="textSecondary">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
