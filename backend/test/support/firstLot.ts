import { randomUUID } from 'node:crypto';
import type { Cursor } from '@art-inventory/core';
import sharp from 'sharp';
import type { Client } from './client';

const VASE = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
  <defs><radialGradient id="glaze" cx=".4" cy=".45" r=".7">
    <stop offset="0" stop-color="#fff"/><stop offset="1" stop-color="#aeb8c6"/>
  </radialGradient></defs>
  <rect width="600" height="800" fill="#6f6a63"/><rect y="620" width="600" height="180" fill="#5b4027"/>
  <path fill="url(#glaze)" d="M225 90h150c-35 60-35 110 20 160 110 100 70 280-15 420l15 40H205l15-40c-85-140-125-320-15-420 55-50 55-100 20-160z"/>
  <g fill="none" stroke="#1f3f94" stroke-width="9">
    <path d="M234 108h132M228 232h144M200 262h200M212 650h176M216 690h168M300 600c-60-60 50-100 0-170M300 520c-40-10-70-30-80-70M305 500c40-10 65-30 75-70"/>
    <circle cx="300" cy="390" r="38"/><circle cx="215" cy="425" r="24"/><circle cx="385" cy="405" r="24"/>
  </g></svg>`;

/** A blue and white vase on a table, as a JPEG. */
export const drawnVase = () => sharp(Buffer.from(VASE)).jpeg().toBuffer();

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
    { ...creation(photoId), kind: 'photo', fields: { lotId, width: 600, height: 800 } },
  ]);
  if (refused.length > 0) throw new Error(`Refused: ${JSON.stringify(refused)}`);
  await member.call('uploadPhoto', { id: photoId, pictures: [await drawnVase()] });
  return { inventoryId, lotId, photoId };
}
