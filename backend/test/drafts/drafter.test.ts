import fs from 'node:fs';
import { draftSchema } from '@art-inventory/core';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { MODEL_SIDE } from '../../src/vision/contract';
import { openDrafter } from '../../src/vision/recognition/drafter';
import { reachableQuestions, withDescendants } from '../../src/vision/recognition/terms';
import { keyOf, splitRecords, unpackRecord, VECTOR_FILE } from '../../src/vision/recognition/vectorFile';
import { readVocabulary } from '../../src/vision/recognition/vocabulary';

const types = withDescendants(readVocabulary().families);
const records = splitRecords(fs.readFileSync(VECTOR_FILE));

/** What a model would give for a photo of all these at once. */
function seeing(...things) {
  const vectors = things.map((thing) => unpackRecord(records.get(keyOf(`a photo of ${thing}.`))));
  return vectors[0].map(
    (_, at) => (0.9 * vectors.reduce((sum, vector) => sum + vector[at], 0)) / vectors.length,
  );
}

let script = [];
let frames = [];
beforeEach(() => {
  script = [];
  frames = [];
});
const drafter = await openDrafter(async (rgb) => {
  const seen = script[Math.min(frames.push(rgb), script.length) - 1];
  return seen.centre ? seen : { whole: seen, centre: seen };
});

const drawn = (shapes, ground = 'white') =>
  sharp(
    Buffer.from(
      `<svg width="512" height="384"><rect width="512" height="384" fill="${ground}"/>${shapes}</svg>`,
    ),
  );
const shape = '<circle cx="256" cy="192" r="90" fill="teal"/><rect width="40" height="384" fill="black"/>';
const photo = await drawn(shape).jpeg().toBuffer();
const black = await drawn('', 'black').jpeg().toBuffer();

const TEAPOT = 'a porcelain teapot';
const BARROW = 'a wheelbarrow';
const MARK = 'the backstamp on the bottom of a plate';

test('a sure cover is drafted in either language from one run of the model', async () => {
  script = [seeing(BARROW)];
  const draft = await drafter([photo, photo, photo], 'en');

  expect(draftSchema.parse(draft)).toMatchObject({
    category: 'other',
    title: expect.stringMatching(/wheelbarrow/i),
  });
  expect(frames.map((frame) => frame.length)).toEqual([3 * MODEL_SIDE ** 2]);
  expect((await drafter([photo], 'fr')).title).toMatch(/^Brouette/);
});

test('in doubt, alternatives differ and include the next category', async () => {
  script = [seeing('a violin', 'a chandelier')];
  const { alternatives, ...draft } = await drafter([photo], 'en');

  expect([draft.category, alternatives[0].category].sort()).toEqual(['instruments', 'lighting']);
  expect(new Set([draft, ...alternatives].map(({ title }) => title)).size).toBe(alternatives.length + 1);
});

test('when two kinds of a thing are as likely, the title names their parent', async () => {
  script = [seeing('a bass guitar', 'an electric guitar')];
  const { title, alternatives } = await drafter([photo], 'en');

  expect(title).toMatch(/^Guitar/);
  expect(alternatives.map((reading) => reading.title)).toEqual(
    expect.arrayContaining(['Bass guitar', 'Electric guitar']),
  );
});

test('what is centred wins over the furniture around it', async () => {
  script = [{ whole: seeing('a side table', 'a side table', TEAPOT), centre: seeing(TEAPOT) }];
  expect((await drafter([photo], 'en')).category).toBe('ceramics');
});

test('what is at the centre of a painting stays its subject', async () => {
  script = [
    {
      whole: seeing('a still life oil painting', 'a still life oil painting', TEAPOT),
      centre: seeing(TEAPOT),
    },
  ];
  expect((await drafter([photo], 'en')).category).toBe('painting');
});

