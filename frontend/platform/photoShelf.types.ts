import type { PhotoSize } from '@art-inventory/core';

/** A file as `FormData` takes it: a Blob in a browser, a reference to a file on a phone. */
export type FilePart = Blob | { uri: string; name: string; type: string };

/** The part of the device's photo storage that sync and drafts use. Files are named by photo id. */
export interface PhotoFiles {
  has(photoId: string, size: PhotoSize): Promise<boolean>;
  /** Whole or not at all. */
  save(photoId: string, size: PhotoSize, jpeg: Uint8Array): Promise<void>;
  filePart(photoId: string, size: PhotoSize): Promise<FilePart>;
  /** Removing a missing file is no error. */
  remove(photoId: string, size: PhotoSize): Promise<void>;
}
