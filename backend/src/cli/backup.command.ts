import type { Command } from 'commander';
import { restore } from '../backup/restore';
import { readSettings } from '../config/env';
import { operate } from '../operator/channel';
import { settingsOfExistingSite } from './existingSite';
import { newFile, typedPath } from './paths';
import { withProgress } from './progress';

const photosIn = (count: number) => `${count} ${count === 1 ? 'photo' : 'photos'}`;

async function backUpTo(destination: string): Promise<void> {
  const settings = settingsOfExistingSite();
  const file = newFile(destination, `art-inventory-${new Date().toISOString().replace(/:|\.\d+/g, '')}.zip`);
  const { photos, missingPhotos, bytes } = await withProgress((show) =>
    operate(settings, 'backUp', { file }, show),
  );
  console.log(`Saved the database and ${photosIn(photos)} (${(bytes / 1e6).toFixed(1)} MB) to`);
  console.log(file);
  if (missingPhotos > 0) {
    throw new Error(`${photosIn(missingPhotos)} could not be found in storage. Check DATA_DIR or S3_URL.`);
  }
}

async function restoreFrom(file: string): Promise<void> {
  const settings = readSettings();
  const { createdAt, photos } = await withProgress((show) => restore(settings, typedPath(file), show));
  console.log(
    `Restored the database and ${photosIn(photos)}, as of ${createdAt.slice(0, 16).replace('T', ' ')} UTC.`,
  );
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('save the database and the photos in one file; the server may keep running')
    .argument('<destination>', 'a new .zip file, or a folder in which to make a dated one')
    .action(backUpTo);
  program
    .command('restore')
    .description('load a backup into an empty DATA_DIR or DATABASE_URL, with the server stopped')
    .argument('<file>', 'made by `backup`, from either kind of database')
    .action(restoreFrom);
}
