import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { crc32, deflateSync, gzipSync } from 'node:zlib';
import { LIMITS } from '@art-inventory/core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { clientOf, createSite, startTestServer } from '../support';
import { drawnVase } from '../support/firstLot';
import { startServerProcess } from '../support/serverProcess';

/** Above what the server holds once started. Any of these inputs, taken whole, would need more. */
const SPARE_MIB = 500;
const ANSWER_WITHIN_MS = 90_000;

const site = await createSite();
const first = await startTestServer({ site });
const { token } = await first.member();
await first.close();
const server = await startServerProcess({ ...site.env, NODE_OPTIONS: '--max-old-space-size=256' });
afterAll(() => server.kill().then(site.remove));

const member = clientOf(server.url, token);
const vase = await drawnVase();
const upload = (bytes) =>
  member.request('uploadPhoto', {
    id: randomUUID(),
    pictures: [bytes],
    signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
  });
const statusesOf = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, send))).map(({ status }) => status);
const cap = (await server.peakMiB()) + SPARE_MIB;

afterEach(async () => {
  expect((await upload(vase)).status).toBe(200);
  expect(await server.peakMiB()).toBeLessThan(cap);
});

/** A valid black PNG at one bit a pixel, which shrinks a thousandfold. */
function blackPng(side) {
  const uint32 = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type, ...data) => {
    const body = Buffer.concat([Buffer.from(type), ...data]);
    return [uint32(body.length - 4), body, uint32(crc32(body))];
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...chunk('IHDR', uint32(side), uint32(side), Buffer.from([1, 0, 0, 0, 0])),
    ...chunk('IDAT', deflateSync(Buffer.alloc((side / 8 + 1) * side))),
    ...chunk('IEND'),
  ]);
}

function openUpload() {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b' };
  const request = http.request(`${server.url}/api/v1/photos/${randomUUID()}`, { method: 'POST', headers });
  request.write('--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n');
  return request.on('error', () => undefined);
}

test('small files that would unpack to 900 megapixels are refused', async () => {
  const png = blackPng(30_000);
  expect(png.length).toBeLessThan(200_000);
  expect(await statusesOf(8, () => upload(png))).toEqual(Array(8).fill(413));
});

test('pictures of exactly 100 megapixels are taken', async () => {
  const png = blackPng(10_000);
  expect(await statusesOf(3, () => upload(png))).toEqual(Array(3).fill(200));
});

test('many uploads of 25 MB at once are all taken', async () => {
  const heavy = Buffer.concat([vase], LIMITS.uploadBytes);
  expect(await statusesOf(16, () => upload(heavy))).toEqual(Array(16).fill(200));
});

test('an upload that declares no length is refused once it passes the limit', async () => {
  const request = openUpload();
  const answered = once(request, 'response');
  request.end(Buffer.alloc(2 * LIMITS.uploadBytes));
  expect(await json((await answered)[0])).toMatchObject({ error: { code: 'too_large' } });
});

test('heavy uploads that are cut give up their turn', async () => {
  const cut = [1, 2, 3, 4].map(openUpload);
  await member.call('me');
  for (const request of cut) request.destroy();
  expect((await upload(Buffer.concat([vase], 10_000_000))).status).toBe(200);
});

test('a sync that unpacks past the limit, or nests without end, is refused', async () => {
  const sync = (body, more) =>
    fetch(`${server.url}/api/v1/sync`, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...more },
      signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
    });
  const gigabyte = Buffer.concat(Array(100).fill(gzipSync(Buffer.alloc(10_000_000, ' '))));
  expect((await sync(gigabyte, { 'content-encoding': 'gzip' })).status).toBe(413);
  expect((await sync('['.repeat(500_000) + ']'.repeat(500_000))).status).toBe(400);
});
