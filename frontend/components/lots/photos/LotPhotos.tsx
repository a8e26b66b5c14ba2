import { LIMITS, type Lot } from '@art-inventory/core';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import Maximize from 'lucide-react-native/icons/maximize';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useGallery } from '@/components/capture/useGallery';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { Type } from '@/components/ui/Type';
import type { LotPhoto } from '@/database/queries/lots';
import { useIsDesk } from '@/hooks/useIsDesk';
import { showToast } from '@/store/notices';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoMenu } from './PhotoMenu';
import { PhotoStrip } from './PhotoStrip';
import { PhotoViewer } from './PhotoViewer';

const max = LIMITS.photosPerLot;
/** Of the window's height. On a phone, the whole draft stays in view under the photo. */
const SHARES = { phone: 0.28, desk: 0.44 };

function PhotoBadges({ photo: { isCover, uploadState } }: { photo: LotPhoto }) {
  const { t } = useTranslation();
  return (
    <View pointerEvents="none" className="absolute left-2 right-14 top-2 flex-row flex-wrap gap-1">
      {isCover && <Badge tint="gold" icon={Star} label={t('lotPhotos.cover')} />}
      {uploadState && uploadState !== 'done' && (
        <Badge
          tint={uploadState === 'failed' ? 'danger' : 'greenTint'}
          icon={CloudUpload}
          label={t(`lotPhotos.upload.${uploadState}`)}
        />
      )}
    </View>
  );
}

export function LotPhotos({ lot, photos }: { lot: Lot; photos: LotPhoto[] }) {
  const { t } = useTranslation();
  const gallery = useGallery({ kind: 'lot', ownerId: lot.id });
  const share = SHARES[useIsDesk() ? 'desk' : 'phone'];
  const height = Math.max(160, Math.round(useWindowDimensions().height * share));
  // The shown photo is followed through a reordering; once it has gone, its place is.
  const [shown, setShown] = useState(() => photos.find(({ isCover }) => isCover));
  const [enlarged, setEnlarged] = useState(false);
  const photo = photos.find(({ id }) => id === shown?.id) ?? photos[shown?.position ?? 0] ?? photos.at(-1);
  const index = photo?.position ?? 0;
  const show = (position: number) => setShown(photos[position]);

  const ifRoom = (add: () => void) => () =>
    photos.length < max ? add() : showToast({ message: t('lotPhotos.full', { max }) });

  const openCamera = ifRoom(() => router.push(`/inventories/${lot.inventoryId}/capture?lot=${lot.id}`));

  if (!photo) {
    return (
      <View className="grow justify-center gap-3 rounded-photo bg-filled p-4">
        <Type tone="muted" className="text-center">
          {t('lotPhotos.none')}
        </Type>
        <Button look="outline" icon={Camera} label={t('lotPhotos.camera')} onPress={openCamera} />
        <Button
          look="outline"
          icon={Images}
          label={t('lotPhotos.gallery')}
          busy={gallery.busy}
          onPress={gallery.pick}
        />
      </View>
    );
  }
  return (
    <View className="gap-2">
      <View className="overflow-hidden rounded-photo bg-filled">
        <PhotoCarousel
          photos={photos}
          index={index}
          height={height}
          onIndexChange={show}
          onTap={() => setEnlarged(true)}
        />
        <PhotoBadges photo={photo} />
        <View className="absolute right-2 top-2">
          <PhotoMenu lot={lot} photos={photos} photo={photo} />
        </View>
        <View className="absolute bottom-2 right-2">
          <IconButton
            icon={Maximize}
            size={18}
            label={t('lotPhotos.enlarge', { number: index + 1 })}
            onPress={() => setEnlarged(true)}
            className="border border-outline bg-page"
          />
        </View>
        {photos.length > 1 && (
          <View pointerEvents="none" className="absolute bottom-2 left-2">
            <Badge tint="green" label={`${index + 1} / ${photos.length}`} />
          </View>
        )}
      </View>
      <PhotoStrip
        photos={photos}
        index={index}
        onIndexChange={show}
        onCamera={openCamera}
        onGallery={ifRoom(gallery.pick)}
        adding={gallery.busy}
      />
      {photos.length > max && (
        <Callout
          tint="warning"
          icon={Images}
          message={t('lotPhotos.beyond', { total: photos.length, max })}
        />
      )}
      {enlarged && (
        <PhotoViewer
          photos={photos}
          startAt={index}
          onClose={(position) => {
            setEnlarged(false);
            show(position);
          }}
        />
      )}
    </View>
  );
}
