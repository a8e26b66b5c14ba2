import { highIsBelowLow } from '@art-inventory/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, inject, test, vi } from 'vitest';
import { readSetting, writeSetting } from '@/database/settings';
import { startTestServer } from '../../../../backend/test/support';
import { syncAll } from '../../support/device';
import { deviceOf } from '../../support/realServer';
import { histories, play } from './steps';

const planted = vi.hoisted(() => ({ bug: false }));

// The planted bug: the merge forgets what an edit's author had seen, and trusts the clocks alone.
vi.mock('../../../../core/src/sync/merge', async (original) => {
  const merge = await original();
  return {
    ...merge,
    mergeChange: (record, change, origin) =>
      merge.mergeChange(record, planted.bug ? { ...change, seen: 0 } : change, origin),
  };
});

const RUNS = inject('histories');
const SEED = 20270106;

let server, member, cursor;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_REQUESTS: 'false' } });
});
afterAll(() => server.close());

async function expectSound(devices, diary) {
  const stateOf = async (device) => ({
    inventories: await device.all('inventory'),
    lots: await device.all('lot'),
    photos: await device.all('photo'),
    index: await device.read((tx) => tx.all('SELECT * FROM lot_index')),
    unsent: await device.read((tx) => tx.all('SELECT * FROM changes')),
  });
  const [state, ...others] = await Promise.all(devices.map(stateOf));
  for (const other of others) expect(other, 'replicas converge').toEqual(state);
  expect(state.unsent).toEqual([]);

  const lots = new Map(state.lots.map((lot) => [lot.id, lot]));
  expect(new Set(lots.keys()), 'no lot is lost').toEqual(diary.lots);
  expect(new Set(state.photos.map(({ id }) => id)), 'no photo is lost').toEqual(diary.photos);
  for (const { id, deletedAt } of [...state.lots, ...state.photos]) {
    if (deletedAt !== null)
      expect(diary.deleted.has(id) || diary.merged.has(id), 'only what was deleted is gone').toBe(true);
  }
  for (const { lotId } of state.photos.filter(({ deletedAt }) => deletedAt === null)) {
    if (lots.get(lotId).deletedAt !== null && !diary.deleted.has(lotId)) {
      expect.fail('a merge hid a photo');
    }
  }

  for (const { lotId, field } of diary.edits) {
    const rivals = diary.edits.filter((edit) => edit.lotId === lotId && edit.field === field);
    const standing = rivals.filter(({ value }) => !rivals.some(({ over }) => over === value));
    expect(
      standing.map(({ value }) => value),
      'no uncontested edit is lost',
    ).toContain(lots.get(lotId)[field]);
  }
  expect(state.lots.filter(highIsBelowLow)).toEqual([]);

  const numbers = state.index.map((row) => `${row.inventory_id} ${row.lot_number}`);
  expect(new Set(numbers).size, 'live lot numbers are unique').toBe(numbers.length);
  for (const row of state.index) {
    const photos = await devices[0].photosOf(row.id);
    expect(
      photos.filter(({ isCover }) => isCover).map(({ id }) => id),
      'one cover',
    ).toEqual(photos.length ? [row.cover_id] : []);
  }
}

async function runHistory(history) {
  // Histories share an organisation, each starting from the cursor of the last, unless that one failed.
  if (!cursor) member = await server.member();
  const start = cursor;
  cursor = undefined;
  const join = async () => {
    const device = await deviceOf(member, server.url);
    await device.write((tx) => writeSetting(tx, 'cursor', start));
    return device;
  };
  const devices = [await join(), await join(), await join()];
  try {
    const inventoryIds = [await devices[0].createInventory(), await devices[0].createInventory()];
    const diary = {
      lots: new Set(),
      photos: new Set(),
      deleted: new Set(),
      merged: new Set(),
      edits: [],
      inTransit: [],
    };
    for (const n of [1, 2]) await play({ step: 'makeLot', who: 0, n }, { devices, inventoryIds, diary });
    for (const device of devices) await device.sync();

    for (const step of history) await play(step, { devices, inventoryIds, diary });
    await syncAll(...devices);
    // A newcomer shows what the server itself holds.
    devices.push(await join());
    await devices[3].sync();
    await expectSound(devices, diary);
    cursor = await devices[3].read((tx) => readSetting(tx, 'cursor'));
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}

test(`three devices stay sound through ${RUNS} histories`, { timeout: RUNS * 3000 }, async () => {
  await fc.assert(fc.asyncProperty(histories, runHistory), { seed: SEED, numRuns: RUNS });
});

test('the simulation catches a planted merge bug', { timeout: 600_000 }, async () => {
  planted.bug = true;
  const result = await fc.check(fc.asyncProperty(histories, runHistory), {
    seed: SEED,
    numRuns: 500,
    endOnFailure: true,
  });
  planted.bug = false;
  expect(String(result.errorInstance)).toContain('no uncontested edit is lost');
});
