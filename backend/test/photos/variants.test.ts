import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const member = await server.member();

const CORNERS = [
  [200, 50, 50],
  [50, 160, 80],
  [50, 80, 180],
  [230, 200, 60],
];
const quadrants = await sharp(Buffer.from(CORNERS.flat()), { raw: { width: 2, height: 2, channels: 3 } })
  .png()
  .toBuffer();
const picture = (width, height) => sharp(quadrants).resize(width, height, { fit: 'fill', kernel: 'nearest' });

async function stored(upload) {
  const id = crypto.randomUUID();
  await member.call('uploadPhoto', { id, pictures: [upload] });
  return Promise.all(
    ['full', 'thumbnail'].map((size) => member.call('downloadPhoto', { id, query: { size } })),
  );
}

async function expectPhoto(jpeg, size, corners = CORNERS, tolerance = 10) {
  const { format, space, width, height, exif, xmp, iptc, icc, orientation } = await sharp(jpeg).metadata();
  expect({ format, space, size: [width, height], exif, xmp, iptc, icc, orientation }).toEqual({
    format: 'jpeg',
    space: 'srgb',
    size,
  });
  const pixels = await sharp(jpeg).raw().toBuffer();
  const seen = [5, height - 5].flatMap((y) =>
    [5, width - 5].flatMap((x) => [0, 1, 2].map((channel) => pixels[(y * width + x) * 3 + channel])),
  );
  expect(
    Math.max(...corners.flat().map((value, index) => Math.abs(value - seen[index]))),
  ).toBeLessThanOrEqual(tolerance);
}

test.each([
  ['a 48-megapixel JPEG', () => picture(8064, 6048).jpeg(), [2048, 1536], [512, 384]],
  ['a panorama', () => picture(8192, 1792).jpeg(), [2048, 448], [512, 112]],
  ['a small picture', () => picture(400, 300).jpeg(), [400, 300], [400, 300]],
  ['a progressive JPEG', () => picture(1024, 768).jpeg({ progressive: true }), [1024, 768], [512, 384]],
  ['Display P3', () => picture(1024, 768).withIccProfile('p3').jpeg(), [1024, 768], [512, 384]],
  ['WebP', () => picture(2560, 1920).webp({ effort: 0 }), [2048, 1536], [512, 384]],
  ['a 16-bit PNG', () => picture(400, 300).toColourspace('rgb16').png(), [400, 300], [400, 300]],
  ['AVIF', () => picture(400, 300).avif({ effort: 0 }), [400, 300], [400, 300]],
  ['TIFF', () => picture(400, 300).tiff(), [400, 300], [400, 300]],
])('%s becomes an sRGB JPEG within bounds, never enlarged', async (_name, make, fullSize, thumbnailSize) => {
  const [full, thumbnail] = await stored(await make().toBuffer());
  await expectPhoto(full, fullSize);
  await expectPhoto(thumbnail, thumbnailSize);
});

// For each EXIF orientation, the stored corners that belong at top left, top right, bottom left, bottom right.
test.each(
  ['0123', '1032', '3210', '2301', '0213', '2031', '3120', '1302'].map((order, index) => [index + 1, order]),
)('orientation %i is applied', async (orientation, order) => {
  const upload = await picture(400, 300).withMetadata({ orientation }).jpeg().toBuffer();
  const corners = [...order].map((corner) => CORNERS[corner]);
  for (const jpeg of await stored(upload))
    await expectPhoto(jpeg, orientation > 4 ? [300, 400] : [400, 300], corners);
});

test('CMYK is not inverted, grey becomes RGB, and transparency becomes white', async () => {
  const first = async (source) => (await stored(await source.toBuffer()))[0];
  await expectPhoto(
    await first(picture(400, 300).withIccProfile('cmyk').toColourspace('cmyk').jpeg()),
    [400, 300],
    CORNERS,
    50,
  );
  const greys = [107, 140, 88, 201].map((grey) => [grey, grey, grey]);
  await expectPhoto(await first(picture(400, 300).toColourspace('b-w').jpeg()), [400, 300], greys);
  await expectPhoto(
    await first(picture(400, 300).ensureAlpha(0).png()),
    [400, 300],
    Array(4).fill([255, 255, 255]),
  );
});

const PLACE = 'Rue Saint-Honore';
const withLocation = (source) =>
  source
    .withExif({
      IFD0: { ImageDescription: PLACE },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 29/1' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PLACE}</x:xmpmeta>`);

test('a location is dropped from a large photo', async () => {
  const upload = await withLocation(picture(4032, 3024)).jpeg().toBuffer();
  expect(upload.includes(PLACE)).toBe(true);
  const [full, thumbnail] = await stored(upload);
  await expectPhoto(full, [2048, 1536]);
  await expectPhoto(thumbnail, [512, 384]);
});

test.each([false, true])(
  'a reduced photo (progressive: %s) loses its tags and trailer, and is not recompressed',
  async (progressive) => {
    const plain = await picture(2048, 1536).jpeg({ quality: 91, progressive }).toBuffer();
    const tagged = await withLocation(picture(2048, 1536)).jpeg({ quality: 91, progressive }).toBuffer();
    const comment = Buffer.from(`\xff\xfe\x00${String.fromCharCode(PLACE.length + 2)}${PLACE}`, 'latin1');
    const upload = Buffer.concat([
      tagged.subarray(0, 2),
      comment,
      tagged.subarray(2),
      Buffer.from(PLACE),
      tagged,
    ]);
    expect((await stored(plain))[0].equals(plain)).toBe(true);
    expect((await stored(upload))[0].equals(plain)).toBe(true);
  },
);
