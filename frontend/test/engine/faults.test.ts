import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import http from 'node:http';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { CallFailure } from '@/api/failure';
import { writeSetting } from '@/database/settings';
import { stuckItems } from '@/database/queries/pending';
import { createSite, startTestServer } from '../../../backend/test/support';
import { syncAll } from '../support/device';
import { deviceOf } from '../support/realServer';

const YEAR = 365 * 24 * 3600_000;
const NOTHING = { records: 0, photos: 0, stuck: 0 };
const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 });
const lost = () => Promise.reject(new CallFailure('unreachable'));

let server, member, a, b, inventoryId;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  member = await server.member();
  [a, b] = [await deviceOf(member, server.url), await deviceOf(member, server.url)];
  inventoryId = await a.createInventory();
  await syncAll(a, b);
});
afterEach(() => Promise.all([a.close(), b.close()]));

describe('a bad link', () => {
  test('when each reply is lost once, there is still one row and one file', async () => {
    const [lotId] = await a.makeLots(inventoryId, 1, { photos: 1 });
    const failedOnce = new Set();
    a.link = (send, name) => (failedOnce.has(name) ? send() : (failedOnce.add(name), send().then(lost)));
    a.goOnline();
    await eventually(async () =>
      expect([(await a.lot(lotId)).aiState, await a.pending()]).toEqual(['done', NOTHING]),
    );
    await syncAll(a, b);
    expect(await b.numbersIn(inventoryId)).toEqual([1]);
    expect(await b.all('photo')).toHaveLength(1);
    const keys = [];
    for await (const key of server.backend.files.list(member.user.orgId)) keys.push(key);
    expect(keys.filter((key) => !key.includes('thumbnail'))).toHaveLength(1);
  });

  test.each([
    [
      'a Wi-Fi portal',
      (request, response) => response.setHeader('content-type', 'text/html').end('<h1>Welcome</h1>'),
    ],
    ['an upload cut halfway', (request) => request.once('data', () => request.socket.destroy())],
  ])('%s marks nothing done', async (_, answer) => {
    const portal = http.createServer(answer).listen(0, '127.0.0.1');
    await once(portal, 'listening');
    const astray = await deviceOf(member, `http://127.0.0.1:${portal.address().port}`);
    const [lotId] = await a.makeLots(inventoryId, 1, { photos: 1 });
    a.link = (send, name, options) => astray.api.call(name, options);
    await expect(a.sync()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await a.pending()).toEqual({ records: 1, photos: 1, stuck: 0 });

    a.link = (send, name, options) => (name === 'uploadPhoto' ? astray.api.call(name, options) : send());
    a.goOnline();
    await eventually(async () =>
      expect(await a.photosOf(lotId)).toMatchObject([{ uploadState: 'failed', storagePath: null }]),
    );
    a.link = (send) => send();
    await eventually(async () => expect(await a.pending()).toEqual(NOTHING));
    await astray.close();
    portal.close().closeAllConnections();
  });

  test('a save during a 1,000-row pull that then fails survives', async () => {
    const [lotId] = await a.makeLots(inventoryId, 1);
    await a.sync();
    await b.makeLots(inventoryId, 1500);
    await b.edit((await b.sync(), lotId), { room: 'Salon' });
    await b.sync();
    let pages = 0;
    a.link = (send) =>
      ++pages > 1 ? lost() : send().then((reply) => a.edit(lotId, { title: 'Saved' }).then(() => reply));
    await expect(a.sync()).rejects.toThrow();
    expect(await a.pending()).toMatchObject({ records: 1 });
    a.link = (send) => send();
    await syncAll(a, b);
    expect(await b.lot(lotId)).toMatchObject({ title: 'Saved', room: 'Salon' });
    expect(await a.numbersIn(inventoryId)).toHaveLength(1501);
  });

  test("a proxy's smaller size limit only makes the pages smaller", async () => {
    await a.makeLots(inventoryId, 40);
    a.link = (send, name, { body }) =>
      body.changes.length > 8 ? Promise.reject(new CallFailure('too_large')) : send();
    await syncAll(a, b);
    expect(await b.numbersIn(inventoryId)).toHaveLength(40);
  });

  test('writes that race with pulls all arrive', async () => {
    const writers = await Promise.all([1, 2, 3].map(() => deviceOf(member, server.url)));
    let writing = true;
    const pulls = (async () => {
      while (writing) await b.sync();
    })();
    await Promise.all(
      writers.map(async (writer) => {
        for (let count = 0; count < 15; count++) await writer.createInventory().then(writer.sync);
        await writer.close();
      }),
    );
    writing = false;
    await pulls.then(b.sync);
    expect(await b.all('inventory')).toHaveLength(46);
  });
});

describe('clocks', () => {
  test('a phone idle for weeks changes only the field that it edits', async () => {
    const [id] = await a.makeLots(inventoryId, 1, { title: 'Old', room: 'Old' });
    await syncAll(a, b);
    await a.edit(id, { title: 'New', estimateLow: 300 });
    await a.sync();
    await b.edit(id, { room: 'Attic' });
    let sent;
    b.link = (send, name, { body }) => ((sent ??= body), send());
    await syncAll(b, a);
    expect(sent.changes.map(({ fields }) => fields)).toEqual([{ room: 'Attic' }]);
    expect(await a.lot(id)).toMatchObject({ title: 'New', estimateLow: 300, room: 'Attic' });
  });

  test.each([YEAR, -YEAR])('with one clock %i ms off, the edit made last wins', async (error) => {
    const [id] = await a.makeLots(inventoryId, 1);
    await syncAll(a, b);
    a.clockError = error;
    for (const [first, last] of [
      [a, b],
      [b, a],
    ]) {
      await first.edit(id, { title: `first ${first === a}` });
      // Longer than a request can take on a busy machine, which is how well a clock's error is known.
      await new Promise((resolve) => setTimeout(resolve, 1500));
      await last.edit(id, { title: `last ${last === a}` });
      await syncAll(last, first);
      expect([(await a.lot(id)).title, (await b.lot(id)).title]).toEqual(Array(2).fill(`last ${last === a}`));
    }
  });
});

