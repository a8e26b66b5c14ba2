import {
  LIMITS,
  type Change,
  type NumberRuns,
  type SyncedRecord,
  type SyncRequest,
} from '@art-inventory/core';
import { claimedNumbers } from './numbers';
import { readSetting } from './settings';
import type { Tx } from './tx';

/** Small enough that storing one never holds up a screen for long. */
const PAGE_RECORDS = 1000;
export const PAGE_CHANGES = 500;
/** A character takes up to three bytes. */
const PAGE_CHARACTERS = LIMITS.syncRequestBytes / 5;

export interface Outgoing {
  request: SyncRequest;
  changes: Change[];
  /** Whether changes remain after these. */
  more: boolean;
}

/** The next request: offers first, since later changes may concern records that the server lost. */
export async function nextRequest(tx: Tx, pageSize: number): Promise<Outgoing> {
  const waiting = (isOffer: number) =>
    tx.all<{ body: string }>(
      'SELECT body FROM changes WHERE refusal IS NULL AND is_offer = ? ORDER BY seq LIMIT ?',
      isOffer,
      pageSize + 1,
    );
  const offerRows = await waiting(1);
  const offering = offerRows.length > 0;
  const rows = offering ? offerRows : await waiting(0);

  let characters = 0;
  const items = rows
    .slice(0, pageSize)
    .filter(({ body }) => (characters += body.length) <= PAGE_CHARACTERS)
    .map(({ body }): unknown => JSON.parse(body));
  const changes = offering ? [] : (items as Change[]);
  const offers = offering ? (items as SyncedRecord[]) : [];

  const claimed: Record<string, NumberRuns> = {};
  for (const change of changes) {
    const inventoryId = change.kind === 'lot' && change.fields.inventoryId;
    if (inventoryId) claimed[inventoryId] ??= await claimedNumbers(tx, inventoryId);
  }
  for (const offer of offers) {
    if (offer.kind === 'lot') claimed[offer.inventoryId] ??= await offeredNumbers(tx, offer.inventoryId);
  }
  const request = {
    device: tx.device,
    cursor: (await readSetting(tx, 'cursor')) ?? null,
    // A pull would show the backup's older state until the offers are in.
    limit: offering ? 0 : PAGE_RECORDS,
    changes,
    offers,
    claimedNumbers: claimed,
    sentAt: Math.max(0, tx.now()),
  };
  return { request, changes, more: offering || items.length < rows.length };
}

async function offeredNumbers(tx: Tx, inventoryId: string): Promise<NumberRuns> {
  const [row] = await tx.all<{ highest: number | null }>(
    'SELECT max(lot_number) AS highest FROM lot_index WHERE inventory_id = ?',
    inventoryId,
  );
  return row?.highest ? [[1, row.highest]] : [];
}

export async function hasChangesToSend(tx: Tx): Promise<boolean> {
  return (await tx.all('SELECT 1 FROM changes WHERE refusal IS NULL LIMIT 1')).length > 0;
}

/** Sends refused changes and failed uploads again. */
export async function releaseStuck(tx: Tx): Promise<void> {
  await tx.run('UPDATE changes SET refusal = NULL WHERE refusal IS NOT NULL');
  await tx.run(
    "UPDATE photo_files SET upload_state = 'queued', failure = NULL WHERE upload_state = 'failed'",
  );
  // An upload that no pull has confirmed may have been lost in a restore. The next pull tells.
  await tx.run(
    `UPDATE photo_files SET upload_state = 'queued' WHERE upload_state = 'done'
     AND (SELECT server ->> 'storagePath' IS NULL AND NOT server ->> 'erased' FROM records WHERE id = photo_id)`,
  );
}
