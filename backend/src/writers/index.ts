import type { ExportFormat } from '@art-inventory/core';
import type { Writer } from './writer';

/** Loaded on demand, so that a ZIP never waits for the fonts of a PDF. */
const WRITERS: Record<ExportFormat, () => Promise<{ write: Writer }>> = {
  pdf: () => import('./pdf'),
  docx: () => import('./word'),
  xlsx: () => import('./workbook'),
  zip: () => import('./photoArchive'),
};

export async function writerFor(format: ExportFormat): Promise<Writer> {
  return (await WRITERS[format]()).write;
}
