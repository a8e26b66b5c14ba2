import { useLocalSearchParams } from 'expo-router';
import { ImportScreen } from '@/components/capture/ImportScreen';

export default function ImportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ImportScreen key={id} inventoryId={id} />;
}
