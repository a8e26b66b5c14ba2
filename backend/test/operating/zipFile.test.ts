import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { writeZip } from '../../src/storage/zipFile';

let folder;
beforeEach(() => void (folder = fs.mkdtempSync(path.join(os.tmpdir(), 'zip-'))));
afterEach(() => {
  vi.restoreAllMocks();
  fs.rmSync(folder, { recursive: true });
});

async function addPictures(zip) {
  for (let index = 0; index < 20; index += 1) await zip.addPicture(`${index}.jpg`, Buffer.alloc(1000));
}

test('a source that fails halfway leaves no file', async () => {
  const writing = writeZip(path.join(folder, 'a.zip'), async (zip) => {
    await addPictures(zip);
    throw new Error('Storage is down.');
  });
  await expect(writing).rejects.toThrow('Storage is down.');
  expect(fs.readdirSync(folder)).toEqual([]);
});

test('a disk that fills up is named as the cause, and leaves no file', async () => {
  vi.spyOn(fs.promises, 'writeFile').mockImplementation(async (_file, chunks) => {
    for await (const chunk of chunks) if (chunk.length === 1000) throw new Error('ENOSPC');
  });
  await expect(writeZip(path.join(folder, 'a.zip'), addPictures)).rejects.toThrow('ENOSPC');
  expect(fs.readdirSync(folder)).toEqual([]);
});
