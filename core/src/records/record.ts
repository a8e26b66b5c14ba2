import { z } from 'zod';
import { inventorySchema, type Inventory } from './inventory';
import { lotSchema, type Lot } from './lot';
import { photoSchema, type Photo } from './photo';

export const recordSchema = z.discriminatedUnion('kind', [inventorySchema, lotSchema, photoSchema]);
export type SyncedRecord = Inventory | Lot | Photo;
export type RecordKind = SyncedRecord['kind'];
export type RecordOf<Kind extends RecordKind> = Extract<SyncedRecord, { kind: Kind }>;

const NOBODY = '00000000-0000-0000-0000-000000000000';

const BLANK_CONTENTS = {
  inventory: {
    name: '–',
    type: 'client',
    clientName: null,
    saleRef: null,
    location: null,
    date: '1970-01-01',
    notes: '',
    usedNumbers: [],
    numbering: 0,
  },
  lot: {
    inventoryId: NOBODY,
    lotNumber: 1,
    formerNumber: null,
    leftPlace: null,
    numbering: 0,
    title: '',
    description: '',
    category: null,
    room: '',
    quantity: 1,
    maker: '',
    marks: '',
    heightCm: null,
    widthCm: null,
    depthCm: null,
    weightKg: null,
    materials: '',
    period: '',
    condition: null,
    conditionNotes: '',
    provenance: '',
    estimateLow: null,
    estimateHigh: null,
    reserve: null,
    currency: 'EUR',
    estimateClash: false,
    outcome: null,
    coverPhotoId: null,
    photoOrder: [],
    aiState: 'none',
    aiFields: [],
    alternatives: [],
    toReview: false,
    relabelFrom: null,
    mergedInto: null,
  },
  photo: { lotId: NOBODY, width: null, height: null, fingerprint: null, storagePath: null },
} satisfies { [Kind in RecordKind]: Partial<RecordOf<Kind>> };

/** A record before any field is written. */
export function blankRecord<Kind extends RecordKind>(
  kind: Kind,
  origin: Pick<SyncedRecord, 'id' | 'ownerId' | 'createdAt'>,
): RecordOf<Kind> {
  const { id, ownerId, createdAt } = origin;
  const envelope = { kind, id, ownerId, createdAt, updatedAt: createdAt, stamps: {}, erased: false };
  return { ...envelope, deletedAt: null, ...BLANK_CONTENTS[kind] } as unknown as RecordOf<Kind>;
}

export function parentIdOf(record: SyncedRecord): string | null {
  if (record.kind === 'inventory') return null;
  return record.kind === 'lot' ? record.inventoryId : record.lotId;
}

/** What is left of a record after erasure: its place, and nothing that anyone typed. */
export function tombstoneOf(record: SyncedRecord, now: number): SyncedRecord {
  const bare = {
    ...blankRecord(record.kind, { ...record, ownerId: '' }),
    updatedAt: now,
    deletedAt: record.deletedAt ?? now,
    erased: true,
  };
  if (bare.kind === 'lot' && record.kind === 'lot') {
    const { inventoryId, lotNumber, mergedInto } = record;
    return { ...bare, inventoryId, lotNumber, mergedInto };
  }
  if (bare.kind === 'photo' && record.kind === 'photo') return { ...bare, lotId: record.lotId };
  if (bare.kind === 'inventory' && record.kind === 'inventory') {
    return { ...bare, usedNumbers: record.usedNumbers, numbering: record.numbering };
  }
  return bare;
}
