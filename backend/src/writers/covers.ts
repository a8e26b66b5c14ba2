import type { Row } from '@art-inventory/core/catalogue';
import { readAhead, type WriterTools } from './writer';

export interface Cover {
  jpeg: Buffer;
  /** Width over height. */
  aspect: number;
}

/** Baseline, extended and progressive. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

/** Read from the file, since the size in a photo's record is only what a client said. */
function aspectOf(jpeg: Buffer): number {
  for (let at = 2; at + 9 <= jpeg.length; at += 2 + jpeg.readUInt16BE(at + 2)) {
    if (FRAME_MARKERS.includes(jpeg.readUInt16BE(at)))
      return jpeg.readUInt16BE(at + 7) / jpeg.readUInt16BE(at + 5);
  }
  throw new Error('A stored photo is not a JPEG.');
}

/** Returns a function that gives each row's cover in turn, or null where there is none. */
export function readCovers(rows: Row[], wanted: boolean, { readPhoto }: WriterTools) {
  return readAhead(rows, async ({ lot: { photos } }): Promise<Cover | null> => {
    const jpeg = wanted && photos[0] && (await readPhoto(photos[0].id, 'thumbnail'));
    return jpeg ? { jpeg, aspect: aspectOf(jpeg) } : null;
  });
}
