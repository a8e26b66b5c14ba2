import { useLocalSearchParams } from 'expo-router';
import { InventoryFormPage } from '@/components/inventories/form/InventoryFormPage';

export default function EditInventoryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InventoryFormPage key={id} inventoryId={id} />;
}
