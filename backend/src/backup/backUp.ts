import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate as breathe } from 'node:timers/promises';
import { PHOTO_SIZES } from '@art-inventory/core';
import { ZipFile } from 'yazl';
import { VERSION } from '../config/version';
import type { Queries } from '../database';
import { BACKED_UP_TABLES, pagesOf, storedPhotos } from '../models/backup.model';
import type { Foundation } from '../services/foundation';
import { photoKey } from '../storage/keys';
import { currentMigration, FILES, MANIFEST, pagesFolder, type Manifest } from './layout';

type Site = Pick<Foundation, 'database' | 'files'>;
type Progress = (line: string) => void;

const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

const jsonOf = (value: unknown) => Buffer.from(JSON.stringify(value));

/** Never waits for the disk: the embedded database serves nobody else until this ends. */
async function addTables(zip: ZipFile, tx: Queries, progress: Progress) {
  let rows = 0;
  for (const table of BACKED_UP_TABLES) {
    for await (const page of pagesOf(tx, table)) {
      zip.addBuffer(jsonOf(page), `${pagesFolder(table)}${rows}.json`);
      rows += page.length;
      progress(`Saving the database: ${rows} rows`);
      await breathe();
    }
  }
  return storedPhotos(tx);
}

async function fill(zip: ZipFile, { database, files }: Site, progress: Progress, failed: AbortSignal) {
  const createdAt = new Date().toISOString();
  const listed = await database.unscoped.transaction((tx) => addTables(zip, tx, progress), SNAPSHOT);

  let photos = 0;
  for (const [done, { orgId, id }] of listed.entries()) {
    progress(`Saving photos: ${done + 1} of ${listed.length}`);
    for (const size of PHOTO_SIZES) {
      const key = photoKey(orgId, id, size);
      const bytes = await files.read(key);
      if (!bytes) continue;
      const content = Readable.from([bytes]);
      zip.addReadStream(content, FILES + key, { compress: false, size: bytes.length });
      await finished(content, { signal: failed });
      if (size === 'full') photos += 1;
    }
  }

  const manifest: Manifest = {
    product: 'art-inventory',
    version: VERSION,
    migration: currentMigration(),
    createdAt,
    photos,
  };
  zip.addBuffer(jsonOf(manifest), MANIFEST);
  zip.end();
  return { photos, missingPhotos: listed.length - photos };
}

/** The rows are those of one instant. `file` appears only once it is whole and on the disk. */
export async function backUp(site: Site, file: string, progress: Progress) {
  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const output = await fs.open(partial, 'wx', 0o600);
  const zip = new ZipFile();
  const failure = new AbortController();
  try {
    const [counts] = await Promise.all([
      fill(zip, site, progress, failure.signal),
      fs.writeFile(output, zip.outputStream),
    ]);
    await output.sync();
    await output.close();
    await fs.rename(partial, file);
    return { ...counts, bytes: (await fs.stat(file)).size };
  } catch (error) {
    failure.abort();
    await output.close();
    await fs.rm(partial, { force: true });
    throw error;
  }
}
