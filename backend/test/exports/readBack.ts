import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { SaxesParser } from 'saxes';
import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

// PDF.js reads fonts with this, and Node 20 lacks it.
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  const copy = new Uint8Array(length);
  copy.set(new Uint8Array(this).subarray(0, length));
  return copy.buffer;
};

export const unzip = (file) => unzipSync(new Uint8Array(file));

export const partOf = (file, name) => strFromU8(unzip(file)[name]);

/** Throws at the first part of an Office file that is not well-formed. Returns the parts' names. */
export function parseStrictly(file) {
  const parts = Object.entries(unzip(file)).filter(([name]) => /\.(xml|rels)$/.test(name));
  for (const [fileName, bytes] of parts) {
    new SaxesParser({ xmlns: true, fileName })
      .write(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
      .close();
  }
  return parts.map(([name]) => name);
}

/** Each paragraph of a Word document, as its style and text. */
export function paragraphsOf(file, part = 'word/document.xml') {
  const paragraphs = [];
  const parser = new SaxesParser();
  let inText = false;
  parser.on('opentag', ({ name, attributes }) => {
    inText = name === 'w:t';
    if (name === 'w:p') paragraphs.push({ style: '', text: '' });
    if (name === 'w:pStyle') paragraphs.at(-1).style = attributes['w:val'];
    if (name === 'w:br') paragraphs.at(-1).text += '\n';
  });
  parser.on('closetag', () => (inText = false));
  parser.on('text', (text) => inText && (paragraphs.at(-1).text += text));
  parser.write(partOf(file, part)).close();
  return paragraphs;
}

/** Each sheet's rows, by the sheet's name. */
export async function sheetsOf(file) {
  return Object.fromEntries((await readExcelFile(Buffer.from(file))).map(({ sheet, data }) => [sheet, data]));
}

/** The rows under a header row, as objects. */
export const rowsOf = ([headers, ...rows]) =>
  rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));

/** Each page's size, its text line by line, where each piece of text lies, and the drawn size of its pictures. */
export async function pagesOf(file) {
  const { OPS } = await getResolvedPDFJS();
  const document = await getDocumentProxy(new Uint8Array(file), { stopAtErrors: true, verbosity: 0 });
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const { items } = await page.getTextContent({ disableNormalization: true });
    const { fnArray, argsArray } = await page.getOperatorList();
    const pictures = fnArray.flatMap((operator, index) => {
      if (operator !== OPS.paintImageXObject) return [];
      const [width, , , height] = argsArray[fnArray.lastIndexOf(OPS.transform, index)];
      return { width, height: Math.abs(height), pixels: argsArray[index].slice(1, 3) };
    });
    pages.push({
      size: page.view.slice(2).map(Math.round),
      text: items
        .map(({ str, hasEOL }) => str + (hasEOL ? '\n' : ''))
        .join('')
        .replace(/[^\S\n]/g, ' '),
      pieces: items
        .filter(({ str }) => str.trim())
        .map(({ str, width, transform: [, , , , x, y] }) => ({ str, x, y, width })),
      pictures,
    });
  }
  await document.destroy();
  return pages;
}

export const textOfPdf = async (file) => (await pagesOf(file)).map(({ text }) => text).join('\n');
