import { allRows, showsPhotos } from '@art-inventory/core/catalogue';
import { readCovers } from '../covers';
import type { Writer } from '../writer';
import { Blocks } from './blocks';
import { Pages } from './pages';

const CHUNK_BYTES = 512 * 1024;

export const write: Writer = async function* (catalogue, tools) {
  const withPhotos = showsPhotos(catalogue);
  const nextCover = readCovers(allRows(catalogue), withPhotos, tools);
  const pages = new Pages(catalogue);
  const blocks = new Blocks(pages, catalogue, withPhotos);
  const { document } = pages;

  blocks.drawMasthead();
  blocks.drawColumnHeads();
  pages.onTurn = () => blocks.drawColumnHeads();
  for (const { heading, rows, subtotal } of catalogue.sections) {
    for (const [index, row] of rows.entries()) {
      blocks.drawTogether([
        ...(heading && index === 0 ? [blocks.heading(heading)] : []),
        blocks.lot(row, await nextCover()),
        ...(subtotal && index === rows.length - 1 ? [blocks.sum(subtotal, true)] : []),
      ]);
      tools.lotWritten();
      if (document.readableLength >= CHUNK_BYTES) yield document.read() as Buffer;
    }
  }

  pages.onTurn = undefined;
  pages.y += 12;
  pages.keep(120);
  blocks.drawTogether([
    blocks.heading(catalogue.words.summary),
    ...catalogue.rooms.map((room) => blocks.sum(room, false)),
    blocks.sum(catalogue.total, true),
  ]);
  pages.end();
  yield* document as AsyncIterable<Buffer>;
};
