import { randomUUID } from 'node:crypto';
import type { PhotoSize } from '@art-inventory/core';
import { DAY_MS } from '../config/time';

/** The id's last two digits spread an organisation's photos over 256 folders. */
export function photoKey(orgId: string, photoId: string, size: PhotoSize = 'full'): string {
  return `${orgId}/photos/${photoId.slice(-2)}/${photoId}${size === 'full' ? '' : `.${size}`}.jpg`;
}

export function exportKey(orgId: string, exportId: string): string {
  return `${orgId}/exports/${exportId}`;
}

/** The photo's or the export's id. */
export const idInKey = (key: string) => key.slice(key.lastIndexOf('/') + 1).replace(/\..*/, '');

/** Where a file is written before it takes its name. */
export const unfinishedKey = (key: string) => `${key}.${randomUUID().slice(0, 8)}-${Date.now()}.part`;

/** An unfinished file that nobody can still be writing. */
export const isAbandoned = (key: string) => Number(/-(\d+)\.part$/.exec(key)?.[1]) < Date.now() - DAY_MS;
