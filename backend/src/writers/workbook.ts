import type { Blob } from 'node:buffer';
import type { Stream } from 'node:stream';
import { CATEGORY_LABELS, CONDITION_LABELS, lengthIn, STATUS_LABELS } from '@art-inventory/core';
import { allRows, INKS, type Catalogue, type ListedLot, type Sum } from '@art-inventory/core/catalogue';
import writeExcelFile, { type Cell, type CellObject, type Feature } from 'write-excel-file/node';
import { getCellAddress } from 'write-excel-file/utility';
import type { Writer } from './writer';

const TOP = { alignVertical: 'top' } as const;
const BOLD = { fontWeight: 'bold' } as const;
const HEADER = {
  ...BOLD,
  textColor: INKS.paper,
  backgroundColor: INKS.green,
  alignVertical: 'center',
  height: 22,
} as const;

/** Marked as text, so that `=1+1` is no formula even after the cell is edited. */
function text(value: string | null, style: Partial<CellObject> = { wrap: true, indent: 1 }): Cell {
  if (!value) return null;
  // Excel reads _x0041_ as a character code.
  const literal = value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  // Excel shows ##### for a long text in the Text format.
  return { ...TOP, ...style, type: String, value: literal, ...(value.length < 256 && { format: '@' }) };
}

const figure = (value: number | null, style?: Partial<CellObject>): Cell =>
  value === null ? null : { ...TOP, ...style, type: Number, value };

const amount = (value: number | null, style?: Partial<CellObject>): Cell =>
  figure(value, { ...style, format: Number.isInteger(value) ? '#,##0' : '#,##0.00#' });

const standing = ({ outcome }: ListedLot): Partial<CellObject> =>
  outcome === 'withdrawn' ? { textColor: INKS.muted, textDecoration: { strikethrough: true } } : {};

type Column = [header: string, width: number, cell: (lot: ListedLot) => Cell];

function lotColumns({ words, locale, unit, includeReserves }: Catalogue): Column[] {
  const length = (cm: number | null) => figure(cm === null ? null : lengthIn(unit, cm));
  const reserve: Column = [words.reserve, 13, (lot) => amount(lot.reserve)];
  return [
    [words.lot, 8, (lot) => figure(lot.lotNumber, { ...BOLD, align: 'left' })],
    [words.title, 36, (lot) => text(lot.title)],
    [words.description, 60, (lot) => text(lot.description)],
    [words.category, 20, (lot) => text(lot.category && CATEGORY_LABELS[lot.category][locale])],
    [words.estimateLow, 19, (lot) => amount(lot.estimateLow, standing(lot))],
    [words.estimateHigh, 19, (lot) => amount(lot.estimateHigh, standing(lot))],
    ...(includeReserves ? [reserve] : []),
    [words.currency, 11, (lot) => text(lot.currency)],
    [`${words.height} (${unit})`, 16, (lot) => length(lot.heightCm)],
    [`${words.width} (${unit})`, 16, (lot) => length(lot.widthCm)],
    [`${words.depth} (${unit})`, 19, (lot) => length(lot.depthCm)],
    [`${words.weight} (kg)`, 14, (lot) => figure(lot.weightKg)],
    [words.quantity, 12, (lot) => figure(lot.quantity)],
    [words.room, 18, (lot) => text(lot.room)],
    [words.maker, 24, (lot) => text(lot.maker)],
    [words.marks, 30, (lot) => text(lot.marks)],
    [words.materials, 26, (lot) => text(lot.materials)],
    [words.period, 20, (lot) => text(lot.period)],
    [words.condition, 15, (lot) => text(lot.condition && CONDITION_LABELS[lot.condition][locale])],
    [words.conditionNotes, 32, (lot) => text(lot.conditionNotes)],
    [words.provenance, 32, (lot) => text(lot.provenance)],
    [words.status, 12, (lot) => text(STATUS_LABELS[lot.status][locale])],
  ];
}

function totalsSheet({ words, organisation, title, facts, rooms, total }: Catalogue): Cell[][] {
  const lines = ({ label, count, totals }: Sum, style: Partial<CellObject>): Cell[][] => {
    const opening = [text(label, style), text(count, style)];
    if (totals.amounts.length === 0) return [opening];
    return totals.amounts.map(({ currency, low, high }, index) => [
      ...(index === 0 ? opening : [text(label, style), null]),
      text(currency, style),
      amount(low, style),
      amount(high, style),
    ]);
  };
  return [
    [text(title, { ...BOLD, fontSize: 16, height: 28, textColor: INKS.green })],
    [text(organisation, BOLD)],
    ...facts.map(({ label, value }) => [text(label, { textColor: INKS.muted }), text(value, {})]),
    [],
    [words.summary, words.lots, words.currency, words.estimateLow, words.estimateHigh].map((header) =>
      text(header, HEADER),
    ),
    ...rooms.flatMap((room) => lines(room, {})),
    ...lines(total, BOLD),
  ];
}

/** Filter buttons on the first sheet's header row. */
function filters(lastCell: string): Feature<Stream | Buffer | Blob> {
  const transform = (xml: string, _: unknown, { sheetIndex }: { sheetIndex: number }) =>
    sheetIndex === 0 ? xml.replace('</sheetData>', `</sheetData><autoFilter ref="A1:${lastCell}"/>`) : xml;
  return { files: { transform: { 'xl/worksheets/sheet{id}.xml': { transform } } } };
}

export const write: Writer = async function* (catalogue, { lotWritten }) {
  const columns = lotColumns(catalogue);
  const rows = allRows(catalogue).map(({ lot }) => {
    lotWritten();
    return columns.map(([, , cell]) => cell(lot));
  });
  yield await writeExcelFile(
    [
      {
        sheet: catalogue.words.lots,
        data: [columns.map(([header]) => text(header, HEADER)), ...rows],
        columns: columns.map(([, width]) => ({ width })),
        stickyRowsCount: 1,
        stickyColumnsCount: 1,
        orientation: 'landscape',
      },
      {
        sheet: catalogue.words.totals,
        data: totalsSheet(catalogue),
        columns: [28, 56, 11, 19, 19].map((width) => ({ width })),
        orientation: 'landscape',
      },
    ],
    {
      fontFamily: 'Calibri',
      fontSize: 11,
      features: [filters(getCellAddress(rows.length, columns.length - 1))],
    },
  ).toBuffer();
};
