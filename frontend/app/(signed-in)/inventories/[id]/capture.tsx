import { useLocalSearchParams } from 'expo-router';
import { CaptureScreen } from '@/components/capture/CaptureScreen';

export default function CaptureRoute() {
  const { id, lot } = useLocalSearchParams<{ id: string; lot?: string }>();
  return <CaptureScreen key={lot ?? id} inventoryId={id} lotId={lot} />;
}
