import { describe, expect, test, vi } from 'vitest';
import { estateOf } from './estate';
import { paragraphsOf, parseStrictly, partOf, rowsOf, sheetsOf, textOfPdf, unzip } from './readBack';
import { COMMODE, SALE, written } from './written';

const estate = estateOf(
  [COMMODE, { title: 'Vase', room: 'Hall', estimateLow: 50, outcome: 'withdrawn', photos: [{ lost: true }] }],
  SALE,
);

describe('Word', async () => {
  const file = await written('docx', estate);

  test('every paragraph has a style that the file defines', () => {
    const paragraphs = paragraphsOf(file).filter(({ text }) => text);
    const textsIn = (wanted) => paragraphs.filter(({ style }) => style === wanted).map(({ text }) => text);
    expect(textsIn('Title')).toEqual(['Dupont estate']);
    expect(textsIn('Heading1')).toEqual(['Drawing room', 'Hall', 'Summary']);
    expect(textsIn('LotFact')).toHaveLength(7);
    expect(textsIn('Withdrawn')).toEqual(['Withdrawn']);
    expect(textsIn('TotalLabel')).toEqual([
      'Subtotal, Drawing room',
      'Subtotal, Hall',
      'Drawing room',
      'Hall',
      'Total',
    ]);
    const styles = partOf(file, 'word/styles.xml');
    expect(paragraphs.filter(({ style }) => !styles.includes(`w:styleId="${style}"`))).toEqual([]);
  });

  test('tables repeat their header, and pages are A4 and numbered', () => {
    const document = partOf(file, 'word/document.xml');
    expect(document.match(/<w:tblHeader\/>/g)).toHaveLength(3);
    expect(document).toContain('<w:pgSz w:w="11906" w:h="16838"/>');
    expect(partOf(file, 'word/footer.xml')).toMatch(/Page .*"PAGE".* of .*"NUMPAGES"/);
  });

  test('every reference leads to a part, also when a photo file is gone', () => {
    const targets = Object.fromEntries(
      [...partOf(file, 'word/_rels/document.xml.rels').matchAll(/Id="(.+?)".*?Target="(.+?)"/g)].map(
        (match) => match.slice(1),
      ),
    );
    const used = [...partOf(file, 'word/document.xml').matchAll(/r:(?:id|embed)="(.+?)"/g)].map(
      ([, id]) => `word/${targets[id]}`,
    );
    expect(used).toContain('word/media/1.jpg');
    expect(Object.keys(unzip(file))).toEqual(expect.arrayContaining(used));
  });

  test('a lot that may outgrow a page can break, since Word would cut it off', async () => {
    const tall = await written('docx', estateOf([{ description: 'line\n'.repeat(80) }]));
    expect(partOf(tall, 'word/document.xml')).toContain('<w:tr><w:tc>');
    expect(partOf(file, 'word/document.xml')).not.toContain('<w:tr><w:tc>');
  });
});

describe('Excel', () => {
  test('amounts and sizes are numbers, and totals are on their own sheet', async () => {
    const { Lots, Totals } = await sheetsOf(await written('xlsx', estate, { unit: 'in' }));
    expect(rowsOf(Lots)).toMatchObject([
      {
        Lot: 1,
        'Height (in)': 35,
        'Low estimate': 12000,
        'High estimate': 18000.5,
        Category: 'Furniture',
        Status: 'Ready',
      },
      { Lot: 2, 'Height (in)': null, 'Low estimate': 50, 'High estimate': null, Status: 'Withdrawn' },
    ]);
    expect(Totals.at(-1)).toEqual(['Total', '1 lot · 1 withdrawn, not counted', 'EUR', 12000, 18000.5]);
  });

  test('the header is frozen, and its filters span every lot', async () => {
    const sheet = partOf(await written('xlsx', estate), 'xl/worksheets/sheet1.xml');
    expect(sheet).toMatch(/<pane [^>]*ySplit="1"[^>]*state="frozen"/);
    expect(sheet).toContain('<autoFilter ref="A1:U3"/>');
  });

  test('text that looks like a character code is escaped', async () => {
    const file = await written('xlsx', estateOf([{ marks: '_x0041_' }]));
    expect(partOf(file, 'xl/sharedStrings.xml')).toContain('_x005F_x0041_');
  });
});

test.each(['docx', 'xlsx'])('a reserve is nowhere in a %s file unless it is asked for', async (format) => {
  const everything = async (includeReserves) =>
    Object.entries(unzip(await written(format, estate, { includeReserves })))
      .flatMap(([name, bytes]) => (name.endsWith('.xml') ? Buffer.from(bytes).toString() : []))
      .join();
  expect(await everything(false)).not.toMatch(/9,?876/);
  expect(await everything(true)).toMatch(/9,?876/);
});

test.each(['pdf', 'docx', 'xlsx', 'zip'])(
  'the %s writer reports each lot once, for the progress bar',
  async (format) => {
    const lotWritten = vi.fn();
    await written(format, estate, { lotWritten });
    expect(lotWritten).toHaveBeenCalledTimes(estate.lots.length);
  },
);

describe('U+0001, U+000B, U+FFFF, &< and line breaks in every field', () => {
  const typed = 'one\u0001 &<\u000btwo\uffff\r\nthree';
  const kept = 'one &<\ntwo\nthree';
  const inEach = (fields) => Object.fromEntries(fields.split(' ').map((field) => [field, typed]));
  const lot = {
    ...inEach('title description room maker marks materials period conditionNotes provenance'),
    photos: [{}],
  };
  const write = (format) =>
    written(format, estateOf([lot], inEach('name clientName saleRef location')), { organisation: typed });

  test('leave every part of the Word file well-formed, with its lines', async () => {
    const file = await write('docx');
    expect(parseStrictly(file)).toHaveLength(10);
    expect(paragraphsOf(file).filter(({ text }) => text.endsWith(kept))).toHaveLength(8);
  });

  test('leave every part of the Excel file well-formed, with its lines', async () => {
    const file = await write('xlsx');
    expect(parseStrictly(file)).toContain('xl/sharedStrings.xml');
    expect((await sheetsOf(file)).Lots[1].filter((cell) => cell === kept)).toHaveLength(8);
  });

  test('keep their lines in the PDF', async () => {
    expect((await textOfPdf(await write('pdf'))).split(kept)).toHaveLength(9);
  });
});

test('formulas and markup are plain text in every format, unchanged', async () => {
  const titles = ['=1+1', '- chipped', '<img onerror=alert(1)>', '@SUM(A1)', '007', '(a) \\ b'];
  const risky = estateOf(titles.map((title) => ({ title })));
  const workbook = await written('xlsx', risky);
  expect(rowsOf((await sheetsOf(workbook)).Lots).map((row) => row.Title)).toEqual(titles);
  expect(partOf(workbook, 'xl/worksheets/sheet1.xml')).not.toContain('<f>');

  const paragraphs = paragraphsOf(await written('docx', risky));
  expect(paragraphs.filter(({ style }) => style === 'LotTitle').map(({ text }) => text)).toEqual(titles);

  const text = await textOfPdf(await written('pdf', risky));
  for (const title of titles) expect(text).toContain(title);
});
