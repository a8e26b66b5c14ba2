import type { LooseFile } from './photoShelf.types';

export interface PixelSize {
  width: number;
  height: number;
}

/** Upright sRGB JPEGs with no metadata. The size is that of `full`. */
export interface Reduced extends PixelSize {
  full: LooseFile;
  thumbnail: LooseFile;
}

export interface PickedFile {
  file: LooseFile;
  name: string;
  /** As EXIF writes it: `2024:03:31 14:05:09`. */
  exifTime?: string;
  /** Left out for a file that is plainly not a picture. */
  fingerprint?: string;
  /** Given where decoding too many would kill the app. */
  pixels?: number;
}

/** The device's image decoder. */
export interface Darkroom {
  /** How many pictures it may decode at once. */
  lanes: number;
  /** Undefined if the file is no readable picture. Throws when the fault is the device's, so that it is tried again. */
  reduce(original: LooseFile): Promise<Reduced | undefined>;
}

/** The device's photo picker. */
export interface Picker {
  /**
   * Empty when the person cancels. The limit (0 for none) is a promise because a browser's chooser
   * must open within the tap, and takes no limit anyway.
   */
  pick(limit: Promise<number>): Promise<PickedFile[] | 'denied'>;
  /** Clears what an earlier run left behind, and returns the files picked while the system killed the app. */
  recover(): Promise<PickedFile[]>;
  /** Drops the picker's copy of a file that will not be kept. */
  release(file: LooseFile): void;
}
