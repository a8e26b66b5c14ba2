import { PHOTO_SIZES, Refusal, type PhotoSize } from '@art-inventory/core';
import { photoStanding } from '../models/photos.model';
import { renditionsOf } from '../pictures/renditions';
import { photoKey } from '../storage/keys';
import type { Foundation } from './foundation';
import type { RecordService } from './records.service';

const erased = () => new Refusal('erased', 'This photo was erased.');

export function createPhotoService({ database, files }: Foundation, records: RecordService) {
  const standingOf = (orgId: string, id: string) =>
    database.inOrganisation(orgId, (tx) => photoStanding(tx, orgId, id));

  async function removeFiles(orgId: string, id: string): Promise<void> {
    await Promise.all(PHOTO_SIZES.map((size) => files.remove(photoKey(orgId, id, size))));
  }

  async function isStored(key: string): Promise<boolean> {
    const file = await files.stream(key);
    file?.body.destroy();
    return !!file;
  }

  /** The photo, or its whole organisation, may have been erased while the files were written. */
  async function register(orgId: string, id: string): Promise<void> {
    try {
      await records.notePhotoStored(orgId, id);
    } catch (error) {
      if (error instanceof Refusal) await removeFiles(orgId, id);
      throw error;
    }
  }

  return {
    removeFiles,
    register,

    /** The first picture sent under an id stays: devices keep their copies of it for good. */
    async store(orgId: string, id: string, upload: Buffer): Promise<string> {
      const { full, thumbnail } = await renditionsOf(upload);
      if ((await standingOf(orgId, id)) === 'erased') throw erased();
      const key = photoKey(orgId, id);
      if (!(await isStored(key))) {
        // In this order, a full picture always has its thumbnail.
        await files.put(photoKey(orgId, id, 'thumbnail'), thumbnail);
        await files.put(key, full);
      }
      await register(orgId, id);
      return key;
    },

    async open(orgId: string, id: string, size: PhotoSize) {
      const standing = await standingOf(orgId, id);
      if (standing === 'erased') throw erased();
      const file = standing === 'live' && (await files.stream(photoKey(orgId, id, size)));
      if (!file) throw new Refusal('not_found', 'There is no such photo.');
      return file;
    },
  };
}
export type PhotoService = ReturnType<typeof createPhotoService>;
