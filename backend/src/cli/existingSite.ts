import fs from 'node:fs';
import path from 'node:path';
import { readSettings, type Settings } from '../config/env';

/** Opening a wrong folder would make an empty database, and a command would then seem to succeed. */
export function settingsOfExistingSite(): Settings {
  const settings = readSettings();
  if (settings.DATABASE_URL || fs.existsSync(path.join(settings.DATA_DIR, 'database'))) return settings;
  throw new Error(
    `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
  );
}
