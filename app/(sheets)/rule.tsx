import { useLocalSearchParams } from 'expo-router';
import { RuleSheet } from '@/components/recurring/form/RuleSheet';
import type { RuleSource } from '@/lib/domain/recurring/ruleDraft';

export default function RuleRoute() {
  const { ruleId, transactionId } = useLocalSearchParams<RuleSource>();
  return <RuleSheet source={{ ruleId, transactionId }} />;
}
