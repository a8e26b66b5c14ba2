import {
  allRows,
  escapeMarkup,
  EXPORT_MEDIA_TYPES,
  showsPhotos,
  type Catalogue,
} from '@art-inventory/core/catalogue';
import { archive, type ArchiveEntry } from '../archive';
import { readCovers } from '../covers';
import type { Writer, WriterTools } from '../writer';
import { documentPart } from './body';
import {
  field,
  OFFICE,
  paragraph,
  photoRelation,
  PROLOGUE,
  run,
  textParagraph,
  WORD_NAMESPACE,
} from './markup';
import { stylesPart } from './styles';

const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const PACKAGE_TYPE = 'application/vnd.openxmlformats-package';

const wordType = (kind: string) => EXPORT_MEDIA_TYPES.docx.replace(/document$/, `${kind}+xml`);
const photoPath = (lotNumber: number) => `media/${lotNumber}.jpg`;

function relations(list: [id: string, type: string, target: string][]): string {
  const items = list.map(
    ([id, type, target]) => `<Relationship Id="${id}" Type="${type}" Target="${target}"/>`,
  );
  return `${PROLOGUE}<Relationships xmlns="${PACKAGE}/relationships">${items.join('')}</Relationships>`;
}

/** The parts that the main document refers to, by the id that it uses. */
function companions({ title, footer, words, locale }: Catalogue) {
  const [before = '', between = ''] = words.page('\n', '\n').split('\n');
  const pageNumber = run(before) + field('PAGE') + run(between) + field('NUMPAGES');
  const foot = `${PROLOGUE}<w:ftr ${WORD_NAMESPACE}>${paragraph('Footer', `${run(footer)}<w:r><w:tab/></w:r>${pageNumber}`)}</w:ftr>`;
  // Without this setting Word opens the file in "compatibility mode".
  const settings = `${PROLOGUE}<w:settings ${WORD_NAMESPACE}><w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat></w:settings>`;
  return [
    { id: 'styles', kind: 'styles', content: stylesPart(locale) },
    { id: 'settings', kind: 'settings', content: settings },
    {
      id: 'header',
      kind: 'header',
      content: `${PROLOGUE}<w:hdr ${WORD_NAMESPACE}>${textParagraph('Header', title) || '<w:p/>'}</w:hdr>`,
    },
    { id: 'footer', kind: 'footer', content: foot },
    { id: 'firstFooter', kind: 'footer', content: foot },
  ];
}

function contentTypes(parts: { id: string; kind: string }[]): string {
  const overrides = [...parts, { id: 'document', kind: 'document.main' }].map(
    ({ id, kind }) => `<Override PartName="/word/${id}.xml" ContentType="${wordType(kind)}"/>`,
  );
  return `${PROLOGUE}<Types xmlns="${PACKAGE}/content-types">
<Default Extension="rels" ContentType="${PACKAGE_TYPE}.relationships+xml"/><Default Extension="jpg" ContentType="image/jpeg"/>
<Override PartName="/docProps/core.xml" ContentType="${PACKAGE_TYPE}.core-properties+xml"/>${overrides.join('')}</Types>`;
}

function properties({ title, organisation }: Catalogue): string {
  return `${PROLOGUE}<cp:coreProperties xmlns:cp="${PACKAGE}/metadata/core-properties" xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:title>${escapeMarkup(title)}</dc:title><dc:creator>${escapeMarkup(organisation)}</dc:creator></cp:coreProperties>`;
}

/** Photos pass through one at a time. A library that builds the package in memory needs a gigabyte for 10,000 lots. */
async function* entries(catalogue: Catalogue, tools: WriterTools): AsyncGenerator<ArchiveEntry> {
  const parts = companions(catalogue);
  yield { name: '[Content_Types].xml', content: contentTypes(parts) };
  yield {
    name: '_rels/.rels',
    content: relations([
      ['document', `${OFFICE}/officeDocument`, 'word/document.xml'],
      ['properties', `${PACKAGE}/relationships/metadata/core-properties`, 'docProps/core.xml'],
    ]),
  };
  for (const { id, content } of parts) yield { name: `word/${id}.xml`, content };
  yield { name: 'docProps/core.xml', content: properties(catalogue) };

  const rows = allRows(catalogue);
  const withPhotos = showsPhotos(catalogue);
  const nextCover = readCovers(rows, withPhotos, tools);
  const covers = new Map<number, number>();
  for (const { lot } of rows) {
    const cover = await nextCover();
    if (cover) {
      covers.set(lot.lotNumber, cover.aspect);
      yield { name: `word/${photoPath(lot.lotNumber)}`, content: cover.jpeg };
    }
    tools.lotWritten();
  }

  yield { name: 'word/document.xml', content: documentPart(catalogue, withPhotos ? covers : null) };
  yield {
    name: 'word/_rels/document.xml.rels',
    content: relations([
      ...parts.map(({ id, kind }): [string, string, string] => [id, `${OFFICE}/${kind}`, `${id}.xml`]),
      ...[...covers.keys()].map((lot): [string, string, string] => [
        photoRelation(lot),
        `${OFFICE}/image`,
        photoPath(lot),
      ]),
    ]),
  };
}

export const write: Writer = (catalogue, tools) => archive(entries(catalogue, tools));
