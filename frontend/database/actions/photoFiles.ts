import { LIMITS, type Photo } from '@art-inventory/core';
import { applyEdits, type Edit } from '../edits';
import { readRecord } from '../records';
import { insertRows, type Tx } from '../tx';

/** A photo on this device's shelf. Its size is null while it is being reduced. */
export type NewPhoto = Pick<Photo, 'id' | 'width' | 'height' | 'fingerprint'>;

export type UploadState = 'reducing' | 'queued' | 'uploading' | 'done' | 'failed';

export class TooManyPhotos extends Error {
  constructor() {
    super(`A lot holds at most ${LIMITS.photosPerLot} photos.`);
    this.name = 'TooManyPhotos';
  }
}

export function assertRoomFor(photoCount: number): void {
  if (photoCount > LIMITS.photosPerLot) throw new TooManyPhotos();
}

/** Makes the photos' records after `lotEdits`, and queues their files for upload. */
export async function insertPhotos(
  tx: Tx,
  lots: { id: string; photos: NewPhoto[] }[],
  lotEdits: Edit[],
): Promise<void> {
  const photos = lots.flatMap((lot) => lot.photos.map((photo) => ({ ...photo, lotId: lot.id })));
  await applyEdits(tx, [
    ...lotEdits,
    ...photos.map(({ id, lotId, width, height, fingerprint }): Edit => ({
      kind: 'photo',
      recordId: id,
      creates: true,
      fields: { lotId, width, height, fingerprint },
    })),
  ]);
  await insertRows(
    tx,
    'photo_files (photo_id, upload_state)',
    photos.map(({ id, width }) => [id, width === null ? 'reducing' : 'queued']),
  );
}

/** Both sizes are on the shelf. Does nothing for a shot that is not in a lot yet. */
export async function notePhotoReduced(
  tx: Tx,
  id: string,
  { width, height }: { width: number; height: number },
): Promise<void> {
  if (!(await readRecord(tx, 'photo', id))) return;
  await applyEdits(tx, [{ kind: 'photo', recordId: id, fields: { width, height } }]);
  await setUploadState(tx, id, 'queued');
}

/** Takes a picture that could not be read out of its lot. */
export async function dropUnreadablePhoto(tx: Tx, id: string): Promise<void> {
  if (!(await readRecord(tx, 'photo', id))) return;
  await applyEdits(tx, [{ kind: 'photo', recordId: id, fields: { deletedAt: tx.now() } }]);
  await tx.run('DELETE FROM photo_files WHERE photo_id = ?', id);
}

export function setUploadState(
  tx: Tx,
  id: string,
  state: UploadState,
  failure: string | null = null,
): Promise<void> {
  return tx.run('INSERT OR REPLACE INTO photo_files VALUES (?, ?, ?)', id, state, failure);
}
