import PgBoss from 'pg-boss';
import type { Log } from '../config/log';
import type { Connection } from './connection';

const QUEUES = ['export', 'purge', 'sweep'];

export async function startJobQueue({ executeSql, alone }: Connection, log: Log): Promise<PgBoss> {
  const jobs = new PgBoss({ db: { executeSql }, schedule: false, maintenanceIntervalSeconds: 30 });
  jobs.on('error', (error) => log.fault('Job queue', error));
  // Two processes that create the same queue at once deadlock.
  await alone(async () => {
    await jobs.start();
    for (const name of QUEUES) await jobs.createQueue(name);
  });
  return jobs;
}
