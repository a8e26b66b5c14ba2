import fs from 'node:fs/promises';
import { setImmediate as breathe } from 'node:timers/promises';
import { PHOTO_SIZES } from '@art-inventory/core';
import { VERSION } from '../config/version';
import type { Queries } from '../database';
import { BACKED_UP_TABLES, pagesOf, storedPhotos } from '../models/backup.model';
import type { Foundation } from '../services/foundation';
import { photoKey } from '../storage/keys';
import { writeZip, type ZipWriter } from '../storage/zipFile';
import { currentMigration, FILES, MANIFEST, pagesFolder, type Manifest } from './layout';

type Site = Pick<Foundation, 'database' | 'files'>;
type Progress = (line: string) => void;

const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** Never waits for the disk: the embedded database serves nobody else until this ends. */
async function addTables(zip: ZipWriter, tx: Queries, progress: Progress) {
  let rows = 0;
  for (const table of BACKED_UP_TABLES) {
    for await (const page of pagesOf(tx, table)) {
      zip.addJson(`${pagesFolder(table)}${rows}.json`, page);
      rows += page.length;
      progress(`Saving the database: ${rows} rows`);
      await breathe();
    }
  }
  return storedPhotos(tx);
}

async function fill(zip: ZipWriter, { database, files }: Site, progress: Progress) {
  const createdAt = new Date().toISOString();
  const listed = await database.unscoped.transaction((tx) => addTables(zip, tx, progress), SNAPSHOT);

  let photos = 0;
  for (const [done, { orgId, id }] of listed.entries()) {
    progress(`Saving photos: ${done + 1} of ${listed.length}`);
    for (const size of PHOTO_SIZES) {
      const key = photoKey(orgId, id, size);
      const bytes = await files.read(key);
      if (!bytes) continue;
      await zip.addPicture(FILES + key, bytes);
      if (size === 'full') photos += 1;
    }
  }

  const made = { product: 'art-inventory', version: VERSION, migration: currentMigration() } as const;
  zip.addJson(MANIFEST, { ...made, createdAt, photos } satisfies Manifest);
  return { photos, missingPhotos: listed.length - photos };
}

/** The rows are those of one instant. */
export async function backUp(site: Site, file: string, progress: Progress) {
  const counts = await writeZip(file, (zip) => fill(zip, site, progress));
  return { ...counts, bytes: (await fs.stat(file)).size };
}
