import { LIMITS } from '@art-inventory/core';
import sharp from 'sharp';
import { decodePicture } from '../../src/pictures/decode';

/** The ways in which a hurried photo goes wrong. */
export interface Spoiling {
  dim?: boolean;
  tilt?: boolean;
  turn?: boolean;
  glare?: boolean;
}

const DIM_GAIN = 0.25;
const TILT_DEGREES = 12;

const glareOver = (width: number, height: number) =>
  Buffer.from(`<svg width="${width}" height="${height}">
    <radialGradient id="spot"><stop stop-color="#fff"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <ellipse cx="60%" cy="35%" rx="40%" ry="35%" fill="url(#spot)"/>
  </svg>`);

/** The small copy that the app would send, spoilt as asked. */
export async function copyToSend(photo: Uint8Array, { dim, tilt, turn, glare }: Spoiling): Promise<Buffer> {
  const edge = LIMITS.thumbnailLongEdge;
  const { data, info } = await decodePicture(photo, (picture) =>
    picture
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );
  const copy = sharp(data, { raw: info });
  if (dim) copy.linear(DIM_GAIN, 0);
  if (tilt || turn) copy.rotate((tilt ? TILT_DEGREES : 0) + (turn ? 90 : 0), { background: 'grey' });
  if (glare) {
    const side = Math.min(info.width, info.height);
    copy.composite([{ input: glareOver(side, side) }]);
  }
  return copy.jpeg({ quality: 100 * LIMITS.photoQuality }).toBuffer();
}
