import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { obtain } from '../../src/vision/model/folder';
import { startDraftEngine } from '../../src/vision/runtime/draftEngine';

const published = Buffer.from(Array.from({ length: 4000 }, (_, index) => (index * index) % 251));
const wanted = Buffer.concat([published.subarray(0, 100), published.subarray(3000)]);
const half = {
  name: 'half.bin',
  source: 'whole.bin',
  ranges: [
    { start: 0, end: 100 },
    { start: 3000, end: 4000 },
  ],
  sha256: createHash('sha256').update(wanted).digest('hex'),
};

let hub, source, requests, answer;

beforeEach(async () => {
  requests = [];
  answer = (response, part) => response.writeHead(206).end(part);
  hub = http.createServer((request, response) => {
    requests.push(request.headers.range);
    const [start, last] = request.headers.range.match(/\d+/g).map(Number);
    answer(response, published.subarray(start, last + 1));
  });
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'model-'));
  source = { folder, url: `http://127.0.0.1:${hub.address().port}` };
});

afterEach(() => {
  hub.closeAllConnections();
  hub.close();
  fs.rmSync(source.folder, { recursive: true });
});

const obtained = async (options) => fs.readFileSync((await obtain(half, { ...source, ...options })).path);
const put = (name, bytes) => fs.writeFileSync(path.join(source.folder, name), bytes);

test('only the wanted bytes are fetched, once, with progress', async () => {
  const onProgress = vi.fn();
  expect(await obtained({ onProgress })).toEqual(wanted);
  expect(await obtained()).toEqual(wanted);
  expect(requests).toEqual(['bytes=0-99', 'bytes=3000-3999']);
  expect(onProgress).toHaveBeenLastCalledWith(1100, 1100);
});

test.each([
  ['cut short', wanted.subarray(0, 500)],
  ['corrupt', Buffer.from(wanted).fill(0, 600, 610)],
])('a file that is %s is fetched again', async (_, bytes) => {
  put('half.bin', bytes);
  expect(await obtained()).toEqual(wanted);
});

test('a broken connection is resumed where it stopped', async () => {
  answer = (response, part) => response.writeHead(206).end(part.subarray(0, 600));
  expect(await obtained()).toEqual(wanted);
  expect(requests.at(-1)).toBe('bytes=3600-3999');
});

test('a cache that ignores ranges still works', async () => {
  answer = (response) => response.end(published);
  expect(await obtained()).toEqual(wanted);
});

test('wrong bytes are refused, and nothing is kept', async () => {
  answer = (response, part) => response.writeHead(206).end(Buffer.alloc(part.length));
  await expect(obtained()).rejects.toThrow('checksum is wrong');
  expect(fs.readdirSync(source.folder)).toEqual([]);
});

test('the published file, copied in by hand, needs no network', async () => {
  put('whole.bin', published);
  expect(await obtained()).toEqual(published);
  expect(requests).toEqual([]);
});

test('what a killed download left behind is cleared', async () => {
  put('half.bin.1.partial', 'x');
  fs.utimesSync(path.join(source.folder, 'half.bin.1.partial'), 0, 0);
  await obtained();
  expect(fs.readdirSync(source.folder)).toEqual(['half.bin']);
});

test('without a model, the engine says why and what to do, and tries again', async () => {
  answer = (response) => response.writeHead(404).end();
  const log = vi.fn();
  const engine = startDraftEngine({ ...source, log });
  try {
    await vi.waitUntil(() => requests.length > 1, { timeout: 90_000 });
    expect(engine.health()).toEqual({ draft: 'unavailable', reason: expect.stringMatching(/HTTP 404\)\.$/) });
    expect(log.mock.calls).toEqual([[expect.stringContaining(`model.safetensors into ${source.folder}`)]]);
    const order = {
      photos: [],
      locale: 'en',
      orgId: 'a',
      deferred: true,
      signal: new AbortController().signal,
    };
    await expect(engine.draft(order)).rejects.toMatchObject({ code: 'draft_unavailable' });
  } finally {
    await engine.close();
  }
});
