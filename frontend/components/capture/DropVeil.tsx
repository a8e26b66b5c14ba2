import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';

export function DropVeil() {
  const { t } = useTranslation();
  return (
    <View
      pointerEvents="none"
      className="absolute inset-3 z-10 rounded-hero border-2 border-dashed border-green bg-green-tint opacity-95"
    >
      <EmptyState icon={Images} title={t('gallery.drop')} />
    </View>
  );
}
