import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '@art-inventory/core';
import { HOUR_MS } from '../config/time';
import type { WriterPool } from '../exporting/writerPool';
import type { WriterProcess } from '../exporting/writerProcess';
import * as model from '../models/exports.model';
import { exportKey } from '../storage/keys';
import type { Foundation } from './foundation';

/** Few enough that the embedded database, which shares the server's thread, never holds it for long. */
const LOTS_A_BATCH = 100;
const REPORT_EVERY_MS = 400;
const FILE_LIFE_MS = HOUR_MS;
/** An export that keeps taking its server down must stop being tried. */
const MOST_ATTEMPTS = 3;

/** Carries exports from `queued` to `done` or `failed`. */
export function createExportRuns({ settings, database, files, log }: Foundation, writers: WriterPool) {
  async function feed(writer: WriterProcess, row: model.ExportRow): Promise<void> {
    const { orgId, id: exportId, inventoryId, format, options } = row;
    const readHeading = () =>
      database.inOrganisation(orgId, (tx) => model.liveInventory(tx, orgId, inventoryId));
    const heading = await readHeading();
    if (!heading) throw new Refusal('not_found', 'The inventory was deleted.');
    writer.tell({
      kind: 'begin',
      commission: { ...heading, settings, orgId, exportId, inventoryId, format, options },
    });

    const ids = await database.inOrganisation(orgId, (tx) => model.liveLotIds(tx, orgId, inventoryId));
    for (let start = 0; start < ids.length && writer.isAlive; start += LOTS_A_BATCH) {
      await nextTurn();
      const batch = ids.slice(start, start + LOTS_A_BATCH);
      const bodies = await database.inOrganisation(orgId, async (tx) => ({
        lots: await model.liveRecordsJson(tx, orgId, 'id', batch),
        photos: await model.liveRecordsJson(tx, orgId, 'parentId', batch),
      }));
      writer.tell({ kind: 'records', ...bodies });
    }
    // A Renumber between two batches would mix old numbers with new ones.
    if ((await readHeading())?.inventory.numbering !== heading.inventory.numbering) await feed(writer, row);
  }

  const report = (row: model.ExportRow, news: model.ExportNews) =>
    database.inOrganisation(row.orgId, (tx) => model.reportOnExport(tx, row, news));

  async function write(writer: WriterProcess, row: model.ExportRow): Promise<void> {
    let over = false;
    const reporting = setInterval(() => {
      report(row, { progress: writer.progress }).then(
        (stillOurs) => {
          if (!stillOurs && !over) writer.stop();
        },
        (error: unknown) => log.fault('Export progress', error),
      );
    }, REPORT_EVERY_MS);
    try {
      await feed(writer, row);
      await writer.write();
    } finally {
      over = true;
      clearInterval(reporting);
    }
  }

  /** Also finds the part of a file that a killed writer left. */
  async function removeFiles({ orgId, id }: model.ExportKey): Promise<void> {
    for await (const key of files.list(exportKey(orgId, id))) await files.remove(key);
  }

  async function fail(row: model.ExportRow, error: unknown): Promise<void> {
    const stillOurs = await report(row, {});
    if (!stillOurs) return;
    const code = error instanceof Refusal ? error.code : 'internal';
    if (code === 'internal' || code === 'storage_full') log.fault('Export', error);
    await removeFiles(row).finally(() => report(row, { state: 'failed', error: code }));
  }

  return {
    /** Does nothing if another worker has the export, or it is over. */
    async run(key: model.ExportKey): Promise<void> {
      const row = await database.inOrganisation(key.orgId, (tx) => model.claimExport(tx, key));
      if (!row) return;
      try {
        if (row.attempt > 1) await removeFiles(key);
        if (row.attempt > MOST_ATTEMPTS) throw new Error(`It was cut short ${MOST_ATTEMPTS} times.`);
        await writers.use((writer) => write(writer, row));
        await report(row, { state: 'done', progress: 1, expiresAt: new Date(Date.now() + FILE_LIFE_MS) });
      } catch (error) {
        // Left as it is, the export falls silent and is taken up again.
        if (writers.closed) return;
        await fail(row, error);
      }
      // Without this, an erasure during the run would leave the file behind.
      const kept = await database.inOrganisation(key.orgId, (tx) => model.findExport(tx, key));
      if (!kept) await removeFiles(key);
    },
  };
}
