/* Pictures in the forms that phones and cameras save, each with what its reduction must look like. */
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';

/** Top left, top right, bottom left, bottom right. */
const CORNERS = [
  [200, 50, 50],
  [50, 160, 80],
  [50, 80, 180],
  [230, 200, 60],
];
const LANDSCAPE_CORNERS = [
  [108, 159, 218],
  [107, 109, 105],
  [45, 63, 63],
  [29, 28, 26],
];
const WHITE = [255, 255, 255];
const GPS = {
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
  IFD2: { BodySerialNumber: 'SN-000111' },
};

/** Four coloured quarters that fill the picture, or lie on a transparent ground. */
export function quarters(width: number, height: number, { transparent = false } = {}): Sharp {
  const inset = transparent ? 0.3 : 0;
  const squares = CORNERS.map(
    (colour, index) =>
      `<rect x="${index % 2}" y="${index >> 1}" width="1" height="1" fill="rgb(${colour})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" preserveAspectRatio="none"
    viewBox="${-inset} ${-inset} ${2 + 2 * inset} ${2 + 2 * inset}">${squares.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

/** Stores the pixels so that `orientation` shows them upright. */
async function turned(upright: Sharp, orientation: number): Promise<Sharp> {
  const undoing = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await upright.withMetadata({ orientation: undoing }).jpeg({ quality: 95 }).toBuffer();
  return sharp(await sharp(tagged).autoOrient().toBuffer()).withMetadata({ orientation });
}

interface Variant {
  name: string;
  size: number[];
  /** Left out for a file that has only its real form. */
  draw?: () => Sharp | Promise<Sharp>;
  corners?: number[][] | null;
  realCorners?: number[][] | null;
  tolerance?: number;
}

const VARIANTS: Variant[] = [
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => ({
    name: `Landscape_${orientation}.jpg`,
    size: [1800, 1200],
    draw: () => turned(quarters(1800, 1200), orientation),
    realCorners: LANDSCAPE_CORNERS,
  })),
  { name: 'iphone-portrait.heic', size: [1536, 2048], realCorners: null },
  { name: 'landscape-gps.heic', size: [2048, 1536] },
  { name: 'gps-12mp.jpg', size: [2048, 1536], draw: () => quarters(4032, 3024).withExif(GPS) },
  { name: 'portrait-12mp-orient6.jpg', size: [1536, 2048], draw: () => turned(quarters(3024, 4032), 6) },
  {
    name: 'display-p3.jpg',
    size: [2048, 1536],
    draw: () => quarters(4032, 3024).withIccProfile('p3'),
    tolerance: 6,
  },
  {
    name: 'alpha.png',
    size: [2048, 2048],
    draw: () => quarters(2400, 2400, { transparent: true }),
    corners: Array(5).fill(WHITE),
    realCorners: [...CORNERS, WHITE],
  },
  { name: 'lossy.webp', size: [2048, 1536], draw: () => quarters(2560, 1920) },
  {
    name: 'cmyk.jpg',
    size: [2048, 1365],
    draw: () => quarters(3000, 2000).toColourspace('cmyk').withIccProfile('cmyk'),
    tolerance: 50,
  },
  {
    name: 'progressive.jpg',
    size: [2048, 1365],
    draw: () => quarters(3000, 2000).jpeg({ progressive: true }),
  },
  {
    name: 'greyscale.jpg',
    size: [2048, 1365],
    draw: () => quarters(3000, 2000).greyscale().toColourspace('b-w'),
    corners: [107, 140, 88, 201].map((grey) => [grey, grey, grey]),
  },
  { name: 'large-48mp.jpg', size: [2048, 1536], draw: () => quarters(8064, 6048) },
  { name: 'panorama.jpg', size: [2048, 450], draw: () => quarters(8192, 1800) },
  { name: 'exact-2048.jpg', size: [2048, 1536], draw: () => quarters(2048, 1536) },
  { name: 'small-640.jpg', size: [640, 480], draw: () => quarters(640, 480) },
];

const FORMATS = { jpg: 'jpeg', png: 'png', webp: 'webp' } as const;

/** sharp cannot write HEIC, so the two fixtures are `quarters` put through heif-enc, the portrait in Display P3. */
export async function drawnVariants() {
  const files = [];
  for (const { draw, corners = CORNERS, ...variant } of VARIANTS) {
    const format = FORMATS[variant.name.split('.').at(-1) as keyof typeof FORMATS];
    const picture = await draw?.();
    const buffer = picture
      ? await (variant.name === 'progressive.jpg' ? picture : picture.toFormat(format)).toBuffer()
      : await readFile(new URL(`../fixtures/${variant.name}`, import.meta.url));
    files.push({ ...variant, corners, buffer });
  }
  return files;
}

/** Real photos, for a checkout that has them beside it. */
export const SAMPLE_PHOTOS = fileURLToPath(new URL('../../../shared/photos/', import.meta.url));
export const hasSamplePhotos = existsSync(SAMPLE_PHOTOS);

export function realVariants() {
  return Promise.all(
    VARIANTS.map(async ({ corners = CORNERS, realCorners = corners, ...variant }) => ({
      ...variant,
      corners: realCorners,
      buffer: await readFile(`${SAMPLE_PHOTOS}variants/${variant.name}`),
    })),
  );
}

/** The colour 20 px in from each corner, then from the middle of the top edge; as far in on a thumbnail. */
export async function cornersOf(jpeg: Buffer, scale = 1): Promise<number[][]> {
  const { data, info } = await sharp(jpeg).toColourspace('srgb').raw().toBuffer({ resolveWithObject: true });
  const inset = Math.round(20 * scale);
  const [right, bottom] = [info.width - 1 - inset, info.height - 1 - inset];
  return [
    [inset, inset],
    [right, inset],
    [inset, bottom],
    [right, bottom],
    [info.width >> 1, inset],
  ].map(([x, y]) => {
    const at = (y * info.width + x) * info.channels;
    return [...data.subarray(at, at + 3)];
  });
}
