import type { InventoryFields, LotFields } from '@art-inventory/core';
import { v7 as newId } from 'uuid';
import type { Client } from '../../backend/test/support';
import { ESTATE_A } from '../../core/test/estateA';
import { drawnVase } from './pictures';

/** `photos` is a number of drawn pictures, or the pictures themselves. */
export type SeedLot = Partial<LotFields> & { photos?: number | Buffer[] };

interface Seed extends Partial<InventoryFields> {
  /** The lots, or a number of titled lots with one photo each. */
  lots?: SeedLot[] | number;
  /** Only the photos of this many lots get a file, which keeps a large inventory quick to make. */
  lotsWithFiles?: number;
}

const CHANGES_A_REQUEST = 2000;

/** Sends edits as another device would: each is `{ kind, recordId, fields, creates?, lotNumber? }`. */
export async function sendChanges(member: Client, edits: object[]): Promise<void> {
  for (let from = 0; from < edits.length; from += CHANGES_A_REQUEST) {
    const changes = edits
      .slice(from, from + CHANGES_A_REQUEST)
      .map((edit) => ({ id: newId(), at: Date.now(), seen: 0, ...edit }));
    const body = { device: 'seed', sentAt: Date.now(), cursor: null, limit: 0, changes };
    const { refused } = await member.call('sync', { body });
    if (refused.length > 0) throw new Error(`The server refused ${JSON.stringify(refused[0])}`);
  }
}

/** Puts an inventory on the server, from where the app pulls it. */
export async function seedInventory(
  member: Client,
  { lots = [], lotsWithFiles = Infinity, ...details }: Seed = {},
) {
  const id = newId();
  const wanted: SeedLot[] =
    typeof lots === 'number'
      ? Array.from({ length: lots }, (_, index) => ({
          title: `Vase ${index + 1}`,
          category: 'ceramics',
          photos: 1,
        }))
      : lots;
  const made = wanted.map(({ photos = 0, ...fields }) => ({
    id: newId(),
    fields,
    photos: (typeof photos === 'number' ? Array<undefined>(photos).fill(undefined) : photos).map(
      (picture) => ({ id: newId(), picture }),
    ),
  }));
  await sendChanges(member, [
    { kind: 'inventory', recordId: id, creates: true, fields: { ...ESTATE_A, ...details } },
    ...made.flatMap((lot, index) => [
      {
        kind: 'lot',
        recordId: lot.id,
        creates: true,
        lotNumber: index + 1,
        fields: {
          currency: 'EUR',
          photoOrder: lot.photos.map((photo) => photo.id),
          ...lot.fields,
          inventoryId: id,
        },
      },
      ...lot.photos.map((photo) => ({
        kind: 'photo',
        recordId: photo.id,
        creates: true,
        fields: { lotId: lot.id, width: 800, height: 600 },
      })),
    ]),
  ]);
  const drawn: Buffer[] = [];
  for (const [index, photo] of made
    .slice(0, lotsWithFiles)
    .flatMap((lot) => lot.photos)
    .entries()) {
    const seed = index % 12;
    const picture = photo.picture ?? (drawn[seed] ??= await drawnVase({ width: 800, height: 600, seed }));
    await member.call('uploadPhoto', { id: photo.id, pictures: [picture] });
  }
  return {
    id,
    lotIds: made.map((lot) => lot.id),
    photoIds: made.map((lot) => lot.photos.map((photo) => photo.id)),
  };
}

/** Every record that the server holds for the member's organisation. */
export async function recordsOnServer(member: Client) {
  const records = [];
  for (let cursor = null, more = true; more;) {
    const page = await member.call('sync', { body: { device: 'seed', sentAt: Date.now(), cursor } });
    records.push(...page.records);
    ({ cursor, more } = page);
  }
  return records;
}
