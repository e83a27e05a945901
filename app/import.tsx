import { useLocalSearchParams } from 'expo-router';
import { ImportScreen } from '@/components/import/ImportScreen';

export default function ImportRoute() {
  const { accountId, uri } = useLocalSearchParams<{ accountId?: string; uri?: string }>();
  // Opening another file while this screen is open starts a new import.
  return <ImportScreen key={uri} request={{ accountId, uri }} />;
}
