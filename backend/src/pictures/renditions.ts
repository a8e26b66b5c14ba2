import { LIMITS, type PhotoSize } from '@art-inventory/core';
import type { Metadata, Sharp } from 'sharp';
import { bareJpeg } from './bareJpeg';
import { decodePicture } from './decode';

/** Well above any 2048 px photograph at our quality. */
const HEAVIEST_KEPT_BYTES = 3 * 2 ** 20;

/** Browsers and phones attach an sRGB profile, named in ASCII or in UTF-16, which changes nothing. */
const isSrgb = (profile: Buffer) => profile.toString('latin1').replaceAll('\0', '').includes('sRGB');

function hasRightPixels({ format, space, width, height, orientation = 1, icc }: Metadata): boolean {
  const fits = Math.max(width, height) <= LIMITS.photoLongEdge;
  return format === 'jpeg' && space === 'srgb' && fits && orientation === 1 && (!icc || isSrgb(icc));
}

const reduce = (picture: Sharp, edge: number) =>
  picture
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: LIMITS.photoQuality * 100 })
    .toBuffer();

/** What is stored of an upload: upright sRGB JPEGs without metadata. */
export async function renditionsOf(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const full = await decodePicture(upload, async (picture, header) => {
    const bare = hasRightPixels(header) ? bareJpeg(upload) : null;
    return bare && bare.length <= HEAVIEST_KEPT_BYTES ? bare : reduce(picture, LIMITS.photoLongEdge);
  });
  // This also proves that a JPEG that was kept as it came decodes to its end.
  const thumbnail = await decodePicture(full, (picture) => reduce(picture, LIMITS.thumbnailLongEdge));
  return { full, thumbnail };
}
