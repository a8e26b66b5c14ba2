import type { Locale } from '../locale';
import type { Inventory } from '../records/inventory';
import { totalOfLots, type Totals } from '../records/totals';
import { formatDay } from '../text/dates';
import { fold } from '../text/fold';
import { formatEstimate } from '../text/money';
import type { ListedLot } from './listedLots';
import { factsOf, rowOf, type CatalogueOptions, type Fact, type Row } from './rows';
import { oneLine } from './text';
import { WORDS, type Words } from './words';

export interface CatalogueSource {
  organisation: string;
  inventory: Pick<Inventory, 'name' | 'clientName' | 'saleRef' | 'location' | 'date'>;
  lots: ListedLot[];
}

export interface Sum {
  label: string;
  /** "12 lots · 2 without an estimate". */
  count: string;
  /** One range a currency. */
  amounts: string[];
  totals: Totals;
}

/** Consecutive lots of one room. Where no lot has a room there is one, with no heading or subtotal. */
export interface Section {
  heading: string | null;
  rows: Row[];
  subtotal: Sum | null;
}

export interface Catalogue extends CatalogueOptions {
  words: Words;
  organisation: string;
  title: string;
  facts: Fact[];
  /** For the foot of every page. */
  footer: string;
  sections: Section[];
  /** Each room once, however often the cataloguer went back to it. */
  rooms: Sum[];
  total: Sum;
}

function sumOf(label: string, rows: Row[], locale: Locale): Sum {
  const words = WORDS[locale];
  const totals = totalOfLots(rows.map(({ lot }) => lot));
  const withdrawn = rows.length - totals.lotCount;
  const counts = [
    words.lotCount(totals.lotCount),
    totals.withoutEstimate > 0 && words.withoutEstimate(totals.withoutEstimate),
    withdrawn > 0 && words.withdrawn(withdrawn),
  ];
  const amounts = totals.amounts.map(({ currency, low, high }) =>
    formatEstimate({ currency, estimateLow: low, estimateHigh: high }, locale),
  );
  return { label, count: counts.filter(Boolean).join(' · '), amounts, totals };
}

/** Lots stay in the order of their numbers, so a room that was revisited has several sections. */
function byRoom(rows: Row[], locale: Locale): Pick<Catalogue, 'sections' | 'rooms'> {
  if (!rows.some(({ lot }) => lot.room)) {
    return { sections: [{ heading: null, rows, subtotal: null }], rooms: [] };
  }
  const words = WORDS[locale];
  const rooms = new Map<string, { name: string; rows: Row[] }>();
  const runs: { key: string; heading: string; rows: Row[] }[] = [];
  for (const row of rows) {
    const key = fold(row.lot.room);
    const room = rooms.get(key) ?? { name: row.lot.room || words.noRoom, rows: [] };
    const run = runs[runs.length - 1];
    if (run?.key === key) run.rows.push(row);
    else runs.push({ key, heading: rooms.has(key) ? words.continued(room.name) : room.name, rows: [row] });
    room.rows.push(row);
    rooms.set(key, room);
  }
  return {
    sections: runs.map(({ heading, rows }) => ({
      heading,
      rows,
      subtotal: sumOf(words.subtotal(heading), rows, locale),
    })),
    rooms: [...rooms.values()].map((room) => sumOf(room.name, room.rows, locale)),
  };
}

/** Everything that an export says, for the server's writers and the device's PDF alike. */
export function composeCatalogue(source: CatalogueSource, options: CatalogueOptions): Catalogue {
  const { inventory } = source;
  const { locale } = options;
  const words = WORDS[locale];
  const rows = [...source.lots].sort((a, b) => a.lotNumber - b.lotNumber).map((lot) => rowOf(lot, options));
  const organisation = oneLine(source.organisation);
  return {
    ...options,
    words,
    organisation,
    title: oneLine(inventory.name),
    facts: factsOf([
      [words.client, oneLine(inventory.clientName ?? '')],
      [words.sale, oneLine(inventory.saleRef ?? '')],
      [words.place, oneLine(inventory.location ?? '')],
      [words.date, formatDay(inventory.date, locale)],
    ]),
    footer: options.includeReserves ? `${words.confidential} · ${organisation}` : organisation,
    ...byRoom(rows, locale),
    total: sumOf(words.total, rows, locale),
  };
}

export const allRows = ({ sections }: Catalogue): Row[] => sections.flatMap(({ rows }) => rows);

/** Whether the pages need a column for photos. */
export function showsPhotos(catalogue: Catalogue): boolean {
  return catalogue.includePhotos && allRows(catalogue).some(({ lot }) => lot.photos.length > 0);
}
