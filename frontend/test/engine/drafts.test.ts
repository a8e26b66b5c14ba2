import { Refusal } from '@art-inventory/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApi } from '@/api/client';
import { chooseAlternative, requestDrafts } from '@/database/actions/drafts';
import { createLots } from '@/database/actions/lots';
import { notePhotoReduced } from '@/database/actions/photoFiles';
import { writeSetting } from '@/database/settings';
import { Device } from '../support/device';
import { FIXED_DRAFTS, MemoryServer } from '../support/memoryServer';

let server, phone, inventoryId;
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const callsTo = (name) => server.calls.filter((call) => call.name === name);

/** Makes the next draft wait until the returned function is called. */
function holdDraft() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  server.overrides.draft = () => held.then(() => FIXED_DRAFTS.en);
  return release;
}

async function lotJustMade(photos = 1) {
  phone.goOnline();
  await pass(1);
  const [id] = await phone.makeLots(inventoryId, 1, { photos });
  phone.workspace.drafts.hurry(id);
  return id;
}

beforeEach(async () => {
  server = new MemoryServer();
  const { token, user } = server.addUser('marie@example.fr', 'long enough');
  phone = await Device.open(
    createApi({ serverUrl: 'http://localhost', token: () => token, adapter: server.adapter }),
    user.id,
  );
  vi.useFakeTimers();
  inventoryId = await phone.createInventory();
});

afterEach(async () => {
  vi.useRealTimers();
  await phone.close();
});

test('a lot just made is drafted from its cover and three more photos', async () => {
  const id = await lotJustMade(6);
  await pass(10);
  expect(await phone.lot(id)).toMatchObject({
    ...FIXED_DRAFTS.en,
    aiState: 'done',
    toReview: true,
    aiFields: ['title', 'description', 'category'],
  });
  expect(callsTo('draft')).toMatchObject([
    { body: { locale: 'en', deferred: false }, pictures: { length: 4 } },
  ]);
});

test('after ten seconds the draft fails, and a late answer is discarded', async () => {
  const release = holdDraft();
  const id = await lotJustMade();
  await pass(9900);
  expect((await phone.lot(id)).aiState).toBe('pending');
  await pass(200);
  release();
  await pass(1000);
  expect(await phone.lot(id)).toMatchObject({ aiState: 'failed', title: '' });
  expect(phone.notices).toEqual([{ kind: 'drafts_failed', lotIds: [id], deferred: false }]);
});

test('a draft waits for a photo that is still being reduced', async () => {
  phone.goOnline();
  const photo = await phone.shoot();
  const [{ id }] = await phone.write((tx) =>
    createLots(tx, inventoryId, [
      { fields: { currency: 'EUR' }, photos: [{ ...photo, width: null, height: null }] },
    ]),
  );
  phone.workspace.drafts.hurry(id);
  await pass(2000);
  expect(phone.workspace.drafts.stageOf(id)).toBe('preparing');
  await phone.write((tx) => notePhotoReduced(tx, photo.id, photo));
  await pass(10);
  expect((await phone.lot(id)).aiState).toBe('done');
});

test('saved, cleared and unsaved fields are all left alone', async () => {
  const release = holdDraft();
  const id = await lotJustMade();
  await phone.edit(id, { title: 'Mine', category: null });
  await phone.write((tx) => writeSetting(tx, `typing:${id}`, { description: 'Half a sen' }));
  release();
  await pass(10);
  expect(await phone.lot(id)).toMatchObject({
    title: 'Mine',
    category: null,
    description: '',
    aiFields: [],
    aiState: 'done',
  });
});

test('a confirmed Regenerate replaces what was there, but not what was typed since', async () => {
  const id = await lotJustMade();
  await pass(10);
  await phone.edit(id, { title: 'Mine', description: 'Mine too.' });
  const release = holdDraft();
  await phone.write((tx) => requestDrafts(tx, [id], { replace: true }));
  phone.workspace.drafts.hurry(id);
  await phone.edit(id, { description: 'Typed since.' });
  release();
  await pass(1000);
  const expected = {
    title: FIXED_DRAFTS.en.title,
    description: 'Typed since.',
    aiFields: ['title', 'category'],
  };
  expect(server.records.all('lot')).toMatchObject([expected]);
});

test('an alternative swaps all three fields, and can be swapped back', async () => {
  const id = await lotJustMade();
  await pass(10);
  const {
    alternatives: [other],
    ...first
  } = FIXED_DRAFTS.en;
  await phone.write((tx) => chooseAlternative(tx, id, other));
  expect(await phone.lot(id)).toMatchObject({ ...other, alternatives: [first], aiFields: { length: 3 } });
});

test('on reconnect records go first, then drafts with the open lot ahead, then photos', async () => {
  const ids = await phone.makeLots(inventoryId, 5, { photos: 1 });
  phone.workspace.drafts.hurry(ids[0]);
  await pass(60_000);
  expect(server.calls).toEqual([]);
  await phone.restart();
  phone.workspace.drafts.focus(ids[3]);
  phone.goOnline();
  await pass(2000);
  const order = server.calls.map(({ name }) => name);
  expect(order.slice(0, 7)).toEqual(['sync', ...Array(5).fill('draft'), 'uploadPhoto']);
  expect(callsTo('draft')[0].id).toBe(ids[3]);
  expect(await phone.pending()).toEqual({ records: 0, photos: 0, stuck: 0 });
});

test('while the model loads, deferred drafts wait their turn and photos go up', async () => {
  server.overrides.draft = () => Promise.reject(new Refusal('draft_busy', 'Loading', 5));
  const [id] = await phone.makeLots(inventoryId, 1, { photos: 1 });
  phone.goOnline();
  await pass(4000);
  expect([callsTo('draft').length, callsTo('uploadPhoto').length]).toEqual([1, 1]);
  delete server.overrides.draft;
  await pass(2000);
  expect((await phone.lot(id)).aiState).toBe('done');
  expect(phone.notices).toEqual([]);
});

test('the same refusal fails a lot just made', async () => {
  server.overrides.draft = () => Promise.reject(new Refusal('draft_busy', 'Loading', 5));
  const id = await lotJustMade();
  await pass(10);
  expect((await phone.lot(id)).aiState).toBe('failed');
});

test('a batch that is refused gives one notice', async () => {
  server.overrides.draft = () => Promise.reject(new Refusal('no_object', 'Nothing shows'));
  const lotIds = await phone.makeLots(inventoryId, 7, { photos: 1 });
  phone.goOnline();
  await pass(2000);
  expect(phone.notices).toEqual([{ kind: 'drafts_failed', lotIds, deferred: true }]);
});

test('losing the network during a draft defers it', async () => {
  const release = holdDraft();
  const id = await lotJustMade();
  await pass(500);
  phone.goOnline(false);
  await pass(30_000);
  expect((await phone.lot(id)).aiState).toBe('pending');
  release();
  phone.goOnline();
  await pass(1000);
  expect((await phone.lot(id)).aiState).toBe('done');
});

test('with a network but no server, a new lot is deferred and not failed', async () => {
  server.reachable = false;
  const id = await lotJustMade();
  await pass(60_000);
  expect(phone.workspace.sync.status).toMatchObject({ reachable: false, pending: { records: 2, photos: 1 } });
  server.reachable = true;
  await pass(35_000);
  expect((await phone.lot(id)).aiState).toBe('done');
  expect(phone.workspace.sync.status).toMatchObject({ reachable: true, pending: { records: 0, photos: 0 } });
});
