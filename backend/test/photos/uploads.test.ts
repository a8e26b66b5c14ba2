import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { crc32 } from 'node:zlib';
import { LIMITS } from '@art-inventory/core';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { recordsOf } from '../privacy/estate';
import { keysIn } from '../support';
import { deletion, edit } from '../support/changes';
import { catalogueFirstLot, drawnVase, exchange } from '../support/firstLot';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const member = await server.member();
const { files } = server.backend;
const vase = await drawnVase();
const authorization = `Bearer ${member.token}`;
const filesOf = async (id) =>
  (await keysIn(files, `${member.user.orgId}/`)).filter((key) => key.includes(id));
const post = (path, body, headers) =>
  fetch(`${server.url}/api/v1/${path}`, { method: 'POST', body, headers: { authorization, ...headers } });

test('an upload may come before its record, under any part name, and is repeatable', async () => {
  const { lotId } = await catalogueFirstLot(member);
  const id = randomUUID();
  const form = new FormData();
  form.append('file', new Blob([vase]), 'Étagère.jpg');
  const answers = await Promise.all(
    [id, id.toUpperCase()].map(async (spelling) => (await post(`photos/${spelling}`, form)).json()),
  );
  const other = await sharp(vase).flop().toBuffer();
  expect(answers).toEqual(Array(2).fill(await member.call('uploadPhoto', { id, pictures: [other] })));
  await exchange(member, [edit('photo', id, { lotId }, { creates: true })]);

  expect((await recordsOf(member))[id]).toMatchObject(answers[0]);
  expect(await filesOf(id)).toHaveLength(2);
  const download = await member.request('downloadPhoto', { id });
  expect(download.headers.get('content-type')).toBe('image/jpeg');
  expect(download.headers.get('cache-control')).toBe('no-store');
  expect(Buffer.from(await download.arrayBuffer()).equals(vase)).toBe(true);
});

test("a deleted lot's photo is hidden until the deletion is undone", async () => {
  const { lotId, photoId: id } = await catalogueFirstLot(member);
  await exchange(member, [deletion('lot', lotId)]);
  expect(await member.refusal('downloadPhoto', { id })).toMatchObject({ status: 404 });
  await exchange(member, [edit('lot', lotId, { deletedAt: null })]);
  expect((await member.call('downloadPhoto', { id })).equals(vase)).toBe(true);
});

test('an upload that is cut halfway stores nothing', async () => {
  const id = randomUUID();
  const headers = {
    authorization,
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': vase.length * 2,
  };
  const request = http.request(`${server.url}/api/v1/photos/${id}`, { method: 'POST', headers });
  request.write('--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n');
  const failed = once(request, 'error');
  request.write(vase, () => setTimeout(() => request.destroy(), 100));
  await failed;
  await expect.poll(() => server.logLines.join(), { timeout: 30_000 }).toContain('photos/:id cut');
  expect(await filesOf(id)).toEqual([]);
});

test('a full disk is named, and the photo is taken once there is room', async () => {
  const options = { id: randomUUID(), pictures: [vase] };
  vi.spyOn(files, 'put').mockRejectedValueOnce(Object.assign(new Error('no space left'), { code: 'ENOSPC' }));
  expect(await member.refusal('uploadPhoto', options)).toMatchObject({ status: 507, code: 'storage_full' });
  await member.call('uploadPhoto', options);
  expect(await filesOf(options.id)).toHaveLength(2);
});

const noise = sharp(randomBytes(3000 * 200 * 3), { raw: { width: 3000, height: 200, channels: 3 } });
const halfOf = (bytes) => bytes.subarray(0, bytes.length / 2);
const padded = (size) => Buffer.concat([vase], size);

async function pngClaiming(side) {
  const png = await sharp(vase).png().toBuffer();
  for (const offset of [16, 20]) png.writeUInt32BE(side, offset);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test.each([
  ['a PDF', Buffer.from('%PDF-1.7\n1 0 obj\n'), 415, 'not_an_image', /not an image/],
  ['an empty file', Buffer.alloc(0), 415, 'not_an_image', /not an image/],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    'not_an_image',
    /not an image/,
  ],
  ['a HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'unsupported_image', /HEIC/],
  ['a truncated reduced JPEG', halfOf(vase), 422, 'damaged_image', /truncated/],
  [
    'a truncated large JPEG',
    halfOf(await noise.clone().jpeg().toBuffer()),
    422,
    'damaged_image',
    /truncated/,
  ],
  ['a truncated PNG', halfOf(await noise.clone().png().toBuffer()), 422, 'damaged_image', /truncated/],
  ['a picture of 10 gigapixels', await pngClaiming(100_000), 413, 'too_many_pixels', /100 megapixels/],
  ['a file one byte too heavy', padded(LIMITS.uploadBytes + 1), 413, 'too_large', /25 MB/],
  ['a file far too heavy', padded(2 * LIMITS.uploadBytes), 413, 'too_large', /25 MB/],
])('%s is refused by name, and nothing is stored', async (_name, bytes, status, code, message) => {
  const id = randomUUID();
  expect(await member.refusal('uploadPhoto', { id, pictures: [bytes] })).toEqual({
    status,
    code,
    message: expect.stringMatching(message),
  });
  expect(await filesOf(id)).toEqual([]);
});

test('a file of exactly 25 MB is taken', async () => {
  const id = randomUUID();
  await member.call('uploadPhoto', { id, pictures: [padded(LIMITS.uploadBytes)] });
  expect((await member.call('downloadPhoto', { id })).equals(vase)).toBe(true);
});

describe('a malformed request gets a clear error', () => {
  const json = { 'content-type': 'application/json' };
  const photo = `photos/${randomUUID()}`;

  test.each([
    ['broken JSON', 'sync', '{"device":', json, 400, /not valid JSON/],
    ['a form in place of JSON', 'auth/login', new URLSearchParams({ email: 'a' }), {}, 400, /JSON body/],
    ['a missing field', 'auth/login', '{"email":"a@example.fr"}', json, 400, /^password: /],
    ['a NUL in an address', 'auth/login', '{"email":"a\\u0000","password":"b"}', json, 400, /NUL/],
    ['a huge sign-in', 'auth/login', JSON.stringify({ email: 'a'.repeat(20_000) }), json, 413, /16 KB/],
    ['a sync over 5 MB', 'sync', `[${' '.repeat(LIMITS.syncRequestBytes)}]`, json, 413, /5 MB/],
    ['an id that is no UUID', 'photos/..%2F..%2Fa', undefined, {}, 400, /^id: /],
    ['a badly escaped path', 'photos/%E9', undefined, {}, 400, /cannot be read/],
    ['an upload without a file', photo, '{}', json, 400, /multipart/],
    [
      'multipart without its boundary',
      photo,
      'x',
      { 'content-type': 'multipart/form-data' },
      400,
      /malformed/,
    ],
  ])('%s', async (_name, path, body, headers, status, message) => {
    const response = await post(path, body, headers);
    expect([response.status, (await response.json()).error.message]).toEqual([
      status,
      expect.stringMatching(message),
    ]);
  });

  test('two files in one upload', async () => {
    const refusal = await member.refusal('uploadPhoto', { id: randomUUID(), pictures: [vase, vase] });
    expect(refusal).toMatchObject({ status: 400, message: expect.stringContaining('1 at most') });
  });
});
