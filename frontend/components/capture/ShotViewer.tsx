import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Type } from '@/components/ui/Type';
import { PhotoImage } from './PhotoImage';

interface ShotViewerProps {
  photoId: string;
  name: string;
  onRemove: (photoId: string) => void;
  onClose: () => void;
}

const FILL = { flex: 1 };

/** A photo that is in no lot yet, full screen. */
export function ShotViewer({ photoId, name, onRemove, onClose }: ShotViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  function remove() {
    onClose();
    onRemove(photoId);
  }
  return (
    <Modal
      aria-label={name}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View className="flex-1 gap-3 bg-page" style={{ paddingTop: top + 4, paddingBottom: bottom + 12 }}>
        <View className="flex-row items-center pl-gutter pr-2">
          <Type role="heading" variant="card" numberOfLines={1} className="flex-1">
            {name}
          </Type>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <PhotoImage photoId={photoId} size="full" contentFit="contain" label={name} style={FILL} />
        <Button
          look="dangerLink"
          icon={Trash}
          label={t('camera.removeShot')}
          onPress={remove}
          className="self-center"
        />
      </View>
    </Modal>
  );
}
