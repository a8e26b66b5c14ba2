import type { Settings } from './config/env';
import { createLog } from './config/log';
import { openDatabase } from './database';
import { startJobQueue } from './database/jobs';
import { createServices, type Services } from './services';
import type { Foundation } from './services/foundation';
import { openFileStore } from './storage';

export type BackendOverrides = Partial<Pick<Foundation, 'log' | 'files' | 'draftEngine'>>;

export interface Backend extends Foundation {
  services: Services;
  close(): Promise<void>;
}

/** Everything but HTTP: what a server, a worker and the operator's commands have in common. */
export async function openBackend(settings: Settings, overrides: BackendOverrides = {}): Promise<Backend> {
  const { log = createLog(), files = openFileStore(settings), draftEngine } = overrides;
  const database = await openDatabase(settings, log);
  let jobs: Foundation['jobs'] | undefined;
  const close = async () => {
    await jobs?.stop({ timeout: 5000 });
    await database.close();
  };
  try {
    jobs = await startJobQueue(database, log);
    const foundation = { settings, log, database, files, jobs, draftEngine };
    return { ...foundation, services: await createServices(foundation), close };
  } catch (error) {
    await close();
    throw error;
  }
}
