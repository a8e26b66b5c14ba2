import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { archive, type ArchiveEntry } from '../writers/archive';

/** Names are ASCII. */
export interface ZipWriter {
  /** Compressed, and held in memory until its turn comes. */
  addJson(name: string, value: unknown): void;
  /** Resolves once the bytes are on their way to the file, so that a long run of photos never piles up. */
  addPicture(name: string, bytes: Buffer): Promise<void>;
}

/** `file` appears only once it is whole and on the disk, readable by its owner alone. */
export async function writeZip<Result>(
  file: string,
  fill: (zip: ZipWriter) => Promise<Result>,
): Promise<Result> {
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const output = await fs.open(partial, 'wx', 0o600);
  const entries = new PassThrough({ objectMode: true, highWaterMark: 1 });
  const add = (entry: ArchiveEntry, done?: (error?: Error | null) => void) => void entries.write(entry, done);
  const writer: ZipWriter = {
    addJson: (name, value) => add({ name, content: JSON.stringify(value) }),
    addPicture: (name, content) =>
      new Promise((resolve, reject) =>
        add({ name, content }, (error) => (error ? reject(error) : resolve())),
      ),
  };
  try {
    const filled = fill(writer).then((result) => (entries.end(), result));
    const [result] = await Promise.all([filled, fs.writeFile(output, archive(entries))]);
    await output.sync();
    await output.close();
    await fs.rename(partial, file);
    return result;
  } catch (error) {
    entries.destroy();
    await output.close();
    await fs.rm(partial, { force: true });
    throw error;
  }
}
