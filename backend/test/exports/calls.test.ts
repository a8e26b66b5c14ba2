import { randomUUID } from 'node:crypto';
import { EXPORT_FORMATS } from '@art-inventory/core';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { exportJobs } from '../../src/models/schema';
import { exportKey, photoKey } from '../../src/storage/keys';
import { serverForFile } from '../support/suite';
import { estateOf, exported, keepEstate, untilOver } from './estate';
import { pagesOf, partOf, rowsOf, sheetsOf, unzip } from './readBack';
import { COMMODE, jpegOf } from './written';

const server = await serverForFile();
const member = await server.member();
const { database, files } = server.backend;

/** A photo with a `picture` is uploaded. */
async function keep(lots, inventory = {}, owner = member) {
  const estate = estateOf(lots, inventory);
  await keepEstate(server, owner, { ...estate, photos: estate.photos.map(({ picture, ...photo }) => photo) });
  for (const { id, picture } of estate.photos)
    if (picture) await owner.call('uploadPhoto', { id, pictures: [picture] });
  return { ...estate, inventoryId: estate.inventory.id };
}

const finished = async (body) => untilOver(member, await member.call('startExport', { body }));

test('check 9: of 3 lots with one deleted, Excel has 2 rows with title, dimensions and estimate', async () => {
  const { inventoryId } = await keep([
    COMMODE,
    { title: 'Deleted', deletedAt: 1 },
    { title: 'Vase', heightCm: 30, estimateLow: 80 },
  ]);
  expect(
    rowsOf((await sheetsOf(await exported(member, { inventoryId, format: 'xlsx' }))).Lots),
  ).toMatchObject([
    {
      Lot: 1,
      Title: 'Louis XV commode',
      'Height (cm)': 88.9,
      'Width (cm)': 127,
      'Depth (cm)': 55.9,
      'High estimate': 18000.5,
    },
    { Lot: 3, Title: 'Vase', 'Height (cm)': 30, 'Low estimate': 80 },
  ]);
});

test("a file is in the user's language and unit unless others are asked for", async () => {
  const marie = await server.member({ locale: 'fr' });
  await marie.call('updateMe', { body: { defaultUnit: 'in' } });
  const { inventoryId } = await keep([{ title: 'Nul\0', heightCm: 25.4 }], {}, marie);
  const rows = async (options) =>
    rowsOf((await sheetsOf(await exported(marie, { inventoryId, format: 'xlsx', ...options }))).Lots);
  expect(await rows({})).toMatchObject([{ Titre: 'Nul', 'Hauteur (in)': 10 }]);
  expect(await rows({ locale: 'en', unit: 'cm' })).toMatchObject([{ 'Height (cm)': 25.4 }]);
});

describe('an inventory named "Vente 12/03: Dupont", with two lots titled "Vase 1/2"', async () => {
  const [red, blue] = await Promise.all([jpegOf(640, 480, 'red'), jpegOf(640, 480, 'blue')]);
  const coverPhotoId = randomUUID();
  const { inventoryId } = await keep(
    [
      { title: 'Vase 1/2', coverPhotoId, photos: [{ picture: red }, { id: coverPhotoId, picture: blue }] },
      { title: 'Vase 1/2', photos: [{ picture: red, deletedAt: 1 }, { picture: red }, {}] },
      { title: 'Deleted', deletedAt: 1, photos: [{ picture: red }] },
    ],
    { name: 'Vente 12/03: Dupont' },
  );

  test.each(EXPORT_FORMATS)('downloads under a valid name as %s', async (format) => {
    const job = await finished({ inventoryId, format });
    const fileName = `Vente 12-03 Dupont 2027-03-12.${format}`;
    expect(job).toMatchObject({ state: 'done', progress: 1, error: null, fileName });
    const response = await fetch(server.url + job.fileUrl, {
      headers: { authorization: `Bearer ${member.token}` },
    });
    expect(response.headers.get('content-disposition')).toBe(`attachment; filename="${fileName}"`);
    const file = await response.arrayBuffer();
    expect(file.byteLength).toBe(Number(response.headers.get('content-length')));
    if (format === 'xlsx') expect(Object.keys(await sheetsOf(file))).toEqual(['Lots', 'Totals']);
  });

  test('has one ZIP entry for each live photo, the cover being 1', async () => {
    const entries = unzip(await exported(member, { inventoryId, format: 'zip' }));
    expect(Object.keys(entries)).toEqual(['1_1.jpg', '1_2.jpg', '2_1.jpg']);
    expect(Buffer.from(entries['1_1.jpg'])).toEqual(await member.call('downloadPhoto', { id: coverPhotoId }));
  });
});

