import { INTL_TAGS, type Locale } from '@art-inventory/core';
import { PAGE, type Ink } from '@art-inventory/core/catalogue';
import { colour, PROLOGUE, twips, WORD_NAMESPACE } from './markup';

/** Sizes and spaces are in points. */
interface Style {
  name: string;
  size?: number;
  ink?: Ink;
  serif?: boolean;
  bold?: boolean;
  capitals?: boolean;
  struck?: boolean;
  before?: number;
  after?: number;
  right?: boolean;
  keepNext?: boolean;
  underlined?: boolean;
  rightTab?: boolean;
  outlineLevel?: number;
}

const LABEL = { size: 7.5, ink: 'goldText', bold: true, capitals: true, keepNext: true } as const;
const MARGIN_NOTE = { size: 8, ink: 'muted', rightTab: true } as const;

/** Word recognises its own styles by these English names, whatever its language. */
const PARAGRAPH_STYLES: Record<string, Style> = {
  Title: { name: 'Title', size: 26, ink: 'green', serif: true, before: 2, after: 12 },
  Subtitle: { name: 'Subtitle', ...LABEL },
  Heading1: {
    name: 'heading 1',
    size: 15,
    ink: 'green',
    serif: true,
    before: 20,
    after: 6,
    keepNext: true,
    outlineLevel: 0,
  },
  Header: { name: 'header', ...MARGIN_NOTE },
  Footer: { name: 'footer', ...MARGIN_NOTE },
  Organisation: { name: 'Organisation', size: 13, ink: 'green', bold: true, after: 22, underlined: true },
  InventoryFact: { name: 'Inventory Fact', size: 10, after: 3 },
  ColumnHead: { name: 'Column Head', ...LABEL },
  FiguresHead: { name: 'Figures Head', ...LABEL, right: true },
  LotNumber: { name: 'Lot Number', size: 11, ink: 'green', serif: true },
  LotTitle: { name: 'Lot Title', size: 11, serif: true, bold: true, after: 3 },
  LotDescription: { name: 'Lot Description', after: 3 },
  LotFact: { name: 'Lot Fact' },
  LotPhoto: { name: 'Lot Photo' },
  Estimate: { name: 'Estimate', ink: 'green', bold: true, right: true },
  FormerEstimate: { name: 'Former Estimate', ink: 'muted', struck: true, right: true },
  Reserve: { name: 'Reserve', ink: 'muted', right: true },
  Withdrawn: { name: 'Withdrawn', ink: 'red', bold: true, right: true },
  TotalLabel: { name: 'Total Label', ink: 'green', bold: true },
  TotalCount: { name: 'Total Count', ink: 'muted' },
};

const when = (condition: unknown, markup: string) => (condition ? markup : '');
const typeface = (name: string) => `<w:rFonts w:ascii="${name}" w:hAnsi="${name}" w:cs="${name}"/>`;
const border = (side: string, ink: Ink, space = 0) =>
  `<w:${side} w:val="single" w:sz="6" w:space="${space}" w:color="${colour(ink)}"/>`;

/** The elements follow the order that the schema demands. */
function paragraphStyle(id: string, style: Style): string {
  const { name, size = 0, ink = 'text', before = 0, after = 0, outlineLevel } = style;
  const layout =
    when(style.keepNext, '<w:keepNext/>') +
    when(style.underlined, `<w:pBdr>${border('bottom', 'gold', 8)}</w:pBdr>`) +
    when(
      style.rightTab,
      `<w:tabs><w:tab w:val="right" w:pos="${twips(PAGE.width - 2 * PAGE.side)}"/></w:tabs>`,
    ) +
    `<w:spacing w:before="${twips(before)}" w:after="${twips(after)}"/>` +
    when(style.right, '<w:jc w:val="right"/>') +
    when(outlineLevel !== undefined, `<w:outlineLvl w:val="${outlineLevel}"/>`);
  const type =
    when(style.serif, typeface('Georgia')) +
    when(style.bold, '<w:b/>') +
    when(style.capitals, '<w:caps/>') +
    when(style.struck, '<w:strike/>') +
    `<w:color w:val="${colour(ink)}"/>` +
    when(style.capitals, '<w:spacing w:val="12"/>') +
    when(size, `<w:sz w:val="${size * 2}"/>`);
  return `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:basedOn w:val="Normal"/><w:qFormat/><w:pPr>${layout}</w:pPr><w:rPr>${type}</w:rPr></w:style>`;
}

export const CELL_MARGIN = 5;

export function stylesPart(locale: Locale): string {
  const margins = Object.entries({ top: 6, left: CELL_MARGIN, bottom: 6, right: CELL_MARGIN })
    .map(([side, points]) => `<w:${side} w:w="${twips(points)}" w:type="dxa"/>`)
    .join('');
  return `${PROLOGUE}<w:styles ${WORD_NAMESPACE}>
<w:docDefaults><w:rPrDefault><w:rPr>${typeface('Arial')}<w:sz w:val="18"/><w:lang w:val="${INTL_TAGS[locale]}"/></w:rPr></w:rPrDefault><w:pPrDefault/></w:docDefaults>
<w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style>
${Object.entries(PARAGRAPH_STYLES)
  .map(([id, style]) => paragraphStyle(id, style))
  .join('\n')}
<w:style w:type="character" w:styleId="FactLabel"><w:name w:val="Fact Label"/><w:rPr><w:color w:val="${colour('muted')}"/></w:rPr></w:style>
<w:style w:type="table" w:styleId="Catalogue"><w:name w:val="Catalogue"/><w:tblPr><w:tblBorders>${border('bottom', 'rule')}${border('insideH', 'rule')}</w:tblBorders><w:tblCellMar>${margins}</w:tblCellMar></w:tblPr></w:style>
</w:styles>`;
}
