import { InventoryFormPage } from '@/components/inventories/form/InventoryFormPage';

export default function NewInventoryRoute() {
  return <InventoryFormPage />;
}
