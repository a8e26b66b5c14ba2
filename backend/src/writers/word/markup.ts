import { escapeMarkup, INKS, type Ink } from '@art-inventory/core/catalogue';

export const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
export const WORD_NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
export const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

const DRAWING = 'http://schemas.openxmlformats.org/drawingml/2006';
export const DRAWING_NAMESPACES = `xmlns:r="${OFFICE}" xmlns:wp="${DRAWING}/wordprocessingDrawing" xmlns:a="${DRAWING}/main" xmlns:pic="${DRAWING}/picture"`;

/** Word measures in twentieths of a point, and pictures in 12,700ths. */
export const twips = (points: number) => Math.round(points * 20);
const emus = (points: number) => Math.max(1, Math.round(points * 12_700));

export const colour = (ink: Ink) => INKS[ink].slice(1);

export function run(text: string, characterStyle?: string): string {
  const lines = escapeMarkup(text).replaceAll('\n', '</w:t><w:br/><w:t xml:space="preserve">');
  const style = characterStyle ? `<w:rPr><w:rStyle w:val="${characterStyle}"/></w:rPr>` : '';
  return `<w:r>${style}<w:t xml:space="preserve">${lines}</w:t></w:r>`;
}

export const paragraph = (style: string, runs = '') =>
  `<w:p><w:pPr><w:pStyle w:val="${style}"/></w:pPr>${runs}</w:p>`;

/** Nothing for an empty text. */
export const textParagraph = (style: string, text: string) => text && paragraph(style, run(text));

/** A field that Word works out as it lays out pages. */
export const field = (name: string) => `<w:fldSimple w:instr="${name}">${run('1')}</w:fldSimple>`;

export function cell(paragraphs: string, { span = 1, shade }: { span?: number; shade?: Ink } = {}): string {
  const properties =
    (span > 1 ? `<w:gridSpan w:val="${span}"/>` : '') +
    (shade ? `<w:shd w:val="clear" w:color="auto" w:fill="${colour(shade)}"/>` : '');
  return `<w:tc>${properties && `<w:tcPr>${properties}</w:tcPr>`}${paragraphs || '<w:p/>'}</w:tc>`;
}

/** A header row repeats on every page; a whole one never straddles two. */
export function row(cells: string[], kind: 'header' | 'whole' | 'breakable' = 'whole'): string {
  const properties = { header: '<w:cantSplit/><w:tblHeader/>', whole: '<w:cantSplit/>', breakable: '' }[kind];
  return `<w:tr>${properties && `<w:trPr>${properties}</w:trPr>`}${cells.join('')}</w:tr>`;
}

export function table(columnWidths: number[], rows: string[]): string {
  const width = columnWidths.reduce((sum, points) => sum + twips(points), 0);
  const grid = columnWidths.map((points) => `<w:gridCol w:w="${twips(points)}"/>`).join('');
  const properties = `<w:tblStyle w:val="Catalogue"/><w:tblW w:w="${width}" w:type="dxa"/><w:tblLayout w:type="fixed"/>`;
  return `<w:tbl><w:tblPr>${properties}</w:tblPr><w:tblGrid>${grid}</w:tblGrid>${rows.join('')}</w:tbl>`;
}

export const photoRelation = (id: number) => `photo${id}`;

export function picture(id: number, description: string, size: { width: number; height: number }): string {
  const extent = `cx="${emus(size.width)}" cy="${emus(size.height)}"`;
  const identity = `id="${id}" name="${photoRelation(id)}" descr="${escapeMarkup(description)}"`;
  return (
    `<w:r><w:drawing><wp:inline distT="0" distB="0" distL="0" distR="0"><wp:extent ${extent}/><wp:docPr ${identity}/>` +
    '<wp:cNvGraphicFramePr><a:graphicFrameLocks noChangeAspect="1"/></wp:cNvGraphicFramePr>' +
    `<a:graphic><a:graphicData uri="${DRAWING}/picture"><pic:pic><pic:nvPicPr><pic:cNvPr ${identity}/><pic:cNvPicPr/></pic:nvPicPr>` +
    `<pic:blipFill><a:blip r:embed="${photoRelation(id)}"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill>` +
    `<pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${extent}/></a:xfrm><a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>` +
    '</pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>'
  );
}
