import { allRows, photoFileName, type Catalogue } from '@art-inventory/core/catalogue';
import { archive, type ArchiveEntry } from './archive';
import { readAhead, type Writer, type WriterTools } from './writer';

async function* entries(catalogue: Catalogue, tools: WriterTools): AsyncGenerator<ArchiveEntry> {
  const lots = allRows(catalogue).map(({ lot }) => lot);
  const nextPhoto = readAhead(
    lots.flatMap(({ photos }) => photos),
    ({ id }) => tools.readPhoto(id, 'full'),
  );
  const missing: string[] = [];
  for (const { lotNumber, photos } of lots) {
    for (const index of photos.keys()) {
      const name = photoFileName(lotNumber, index);
      const content = await nextPhoto();
      if (content) yield { name, content };
      else missing.push(name);
    }
    tools.lotWritten();
  }
  // One lost file must neither block the others nor go unnoticed.
  if (missing.length > 0)
    yield { name: `${catalogue.words.missingPhotos}.txt`, content: missing.join('\r\n') };
}

export const write: Writer = (catalogue, tools) => archive(entries(catalogue, tools));
