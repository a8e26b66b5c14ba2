import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoImage } from '@/components/capture/PhotoImage';
import { Badge } from '@/components/ui/Badge';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Type } from '@/components/ui/Type';
import { editLots } from '@/database/actions/lots';
import { readLot, type LotPhoto } from '@/database/queries/lots';
import { useWrite } from '@/hooks/useWrite';

export function PhotoOrderDialog({ photos, onClose }: { photos: LotPhoto[]; onClose: () => void }) {
  const { t } = useTranslation();
  const write = useWrite();

  // The order is read afresh, since a quick second tap comes before the list is redrawn.
  const shift = ({ id, lotId }: LotPhoto, by: 1 | -1) =>
    write(async (tx) => {
      const photoOrder = (await readLot(tx, lotId))?.photos.map((photo) => photo.id) ?? [];
      const from = photoOrder.indexOf(id);
      if (from < 0) return;
      photoOrder.splice(from, 1);
      photoOrder.splice(Math.max(0, from + by), 0, id);
      await editLots(tx, [lotId], { photoOrder });
    });

  return (
    <Dialog open fromBottom title={t('lotPhotos.reorder')} onClose={onClose}>
      {photos.map((photo) => {
        const number = photo.position + 1;
        return (
          <View key={photo.id} className="flex-row items-center gap-2">
            <Type variant="strong" className="min-w-5">
              {number}
            </Type>
            <PhotoImage
              photoId={photo.id}
              size="thumbnail"
              style={{ width: 56, height: 56, borderRadius: 10 }}
            />
            <View className="flex-1 items-start">
              {photo.isCover && <Badge tint="gold" label={t('lotPhotos.cover')} />}
            </View>
            <IconButton
              icon={ArrowUp}
              label={t('lotPhotos.earlier', { number })}
              disabled={number === 1}
              onPress={() => shift(photo, -1)}
              className="bg-track"
            />
            <IconButton
              icon={ArrowDown}
              label={t('lotPhotos.later', { number })}
              disabled={number === photos.length}
              onPress={() => shift(photo, 1)}
              className="bg-track"
            />
          </View>
        );
      })}
    </Dialog>
  );
}
