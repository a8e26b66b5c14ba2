import { parentIdOf, type Change, type SyncedRecord, type SyncResponse } from '@art-inventory/core';
import { rescueTrays } from './actions/rescue';
import { withPending } from './edits';
import { reindexLots } from './lotIndex';
import type { Outgoing } from './outbox';
import { groupBy } from './records';
import { writeSetting } from './settings';
import { EACH, eachIdOf, insertRows, type Tx } from './tx';

/** Queues everything that the server once had, parents first, and starts the pull afresh. */
async function offerEverything(tx: Tx): Promise<void> {
  await tx.run(
    `INSERT OR IGNORE INTO changes (id, record_id, is_offer, body)
     SELECT id, id, 1, server FROM records WHERE server IS NOT NULL ORDER BY kind, server ->> 'lotNumber'`,
  );
}

/** A refused change that is retried must not undo a later one that got through. */
async function trimOvertaken(tx: Tx, accepted: Change[]): Promise<void> {
  const rows = await tx.all<{ body: string }>(
    'SELECT body FROM changes WHERE refusal IS NOT NULL AND NOT is_offer',
  );
  for (const refused of rows.map(({ body }) => JSON.parse(body) as Change)) {
    const later = accepted.filter(({ recordId, id }) => recordId === refused.recordId && id > refused.id);
    if (later.length === 0) continue;
    const kept = Object.entries(refused.fields).filter(([field]) =>
      later.every(({ fields }) => !(field in fields)),
    );
    if (kept.length === 0) await tx.run('DELETE FROM changes WHERE id = ?', refused.id);
    else
      await tx.run(
        'UPDATE changes SET body = ? WHERE id = ?',
        JSON.stringify({ ...refused, fields: Object.fromEntries(kept) }),
        refused.id,
      );
  }
}

async function acknowledge(tx: Tx, { request, changes }: Outgoing, { refused }: SyncResponse): Promise<void> {
  const sent = [...request.offers, ...request.changes];
  if (sent.length === 0) return;
  for (const { id, reason } of refused)
    await tx.run('UPDATE changes SET refusal = ? WHERE id = ?', reason, id);
  await tx.run(`DELETE FROM changes WHERE id IN ${EACH} AND refusal IS NULL`, eachIdOf(sent));
  const refusedIds = new Set(refused.map(({ id }) => id));
  await trimOvertaken(
    tx,
    changes.filter(({ id }) => !refusedIds.has(id)),
  );
}

async function forget(tx: Tx, erased: SyncedRecord[]): Promise<void> {
  if (erased.length === 0) return;
  await tx.run(`DELETE FROM changes WHERE record_id IN ${EACH}`, eachIdOf(erased));
  await tx.run(`DELETE FROM draft_jobs WHERE lot_id IN ${EACH}`, eachIdOf(erased));
  await tx.run(`DELETE FROM photo_files WHERE photo_id IN ${EACH}`, eachIdOf(erased));
  await tx.run(`DELETE FROM settings WHERE substr(key, instr(key, ':') + 1) IN ${EACH}`, eachIdOf(erased));
}

/** The server's word on its files stands: after a restore, it may have lost some. */
async function followUploads(tx: Tx, records: SyncedRecord[]): Promise<void> {
  const photos = records.filter((record) => record.kind === 'photo');
  if (photos.length === 0) return;
  await tx.run(
    `UPDATE photo_files SET upload_state = 'done', failure = NULL WHERE photo_id IN ${EACH}`,
    eachIdOf(photos.filter(({ storagePath }) => storagePath !== null)),
  );
  await tx.run(
    `UPDATE photo_files SET upload_state = 'queued' WHERE photo_id IN ${EACH} AND +upload_state = 'done'`,
    eachIdOf(photos.filter(({ storagePath }) => storagePath === null)),
  );
}

async function storeRecords(tx: Tx, records: SyncedRecord[]): Promise<void> {
  if (records.length === 0) return;
  await rescueTrays(tx, records);
  await forget(
    tx,
    records.filter(({ erased }) => erased),
  );
  const rows = await tx.all<{ body: string }>(
    `SELECT body FROM changes WHERE record_id IN ${EACH} AND NOT is_offer ORDER BY seq`,
    eachIdOf(records),
  );
  const pending = groupBy(
    rows.map(({ body }) => JSON.parse(body) as Change),
    ({ recordId }) => recordId,
  );
  const left = await tx.all<{ lotId: string }>(
    `SELECT parent_id AS lotId FROM records WHERE id IN ${EACH} AND kind = 'photo'`,
    eachIdOf(records),
  );

  const shown = records.map((server) => ({
    server,
    view: (pending.get(server.id) ?? []).reduce<SyncedRecord>(
      (record, change) => withPending(tx, record, change),
      server,
    ),
  }));
  await insertRows(
    tx,
    'records (id, kind, parent_id, server, local)',
    shown.map(({ server, view }) => [
      server.id,
      server.kind,
      parentIdOf(view),
      JSON.stringify(server),
      view === server ? null : JSON.stringify(view),
    ]),
    'ON CONFLICT (id) DO UPDATE SET parent_id = excluded.parent_id, server = excluded.server, local = excluded.local',
  );
  await reindexLots(
    tx,
    shown.map(({ view }) => view),
    left.map(({ lotId }) => lotId),
  );
  await followUploads(tx, records);
}

/** Stores a reply with its cursor. Edits made since the request left stay pending, on top. */
export async function storeReply(tx: Tx, outgoing: Outgoing, reply: SyncResponse): Promise<void> {
  if (reply.restored) await offerEverything(tx);
  else {
    await acknowledge(tx, outgoing, reply);
    await storeRecords(tx, reply.records);
  }
  await writeSetting(tx, 'cursor', reply.cursor);
}
