import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { PhotoImage } from '@/components/capture/PhotoImage';
import { IconButton } from '@/components/ui/IconButton';
import { Type } from '@/components/ui/Type';
import type { LotPhoto } from '@/database/queries/lots';

interface PhotoViewerProps {
  photos: LotPhoto[];
  startAt: number;
  onClose: (index: number) => void;
}

/** Full screen: pinch or tap twice to zoom, swipe for the next photo. */
export function PhotoViewer({ photos, startAt, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(startAt);
  const position = t('lotPhotos.position', { number: index + 1, total: photos.length });
  const close = () => onClose(index);

  return (
    <Modal visible aria-label={position} statusBarTranslucent navigationBarTranslucent onRequestClose={close}>
      <StatusBar style="light" />
      {/* On Android a modal is another window, which gestures reach only through a root of its own. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View testID="photo-viewer" className="flex-1 bg-ink">
          <Gallery
            ref={gallery}
            data={photos}
            keyExtractor={({ id }) => id}
            initialIndex={startAt}
            windowSize={3}
            gap={16}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            renderItem={({ id, width, height }) => (
              <PhotoImage
                photoId={id}
                size="full"
                contentFit="contain"
                style={fitContainer(width && height ? width / height : 1, screen)}
              />
            )}
          />
          <View className="absolute right-3" style={{ top: top + 12 }}>
            <IconButton icon={X} tone="page" label={t('common.close')} onPress={close} className="bg-green" />
          </View>
          <View
            className="absolute flex-row items-center self-center rounded-full bg-green"
            style={{ bottom: bottom + 16 }}
          >
            <IconButton
              icon={ChevronLeft}
              tone="page"
              label={t('lotPhotos.previous')}
              disabled={index === 0}
              onPress={() => gallery.current?.setIndex(index - 1)}
            />
            <Type variant="strong" tone="page" aria-live="polite">
              {position}
            </Type>
            <IconButton
              icon={ChevronRight}
              tone="page"
              label={t('lotPhotos.next')}
              disabled={index >= photos.length - 1}
              onPress={() => gallery.current?.setIndex(index + 1)}
            />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
