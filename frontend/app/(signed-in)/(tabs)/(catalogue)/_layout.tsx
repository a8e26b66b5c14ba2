import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '@/constants/navigation';

export const unstable_settings = { anchor: 'index' };

export default function CatalogueLayout() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
