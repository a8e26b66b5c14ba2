import type { Estimate, Lot, LotStatus } from './lot';
import type { Photo } from './photo';

export function lotStatus(
  lot: Pick<Lot, 'outcome' | 'title' | 'category'>,
  livePhotoCount: number,
): LotStatus {
  return lot.outcome ?? (lot.title.trim() && lot.category && livePhotoCount > 0 ? 'ready' : 'draft');
}

type Orderable = Pick<Photo, 'id' | 'createdAt' | 'deletedAt'>;

/**
 * A lot's live photos in their order, with the one cover. Photos that the order does not name
 * (added on another device at the same time) come last.
 */
export function arrangePhotos<P extends Orderable>(
  lot: Pick<Lot, 'photoOrder' | 'coverPhotoId'>,
  photos: P[],
): { photos: P[]; cover: P | undefined } {
  const position = ({ id }: P) => {
    const index = lot.photoOrder.indexOf(id);
    return index < 0 ? lot.photoOrder.length : index;
  };
  const live = photos
    .filter((photo) => photo.deletedAt === null)
    .sort((a, b) => position(a) - position(b) || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  return { photos: live, cover: live.find(({ id }) => id === lot.coverPhotoId) ?? live[0] };
}

/** The order of drafts and exports. */
export function coverFirst<P extends Orderable>(
  lot: Pick<Lot, 'photoOrder' | 'coverPhotoId'>,
  photos: P[],
): P[] {
  const { photos: live, cover } = arrangePhotos(lot, photos);
  return cover ? [cover, ...live.filter((photo) => photo !== cover)] : [];
}

export function estimateOf({ estimateLow, estimateHigh, reserve, currency }: Estimate): Estimate {
  return { estimateLow, estimateHigh, reserve, currency };
}

/** Blocks saving. */
export function highIsBelowLow(estimate: Pick<Estimate, 'estimateLow' | 'estimateHigh'>): boolean {
  const { estimateLow, estimateHigh } = estimate;
  return estimateLow !== null && estimateHigh !== null && estimateHigh < estimateLow;
}

/** Only warns. */
export function reserveExceedsLow(estimate: Pick<Estimate, 'estimateLow' | 'reserve'>): boolean {
  const { estimateLow, reserve } = estimate;
  return estimateLow !== null && reserve !== null && reserve > estimateLow;
}
