import { decodePicture } from '../../pictures/decode';
import { MODEL_SIDE } from '../contract';

/** The share of each side that a closer look keeps. */
export const CENTRE = 0.7;

/** The model's square of RGB pixels, made from the middle `share` of the photo. */
export function frameOf(photo: Uint8Array, share = 1): Promise<Uint8Array> {
  const side = Math.round(MODEL_SIDE / share);
  const margin = Math.floor((side - MODEL_SIDE) / 2);
  return decodePicture(photo, (picture) =>
    picture
      .resize(side, side, { fit: 'fill', kernel: 'linear' })
      .extract({ left: margin, top: margin, width: MODEL_SIDE, height: MODEL_SIDE })
      .raw()
      .toBuffer(),
  );
}
