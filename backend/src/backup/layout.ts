// A backup is a ZIP: a manifest, pages of rows under tables/, and the photos under files/.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { z } from 'zod';
import { MIGRATIONS } from '../database/connection';

export const MANIFEST = 'manifest.json';
export const FILES = 'files/';
export const pagesFolder = (table: string) => `tables/${table}/`;

export const manifestSchema = z.object({
  product: z.literal('art-inventory'),
  version: z.string(),
  /** Rows fit only the tables that they came from. */
  migration: z.number(),
  createdAt: z.iso.datetime(),
  photos: z.int(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const currentMigration = () => readMigrationFiles(MIGRATIONS).length;
