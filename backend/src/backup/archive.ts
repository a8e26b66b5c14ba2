import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry } from 'yauzl';
import { codeOf } from '../config/log';
import { currentMigration, MANIFEST, manifestSchema, type Manifest } from './layout';

export interface Archive {
  manifest: Manifest;
  entries: Entry[];
  /** Throws if the entry fails its checksum. */
  read(entry: Entry): Promise<Buffer>;
}

/** Opens a backup that this version can restore, for the duration of `work`. */
export async function withArchive<Result>(file: string, work: (archive: Archive) => Promise<Result>) {
  const unreadable = (error?: unknown): never => {
    throw codeOf(error) ? error : new Error(`${file} is not an Art Inventory backup, or it was cut short.`);
  };
  const zip = await yauzl.openPromise(file, { autoClose: false }).catch(unreadable);

  async function read(entry: Entry): Promise<Buffer> {
    const bytes = await zip
      .openReadStreamPromise(entry)
      .then(buffer)
      .catch(() => undefined);
    if (bytes && crc32(bytes) === entry.crc32) return bytes;
    throw new Error(`${file} is damaged: ${entry.fileName} fails its checksum.`);
  }

  async function readContents() {
    const entries: Entry[] = [];
    for await (const entry of zip.eachEntry()) if (!entry.fileName.endsWith('/')) entries.push(entry);
    const stored = entries.find(({ fileName }) => fileName === MANIFEST) ?? unreadable();
    return { entries, manifest: manifestSchema.parse(JSON.parse((await read(stored)).toString())) };
  }

  try {
    const { entries, manifest } = await readContents().catch(unreadable);
    if (manifest.migration !== currentMigration()) {
      throw new Error(
        `This backup has the tables of version ${manifest.version}. Restore it with that version.`,
      );
    }
    return await work({ manifest, entries, read });
  } finally {
    zip.close();
  }
}
