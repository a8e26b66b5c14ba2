import fs from 'node:fs';
import { expect, test, vi } from 'vitest';
import { WIDTH } from '../../src/vision/model/checkpoint';
import { allProbes } from '../../src/vision/recognition/terms';
import { keyOf, splitRecords, unpackRecord, VECTOR_FILE } from '../../src/vision/recognition/vectorFile';
import { readVocabulary } from '../../src/vision/recognition/vocabulary';
import { updateVectors } from '../../tools/updateVectors';

const committed = fs.readFileSync(VECTOR_FILE);
const probes = allProbes(readVocabulary());
const axis = (index) => Float32Array.from({ length: WIDTH }, (_, at) => Number(at === index));

test('the committed file is what "npm run vectors" would write', async () => {
  const updated = await updateVectors(committed, probes, (phrase) => {
    throw new Error(`"${phrase}" has no vector. Run "npm run vectors".`);
  });
  expect(updated.equals(committed), 'The file holds unused vectors. Run "npm run vectors".').toBe(true);
});

test('every committed vector has length 1', () => {
  for (const record of splitRecords(committed).values()) {
    expect(Math.hypot(...unpackRecord(record))).toBeCloseTo(1, 1);
  }
});

test('a new probe encodes its own phrases alone, and stores their mean direction', async () => {
  const encode = vi.fn(async (phrase) => axis(phrase === 'first' ? 0 : 1));
  const records = splitRecords(await updateVectors(committed, [probes[0], 'first\nsecond'], encode));

  expect(encode.mock.calls).toEqual([['first'], ['second']]);
  expect(records.size).toBe(2);
  const [x, y, z] = unpackRecord(records.get(keyOf('first\nsecond')));
  expect([x, y, z]).toEqual([expect.closeTo(Math.SQRT1_2), expect.closeTo(Math.SQRT1_2), 0]);
});
