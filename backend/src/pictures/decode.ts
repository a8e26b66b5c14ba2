import { LIMITS, Refusal } from '@art-inventory/core';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

/** JPEG, PNG, GIF, WebP, TIFF and HEIF. It keeps SVG, which is a program, away from its parser. */
const RASTER_SIGNATURE =
  /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF....WEBP|II\*|MM.\*|....ftyp(hei|hev|mif|msf|avi))/s;

/** A progressive or interlaced picture is held whole in memory, so large ones go one at a time. */
const LARGE_PIXELS = 16_000_000;
const largePictures = pLimit(1);

const damaged = () => new Refusal('damaged_image', 'The picture is truncated or damaged.');

async function readHeader(bytes: Uint8Array): Promise<Metadata> {
  if (bytes.length > LIMITS.uploadBytes) {
    throw new Refusal('too_large', `A picture may weigh ${LIMITS.uploadBytes / 2 ** 20} MB at most.`);
  }
  const start = Buffer.from(bytes.subarray(0, 12)).toString('latin1');
  if (!RASTER_SIGNATURE.test(start)) {
    throw new Refusal('not_an_image', 'The file is not an image. Send a JPEG, PNG or WebP picture.');
  }
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (start.includes('ftyphe') || header?.compression === 'hevc') {
    throw new Refusal('unsupported_image', 'HEIC pictures cannot be read here. Convert it to JPEG first.');
  }
  if (!header) throw damaged();
  if (header.width * header.height > LIMITS.uploadPixels) {
    throw new Refusal(
      'too_many_pixels',
      `A picture may have ${LIMITS.uploadPixels / 1e6} megapixels at most.`,
    );
  }
  return header;
}

/**
 * Gives `render` the picture upright, in sRGB and flattened on white. Damage shows only when pixels
 * are read, so `render` must run the pipeline, and do nothing else that can fail.
 */
export async function decodePicture<Result>(
  bytes: Uint8Array,
  render: (picture: Sharp, header: Metadata) => Promise<Result>,
): Promise<Result> {
  const header = await readHeader(bytes);
  // Many cameras write JPEGs that raise harmless warnings.
  const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.uploadPixels })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  const run = () => render(picture, header);
  try {
    return await (header.width * header.height > LARGE_PIXELS ? largePictures(run) : run());
  } catch (error) {
    throw error instanceof Refusal ? error : damaged();
  }
}