describe('a panorama tagged with a location', async () => {
  const picture = await sharp(await jpegOf(8192, 1800))
    .withExif({
      IFD0: { Make: 'HOME-ADDRESS' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">HOME-ADDRESS</x:xmpmeta>')
    .toBuffer();
  const { inventoryId } = await keep([{ photos: [{ picture, width: null, height: null }] }]);
  const [pdf, docx, zip] = await Promise.all(
    ['pdf', 'docx', 'zip'].map((format) => exported(member, { inventoryId, format })),
  );

  test('is neither cropped nor squashed', async () => {
    const [
      {
        pictures: [drawn],
      },
    ] = await pagesOf(pdf);
    const [, cx, cy] = /<wp:extent cx="(\d+)" cy="(\d+)"/.exec(partOf(docx, 'word/document.xml'));
    const inWord = await sharp(unzip(docx)['word/media/1.jpg']).metadata();
    const aspects = [
      drawn.width / drawn.height,
      drawn.pixels[0] / drawn.pixels[1],
      cx / cy,
      inWord.width / inWord.height,
    ];
    for (const aspect of aspects) expect(aspect).toBeCloseTo(8192 / 1800, 1);
    expect(await sharp(unzip(zip)['1_1.jpg']).metadata()).toMatchObject({ width: 2048, height: 450 });
  });

  test('leaves its location out of every export', () => {
    // Each format stores its JPEGs uncompressed, so their tags would show.
    const tags = /HOME-ADDRESS|Exif\0/;
    expect(picture.toString('latin1')).toMatch(tags);
    for (const file of [pdf, docx, zip]) expect(tags.test(file.toString('latin1'))).toBe(false);
  });
});

test('an export needs a live inventory with a live lot, and a ZIP needs a photo', async () => {
  const refusal = (inventoryId) => member.refusal('startExport', { body: { inventoryId, format: 'pdf' } });
  expect(await refusal((await keep([{ deletedAt: 1 }])).inventoryId)).toMatchObject({
    status: 409,
    code: 'nothing_to_export',
  });
  expect(await refusal((await keep([{}], { deletedAt: 1 })).inventoryId)).toMatchObject({ status: 404 });
  const { inventoryId, lots } = await keep([{}]);
  expect(await refusal(lots[0].id)).toMatchObject({ status: 404 });
  expect(await finished({ inventoryId, format: 'zip' })).toMatchObject({
    state: 'failed',
    error: 'nothing_to_export',
    fileUrl: null,
  });
});

test('a file needs the session, and is gone when it expires or its inventory is deleted', async () => {
  const estate = await keep([{}]);
  const body = { inventoryId: estate.inventoryId, format: 'xlsx' };
  const [first, second] = await Promise.all([finished(body), finished(body)]);
  expect(await server.nobody.refusal('exportFile', first)).toMatchObject({ status: 401 });
  expect(await (await server.member()).refusal('exportFile', first)).toMatchObject({ status: 404 });

  await database.unscoped
    .update(exportJobs)
    .set({ expiresAt: new Date(0) })
    .where(eq(exportJobs.id, first.id));
  expect(await member.refusal('exportFile', first)).toMatchObject({ status: 404 });
  expect((await member.call('exportFile', second)).length).toBeGreaterThan(0);

  await keepEstate(server, member, { ...estate, inventory: { ...estate.inventory, deletedAt: 1 } });
  expect(await member.refusal('exportFile', second)).toMatchObject({ status: 404 });
});

test('a writer that fails leaves no file, and the next export works', async () => {
  const { orgId } = member.user;
  const { inventoryId, photos } = await keep([{ photos: [{ storagePath: 'stored' }] }]);
  await files.put(photoKey(orgId, photos[0].id, 'thumbnail'), Buffer.from('damaged on the disk'));
  const job = await finished({ inventoryId, format: 'pdf' });
  expect(job).toMatchObject({ state: 'failed', error: 'internal' });
  for await (const key of files.list(exportKey(orgId, job.id))) expect.fail(`${key} was left`);
  expect(await finished({ inventoryId, format: 'pdf', includePhotos: false })).toMatchObject({
    state: 'done',
  });
});

test('a Renumber between two batches gives a file with the new numbers only', async () => {
  const estate = await keep(Array.from({ length: 250 }, (_, index) => ({ lotNumber: 2 * index + 2 })));
  const { inOrganisation } = database;
  let renumbered = false;
  const spy = vi.spyOn(database, 'inOrganisation').mockImplementation(async (...call) => {
    const result = await inOrganisation(...call);
    if (typeof result?.lots === 'string' && !renumbered) {
      renumbered = true;
      const lots = estate.lots.map((lot) => ({ ...lot, lotNumber: lot.lotNumber / 2 }));
      await keepEstate(server, member, {
        inventory: { ...estate.inventory, numbering: 1 },
        lots,
        photos: [],
      });
    }
    return result;
  });
  onTestFinished(() => spy.mockRestore());
  const { Lots } = await sheetsOf(
    await exported(member, { inventoryId: estate.inventoryId, format: 'xlsx' }),
  );
  expect(rowsOf(Lots).map((row) => row.Lot)).toEqual(estate.lots.map((_, index) => index + 1));
});
