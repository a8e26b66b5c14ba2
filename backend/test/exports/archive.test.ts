import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { expect, test } from 'vitest';
import yauzl from 'yauzl';
import { archive } from '../../src/writers/archive';
import { estateOf } from './estate';
import { partOf, unzip } from './readBack';
import { written } from './written';

/** Opens an archive from its pieces, so that one of gigabytes need never be whole in memory. */
async function open(entries) {
  const pieces = [];
  let size = 0;
  for await (const bytes of archive(Readable.from(entries))) {
    pieces.push({ at: size, bytes });
    size += bytes.length;
  }
  const reader = new yauzl.RandomAccessReader();
  reader.read = (target, offset, length, start, done) => {
    const end = start + length;
    const wanted = pieces.filter(({ at, bytes }) => at < end && at + bytes.length > start);
    Buffer.concat(wanted.map(({ at, bytes }) => bytes.subarray(Math.max(0, start - at), end - at))).copy(
      target,
      offset,
    );
    setImmediate(done);
  };
  return promisify(yauzl.fromRandomAccessReader)(reader, size, { autoClose: false });
}

test('an archive of more than 4 GiB can be read to its last entry', async () => {
  const large = Buffer.alloc(2 ** 26);
  const zip = await open([
    ...Array.from({ length: 65 }, (_, index) => ({ name: `${index}.jpg`, content: large })),
    { name: 'last.txt', content: 'the end' },
  ]);
  const last = await new Promise((found, failed) =>
    zip.on('error', failed).on('entry', (entry) => entry.fileName === 'last.txt' && found(entry)),
  );
  expect(last.relativeOffsetOfLocalHeader).toBeGreaterThan(2 ** 32);
  const header = await promisify(zip.readLocalFileHeader.bind(zip))(last, {});
  expect([String(header.fileName), header.crc32]).toEqual(['last.txt', crc32('the end')]);
});

test('an archive holds more than 65,535 entries', async () => {
  const entries = Array.from({ length: 65_540 }, (_, index) => ({
    name: `${index}.jpg`,
    content: Buffer.of(index),
  }));
  const files = unzip(await buffer(archive(Readable.from(entries))));
  expect(Object.keys(files)).toHaveLength(65_540);
  expect([...files['65539.jpg']]).toEqual([3]);
});

test('a photo whose file is gone is named in a list, and blocks no other', async () => {
  const file = await written('zip', estateOf([{ photos: [{}, { lost: true }, {}] }]));
  expect(Object.keys(unzip(file))).toEqual(['1_1.jpg', '1_3.jpg', 'missing-photos.txt']);
  expect(partOf(file, 'missing-photos.txt')).toBe('1_2.jpg');
});
