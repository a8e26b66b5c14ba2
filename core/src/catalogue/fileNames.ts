import type { ExportFormat } from '../api/exports';
import type { Inventory } from '../records/inventory';
import { oneLine } from './text';

export const EXPORT_MEDIA_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

/** At four bytes a character, the whole name stays within a file system's 255. */
const NAME_CHARACTERS = 58;

/** A name that Windows, macOS, Linux, iOS and Android all accept: `Vente 12-03 Dupont 2024-03-12.pdf`. */
export function exportFileName(inventory: Pick<Inventory, 'name' | 'date'>, format: ExportFormat): string {
  const name = oneLine(inventory.name)
    .replace(/[/\\]/g, '-')
    // Beside what Windows forbids: what has a meaning in a file URI, and marks that reverse a name.
    .replace(/[:*?"<>|%#^`{}[\]\u202a-\u202e\u2066-\u2069\s]+/g, ' ')
    // A leading dot hides a file, and Windows takes "aux.anything" for a device.
    .replace(/^[. -]+/, '')
    .replace(/^(con|prn|aux|nul|com\d|lpt\d) ?\./i, '$1 ');
  return `${[...name].slice(0, NAME_CHARACTERS).join('').trim()} ${inventory.date}.${format}`.trim();
}

/** The cover is 1. */
export const photoFileName = (lotNumber: number, index: number) => `${lotNumber}_${index + 1}.jpg`;