describe('stuck items', () => {
  test('a refused change says why, blocks nothing, and cannot undo a later edit', async () => {
    const [id] = await a.makeLots(inventoryId, 1);
    await a.sync();
    await a.edit(id, { title: 'Refused', room: 'Salon' });
    a.link = (send, name, { body }) =>
      a.api.call(name, {
        body: { ...body, changes: body.changes.map((change) => ({ ...change, at: 'never' })) },
      });
    await a.sync();
    a.link = (send) => send();
    await a.edit(id, { title: 'Later' });
    await a.sync();
    expect(await a.read(stuckItems)).toMatchObject([
      { kind: 'lot', lotNumber: 1, inventoryName: 'Estate A', reason: 'invalid' },
    ]);
    await a.workspace.sync.retry();
    await b.sync();
    expect(await b.lot(id)).toMatchObject({ title: 'Later', room: 'Salon' });
    expect(await a.pending()).toEqual(NOTHING);
  });

  test('a photo that the server cannot read is named, and the others go up', async () => {
    const [id] = await a.makeLots(inventoryId, 1, { photos: 3 });
    const [broken] = await a.photosOf(id);
    await a.shelf.save(broken.id, 'full', new TextEncoder().encode('not a picture'));
    a.goOnline();
    expect(await a.workspace.sync.flush(inventoryId)).toMatchObject({ photos: 1, stuck: 1 });
    expect(await a.read(stuckItems)).toMatchObject([{ id: broken.id, reason: 'not_an_image' }]);
  });

  test('a full disk during a pull is reported, and damages nothing', async () => {
    await a.makeLots(inventoryId, 300, { description: 'Long. '.repeat(100) });
    await a.sync();
    await b.connection.execAsync('PRAGMA max_page_count = 1');
    await expect(b.sync()).rejects.toThrow(/full/);
    expect(b.notices).toMatchObject([{ kind: 'device_error' }]);
    await b.connection.execAsync('PRAGMA max_page_count = 1000000');
    await b.sync();
    expect(await b.all('lot')).toEqual(await a.all('lot'));
  });
});

test('a second device fetches thumbnails as needed, and whole inventories when kept', async () => {
  await a.makeLots(inventoryId, 3, { photos: 2 });
  a.goOnline();
  await a.workspace.sync.flush(inventoryId);
  await b.sync();
  const [{ id }] = await b.all('photo');
  expect(await b.workspace.downloads.ensure(id, 'thumbnail')).toBe(true);
  expect([...b.shelf.files.keys()]).toEqual([`${id}:thumbnail`]);
  await b.write((tx) => writeSetting(tx, 'keptInventories', [inventoryId]));
  b.goOnline();
  await eventually(() => expect(b.shelf.files.size).toBe(12));
});

test('after a restore from an older backup, the work and the photos return to the server', async () => {
  const site = await createSite({ embedded: true });
  const backup = `${site.env.DATA_DIR}-backup`;
  let running = await startTestServer({ site });
  const restart = async (meanwhile) => {
    await running.close();
    await meanwhile();
    running = await startTestServer({ site, env: { PORT: new URL(running.url).port } });
  };
  const owner = await running.member();
  const [phone, desk] = [await deviceOf(owner, running.url), await deviceOf(owner, running.url)];
  const estate = await phone.createInventory();
  const [oldId] = await phone.makeLots(estate, 1, { title: 'In the backup' });
  await syncAll(phone, desk);
  await restart(() => cp(site.env.DATA_DIR, backup, { recursive: true }));

  await phone.edit(oldId, { title: 'Edited since' });
  const [newId] = await phone.makeLots(estate, 2, { photos: 1 });
  phone.goOnline();
  await eventually(async () =>
    expect([(await phone.lot(newId)).aiState, await phone.pending()]).toEqual(['done', NOTHING]),
  );
  phone.goOnline(false);
  await phone.edit(newId, { room: 'Never sent' });
  await restart(() =>
    rm(site.env.DATA_DIR, { recursive: true }).then(() => cp(backup, site.env.DATA_DIR, { recursive: true })),
  );

  // Other work takes the counter past the phone's cursor.
  await desk.makeLots(await desk.createInventory(), 30);
  await eventually(desk.sync);
  phone.goOnline();
  await eventually(async () => {
    await desk.sync();
    expect((await desk.all('photo')).filter(({ storagePath }) => storagePath)).toHaveLength(2);
  });
  expect(await desk.lot(oldId)).toMatchObject({ title: 'Edited since' });
  expect(await desk.lot(newId)).toMatchObject({ room: 'Never sent', lotNumber: 2, aiFields: { length: 3 } });
  await Promise.all([phone.close(), desk.close(), running.close()]);
  await Promise.all([site.remove(), rm(backup, { recursive: true })]);
});
