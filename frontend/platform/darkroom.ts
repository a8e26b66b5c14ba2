import { LIMITS } from '@art-inventory/core';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { fitWithin } from './pictureMath';
import type { Darkroom } from './pictures.types';

/** Native bitmaps are freed by hand: the garbage collector would let several 200 MB ones pile up. */
async function render(source: string | ImageRef, longEdge?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (typeof source !== 'string' && longEdge) {
      // Android's filter reads four pixels for each one it writes, so a bigger step than half turns fabrics to moiré.
      for (let edge = Math.max(source.width, source.height); edge > longEdge;) {
        edge = Math.max(longEdge, Math.floor(edge / 2));
        context.resize(fitWithin(source, edge));
      }
    }
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

const saveJpeg = (image: ImageRef) =>
  image.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoQuality });

export const darkroom: Darkroom = {
  lanes: 1,
  async reduce(original) {
    const upright = await render(original as string).catch(() => undefined);
    if (!upright) return undefined;
    const full = await render(upright, LIMITS.photoLongEdge).finally(() => upright.release());
    try {
      const { uri, width, height } = await saveJpeg(full);
      const small = await render(full, LIMITS.thumbnailLongEdge);
      const thumbnail = await saveJpeg(small).finally(() => small.release());
      return { width, height, full: uri, thumbnail: thumbnail.uri };
    } finally {
      full.release();
    }
  },
};
