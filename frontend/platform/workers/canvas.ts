import { fitWithin } from '../pictureMath';
import type { PixelSize, Reduced } from '../pictures.types';

/** Sent with each picture, so that a worker's bundle need not hold the core package. */
export interface Recipe {
  longEdge: number;
  thumbnailLongEdge: number;
  quality: number;
}

/** Draws on white, in sRGB. */
export function draw(source: ImageBitmap | OffscreenCanvas, { width, height }: PixelSize): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  // A canvas in main memory: on the GPU, each picture would be uploaded only to be read back.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('No memory for a canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  // Up to half, the plain filter already reads every pixel.
  context.imageSmoothingQuality = source.width > width * 2 ? 'high' : 'low';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

/** Frees the canvas at once, without waiting for the garbage collector. */
export async function toJpeg(canvas: OffscreenCanvas, quality: number): Promise<Blob> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  canvas.width = canvas.height = 0;
  return jpeg;
}

export async function reduceBitmap(bitmap: ImageBitmap, recipe: Recipe): Promise<Reduced> {
  const size = fitWithin(bitmap, recipe.longEdge);
  const full = draw(bitmap, size);
  bitmap.close();
  const thumbnail = draw(full, fitWithin(size, recipe.thumbnailLongEdge));
  return {
    ...size,
    full: await toJpeg(full, recipe.quality),
    thumbnail: await toJpeg(thumbnail, recipe.quality),
  };
}
