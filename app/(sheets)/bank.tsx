import { useLocalSearchParams } from 'expo-router';
import { BankSheet } from '@/components/banks/BankSheet';

export default function BankRoute() {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <BankSheet profileId={profileId} />;
}
