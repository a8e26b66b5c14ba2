import { randomUUID } from 'node:crypto';
import { Refusal, type ExportRequest, type User } from '@art-inventory/core';
import { exportFileName } from '@art-inventory/core/catalogue';
import { daysFromNow } from '../config/time';
import { WriterPool } from '../exporting/writerPool';
import * as model from '../models/exports.model';
import { exportKey } from '../storage/keys';
import { createExportRuns } from './exportRuns.service';
import type { Foundation } from './foundation';

const QUEUE = 'export';
/** Two, so that a colleague's PDF need not wait for a long ZIP. */
const AT_ONCE = 2;
/** pg-boss notices a dead worker only when the whole job times out. A silent export is requeued sooner. */
const SILENCE_SECONDS = 10;
const WATCH_EVERY_MS = 3000;
/** The server's own start comes first. */
const FIRST_WRITER_AFTER_MS = 5000;

const noSuchExport = () => new Refusal('not_found', 'There is no such export, or it has expired.');

export function createExportService(foundation: Foundation) {
  const { database, files, jobs, log } = foundation;
  const writers = new WriterPool();
  const runs = createExportRuns(foundation, writers);
  const workerIds: string[] = [];

  async function enqueue({ orgId, id }: model.ExportKey): Promise<void> {
    await jobs.send(QUEUE, { orgId, id }, { retryLimit: 0, expireInHours: 12 });
    for (const workerId of workerIds) jobs.notifyWorker(workerId);
  }

  async function requeueSilent(): Promise<void> {
    for (const key of await model.releaseSilentExports(database.unscoped, SILENCE_SECONDS))
      await enqueue(key);
  }

  async function find(key: model.ExportKey): Promise<model.ExportRow> {
    const row = await database.inOrganisation(key.orgId, (tx) => model.findExport(tx, key));
    if (!row) throw noSuchExport();
    return row;
  }

  return {
    find,

    async start(user: User, { inventoryId, format, ...asked }: ExportRequest): Promise<model.ExportRow> {
      const { orgId } = user;
      const row = await database.inOrganisation(orgId, async (tx) => {
        const found = await model.liveInventory(tx, orgId, inventoryId);
        if (!found) throw new Refusal('not_found', 'There is no such inventory.');
        if (!(await model.hasLiveLot(tx, orgId, inventoryId))) {
          throw new Refusal('nothing_to_export', 'This inventory has no lots.');
        }
        return model.insertExport(tx, {
          orgId,
          id: randomUUID(),
          userId: user.id,
          inventoryId,
          format,
          options: { ...asked, locale: asked.locale ?? user.locale, unit: asked.unit ?? user.defaultUnit },
          fileName: exportFileName(found.inventory, format),
          expiresAt: daysFromNow(1),
        });
      });
      await enqueue(row);
      return row;
    },

    async open(key: model.ExportKey) {
      const { state, format, fileName } = await find(key);
      if (state !== 'done') throw new Refusal('not_found', 'This export has no file yet.');
      const file = await files.stream(exportKey(key.orgId, key.id));
      if (!file) throw noSuchExport();
      return { ...file, format, fileName };
    },

    async startWorking(): Promise<void> {
      const work = async ([job]: { data: model.ExportKey }[]) => job && runs.run(job.data);
      while (workerIds.length < AT_ONCE)
        workerIds.push(await jobs.work(QUEUE, { pollingIntervalSeconds: 1 }, work));
      writers.prepareAfter(FIRST_WRITER_AFTER_MS);
      const watch = setInterval(() => {
        requeueSilent().catch((error: unknown) => log.fault('Export queue', error));
      }, WATCH_EVERY_MS);
      jobs.on('stopped', () => {
        clearInterval(watch);
        writers.close();
      });
    },
  };
}
