import { expect, test } from 'vitest';
import { estateOf } from './estate';
import { pagesOf, textOfPdf } from './readBack';
import { COMMODE, SALE, written } from './written';

const pdfOf = (lots, options = {}) => written('pdf', estateOf(lots, SALE), options);

test('the heading, every field, the subtotal and the total are on an A4 page', async () => {
  const [page] = await pagesOf(
    await pdfOf([COMMODE, { title: 'Vase', room: 'Hall', estimateLow: 50, outcome: 'withdrawn' }]),
  );
  expect(page.size).toEqual([595, 842]);
  expect(page.pictures).toHaveLength(1);
  const expected = [
    ...[
      'Étude Marchand',
      'Dupont estate',
      'Client: Mme Dupont',
      'Sale: V-27',
      'Place: Paris',
      'Date: 12 March 2027',
    ],
    ...['Louis XV commode', 'Two drawers, marble top.', 'Maker: Jean-François Œben', 'Marks: Stamped JME'],
    ...['Materials: Tulipwood', 'Period: About 1760', 'Dimensions: H. 88.9 × W. 127 × D. 55.9 cm'],
    ...['Condition: Good. Small losses', 'Provenance: By descent', '€12,000 – €18,000.50', 'Withdrawn'],
    ...[
      'Subtotal, Drawing room',
      'Subtotal, Hall',
      'Total',
      '1 lot · 1 withdrawn, not counted',
      'Page 1 of 1',
    ],
  ];
  expect(expected.filter((text) => !page.text.includes(text))).toEqual([]);
  expect(page.text).not.toContain('9,876');
});

test('it follows the language, the unit and the two switches', async () => {
  const options = { locale: 'fr', unit: 'in', includePhotos: false, includeReserves: true };
  const [{ text, pictures }] = await pagesOf(await pdfOf([COMMODE], options));
  expect(pictures).toEqual([]);
  for (const words of ['H. 35 × L. 50 × P. 22 in', 'Réserve : 9 876 €', 'Confidentiel', 'Page 1 sur 1']) {
    expect(text).toContain(words);
  }
});

test.each([
  '1 250,00 €',
  'Dvořák',
  'Łódź',
  'XVIIIᵉ',
  '乾隆',
  '大清雍正年製',
  'さくら',
  '청자',
  'Фаберже',
  '⌀ 12 ½',
])('%s is legible as a title and in a description', async (words) => {
  // A character without a glyph reads back as U+0000, or as its code in brackets.
  const text = await textOfPdf(await pdfOf([{ title: words, description: words }]));
  expect(text.split(words)).toHaveLength(3);
});

test('a character that no font holds is named, not dropped', async () => {
  expect(await textOfPdf(await pdfOf([{ marks: 'ก' }]))).toContain('Marks: [U+0E01]');
});

test('Hebrew words run from right to left, and the figures among them from left to right', async () => {
  const [{ pieces }] = await pagesOf(await pdfOf([{ description: 'שלום עולם\nשנת1878' }]));
  const leftOf = (word) => pieces.find(({ str }) => str === word).x;
  expect(leftOf('עולם')).toBeLessThan(leftOf('שלום'));
  expect(leftOf('1878')).toBeLessThan(leftOf('שנת'));
});

test('the longest text of every field is printed whole, inside the margins, on numbered pages', async () => {
  const numbered = (letter) => Array.from({ length: 800 }, (_, index) => `${letter}${index}q`).join(' ');
  const long = {
    title: 'W'.repeat(200),
    description: numbered('d'),
    provenance: numbered('p'),
    marks: '乾隆'.repeat(500),
  };
  const lots = [{ ...COMMODE, ...long, estimateHigh: 999_999_999_999.99 }, ...Array(30).fill(COMMODE)];
  const pages = await pagesOf(await written('pdf', estateOf(lots, { name: 'Ŵ'.repeat(120) })));

  const text = pages.map((page) => page.text).join('\n');
  expect(text.match(/d\d+q/g).join(' ')).toBe(long.description);
  expect(text.match(/p\d+q/g).join(' ')).toBe(long.provenance);
  expect(text.match(/[乾隆]/g)).toHaveLength(1000);
  expect(pages.flatMap(({ pictures }) => pictures)).toHaveLength(31);
  for (const [index, page] of pages.entries()) {
    expect(page.text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(page.pieces.filter(({ x, y, width }) => x < 47 || x + width > 548.5 || y < 30 || y > 812)).toEqual(
      [],
    );
  }
});

test('a short lot is never split between pages, nor a room parted from its first lot', async () => {
  const lots = Array.from({ length: 40 }, (_, index) => ({
    ...COMMODE,
    room: `Room ${Math.floor(index / 3)}`,
  }));
  for (const { text } of await pagesOf(await pdfOf(lots))) {
    expect(text.split('Louis XV commode').length).toBe(text.split('By descent').length);
    if (!text.includes('Summary')) expect(text).not.toMatch(/^Room \d+\n(?!\d+ Louis)/m);
  }
});

test('a lot whose photo file is gone is printed without it', async () => {
  const [page] = await pagesOf(await pdfOf([{ title: 'Bare', photos: [{ lost: true }] }, COMMODE]));
  expect(page.text).toContain('Bare');
  expect(page.pictures).toHaveLength(1);
});
