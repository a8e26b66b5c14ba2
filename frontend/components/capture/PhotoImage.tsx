import type { PhotoSize } from '@art-inventory/core';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette } from '@/constants/tokens';
import { usePhotoUri } from '@/hooks/usePhotoUri';

interface PhotoImageProps {
  photoId: string | null | undefined;
  size?: PhotoSize;
  /** Gives the frame its size. */
  style?: StyleProp<ViewStyle>;
  contentFit?: 'cover' | 'contain';
  /** The accessible name. Without one the picture is decoration. */
  label?: string;
}

/** A photo from the shelf, or a quiet ground while it is being reduced or fetched. */
export const PhotoImage = memo(function PhotoImage({
  photoId,
  size = 'thumbnail',
  style,
  contentFit = 'cover',
  label = '',
}: PhotoImageProps) {
  const uri = usePhotoUri(photoId, size);
  return (
    <View style={[styles.frame, contentFit === 'cover' && styles.ground, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          contentFit={contentFit}
          // A disk cache would keep copies that sign-out and erasure could not reach.
          cachePolicy="memory"
          loading="eager"
          draggable={false}
          accessible={!!label}
          alt={label}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  ground: { backgroundColor: palette.track },
});
