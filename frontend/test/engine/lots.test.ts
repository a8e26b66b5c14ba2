import { numbersOf } from '@art-inventory/core';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createApi } from '@/api/client';
import { deleteInventory } from '@/database/actions/inventories';
import { deleteLots, moveLots, restoreLots, returnLots } from '@/database/actions/lots';
import { TooManyPhotos } from '@/database/actions/photoFiles';
import {
  addPhotos,
  deletePhoto,
  mergeLots,
  movePhotos,
  splitPhotoOff,
  unmergeLots,
} from '@/database/actions/photos';
import { continueNumberingFrom, nextLotNumber } from '@/database/numbers';
import { putInTray } from '@/database/actions/trays';
import { strandedLots } from '@/database/queries/inventories';
import { readLot } from '@/database/queries/lots';
import { Device, syncAll } from '../support/device';
import { MemoryServer } from '../support/memoryServer';

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

let a, b, estate;
beforeEach(async () => {
  const server = new MemoryServer();
  const { token, user } = server.addUser('marie@example.fr', 'long enough');
  const api = createApi({ serverUrl: 'http://localhost', token: () => token, adapter: server.adapter });
  [a, b] = [await Device.open(api, user.id), await Device.open(api, user.id)];
  estate = await a.createInventory();
  await syncAll(a, b);
});
afterEach(() => Promise.all([a.close(), b.close()]));

async function renumber(device) {
  const live = (await device.all('lot')).filter(({ deletedAt }) => deletedAt === null);
  await device.workspace.sync.renumber(estate, { numbering: 0, liveNumbers: numbersOf(live) });
}

describe('lot numbers', () => {
  test('of 12–14 and 12–16 made offline, 15 and 16 stay and three move to 17–19', async () => {
    await a.makeLots(estate, 11);
    await syncAll(a, b);
    await a.makeLots(estate, 3);
    const late = await b.makeLots(estate, 5);
    await syncAll(a, b);
    const lots = await Promise.all(late.map(a.lot));
    expect(lots.map((lot) => [lot.relabelFrom, lot.lotNumber])).toEqual([
      [12, 17],
      [13, 18],
      [14, 19],
      [null, 15],
      [null, 16],
    ]);
    expect(b.notices).toEqual([{ kind: 'lots_renumbered', count: 3 }]);
    await b.edit(late[0], { relabelFrom: null });
    await syncAll(b, a);
    expect(await a.lot(late[0])).toMatchObject({ relabelFrom: null, formerNumber: 12 });
  });

  test('free numbers are kept even when they go up in a later page', async () => {
    await a.makeLots(estate, 2);
    const late = await b.makeLots(estate, 700);
    await syncAll(a, b);
    expect((await b.all('lot')).filter(({ relabelFrom }) => relabelFrom).map(({ id }) => id)).toEqual(
      late.slice(0, 2),
    );
    expect(await a.numbersIn(estate)).toEqual(range(1, 702));
  });

  test('a deleted or moved lot does not free its number; Renumber does', async () => {
    const ids = await a.makeLots(estate, 4);
    const other = await a.createInventory();
    await a.write((tx) => deleteLots(tx, [ids[1]]).then(() => moveLots(tx, [ids[3]], other)));
    await syncAll(a, b);
    for (const device of [a, b]) expect(await device.read((tx) => nextLotNumber(tx, estate))).toBe(5);
    await a.write((tx) => moveLots(tx, [ids[3]], estate));
    await a.sync().then(() => renumber(a));
    expect(await a.numbersIn(estate)).toEqual([1, 2, 3]);
    expect(await a.read((tx) => nextLotNumber(tx, estate))).toBe(4);

    await a.write((tx) => restoreLots(tx, [ids[1]]));
    await a.sync();
    expect(await a.lot(ids[1])).toMatchObject({ lotNumber: 4, relabelFrom: 2 });
  });

  test.each([true, false])('undoing a move gives the number back (synced between: %s)', async (synced) => {
    const [id] = await a.makeLots(estate, 3);
    const other = await a.createInventory();
    await a.sync();
    const before = await a.lot(id);
    await a.write((tx) => moveLots(tx, [id], other));
    if (synced) await a.sync();
    await a.write((tx) => returnLots(tx, [before]));
    await syncAll(a, b);
    expect(await b.lot(id)).toMatchObject({ inventoryId: estate, lotNumber: 1, relabelFrom: null });
  });

  test('a clerk who starts at 501 never collides, however often both sync', async () => {
    await b.write((tx) => continueNumberingFrom(tx, estate, 501));
    for (let round = 0; round < 3; round++) {
      await Promise.all([a.makeLots(estate, 2), b.makeLots(estate, 2)]);
      await syncAll(b, a);
    }
    expect(await a.numbersIn(estate)).toEqual([...range(1, 6), ...range(501, 506)]);
    expect([...a.notices, ...b.notices]).toEqual([]);
  });
});

