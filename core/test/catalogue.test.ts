import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { blankRecord } from '../src';
import {
  allRows,
  catalogueHtml,
  composeCatalogue,
  exportFileName,
  listLots,
  photoSize,
} from '../src/catalogue';

const record = (kind, id, fields) => ({ ...blankRecord(kind, { id, ownerId: '', createdAt: 0 }), ...fields });
const INVENTORY = {
  name: 'Estate A',
  clientName: 'Mme Dupont',
  saleRef: null,
  location: ' ',
  date: '2024-03-31',
};
const OPTIONS = { locale: 'en', unit: 'cm', includePhotos: true, includeReserves: false };

function catalogueOf(lotFields, options = {}, photos = [], organisation = 'Étude') {
  const lots = lotFields.map((fields, index) =>
    record('lot', `lot${index + 1}`, { lotNumber: index + 1, ...fields }),
  );
  const listed = listLots(lots, photos, (photo) => photo.storagePath !== null);
  return composeCatalogue({ organisation, inventory: INVENTORY, lots: listed }, { ...OPTIONS, ...options });
}

const plain = (value) => JSON.parse(JSON.stringify(value).replace(/[\u00a0\u202f]/g, ' '));
const factsOf = (facts) => plain(Object.fromEntries(facts.map(({ label, value }) => [label, value])));
const rowOf = (fields, options = {}) => allRows(catalogueOf([fields], options))[0];

describe('a row', () => {
  const commode = {
    heightCm: 25.4,
    depthCm: 6.4,
    weightKg: 0.0123,
    quantity: 2,
    condition: 'good',
    conditionNotes: 'Chips',
  };

  test('names each dimension, in the language and unit asked for', () => {
    expect(factsOf(rowOf(commode, { locale: 'fr' }).facts)).toEqual({
      Quantité: '2',
      Dimensions: 'H. 25,4 × P. 6,4 cm',
      Poids: '12,3 g',
      État: 'Bon état. Chips',
    });
    expect(factsOf(rowOf(commode, { unit: 'in' }).facts).Dimensions).toBe('H. 10 × D. 2.5 in');
  });

  test('asserts nothing that was not entered, and takes zero for a value', () => {
    expect(rowOf({})).toMatchObject({ title: 'Lot not yet described', facts: [], estimate: '', mark: '' });
    expect(rowOf({ estimateLow: 0 }).estimate).toBe('€0');
  });

  test('holds no trace of the reserve unless it is asked for', () => {
    expect(JSON.stringify(catalogueOf([{ reserve: 777 }]))).not.toContain('777');
    const confidential = catalogueOf([{ reserve: 777 }], { includeReserves: true });
    expect(allRows(confidential)[0].reserve).toBe('Reserve: €777');
    expect(confidential.footer).toBe('Confidential: includes reserves · Étude');
  });

  test('keeps every kind of line break and drops what XML forbids', () => {
    const { lot } = rowOf({ description: 'a\u0001\u000bb\uffff\r\nc\ud800\u2028🏺 e\u0301\0' });
    expect(lot.description).toBe('a\nb\nc\n🏺 é');
  });
});

test('lots are in the order of their numbers, without deleted ones, each with its cover first', () => {
  const photo = (id, fields = {}) => record('photo', id, { lotId: 'lot1', storagePath: 'x', ...fields });
  const photos = [
    photo('a'),
    photo('b'),
    photo('gone', { deletedAt: 1 }),
    photo('unsent', { storagePath: null }),
  ];
  const rows = allRows(
    catalogueOf(
      [
        { lotNumber: 10, photoOrder: ['gone', 'a', 'b'], coverPhotoId: 'b' },
        { deletedAt: 1 },
        { lotNumber: 9 },
      ],
      {},
      photos,
    ),
  );
  expect(rows.map(({ lot }) => [lot.lotNumber, lot.photos.map(({ id }) => id)])).toEqual([
    [9, []],
    [10, ['b', 'a']],
  ]);
});

test('the heading leaves out what is blank', () => {
  expect(factsOf(catalogueOf([{}]).facts)).toEqual({ Client: 'Mme Dupont', Date: '31 March 2024' });
});

describe('totals', () => {
  const lots = [
    { room: 'Salle à manger', estimateLow: 0.1, estimateHigh: 100 },
    { room: 'salle a manger ', estimateLow: 0.2 },
    { room: '', estimateLow: 50, estimateHigh: 80, currency: 'GBP' },
    { room: 'Salle à manger', estimateLow: 1000, outcome: 'withdrawn' },
    { room: 'Salle à manger' },
  ];

  test('are per currency, leave out withdrawn lots and count those without an estimate', () => {
    expect(catalogueOf(lots).total).toMatchObject({
      count: '4 lots · 1 without an estimate · 1 withdrawn, not counted',
      amounts: ['€0.30 – €100.20', '£50 – £80'],
    });
  });

  test('follow the walk through the rooms, and the summary names each room once', () => {
    const { sections, rooms } = catalogueOf(lots);
    expect(sections.map(({ heading, rows, subtotal }) => [heading, rows.length, subtotal.amounts])).toEqual([
      ['Salle à manger', 2, ['€0.30 – €100.20']],
      ['Room not given', 1, ['£50 – £80']],
      ['Salle à manger (continued)', 2, []],
    ]);
    expect(rooms.map(({ label, totals }) => [label, totals.lotCount])).toEqual([
      ['Salle à manger', 3],
      ['Room not given', 1],
    ]);
  });

  test('have no rooms where none is used', () => {
    expect(catalogueOf([{}, {}])).toMatchObject({ sections: [{ heading: null, subtotal: null }], rooms: [] });
  });
});

describe('a file name', () => {
  test.each([
    ['Vente 12/03: Dupont', 'Vente 12-03 Dupont 2024-03-31.pdf'],
    ['../../Łódź "乾隆" 100%', 'Łódź 乾隆 100 2024-03-31.pdf'],
    ['aux.enchères', 'aux enchères 2024-03-31.pdf'],
    ['???', '2024-03-31.pdf'],
  ])('for %s', (name, expected) => expect(exportFileName({ ...INVENTORY, name }, 'pdf')).toBe(expected));

  test('is valid on every system, whatever the inventory is called', () => {
    const check = (name) => {
      const fileName = exportFileName({ ...INVENTORY, name }, 'docx');
      expect(fileName).toMatch(/^(?![. ])[^\p{Cc}\p{Cs}/\\:*?"<>|]+\.docx$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    };
    fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), check), { seed: 7 });
  });
});

test.each([2048 / 450, 4 / 3, 3 / 4, 1 / 8])(
  'a photo of aspect %d keeps its shape within its column',
  (aspect) => {
    const { width, height } = photoSize(aspect);
    expect(width / height).toBeCloseTo(aspect);
    expect(Math.max(width / 110, height / 118)).toBeCloseTo(1);
  },
);

test("no text can open a tag or end the style sheet in the device's page", () => {
  const markup = '</style><img onerror="x"> \\';
  const html = catalogueHtml(
    catalogueOf([{ title: markup, marks: markup, room: markup }], {}, [], markup),
    () => undefined,
  );
  expect(html).not.toContain('<img');
  expect(html.match(/<\/style>/g)).toHaveLength(1);
  expect(html).toContain('&lt;/style&gt;&lt;img onerror=&quot;x&quot;&gt;');
});
