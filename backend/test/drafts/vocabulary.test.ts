import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { CATEGORIES } from '@art-inventory/core';
import { expect, onTestFinished, test } from 'vitest';
import { withDescendants } from '../../src/vision/recognition/terms';
import { readVocabulary } from '../../src/vision/recognition/vocabulary';

const types = withDescendants(readVocabulary().families);

function readOwn(objects, answer = 'x | y | odd ~') {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'vocabulary-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  const files = {
    'objects/own.txt': objects,
    'questions/own.txt': ['legs', 'top']
      .map((name) => `@ ${name} | feature | a; b | 0.8\n${answer}`)
      .join('\n'),
    'views.txt': '',
    'look-alikes.txt': '',
  };
  for (const [name, text] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), text);
  }
  return readVocabulary(folder);
}

test('there are over 1,000 distinct types, in every category', () => {
  expect(new Set(types.map(({ term }) => term.en)).size).toBeGreaterThan(1000);
  expect(new Set(types.map(({ term }) => term.fr)).size).toBeGreaterThan(1000);
  expect(new Set(types.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

test('no phrase finds two types', () => {
  const probes = types.flatMap((type) => type.probes);
  expect(probes.filter((probe, index) => probes.indexOf(probe) !== index)).toEqual([]);
});

test('a line inherits, adds to, replaces or clears the questions above it', () => {
  const { families } = readOwn(
    [
      '@ furniture | legs',
      'table | table f | ~; old ~',
      '  side table | console f | ~ | +top',
      '  island | îlot m | ~ | rare top',
      '  trestles | tréteaux mp | ~ | none',
    ].join('\r\n'),
  );
  const read = withDescendants(families).map(({ probes, questions }) => [
    probes,
    questions.map(({ name }) => name),
  ]);
  expect(read).toEqual([
    [['a photo of a table.', 'a photo of an old table.'], ['legs']],
    [['a photo of a side table.'], ['legs', 'top']],
    [['a photo of an island.'], ['top']],
    [['a photo of trestles.'], []],
  ]);
});

test('an unknown shade is named', () => {
  expect(() => readOwn('@ furniture | legs', 'x | y | odd ~ | =mauve')).toThrow(
    'own.txt:2: "mauve" is not one of',
  );
});

test.each([
  ['@ furniture\ntable | table | ~', 'own.txt:2: "table" must end with its gender'],
  ['@ furniture\ntable | table f', 'own.txt:2: expected'],
  ['@ furniture\n  table | table f | ~', 'own.txt:2: the line has no heading or parent'],
  ['@ furniture\ntable | table f | ~ | lgs', 'own.txt:2: no question is named "lgs"'],
  ['@ tables\ntable | table f | ~', 'own.txt:1: "tables" is not one of'],
])('a malformed line is named: %j', (text, message) => {
  expect(() => readOwn(text)).toThrow(message);
});
