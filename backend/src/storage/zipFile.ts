import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipWriter {
  /** Compressed, and held in memory until its turn comes. */
  addJson(name: string, value: unknown): void;
  /** Resolves once the bytes have gone to the file, so that a long run of photos never piles up. */
  addPicture(name: string, bytes: Buffer): Promise<void>;
}

/** `file` appears only once it is whole and on the disk, readable by its owner alone. */
export async function writeZip<Result>(
  file: string,
  fill: (zip: ZipWriter) => Promise<Result>,
): Promise<Result> {
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const output = await fs.open(partial, 'wx', 0o600);
  const zip = new ZipFile();
  const failure = new AbortController();
  const writer: ZipWriter = {
    addJson: (name, value) => zip.addBuffer(Buffer.from(JSON.stringify(value)), name),
    addPicture(name, bytes) {
      const content = Readable.from([bytes]);
      zip.addReadStream(content, name, { compress: false, size: bytes.length });
      return finished(content, { signal: failure.signal });
    },
  };
  try {
    const filled = fill(writer).then((result) => (zip.end(), result));
    const [result] = await Promise.all([filled, fs.writeFile(output, zip.outputStream)]);
    await output.sync();
    await output.close();
    await fs.rename(partial, file);
    return result;
  } catch (error) {
    failure.abort();
    await output.close();
    await fs.rm(partial, { force: true });
    throw error;
  }
}