test.each([
  ['a violin', 'instruments'],
  ['a chandelier', 'lighting'],
])('another view of %s settles an unsure cover', async (thing, category) => {
  script = [seeing('a violin', 'a chandelier'), seeing(thing)];
  expect((await drafter([photo, photo], 'en')).category).toBe(category);
});

test.each([MARK, BARROW])('later views of %s do not change the object', async (view) => {
  const cover = seeing('a violin', 'a chandelier');
  script = [cover];
  const alone = await drafter([photo], 'en');
  frames = [];
  script = [cover, seeing(view)];

  expect((await drafter([photo, photo, photo, photo], 'en')).title).toBe(alone.title);
  expect(frames.length).toBeGreaterThan(1);
});

test('a cover that is black, or only a mark, gives way to the next photo', async () => {
  script = [seeing(MARK), seeing(TEAPOT)];
  expect((await drafter([black, photo, photo], 'en')).title).toMatch(/teapot/);
});

test.each([
  ['black', drawn('', 'black')],
  ['white', drawn('')],
  ['blurred', drawn(shape).blur(25)],
  [
    'dark noise',
    sharp({
      create: { width: 512, height: 384, channels: 3, noise: { type: 'gaussian', mean: 8, sigma: 4 } },
    }),
  ],
])('a %s frame is refused without running the model', async (_, picture) => {
  await expect(drafter([await picture.jpeg().toBuffer()], 'en')).rejects.toMatchObject({ code: 'no_object' });
  expect(frames).toEqual([]);
});

test('a sharp frame in which the model sees nothing is refused', async () => {
  script = [seeing('a bare painted wall')];
  await expect(drafter([photo], 'en')).rejects.toMatchObject({ code: 'no_object' });
});

test('a small object on a plain table is not taken for a blank frame', async () => {
  script = [seeing('a gold ring')];
  const ring = drawn('<circle cx="256" cy="192" r="16" fill="none" stroke="goldenrod" stroke-width="4"/>');
  expect((await drafter([await ring.jpeg().toBuffer()], 'en')).category).toBe('jewellery');
});

test.each([
  ['red', 'Red toaster.'],
  ['blue', 'Toaster.'],
])('when the model says red and the middle is %s, the draft is "%s"', async (fill, description) => {
  const hue = reachableQuestions(types.flatMap((type) => type.questions)).find(({ name }) => name === 'hue');
  const [probe] = hue.answers.find(({ term }) => term.en === 'red').probes;
  const red = unpackRecord(records.get(keyOf(probe)));
  script = [seeing('a toaster').map((value, at) => value + 0.9 * red[at])];
  const toaster = drawn(`<rect x="96" y="72" width="320" height="240" fill="${fill}"/>`);

  expect((await drafter([await toaster.jpeg().toBuffer()], 'en')).description).toBe(description);
});

test('a dim photo reaches the model lit', async () => {
  script = [seeing(BARROW)];
  await drafter([await drawn(shape).removeAlpha().linear(0.12, 0).jpeg().toBuffer()], 'en');
  expect(frames[0].at(-1)).toBeGreaterThan(180);
});

test.each([
  ['transparent', drawn(shape, 'none').png()],
  ['grey', drawn(shape).toColourspace('b-w').jpeg()],
  ['CMYK', drawn(shape).toColourspace('cmyk').jpeg()],
  ['16-bit', drawn(shape).toColourspace('rgb16').png()],
])('a %s picture reaches the model as plain RGB', async (_, picture) => {
  script = [seeing(BARROW)];
  await drafter([await picture.toBuffer()], 'en');
  expect(frames[0].length).toBe(3 * MODEL_SIDE ** 2);
  expect(frames[0].at(-1)).toBeGreaterThan(240);
});

test('a bad file is refused even behind a sure cover', async () => {
  await expect(drafter([photo, Buffer.from('notes')], 'en')).rejects.toMatchObject({ code: 'not_an_image' });
});

test('the model is not run for a caller that has gone', async () => {
  await expect(drafter([photo], 'en', AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
  expect(frames).toEqual([]);
});
