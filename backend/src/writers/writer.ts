import type { PhotoSize } from '@art-inventory/core';
import type { Catalogue } from '@art-inventory/core/catalogue';

export interface WriterTools {
  /** Null when the file is gone. */
  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer | null>;
  /** Called once for each lot. */
  lotWritten(): void;
}

/** Yields the file piece by piece, and goes no faster than its reader. */
export type Writer = (catalogue: Catalogue, tools: WriterTools) => AsyncIterable<Uint8Array>;

/** Enough to hide the wait for a disk or a bucket, and few enough to hold in memory. */
const READ_AHEAD = 16;

/** Returns a function that gives each item's result in turn, with the next reads already under way. */
export function readAhead<Item, Result>(items: Item[], read: (item: Item) => Promise<Result>) {
  const reads: Promise<Result>[] = [];
  let started = 0;
  return (): Promise<Result> => {
    for (const item of items.slice(started, started + READ_AHEAD - reads.length)) {
      const reading = read(item);
      // Its failure is reported when its turn comes.
      reading.catch(() => undefined);
      reads.push(reading);
      started += 1;
    }
    return reads.shift() ?? Promise.reject(new RangeError('Nothing is left to read.'));
  };
}
