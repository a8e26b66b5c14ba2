import type { Lot, LotStatus } from '../records/lot';
import { coverFirst, lotStatus } from '../records/lotRules';
import type { Photo } from '../records/photo';
import { oneLine, printable } from './text';

export interface ListedPhoto {
  id: string;
  /** Width over height. */
  aspect: number;
}

const TEXTS = [
  'title',
  'description',
  'maker',
  'marks',
  'materials',
  'period',
  'conditionNotes',
  'provenance',
] as const;

const VALUES = [
  'lotNumber',
  'category',
  'quantity',
  'heightCm',
  'widthCm',
  'depthCm',
  'weightKg',
  'condition',
  'estimateLow',
  'estimateHigh',
  'reserve',
  'currency',
  'outcome',
] as const;

type PrintedFields = Pick<Lot, (typeof TEXTS)[number] | (typeof VALUES)[number]>;

/** What a catalogue keeps of a lot: printable text, and the photos whose files are at hand, cover first. */
export interface ListedLot extends PrintedFields {
  room: string;
  status: LotStatus;
  photos: ListedPhoto[];
}

/** Leaves out whatever is deleted. A large inventory can be listed a batch at a time. */
export function listLots(lots: Lot[], photos: Photo[], hasFile: (photo: Photo) => boolean): ListedLot[] {
  const photosByLot = new Map(lots.map(({ id }): [string, Photo[]] => [id, []]));
  for (const photo of photos) photosByLot.get(photo.lotId)?.push(photo);
  return lots
    .filter(({ deletedAt }) => deletedAt === null)
    .map((lot) => {
      const live = coverFirst(lot, photosByLot.get(lot.id) ?? []);
      const fields = Object.fromEntries([
        ...TEXTS.map((field) => [field, printable(lot[field])]),
        ...VALUES.map((field) => [field, lot[field]]),
      ]) as PrintedFields;
      return {
        ...fields,
        room: oneLine(lot.room),
        status: lotStatus(lot, live.length),
        photos: live
          .filter(hasFile)
          .map(({ id, width, height }) => ({ id, aspect: width && height ? width / height : 1 })),
      };
    });
}
