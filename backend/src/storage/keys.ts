import type { PhotoSize } from '@art-inventory/core';

/** The id's last two digits spread an organisation's photos over 256 folders. */
export function photoKey(orgId: string, photoId: string, size: PhotoSize = 'full'): string {
  return `${orgId}/photos/${photoId.slice(-2)}/${photoId}${size === 'full' ? '' : `.${size}`}.jpg`;
}

export function exportKey(orgId: string, exportId: string): string {
  return `${orgId}/exports/${exportId}`;
}
