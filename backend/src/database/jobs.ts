import PgBoss from 'pg-boss';
import type { Log } from '../config/log';
import type { Connection } from './connection';

export async function startJobQueue({ executeSql }: Connection, log: Log): Promise<PgBoss> {
  const jobs = new PgBoss({ db: { executeSql }, schedule: false, maintenanceIntervalSeconds: 30 });
  jobs.on('error', (error) => log.fault('Job queue', error));
  return jobs.start();
}
