import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { Refusal, tombstoneOf, type SyncedRecord } from '@art-inventory/core';
import { daysFromNow, HOUR_MS } from '../config/time';
import type { Queries } from '../database';
import { storedPhotoIds } from '../models/commits.model';
import { listOrganisations, lockOrganisation } from '../models/organisations.model';
import * as model from '../models/purge.model';
import { childrenOf } from '../models/records.model';
import { exportKey, idInKey, isAbandoned, photoKey } from '../storage/keys';
import type { Foundation } from './foundation';
import type { PhotoService } from './photos.service';
import type { RecordService } from './records.service';
import { SESSION_IDLE_DAYS } from './sessions.service';

const BATCH = 200;
const SYNC_HISTORY_DAYS = 180;

/** The purge reads only what is due. The sweep reads everything, for what a crash or a restore left. */
const EVERY_HOURS = { purge: 1, sweep: 12 };
type Task = keyof typeof EVERY_HOURS;

export function createPurgeService(foundation: Foundation, records: RecordService, photos: PhotoService) {
  const { settings, database, files, jobs, log } = foundation;
  const { inOrganisation } = database;

  async function removePhotoFiles(orgId: string, ids: string[]): Promise<void> {
    for (const id of ids) await photos.removeFiles(orgId, id);
    await inOrganisation(orgId, (tx) => model.dropFiles(tx, orgId, ids));
  }

  /** Chooses under the organisation's lock, so that an Undo that has just arrived is respected. */
  async function erase(orgId: string, choose: (tx: Queries) => Promise<SyncedRecord[]>): Promise<number> {
    for (let total = 0; ; await yieldToRequests()) {
      const tombstones = await records.rewriteRecords(orgId, async (_source, tx) => {
        const chosen = await choose(tx);
        const lotIds = chosen.filter(({ kind }) => kind === 'lot').map(({ id }) => id);
        const doomed = [...chosen, ...(await childrenOf(tx, orgId, lotIds))].filter(({ erased }) => !erased);
        return [...new Map(doomed.map((record) => [record.id, tombstoneOf(record, Date.now())])).values()];
      });
      if (tombstones.length === 0) return total;
      total += tombstones.length;
      await removePhotoFiles(
        orgId,
        tombstones.filter(({ kind }) => kind === 'photo').map(({ id }) => id),
      );
    }
  }

  /** Listed before the rows are read, since a new export has its row before its file. */
  async function removeUnlistedExports(orgId: string): Promise<void> {
    const keys: string[] = [];
    for await (const key of files.list(exportKey(orgId, ''))) keys.push(key);
    const kept = new Set(await inOrganisation(orgId, (tx) => model.exportIds(tx, orgId)));
    for (const key of keys) if (!kept.has(idInKey(key))) await files.remove(key);
  }

  /** Files that a crash left without a row get one, and then age like any other upload. */
  async function registerStrayFiles(orgId: string): Promise<void> {
    const ids: string[] = [];
    for await (const key of files.list(`${orgId}/photos/`)) {
      if (isAbandoned(key)) await files.remove(key);
      else if (key === photoKey(orgId, idInKey(key))) ids.push(idInKey(key));
    }
    for (let start = 0; start < ids.length; start += BATCH, await yieldToRequests()) {
      const batch = ids.slice(start, start + BATCH);
      const known = await inOrganisation(orgId, (tx) => storedPhotoIds.among(tx, orgId, batch));
      for (const id of batch.filter((candidate) => !known.has(candidate))) {
        await photos.register(orgId, id).catch((error: unknown) => {
          if (!(error instanceof Refusal && error.code === 'erased')) throw error;
        });
      }
    }
  }

  async function purge(orgId: string, cutoff = daysFromNow(-settings.RETENTION_DAYS)): Promise<number> {
    const erased = await erase(orgId, (tx) => model.deletedBefore(tx, orgId, cutoff, BATCH));
    await inOrganisation(orgId, async (tx) => {
      await model.dropExports(tx, orgId, new Date());
      await model.dropRemovedMembers(tx, orgId, cutoff);
    });
    await removeUnlistedExports(orgId);
    return erased;
  }

  async function sweep(orgId: string): Promise<void> {
    await erase(orgId, (tx) => model.photosOfErasedLots(tx, orgId, BATCH));
    await registerStrayFiles(orgId);
    const unwanted = await inOrganisation(orgId, async (tx) => {
      await model.pruneHistory(tx, orgId, daysFromNow(-SYNC_HISTORY_DAYS));
      await lockOrganisation(tx, orgId);
      const unclaimed = await model.dropUnclaimedFiles(tx, orgId, daysFromNow(-settings.RETENTION_DAYS));
      return [...unclaimed, ...(await model.filesOfErasedPhotos(tx, orgId))];
    });
    await removePhotoFiles(orgId, unwanted);
  }

  /** One organisation's fault holds up no other. */
  async function run(task: Task): Promise<void> {
    await model.pruneAccess(database.unscoped, daysFromNow(-SESSION_IDLE_DAYS));
    for (const { id } of await listOrganisations(database.unscoped)) {
      await { purge, sweep }[task](id).catch((error: unknown) => log.fault(`The ${task}`, error));
    }
  }

  return {
    run,
    removeUnlistedExports,

    /** Without waiting for the retention period. Exports go too, since they may show what is erased. */
    async eraseDeleted(orgId: string): Promise<number> {
      await inOrganisation(orgId, (tx) => model.dropExports(tx, orgId));
      const erased = await purge(orgId, daysFromNow(1));
      await sweep(orgId);
      return erased;
    },

    /** Not a cron entry, which a server that is switched off at night would always miss. */
    async startWorking(): Promise<void> {
      for (const [task, singletonHours] of Object.entries(EVERY_HOURS) as [Task, number][]) {
        await jobs.work(task, { pollingIntervalSeconds: 10 }, () => run(task));
        const ask = () =>
          jobs.send(task, {}, { singletonHours, startAfter: 60, expireInHours: 6, retryLimit: 0 });
        await ask();
        const timer = setInterval(() => ask().catch((error) => log.fault(`The ${task}`, error)), HOUR_MS / 4);
        jobs.on('stopped', () => clearInterval(timer));
      }
    },
  };
}
export type PurgeService = ReturnType<typeof createPurgeService>;
