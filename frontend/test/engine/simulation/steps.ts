import { numbersOf } from '@art-inventory/core';
import fc from 'fast-check';
import { CallFailure } from '@/api/failure';
import { deleteLots, moveLots, restoreLots, returnLots } from '@/database/actions/lots';
import { deletePhoto, mergeLots, movePhotos } from '@/database/actions/photos';

const DAY = 24 * 3600_000;
const lost = () => Promise.reject(new CallFailure('unreachable'));
const unlessRefused = (error) => {
  if (!(error instanceof CallFailure && ['unreachable', 'numbers_changed'].includes(error.code))) throw error;
};

async function syncThrough(device, link) {
  device.link = link;
  await device.sync().catch(unlessRefused);
  device.link = (send) => send();
}

/**
 * What a cataloguer or the network can do, each with its weight. `lot` and `other` are live lots
 * on the device, and `diary` collects what must hold at the end.
 */
const STEPS = {
  makeLot: [
    3,
    async ({ device, diary, inventoryId, n }) => {
      const [id] = await device.makeLots(inventoryId, 1, { photos: n % 3 });
      diary.lots.add(id);
      for (const photo of await device.photosOf(id)) diary.photos.add(photo.id);
    },
  ],
  edit: [
    6,
    async ({ device, diary, lot, n }) => {
      const field = n % 3 ? 'room' : 'maker';
      const value = `edit ${diary.edits.length}`;
      diary.edits.push({ lotId: lot.id, field, value, over: (await device.lot(lot.id))[field] });
      await device.edit(lot.id, { [field]: value });
    },
  ],
  estimate: [
    2,
    ({ device, lot, n }) =>
      device.edit(
        lot.id,
        n % 2
          ? { estimateLow: Math.min(n, lot.estimateHigh ?? n) }
          : { estimateHigh: Math.max(n, lot.estimateLow ?? n) },
      ),
  ],
  deleteLot: [
    1,
    async ({ device, diary, lot }) => {
      diary.deleted.add(lot.id);
      await device.write((tx) => deleteLots(tx, [lot.id]));
    },
  ],
  undoDeletion: [
    1,
    ({ device, deletedLot }) => deletedLot && device.write((tx) => restoreLots(tx, [deletedLot.id])),
  ],
  moveLot: [
    1,
    ({ device, lot, inventoryId }) => {
      device.beforeMove = lot;
      return device.write((tx) => moveLots(tx, [lot.id], inventoryId));
    },
  ],
  undoMove: [
    1,
    ({ device }) => device.beforeMove && device.write((tx) => returnLots(tx, [device.beforeMove])),
  ],
  mergeLots: [
    1,
    async ({ device, diary, lot, other }) => {
      if (lot === other) return;
      const { absorbed } = await device.write((tx) => mergeLots(tx, [lot.id, other.id]));
      diary.merged.add(absorbed[0].lotId);
    },
  ],
  movePhoto: [
    2,
    ({ device, photo, other }) => photo && device.write((tx) => movePhotos(tx, [photo.id], other.id)),
  ],
  setCover: [1, ({ device, lot, photo }) => photo && device.edit(lot.id, { coverPhotoId: photo.id })],
  deletePhoto: [
    1,
    async ({ device, diary, photo }) => {
      if (!photo) return;
      diary.deleted.add(photo.id);
      await device.write((tx) => deletePhoto(tx, photo.id));
    },
  ],
  renumber: [
    1,
    async ({ device, inventoryId }) => {
      await device.sync();
      const { numbering } = (await device.all('inventory')).find(({ id }) => id === inventoryId);
      const liveNumbers = numbersOf(
        (await device.numbersIn(inventoryId)).map((lotNumber) => ({ lotNumber })),
      );
      await device.workspace.sync.renumber(inventoryId, { numbering, liveNumbers }).catch(unlessRefused);
    },
  ],
  setClock: [2, ({ device, n }) => void (device.clockError = [0, DAY, -DAY, 365 * DAY, -365 * DAY][n % 5])],
  restart: [1, ({ device }) => device.restart()],
  sync: [5, ({ device }) => device.sync()],
  loseReply: [2, ({ device }) => syncThrough(device, (send) => send().then(lost))],
  repeatRequest: [1, ({ device }) => syncThrough(device, (send) => send().then(send))],
  delayRequest: [
    1,
    ({ device, diary }) =>
      syncThrough(
        device,
        (_send, name, { body }) => (diary.inTransit.push(() => device.api.call(name, { body })), lost()),
      ),
  ],
  deliverLateRequest: [1, ({ diary }) => diary.inTransit.shift()?.()],
  // The clock is put right before the edit is sent, so the server cannot correct for it.
  editOnSlowClock: [
    2,
    async (scene) => {
      await scene.device.sync();
      scene.device.clockError -= DAY;
      await STEPS.edit[1](scene);
      scene.device.clockError += DAY;
    },
  ],
  editDuringSync: [
    1,
    (scene) => {
      let edited = false;
      return syncThrough(scene.device, async (send) => {
        const reply = await send();
        if (!edited) await STEPS.edit[1](scene);
        edited = true;
        return reply;
      });
    },
  ],
};

export const histories = fc.array(
  fc.record({
    step: fc.oneof(
      ...Object.entries(STEPS).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight })),
    ),
    who: fc.nat(2),
    n: fc.nat(999),
  }),
  { minLength: 1, maxLength: 40, size: 'max' },
);

export async function play({ step, who, n }, { devices, inventoryIds, diary }) {
  const device = devices[who];
  const pick = (items, salt) => items[Math.floor(n / salt) % items.length];
  const lots = await device.all('lot');
  const live = lots.filter(({ deletedAt }) => deletedAt === null);
  // Half of the steps go to the oldest lot, so that devices often contend for it.
  const lot = pick(live, n < 500 ? Infinity : 5);
  await STEPS[lot ? step : 'makeLot'][1]({
    device,
    diary,
    n,
    lot,
    other: pick(live, 31),
    deletedLot: pick(
      lots.filter(({ deletedAt }) => deletedAt !== null),
      5,
    ),
    photo: lot && pick(await device.photosOf(lot.id), 7),
    inventoryId: inventoryIds[n % 4 === 3 ? 1 : 0],
  });
}
