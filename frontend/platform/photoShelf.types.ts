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

/** A picture outside the shelf: a Blob in a browser, a file's URI on a phone. */
export type LooseFile = Blob | string;

/** `original` is the picture as it was shot or picked, kept only until it has been reduced. */
export type ShelfCopy = PhotoSize | 'original';

export interface ShownFile {
  uri: string;
  release(): void;
}

/** One user's photos on this device. */
export interface PhotoShelf extends PhotoFiles {
  /** Takes the file over: on a phone it is moved, not copied. Whole or not at all. */
  keep(photoId: string, copy: ShelfCopy, file: LooseFile): Promise<void>;
  remove(photoId: string, copy: ShelfCopy): Promise<void>;
  original(photoId: string): Promise<LooseFile | undefined>;
  /** The ids of the photos whose original is here. */
  originals(): Promise<string[]>;
  /** An address for an image view, good until it is released. */
  show(photoId: string, size: PhotoSize): Promise<ShownFile | undefined>;
  /** Tells when a size of this photo arrives. Returns the way to stop. */
  watch(photoId: string, listener: () => void): () => void;
  /** Removes every file, at sign-out. */
  wipe(): Promise<void>;
}
