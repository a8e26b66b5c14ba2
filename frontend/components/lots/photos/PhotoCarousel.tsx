import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { PhotoImage } from '@/components/capture/PhotoImage';
import type { LotPhoto } from '@/database/queries/lots';

interface PhotoCarouselProps {
  photos: LotPhoto[];
  index: number;
  height: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
}

/** Sideways swipes only, so that the page still scrolls under a finger on the photo. */
function leaveScrollingAlone(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-12, 12]);
  gesture.config.touchAction = 'pan-y';
}

export function PhotoCarousel({ photos, index, height, onIndexChange, onTap }: PhotoCarouselProps) {
  const carousel = useRef<CarouselRef>(null);
  const [width, setWidth] = useState(0);
  const tap = Gesture.Tap().maxDistance(8).runOnJS(true).onStart(onTap);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        testID="photo-frame"
        collapsable={false}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width))}
      >
        {width > 0 && (
          <Carousel
            // Made anew when the photos change, so that it always starts on the one that is shown.
            key={`${width} ${photos.map(({ id }) => id).join()}`}
            ref={carousel}
            testID="lot-carousel"
            data={photos}
            defaultIndex={index}
            loop={false}
            // The default mode springs back from any drag that ends at rest, however far it went.
            snapMode="nearest"
            snapMomentum={0.2}
            overscrollEnabled={false}
            renderWindowSize={3}
            style={{ width, height }}
            onConfigurePanGesture={leaveScrollingAlone}
            onSnapToItem={onIndexChange}
            renderItem={({ item }) => (
              <PhotoImage photoId={item.id} size="full" contentFit="contain" style={{ width, height }} />
            )}
          />
        )}
      </View>
    </GestureDetector>
  );
}
