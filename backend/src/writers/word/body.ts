import {
  COLUMNS,
  PAGE,
  photoSize,
  type Catalogue,
  type Fact,
  type Row,
  type Sum,
} from '@art-inventory/core/catalogue';
import {
  cell,
  DRAWING_NAMESPACES,
  paragraph,
  picture,
  PROLOGUE,
  row,
  run,
  table,
  textParagraph,
  twips,
  WORD_NAMESPACE,
} from './markup';
import { CELL_MARGIN } from './styles';

/** The aspect of each photo in the package, by lot number. Null when there is no photo column. */
type Covers = Map<number, number> | null;

const WIDTH = PAGE.width - 2 * PAGE.side;
const FIGURES_WIDTH = COLUMNS.estimate + CELL_MARGIN;

/** Word cuts off an unbreakable row that is taller than a page, so a lot that might be may break. */
function mayOutgrowPage({ title, lot, facts }: Row): boolean {
  const lines = [title, lot.description, ...facts.map(({ value }) => value)].flatMap((text) =>
    text.split('\n'),
  );
  return lines.reduce((count, line) => count + 1 + Math.floor(line.length / 25), 0) > 48;
}

function facts(style: string, list: Fact[], colon: string): string {
  return list
    .map(({ label, value }) => paragraph(style, run(label + colon, 'FactLabel') + run(value)))
    .join('');
}

function sumRow({ label, count, amounts }: Sum, spans: [number, number], tinted: boolean): string {
  const shade = tinted ? 'tint' : undefined;
  return row([
    cell(textParagraph('TotalLabel', label) + textParagraph('TotalCount', count), { span: spans[0], shade }),
    cell(amounts.map((amount) => textParagraph('Estimate', amount)).join(''), { span: spans[1], shade }),
  ]);
}

function lotRow(lotRow: Row, colon: string, covers: Covers): string {
  const { lot, title, estimate, reserve, mark } = lotRow;
  const withdrawn = lot.outcome === 'withdrawn';
  const aspect = covers?.get(lot.lotNumber);
  const photo = aspect ? paragraph('LotPhoto', picture(lot.lotNumber, title, photoSize(aspect))) : '';
  const text =
    textParagraph('LotTitle', title) +
    textParagraph('LotDescription', lot.description) +
    facts('LotFact', lotRow.facts, colon);
  const figures =
    textParagraph(withdrawn ? 'FormerEstimate' : 'Estimate', estimate) +
    textParagraph('Reserve', reserve) +
    textParagraph(withdrawn ? 'Withdrawn' : 'Estimate', mark);
  return row(
    [textParagraph('LotNumber', String(lot.lotNumber)), ...(covers ? [photo] : []), text, figures].map(
      (content) => cell(content),
    ),
    mayOutgrowPage(lotRow) ? 'breakable' : 'whole',
  );
}

function pageSetup(): string {
  const side = twips(PAGE.side);
  return (
    '<w:sectPr><w:headerReference w:type="default" r:id="header"/>' +
    '<w:footerReference w:type="default" r:id="footer"/><w:footerReference w:type="first" r:id="firstFooter"/>' +
    `<w:pgSz w:w="${twips(PAGE.width)}" w:h="${twips(PAGE.height)}"/>` +
    `<w:pgMar w:top="${twips(PAGE.top)}" w:right="${side}" w:bottom="${twips(PAGE.bottom)}" w:left="${side}" w:header="600" w:footer="600" w:gutter="0"/>` +
    '<w:titlePg/></w:sectPr>'
  );
}

/** One table a room, under a real heading, since Word's navigation pane skips headings inside tables. */
export function documentPart(catalogue: Catalogue, covers: Covers): string {
  const { words, organisation, title, sections, rooms, total } = catalogue;
  const leading = [COLUMNS.number + 2 * CELL_MARGIN, ...(covers ? [COLUMNS.photo] : [])];
  const widths = [
    ...leading,
    leading.reduce((rest, width) => rest - width, WIDTH - FIGURES_WIDTH),
    FIGURES_WIDTH,
  ];
  const heads = (labels: string[]) =>
    row(
      [
        ...labels.map((label) => cell(textParagraph('ColumnHead', label))),
        cell(textParagraph('FiguresHead', words.estimate)),
      ],
      'header',
    );
  const lotHeads = heads([words.lot, ...(covers ? [words.photo] : []), words.description]);
  const body = [
    textParagraph('Organisation', organisation),
    textParagraph('Subtitle', words.document),
    textParagraph('Title', title),
    facts('InventoryFact', catalogue.facts, words.colon),
    ...sections.flatMap(({ heading, rows, subtotal }) => [
      textParagraph('Heading1', heading ?? words.lots),
      table(widths, [
        lotHeads,
        ...rows.map((lot) => lotRow(lot, words.colon, covers)),
        subtotal ? sumRow(subtotal, covers ? [2, 2] : [2, 1], true) : '',
      ]),
    ]),
    textParagraph('Heading1', words.summary),
    table(
      [WIDTH * 0.6, WIDTH * 0.4],
      [heads([words.lots]), ...rooms.map((room) => sumRow(room, [1, 1], false)), sumRow(total, [1, 1], true)],
    ),
    // A body may not end with a table.
    '<w:p/>',
    pageSetup(),
  ];
  return `${PROLOGUE}<w:document ${WORD_NAMESPACE} ${DRAWING_NAMESPACES}><w:body>${body.join('')}</w:body></w:document>`;
}
