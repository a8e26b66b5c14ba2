import { randomUUID } from 'node:crypto';
import type { Cursor } from '@art-inventory/core';
import { drawnVase } from '../../../e2e/support/pictures';
import type { Client } from './client';

export { drawnVase };

export const exchange = (member: Client, changes: object[] = [], cursor: Cursor | null = null) =>
  member.call('sync', { body: { device: 'test', sentAt: Date.now(), cursor, changes } });

/** Syncs an inventory with one lot, and uploads the lot's photo. */
export async function catalogueFirstLot(member: Client, title = 'Vase') {
  const [inventoryId = '', lotId = '', photoId = ''] = Array.from({ length: 3 }, () => randomUUID());
  const creation = (recordId: string) => ({
    id: randomUUID(),
    recordId,
    at: Date.now(),
    seen: 0,
    creates: true,
  });
  const { refused } = await exchange(member, [
    {
      ...creation(inventoryId),
      kind: 'inventory',
      fields: { name: 'Estate A', type: 'client', clientName: 'Martin', date: '2025-03-31' },
    },
    { ...creation(lotId), kind: 'lot', lotNumber: 1, fields: { inventoryId, title, category: 'ceramics' } },
    { ...creation(photoId), kind: 'photo', fields: { lotId, width: 1280, height: 960 } },
  ]);
  if (refused.length > 0) throw new Error(`Refused: ${JSON.stringify(refused)}`);
  await member.call('uploadPhoto', { id: photoId, pictures: [await drawnVase()] });
  return { inventoryId, lotId, photoId };
}
