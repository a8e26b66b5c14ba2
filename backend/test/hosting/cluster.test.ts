// Runs under `npm run check-cluster`, which provides PostgreSQL and S3.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { untilOver } from '../exports/estate';
import { unzip } from '../exports/readBack';
import { clientOf, createSite, PASSWORD } from '../support';
import { edit } from '../support/changes';
import { catalogueFirstLot, drawnVase, exchange } from '../support/firstLot';
import { runProgram, workerProgram } from '../support/program';
import { startServerProcess } from '../support/serverProcess';

const PHONES = 4;
const LOTS_EACH = 15;

describe.runIf(process.env.TEST_DATABASE_URL && process.env.TEST_S3_URL)('two servers and a worker', () => {
  let site, env, servers, worker, a, b, estate;

  beforeAll(async () => {
    site = await createSite();
    env = { ...site.env, RUN_JOBS: 'false' };
    // All at once, on an empty database: they race to migrate it.
    [worker, ...servers] = await Promise.all([
      workerProgram({ env }),
      startServerProcess(env),
      startServerProcess(env),
    ]);
    const { lastLine: code } = await runProgram(['invite', '--org', 'Étude', '--email', 'marie@example.fr'], {
      env,
    });
    const { token } = await clientOf(servers[0].url).call('acceptInvitation', {
      body: { code, password: PASSWORD },
    });
    [a, b] = servers.map(({ url }) => clientOf(url, token));
    estate = await catalogueFirstLot(a);
  });

  afterAll(async () => {
    await Promise.all([worker, ...servers].map((process) => process.kill()));
    await site.remove();
  });

  test('share sessions, records and photos', async () => {
    expect((await exchange(b)).records).toEqual((await exchange(a)).records);
    expect((await b.call('downloadPhoto', { id: estate.photoId })).equals(await drawnVase())).toBe(true);
  });

  test('share rate limits', async () => {
    const body = { email: 'luc@example.fr', password: 'wrong' };
    const statuses = [];
    for (let attempt = 0; attempt < 12; attempt++)
      statuses.push((await [a, b][attempt % 2].request('login', { body })).status);
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
  });

  test('lose and repeat nothing when a server is killed amid syncs, uploads and an export', async () => {
    const { inventoryId } = estate;
    const vase = await drawnVase();
    let failovers = 0;
    let made = 0;
    let job;
    // As a load balancer would: a call that finds its server gone is repeated on the other.
    const through = (client, call) =>
      call(client).catch((error) => {
        if (!(error instanceof TypeError)) throw error;
        failovers += 1;
        return call(b);
      });

    async function phone(_, index) {
      const seen = new Map();
      let cursor = null;
      const sync = async (client, changes) => {
        const reply = await through(client, (server) => exchange(server, changes, cursor));
        expect(reply).toMatchObject({ restored: false, refused: [] });
        for (const record of reply.records) seen.set(record.id, record);
        cursor = reply.cursor;
      };
      for (let count = 0; count < LOTS_EACH; count++) {
        const client = [a, b][(index + count) % 2];
        const lot = edit('lot', randomUUID(), { inventoryId }, { creates: true, lotNumber: count + 2 });
        const photo = edit('photo', randomUUID(), { lotId: lot.recordId }, { creates: true });
        await sync(client, [lot, photo]);
        await through(client, (server) =>
          server.call('uploadPhoto', { id: photo.recordId, pictures: [vase] }),
        );
        if (++made === 20) {
          job = await a.call('startExport', { body: { inventoryId, format: 'pdf' } });
          await servers[0].kill();
        }
      }
      return async () => (await sync(b, []), Object.fromEntries(seen));
    }

    const catchUps = await Promise.all(Array.from({ length: PHONES }, phone));
    expect(failovers).toBeGreaterThan(0);
    const { records } = await exchange(b);
    for (const catchUp of catchUps)
      expect(await catchUp()).toEqual(Object.fromEntries(records.map((record) => [record.id, record])));
    const numbers = records.filter(({ kind }) => kind === 'lot').map(({ lotNumber }) => lotNumber);
    expect([numbers.length, new Set(numbers).size]).toEqual([PHONES * LOTS_EACH + 1, PHONES * LOTS_EACH + 1]);

    expect(await untilOver(b, job)).toMatchObject({ state: 'done' });
    expect(String(await b.call('exportFile', job))).toMatch(/^%PDF/);
  });

  test('hand an export over when its worker is killed', async () => {
    const job = await b.call('startExport', { body: { inventoryId: estate.inventoryId, format: 'zip' } });
    while ((await b.call('exportJob', job)).state === 'queued') await sleep(10);
    await worker.kill();
    worker = await workerProgram({ env });
    expect(await untilOver(b, job)).toMatchObject({ state: 'done' });
    expect(Object.keys(unzip(await b.call('exportFile', job)))).toHaveLength(PHONES * LOTS_EACH + 1);
  });
});
