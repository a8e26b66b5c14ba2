import { showsPhotos, type Catalogue, type Section, type Sum } from './catalogue';
import { COLUMNS, INKS, PAGE, photoSize } from './paper';
import type { Fact, Row } from './rows';
import { escapeMarkup } from './text';

/** The address of a photo, or nothing for one that is not at hand. */
type PhotoAddress = (photoId: string) => string | undefined;

const tag = (name: string, className: string, text: string) =>
  text && `<${name} class="${className}">${escapeMarkup(text)}</${name}>`;

/** Escaped by code, so that nothing in the text can end the string or the style element. */
const cssString = (text: string) =>
  `"${text.replace(/["\\<>&]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `)}"`;

function styles({ words, footer }: Catalogue): string {
  const sans = '-apple-system, Roboto, Helvetica, Arial, sans-serif';
  const note = `font: 7.5pt ${sans}; color: ${INKS.muted}`;
  return `
@page {
  size: A4; margin: ${PAGE.top}pt ${PAGE.side}pt ${PAGE.bottom}pt;
  @bottom-left { content: ${cssString(footer)}; ${note} }
  @bottom-right { content: "${words.page('" counter(page) "', '" counter(pages) "')}"; ${note}; white-space: nowrap }
}
* { margin: 0; padding: 0; box-sizing: border-box }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 8.5pt/12pt ${sans}; color: ${INKS.text}; overflow-wrap: anywhere }
h1, h2, h3, .number { font-family: Georgia, serif; font-weight: normal; color: ${INKS.green} }
h1 { font-size: 26pt; line-height: 31pt; margin: 2pt 0 12pt }
h2 { font-size: 15pt; line-height: 20pt; padding: 16pt 0 4pt; border-bottom: 0.75pt solid ${INKS.gold}; break-after: avoid }
h3, .number { font-size: 11.5pt; line-height: 15pt }
h3 { color: ${INKS.text}; font-weight: bold; margin-bottom: 2pt }
h3, p { white-space: pre-wrap }
header { margin-bottom: 18pt }
.organisation { font-size: 12pt; line-height: 16pt; font-weight: bold; color: ${INKS.green}; padding-bottom: 8pt; margin-bottom: 22pt; border-bottom: 1pt solid ${INKS.gold} }
.kind, th { font-size: 7.5pt; text-transform: uppercase; letter-spacing: 0.6pt; color: ${INKS.goldText} }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th { text-align: left; padding-bottom: 4pt; border-bottom: 0.75pt solid ${INKS.green} }
tr, .summary { break-inside: avoid }
td { vertical-align: top; padding: 8pt 0; border-bottom: 0.5pt solid ${INKS.rule} }
.room td { padding: 0; border: 0 }
.room { break-after: avoid }
img { display: block; object-fit: contain }
.description { margin-bottom: 3pt }
.muted, .struck { color: ${INKS.muted} }
.struck { text-decoration: line-through }
.figures { text-align: right; padding-left: ${COLUMNS.gap}pt }
.strong { font-weight: bold; color: ${INKS.green} }
.withdrawn { font-weight: bold; color: ${INKS.red} }
.sum { display: flex; justify-content: space-between; padding: 6pt 8pt }
.sum .figures { flex: none }
.tinted { background: ${INKS.tint} }
.subtotal { break-before: avoid }
.subtotal td { padding: 0; border: 0 }`;
}

function facts(list: Fact[], colon: string): string {
  const fact = ({ label, value }: Fact) =>
    `<p>${tag('span', 'muted', label + colon)}${escapeMarkup(value)}</p>`;
  return list.map(fact).join('');
}

function sum({ label, count, amounts }: Sum, className: string): string {
  const figures = amounts.map((amount) => tag('p', 'strong', amount)).join('');
  return `<div class="sum ${className}"><div>${tag('p', 'strong', label)}${tag('p', 'muted', count)}</div><div class="figures">${figures}</div></div>`;
}

function photoCell({ lot }: Row, addressOf: PhotoAddress): string {
  const [cover] = lot.photos;
  const address = cover && addressOf(cover.id);
  if (!address) return '<td></td>';
  const { width, height } = photoSize(cover.aspect);
  const size = `width:${width.toFixed(1)}pt;height:${height.toFixed(1)}pt`;
  return `<td><img alt="" style="${size}" src="${escapeMarkup(address)}"></td>`;
}

function lotRow(row: Row, photo: string, colon: string): string {
  const withdrawn = row.lot.outcome === 'withdrawn';
  const text = tag('h3', 'title', row.title) + tag('p', 'description', row.lot.description);
  const figures =
    tag('p', withdrawn ? 'struck' : 'strong', row.estimate) +
    tag('p', 'muted', row.reserve) +
    tag('p', withdrawn ? 'withdrawn' : 'strong', row.mark);
  return `<tr><td class="number">${row.lot.lotNumber}</td>${photo}<td>${text}${facts(row.facts, colon)}</td><td class="figures">${figures}</td></tr>`;
}

/** The catalogue as a page for a browser's print engine. It runs no script and calls no server. */
export function catalogueHtml(catalogue: Catalogue, addressOf: PhotoAddress): string {
  const { words, locale, organisation, title, sections, rooms, total } = catalogue;
  const withPhotos = showsPhotos(catalogue);
  const wide = (className: string, content: string) =>
    `<tr class="${className}"><td colspan="${withPhotos ? 4 : 3}">${content}</td></tr>`;
  const section = ({ heading, rows, subtotal }: Section) =>
    (heading ? wide('room', tag('h2', 'heading', heading)) : '') +
    rows.map((row) => lotRow(row, withPhotos ? photoCell(row, addressOf) : '', words.colon)).join('\n') +
    (subtotal ? wide('subtotal', sum(subtotal, 'tinted')) : '');
  return `<!doctype html>
<html lang="${locale}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeMarkup(title)}</title><style>${styles(catalogue)}</style></head><body>
<header>${tag('p', 'organisation', organisation)}${tag('p', 'kind', words.document)}${tag('h1', 'name', title)}${facts(catalogue.facts, words.colon)}</header>
<table><thead><tr><th style="width:${COLUMNS.number}pt">${words.lot}</th>
${withPhotos ? `<th style="width:${COLUMNS.photo}pt">${words.photo}</th>` : ''}
<th>${words.description}</th><th class="figures" style="width:${COLUMNS.estimate}pt">${words.estimate}</th></tr></thead>
<tbody>${sections.map(section).join('\n')}</tbody></table>
<div class="summary"><h2>${words.summary}</h2>${rooms.map((room) => sum(room, '')).join('')}${sum(total, 'tinted')}</div>
</body></html>`;
}
