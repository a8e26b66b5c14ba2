import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS, proposeLots } from '../src';

const exifTime = (second) =>
  new Date(Date.UTC(2024, 2, 31, 9, 0, second))
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ')
    .replaceAll('-', ':');
const lotsOf = (photos) => proposeLots(photos).map((lot) => lot.map(({ name }) => name).join(' + '));
const byName = (...names) => lotsOf(names.map((name) => ({ name })));

/** The size of each lot, for camera files with these pauses between them. */
function sizesFor(pauses) {
  let second = 0;
  const photos = [0, ...pauses].map((pause, index) => ({
    name: `IMG_${1000 + index}.JPG`,
    exifTime: exifTime((second += pause)),
  }));
  return proposeLots(photos.reverse()).map((lot) => lot.length);
}

describe('file names', () => {
  test('group the views of a lot, however they are spelt', () => {
    expect(
      byName('12 (3).jpg', '13_1.jpg', '12-2.JPG', '2.jpg', '12_1.jpg', '012_10.heic', 'Lot 13 - 2.png'),
    ).toEqual(['2.jpg', '12_1.jpg + 12-2.JPG + 12 (3).jpg + 012_10.heic', '13_1.jpg + Lot 13 - 2.png']);
  });

  test.each([
    [
      ['7b.jpg', '7.jpg', '8.jpg', '7a.jpg'],
      ['7.jpg + 7a.jpg + 7b.jpg', '8.jpg'],
    ],
    [
      ['vase 2.jpg', 'Vase 1.jpg', 'clock_1.jpg'],
      ['clock_1.jpg', 'Vase 1.jpg + vase 2.jpg'],
    ],
    [
      ['12bis_1.jpg', '12_1.jpg', '12bis_2.jpg'],
      ['12_1.jpg', '12bis_1.jpg + 12bis_2.jpg'],
    ],
    [
      ['lot 2.jpg', 'lot 10.jpg', 'lot 1.jpg'],
      ['lot 1.jpg', 'lot 2.jpg', 'lot 10.jpg'],
    ],
  ])('%j', (names, lots) => expect(byName(...names)).toEqual(lots));

  test.each([
    [['IMG_0001.jpg', 'IMG_0002.jpg']],
    [['photo (1).jpg', 'photo (2).jpg']],
    [['Dupont (1).jpg', 'Dupont (2).jpg']],
    [['2024-03-30.jpg', '2024-03-31.jpg']],
    [['1000012345.jpg', '1000012346.jpg']],
  ])('a counter is not taken for views: %j', (names) => expect(byName(...names)).toEqual(names));

  test('beat capture times', () => {
    const photos = [
      ['1_1.jpg', 0],
      ['2_1.jpg', 2],
      ['1_2.jpg', 900],
    ].map(([name, second]) => ({ name, exifTime: exifTime(second) }));
    expect(lotsOf(photos)).toEqual(['1_1.jpg + 1_2.jpg', '2_1.jpg']);
  });

  test('give the time when the metadata was stripped', () => {
    expect(
      byName(
        'IMG_20240331_140509.jpg',
        'IMG_20240331_140512.jpg',
        'WhatsApp Image 2024-03-31 at 14.09.00.jpeg',
      ),
    ).toEqual([
      'IMG_20240331_140509.jpg + IMG_20240331_140512.jpg',
      'WhatsApp Image 2024-03-31 at 14.09.00.jpeg',
    ]);
  });
});

describe('pauses', () => {
  test.each([
    ['a quick hand', [2, 3, 14, 2, 16, 3, 2, 13], [3, 2, 3, 1]],
    ['a slow hand', [25, 30, 200, 22, 150, 28], [3, 2, 2]],
    ['a lunch break', [3, 4, 40, 5, 5400, 4, 45, 3], [3, 2, 2, 2]],
    ['one object', [3, 5, 6, 4], [5]],
    ['one photo of each object', [40, 55, 35, 60], [1, 1, 1, 1, 1]],
    ['a burst within a second', [0, 0, 1], [4]],
  ])('%s', (_, pauses, sizes) => expect(sizesFor(pauses)).toEqual(sizes));
});

test('every photo lands in exactly one lot, and no lot passes the cap', () => {
  const name = fc.oneof(
    fc.string(),
    fc.tuple(fc.nat(2), fc.nat(40)).map(([lot, view]) => `${lot}_${view}.jpg`),
  );
  const photo = fc.record({
    name,
    exifTime: fc.option(fc.oneof(fc.nat(90).map(exifTime), fc.string()), { nil: undefined }),
  });
  fc.assert(
    fc.property(fc.array(photo, { maxLength: 200, size: 'max' }), (photos) => {
      const lots = proposeLots(photos);
      expect(lots.flat()).toHaveLength(photos.length);
      expect(new Set(lots.flat()).size).toBe(photos.length);
      expect(lots.every(({ length }) => length > 0 && length <= LIMITS.photosPerLot)).toBe(true);
    }),
    { seed: 5, numRuns: 60 },
  );
});
