import pLimit from 'p-limit';
import type { Settings } from '../config/env';
import { createLog } from '../config/log';
import { openDatabase, type Queries } from '../database';
import { BACKED_UP_TABLES, clearTables, insertPage } from '../models/backup.model';
import { listOrganisations, lockFounding } from '../models/organisations.model';
import { openFileStore } from '../storage';
import type { FileStore } from '../storage/fileStore';
import { withArchive, type Archive } from './archive';
import { FILES, pagesFolder, type Manifest } from './layout';

type Progress = (line: string) => void;

/** Each file waits for the disk to sync, and several can wait together. */
const FILES_AT_ONCE = 8;

const percent = (done: number, total: number) => `${Math.floor((100 * done) / total)}%`;

const under = ({ entries }: Archive, folder: string) =>
  entries.filter(({ fileName }) => fileName.startsWith(folder));

async function refuseIfUsed(db: Queries): Promise<void> {
  if ((await listOrganisations(db)).length === 0) return;
  throw new Error(
    'This database already holds an organisation. Restore into a new DATA_DIR or DATABASE_URL.',
  );
}

async function check(archive: Archive, progress: Progress): Promise<void> {
  for (const [done, entry] of archive.entries.entries()) {
    progress(`Checking the backup: ${percent(done, archive.entries.length)}`);
    await archive.read(entry);
  }
}

async function restoreFiles(archive: Archive, files: FileStore, progress: Progress): Promise<void> {
  const entries = under(archive, FILES);
  const limit = pLimit(FILES_AT_ONCE);
  await limit
    .map(entries, async (entry, done) => {
      progress(`Restoring photos: ${percent(done, entries.length)}`);
      await files.put(entry.fileName.slice(FILES.length), await archive.read(entry));
    })
    .finally(limit.clearQueue);
}

async function restoreTables(archive: Archive, tx: Queries, progress: Progress): Promise<void> {
  await lockFounding(tx);
  await refuseIfUsed(tx);
  // A server that started here once has left a signing key and an invitation.
  await clearTables(tx);
  const pages = BACKED_UP_TABLES.flatMap((table) =>
    under(archive, pagesFolder(table)).map((entry) => ({ table, entry })),
  );
  for (const [done, { table, entry }] of pages.entries()) {
    progress(`Restoring the database: ${percent(done, pages.length)}`);
    await insertPage(tx, table, (await archive.read(entry)).toString());
  }
}

/** It never overwrites an organisation. The rows go in last and at once, so one that is cut short can be run again. */
export function restore(settings: Settings, file: string, progress: Progress): Promise<Manifest> {
  return withArchive(file, async (archive) => {
    const database = await openDatabase(settings, createLog());
    try {
      await refuseIfUsed(database.unscoped);
      await check(archive, progress);
      await restoreFiles(archive, openFileStore(settings), progress);
      await database.unscoped.transaction((tx) => restoreTables(archive, tx, progress));
      await database.executeSql('analyze');
      return archive.manifest;
    } finally {
      await database.close();
    }
  });
}
