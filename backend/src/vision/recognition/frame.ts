import { decodePicture } from '../../pictures/decode';
import { MODEL_SIDE } from '../contract';

/** Statistics are taken on blocks of pixels, in which sensor noise averages out. */
const BLOCK = 2;
const SIDE = MODEL_SIDE / BLOCK;
/** The share of blocks left out at an extreme. Small, since a ring fills little of a table. */
const OUTLIERS = 0.002;

/** Levels out of 255 between the darkest and lightest parts. */
const LEAST_CONTRAST = 10;
/** The sharpest edges, as a share of that contrast, and in levels: rounding alone makes a few. */
const LEAST_SHARPNESS = 0.08;
const LEAST_EDGE = 4;
/** A frame whose highlights are below `DIM` is lifted until they reach `LIT`. */
const DIM = 110;
const LIT = 210;

function blockLevels(rgb: Uint8Array): Float32Array {
  const levels = new Float32Array(SIDE * SIDE);
  for (let pixel = 0; pixel < MODEL_SIDE * MODEL_SIDE; pixel += 1) {
    const block = Math.floor(pixel / MODEL_SIDE / BLOCK) * SIDE + Math.floor((pixel % MODEL_SIDE) / BLOCK);
    levels[block]! += (rgb[3 * pixel]! + rgb[3 * pixel + 1]! + rgb[3 * pixel + 2]!) / (3 * BLOCK * BLOCK);
  }
  return levels;
}

/** How far each block stands out from its four neighbours: nearly nil everywhere in a blur. */
function edgeLevels(levels: Float32Array): Float32Array {
  const edges = new Float32Array(levels.length);
  for (let row = 1; row < SIDE - 1; row += 1) {
    for (let at = row * SIDE + 1; at < (row + 1) * SIDE - 1; at += 1) {
      edges[at] = Math.abs(
        4 * levels[at]! - levels[at - 1]! - levels[at + 1]! - levels[at - SIDE]! - levels[at + SIDE]!,
      );
    }
  }
  return edges;
}

function extremes(values: Float32Array): { low: number; high: number } {
  const sorted = values.toSorted();
  const skipped = Math.floor(OUTLIERS * sorted.length);
  return { low: sorted[skipped]!, high: sorted[sorted.length - 1 - skipped]! };
}

/** The model's square of RGB pixels. It was trained on photos squashed, not cropped. */
export const decodeFrame = (photo: Uint8Array): Promise<Uint8Array> =>
  decodePicture(photo, (picture) =>
    picture.resize(MODEL_SIDE, MODEL_SIDE, { fit: 'fill', kernel: 'linear' }).raw().toBuffer(),
  );

/**
 * The frame, lifted if it is dim, since its colours would all read as dark. Nothing if it is black,
 * blank or blurred past recognition: the model would still name something in it.
 */
export function legibleFrame(rgb: Uint8Array): Uint8Array | undefined {
  const levels = blockLevels(rgb);
  const { low, high } = extremes(levels);
  if (high - low < LEAST_CONTRAST) return undefined;
  if (extremes(edgeLevels(levels)).high < Math.max(LEAST_EDGE, LEAST_SHARPNESS * (high - low)))
    return undefined;
  return high >= DIM ? rgb : rgb.map((level) => Math.min(255, (level * LIT) / high));
}
