import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/text/Icon';
import { preventWrapping } from '@/components/ui/text/preventWrapping';
import { Text } from '@/components/ui/text/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { Formatters } from '@/lib/domain/appEnvironment';
import type { Verification } from '@/lib/domain/import/reviewSummary';

type Props = { verification: Verification };

function describeVerification(verification: Verification, { formatDate, formatMoney }: Formatters) {
  const dateText = preventWrapping(formatDate(verification.date));
  if (verification.status === 'matches') return `Matches your bank through ${dateText}`;
  const { difference } = verification;
  const comparison = `${formatMoney(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'}`;
  return `First differs on ${dateText}, when your bank shows ${comparison}`;
}

export function VerificationLine({ verification }: Props) {
  const formatters = useFormatters();
  const isMatching = verification.status === 'matches';
  const color = isMatching ? 'positive' : 'warning';
  return (
    <View style={styles.line}>
      <Icon name={isMatching ? 'shield-checkmark' : 'warning'} size={15} color={color} />
      <Text variant="chip" color={color} style={styles.text}>
        {describeVerification(verification, formatters)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
