import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '../../src/config/env';
import { openFileStore } from '../../src/storage';
import { createSite, keysIn } from '../support';

const site = await createSite();
afterAll(() => site.remove());
const settings = readSettings(site.env);
const files = openFileStore(settings);

test('stores, replaces, reads and removes a file', async () => {
  await files.put('a/photos/1.jpg', Buffer.from('first'));
  await files.put('a/photos/1.jpg', Buffer.from('second'));
  expect(String(await files.read('a/photos/1.jpg'))).toBe('second');
  await files.remove('a/photos/1.jpg');
  await files.remove('a/photos/1.jpg');
  expect([await files.read('a/photos/1.jpg'), await files.stream('a/photos/1.jpg')]).toEqual([null, null]);
});

test('streams a file of several parts in and out', async () => {
  const chunks = Array.from({ length: 7 }, () => randomBytes(5_000_000));
  await files.put('b/exports/1', Readable.from(chunks));
  const { size, body } = await files.stream('b/exports/1');
  expect(size).toBe(35_000_000);
  expect((await buffer(body)).equals(Buffer.concat(chunks))).toBe(true);
});

test('leaves nothing of a stream that fails, midway or at once', async () => {
  async function* failing() {
    yield randomBytes(1000);
    throw new Error('cut');
  }
  await expect(files.put('c/exports/1', Readable.from(failing()))).rejects.toThrow('cut');
  await expect(files.put('c/exports/2', new Readable().destroy(new Error('cut')))).rejects.toThrow('cut');
  expect(await keysIn(files, 'c/')).toEqual([]);
});

test('lists by prefix, past one page', async () => {
  const count = settings.S3_URL ? 1010 : 20;
  const keys = Array.from({ length: count }, (_, index) => `d/photos/${index % 7}/${index}.jpg`).sort();
  for (let start = 0; start < count; start += 20) {
    await Promise.all(keys.slice(start, start + 20).map((key) => files.put(key, Buffer.from(key))));
  }
  await files.put('dd/photos/0.jpg', Buffer.from('another organisation'));
  expect(await keysIn(files, 'd/')).toEqual(keys);
  expect(await keysIn(files, '')).toContain('dd/photos/0.jpg');
  expect(await keysIn(files, 'nobody/')).toEqual([]);
});

test.runIf(settings.S3_URL)('names a wrong key, instead of finding no file', async () => {
  const refused = openFileStore({ ...settings, S3_SECRET_ACCESS_KEY: 'wrong' });
  await expect(refused.read('a/photos/1.jpg')).rejects.toThrow('403 SignatureDoesNotMatch');
});
