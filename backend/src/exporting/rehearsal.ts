import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { blankRecord, CATEGORIES, CATEGORY_LABELS, EXPORT_FORMATS } from '@art-inventory/core';
import { composeCatalogue, listLots } from '@art-inventory/core/catalogue';
import { writerFor } from '../writers';

/** Writes a small catalogue to nowhere, so that the first real one finds its fonts loaded and its code compiled. */
export async function rehearse(): Promise<void> {
  const origin = { id: '', ownerId: '', createdAt: 0 };
  const lots = Array.from({ length: 15 }, () => CATEGORIES)
    .flat()
    .map((category, index) => {
      const { fr, en } = CATEGORY_LABELS[category];
      return {
        ...blankRecord('lot', origin),
        title: fr,
        description: `${fr}, ${en}. `.repeat(8),
        estimateLow: index,
        heightCm: index,
      };
    });
  const catalogue = composeCatalogue(
    { organisation: '', inventory: blankRecord('inventory', origin), lots: listLots(lots, [], () => true) },
    { locale: 'fr', unit: 'cm', includePhotos: false, includeReserves: false },
  );
  for (const format of EXPORT_FORMATS) {
    const content = (await writerFor(format))(catalogue, { readPhoto: async () => null, lotWritten() {} });
    await finished(Readable.from(content).resume());
  }
}
