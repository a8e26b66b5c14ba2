import { LIMITS } from '@art-inventory/core';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PhotoImage } from '@/components/capture/PhotoImage';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import type { LotPhoto } from '@/database/queries/lots';

/** A thumbnail with its outline and the gap after it. */
const THUMBNAIL_PITCH = 56;

interface PhotoStripProps {
  photos: LotPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
  onCamera: () => void;
  onGallery: () => void;
  /** Picked photos are on their way in. */
  adding: boolean;
}

export function PhotoStrip({ photos, index, onIndexChange, onCamera, onGallery, adding }: PhotoStripProps) {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, index - 1) * THUMBNAIL_PITCH });
  }, [index]);
  const outline = (position: number) => {
    if (position === index) return 'border-green';
    return position < LIMITS.photosPerLot ? 'border-transparent' : 'border-warning';
  };
  return (
    <View className="flex-row items-center gap-2">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        className="flex-1"
        contentContainerClassName="gap-1"
      >
        {photos.map(({ id, position }) => (
          <Tap
            key={id}
            aria-label={t('lotPhotos.position', { number: position + 1, total: photos.length })}
            onPress={() => onIndexChange(position)}
            className={`rounded-card border-2 p-0.5 ${outline(position)}`}
          >
            <PhotoImage photoId={id} size="thumbnail" style={{ width: 44, height: 44, borderRadius: 6 }} />
          </Tap>
        ))}
      </ScrollView>
      <IconButton
        icon={Camera}
        tone="green"
        label={t('lotPhotos.camera')}
        onPress={onCamera}
        className="bg-green-tint"
      />
      <IconButton
        icon={Images}
        tone="green"
        label={t('lotPhotos.gallery')}
        disabled={adding}
        onPress={onGallery}
        className="bg-green-tint"
      />
    </View>
  );
}
