import { LIMITS } from '@art-inventory/core';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { readRange } from './fileRange';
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

/** A PNG with a palette or an alpha channel, an extended or lossless WebP, or a GIF. */
const MAY_BE_TRANSPARENT = /^(?:.PNG.{21}[\x03\x04\x06]|RIFF.{4}WEBPVP8[XL]|GIF8)/s;

/**
 * Android's JPEG encoder turns transparency black, and the manipulator cannot draw on white. Such a
 * picture stays WebP on the phone, and the server makes the JPEG.
 */
export function formatFor(uri: string): SaveFormat {
  if (Platform.OS !== 'android') return SaveFormat.JPEG;
  const header = String.fromCharCode(...readRange(uri, { start: 0, length: 26 }));
  return MAY_BE_TRANSPARENT.test(header) ? SaveFormat.WEBP : SaveFormat.JPEG;
}

export const darkroom: Darkroom = {
  lanes: 1,
  async reduce(original) {
    const upright = await render(original as string).catch(() => undefined);
    if (!upright) return undefined;
    const options = { format: formatFor(original as string), compress: LIMITS.photoQuality };
    const full = await render(upright, LIMITS.photoLongEdge).finally(() => upright.release());
    try {
      const { uri, width, height } = await full.saveAsync(options);
      const small = await render(full, LIMITS.thumbnailLongEdge);
      const thumbnail = await small.saveAsync(options).finally(() => small.release());
      return { width, height, full: uri, thumbnail: thumbnail.uri };
    } finally {
      full.release();
    }
  },
};
