import type { ErrorCode, ExportFormat } from '@art-inventory/core';
import type { CatalogueOptions, CatalogueSource } from '@art-inventory/core/catalogue';
import type { Settings } from '../config/env';

export interface Commission extends Omit<CatalogueSource, 'lots'> {
  settings: Settings;
  orgId: string;
  exportId: string;
  inventoryId: string;
  format: ExportFormat;
  options: CatalogueOptions;
}

/** To the writing process. A second `begin` starts afresh. */
export type Instruction =
  | { kind: 'rehearse' }
  | { kind: 'begin'; commission: Commission }
  /** JSON arrays, which the server passes on unparsed. */
  | { kind: 'records'; lots: string; photos: string }
  | { kind: 'write' };

export type Report =
  | { kind: 'progress'; share: number }
  | { kind: 'stored'; bytesHeld: number }
  | { kind: 'failed'; code: ErrorCode; reason: string };