test('lots added offline to an inventory deleted elsewhere are kept', async () => {
  const [known] = await a.makeLots(estate, 1);
  await syncAll(a, b);
  await a.write((tx) => deleteInventory(tx, estate));
  await b.edit(known, { title: 'Edited meanwhile' });
  await b.makeLots(estate, 2);
  await syncAll(a, b);
  expect((await b.lot(known)).deletedAt).not.toBeNull();
  expect(await b.numbersIn(estate)).toEqual([2, 3]);
});

test.each(['burst', 'import'])(
  'an open %s in an inventory deleted elsewhere becomes a lot that is kept',
  async (kind) => {
    const shots = [await b.shoot(), await b.shoot()].map((shot) => ({ ...shot, name: null, lotKey: 'one' }));
    await b.write((tx) => putInTray(tx, { kind, ownerId: estate }, shots));
    await a.write((tx) => deleteInventory(tx, estate));
    await syncAll(a, b);
    const [{ lotIds }] = await b.read((tx) => strandedLots(tx, { everyones: false }));
    expect(await b.photosOf(lotIds[0])).toMatchObject(shots.map(({ id }) => ({ id })));
  },
);

test('an invalid edit throws and leaves nothing behind', async () => {
  const [id] = await a.makeLots(estate, 1);
  await a.sync();
  await expect(a.edit(id, { title: 'Vase', estimateLow: 3000, estimateHigh: 2000 })).rejects.toThrow();
  await expect(a.edit(id, { title: 'x'.repeat(201) })).rejects.toThrow();
  expect([(await a.lot(id)).title, (await a.pending()).records]).toEqual(['', 0]);
});

describe('photos', () => {
  const add = async (device, lotId, count) => {
    const photos = await Promise.all(range(1, count).map(() => device.shoot()));
    await device.write((tx) => addPhotos(tx, lotId, photos));
  };

  test('a lot is ready with a title, a category and a live photo', async () => {
    const [id] = await a.makeLots(estate, 1, { photos: 1, title: 'Vase', category: 'ceramics' });
    const status = async () => (await a.read((tx) => readLot(tx, id))).status;
    expect(await status()).toBe('ready');
    const [photo] = await a.photosOf(id);
    await a.write((tx) => deletePhoto(tx, photo.id));
    expect(await status()).toBe('draft');
  });

  test('the 31st is refused, but those that two devices add at once are all held', async () => {
    const [id] = await a.makeLots(estate, 1, { photos: 28 });
    await syncAll(a, b);
    await expect(add(a, id, 3)).rejects.toThrow(TooManyPhotos);
    await Promise.all([add(a, id, 2), add(b, id, 2)]);
    await syncAll(a, b);
    expect(await a.photosOf(id)).toHaveLength(32);
  });

  test.each(['first', 'last'])(
    'one added to a lot merged away elsewhere follows it, when it syncs %s',
    async (order) => {
      const ids = await a.makeLots(estate, 2, { photos: 1 });
      await syncAll(a, b);
      await a.write((tx) => mergeLots(tx, ids));
      await add(b, ids[1], 1);
      await (order === 'first' ? syncAll(b, a) : syncAll(a, b));
      expect(await b.photosOf(ids[0])).toHaveLength(3);
    },
  );

  test('moving or merging into a lot deleted elsewhere hides none', async () => {
    const ids = await a.makeLots(estate, 3, { photos: 1 });
    await syncAll(a, b);
    await a.write((tx) => deleteLots(tx, [ids[0]]));
    const [photo] = await b.photosOf(ids[2]);
    await b.write((tx) => mergeLots(tx, ids.slice(0, 2)).then(() => movePhotos(tx, [photo.id], ids[0])));
    await syncAll(a, b);
    expect([await b.photosOf(ids[1]), await b.photosOf(ids[2])]).toMatchObject([
      { length: 1 },
      { length: 1 },
    ]);
  });

  test('a merge can be undone, and a photo can become a lot', async () => {
    const ids = await a.makeLots(estate, 2, { photos: 2, room: 'Salon' });
    const before = await a.photosOf(ids[1]);
    const merger = await a.write((tx) => mergeLots(tx, ids));
    await a.sync();
    await a.write((tx) => unmergeLots(tx, merger));
    const made = await a.write((tx) => splitPhotoOff(tx, before[0].id));
    await syncAll(a, b);
    expect(await b.photosOf(ids[1])).toMatchObject([{ id: before[1].id, isCover: true }]);
    expect(await b.lot(made.id)).toMatchObject({ lotNumber: 3, room: 'Salon', aiState: 'pending' });
  });
});
