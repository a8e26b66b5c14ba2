import type PgBoss from 'pg-boss';
import type { Settings } from '../config/env';
import type { Log } from '../config/log';
import type { Database } from '../database';
import type { FileStore } from '../storage/fileStore';
import type { DraftEngine } from '../vision/contract';

/** What every service is built on. */
export interface Foundation {
  settings: Settings;
  log: Log;
  database: Database;
  files: FileStore;
  /** Already started. */
  jobs: PgBoss;
  /** Only a server has one; workers and the operator's commands draft nothing. */
  draftEngine?: DraftEngine;
}
