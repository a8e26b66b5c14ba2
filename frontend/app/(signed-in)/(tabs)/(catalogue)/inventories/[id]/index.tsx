import { useLocalSearchParams } from 'expo-router';
import { InventoryDetail } from '@/components/inventories/detail/InventoryDetail';

export default function InventoryRoute() {
  const { id, lot, review } = useLocalSearchParams<{ id: string; lot?: string; review?: string }>();
  return <InventoryDetail key={id} inventoryId={id} lotId={lot} review={review === '1'} />;
}
