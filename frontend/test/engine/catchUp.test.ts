import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../../backend/test/support';
import { syncAll } from '../support/device';
import { deviceOf } from '../support/realServer';

/** One call a connection. Every fifth is reset: by turns before the server sees it, and after it has answered. */
async function flakyLinkTo(serverUrl) {
  const link = { connections: 0, resets: 0 };
  const proxy = http.createServer((request, response) => {
    const turn = ++link.connections % 10;
    const reset = () => (link.resets++, request.socket.resetAndDestroy());
    if (turn === 5) return reset();
    const forwarded = http.request(
      serverUrl + request.url,
      { method: request.method, headers: request.headers },
      async (answer) => {
        const body = await buffer(answer);
        if (turn === 0) reset();
        else response.writeHead(answer.statusCode, { ...answer.headers, connection: 'close' }).end(body);
      },
    );
    request.pipe(forwarded.on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(link, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    close: () => proxy.close().closeAllConnections(),
  });
}

test(
  '400 lots made offline on two phones catch up through a link that resets one connection in five',
  { timeout: 900_000 },
  async () => {
    const server = await startTestServer({ env: { LOG_REQUESTS: 'false' } });
    const member = await server.member();
    const link = await flakyLinkTo(server.url);
    const phones = [await deviceOf(member, link.url), await deviceOf(member, link.url)];
    const estate = await phones[0].createInventory();
    await syncAll(...phones);
    await phones[0].makeLots(estate, 220, { photos: 3 });
    await phones[1].makeLots(estate, 180, { photos: 3 });

    for (const phone of phones) phone.goOnline();
    await vi.waitFor(
      async () => {
        for (const phone of phones) {
          expect(phone.workspace.sync.status.pending).toEqual({ records: 0, photos: 0, stuck: 0 });
          expect(
            (await phone.all('lot')).filter(({ aiState, title }) => aiState === 'done' && title),
          ).toHaveLength(400);
          expect((await phone.all('photo')).filter(({ storagePath }) => storagePath)).toHaveLength(1200);
        }
      },
      { timeout: 840_000, interval: 1000 },
    );

    for (const phone of phones) {
      expect(await phone.numbersIn(estate)).toEqual(Array.from({ length: 400 }, (_, index) => index + 1));
      expect(phone.notices.filter(({ kind }) => kind !== 'lots_renumbered')).toEqual([]);
    }
    for (const { storagePath } of await phones[0].all('photo'))
      expect(await server.backend.files.read(storagePath)).not.toBeNull();
    expect(link.resets).toBeGreaterThan(300);
    await Promise.all(phones.map((phone) => phone.close()));
    link.close();
    await server.close();
  },
);
