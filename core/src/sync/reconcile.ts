import type { RefusalReason, SyncRequest, SyncResponse } from '../api/sync';
import { inventoryFieldsSchema } from '../records/inventory';
import { lotFieldsSchema, type Lot } from '../records/lot';
import { highIsBelowLow } from '../records/lotRules';
import { photoFieldsSchema, type Photo } from '../records/photo';
import { blankRecord, parentIdOf, recordSchema, tombstoneOf, type SyncedRecord } from '../records/record';
import { changeSchema, type Change } from './change';
import { Ledger, type RecordSource } from './ledger';
import { CLOCK_SLACK_MS, mergeChange, mergeOffer } from './merge';
import { placeLot, placePhoto, type Placing } from './placement';

export interface SyncContext {
  source: RecordSource;
  userId: string;
  now: number;
  /** Of the request's changes, those applied by an earlier request. */
  alreadyApplied: Set<string>;
}

export interface Reconciliation {
  changed: SyncedRecord[];
  /** Every record that the request named, changed or not. */
  named: SyncedRecord[];
  applied: string[];
  refused: SyncResponse['refused'];
}

const FIELD_NAMES = {
  inventory: Object.keys(inventoryFieldsSchema.shape),
  lot: Object.keys(lotFieldsSchema.shape),
  photo: Object.keys(photoFieldsSchema.shape),
};

function namedParent(change: Change): string | undefined {
  if (change.kind === 'inventory') return undefined;
  return change.kind === 'lot' ? change.fields.inventoryId : change.fields.lotId;
}

function makesSense(change: Change): boolean {
  if (change.kind === 'inventory') return !change.creates || !!(change.fields.name && change.fields.date);
  if (change.kind === 'photo') return true;
  const hasNumber = !change.fields.inventoryId || change.lotNumber !== undefined;
  return hasNumber && !(change.estimate && highIsBelowLow(change.estimate));
}

async function place(
  placing: Placing,
  before: SyncedRecord | undefined,
  merged: SyncedRecord,
  wantedNumber = 1,
): Promise<RefusalReason | undefined> {
  let placed = true;
  if (merged.kind === 'lot')
    placed = await placeLot(placing, before as Lot | undefined, merged, wantedNumber);
  else if (merged.kind === 'photo') placed = await placePhoto(placing, before as Photo | undefined, merged);
  else placing.ledger.put(merged);
  return placed ? undefined : 'unknown_parent';
}

async function applyChange(placing: Placing, change: Change, request: SyncRequest, userId: string) {
  const { ledger, now } = placing;
  const before = await ledger.any(change.recordId);
  if (before ? before.kind !== change.kind : !change.creates) return 'unknown_record';
  if (before?.erased) return undefined;
  const at = Math.max(0, Math.min(change.at + now - request.sentAt, now));
  const seen = Math.min(change.seen, before?.updatedAt ?? 0, now + CLOCK_SLACK_MS);
  const record = before ?? blankRecord(change.kind, { id: change.recordId, ownerId: userId, createdAt: at });
  const merged = mergeChange(record, { ...change, seen }, { device: request.device, at });
  return place(placing, before, merged, change.kind === 'lot' ? change.lotNumber : undefined);
}

async function applyOffer(placing: Placing, offered: SyncedRecord) {
  const { ledger, now } = placing;
  const before = await ledger.any(offered.id);
  if (before && before.kind !== offered.kind) return 'unknown_record';
  if (before?.erased) return undefined;
  if (offered.erased) {
    // What was erased after the backup is erased again.
    if (before) ledger.put(tombstoneOf(before, now));
    return undefined;
  }
  const record =
    before ?? blankRecord(offered.kind, { ...offered, createdAt: Math.min(offered.createdAt, now) });
  const merged = mergeOffer(record, offered, FIELD_NAMES[offered.kind], now);
  if (before && JSON.stringify(merged) === JSON.stringify(before)) return undefined;
  return place(placing, before, merged, offered.kind === 'lot' ? offered.lotNumber : undefined);
}

/** What a sync request does to an organisation's records. The caller stores the result. */
export async function reconcile(request: SyncRequest, context: SyncContext): Promise<Reconciliation> {
  const ledger = new Ledger(context.source);
  const placing = { ledger, now: context.now, claimedNumbers: request.claimedNumbers };
  const refused: Reconciliation['refused'] = [];
  const refuse = (id: string, reason: RefusalReason) => {
    refused.push({ id, reason });
    return [];
  };

  const offers = request.offers.flatMap(
    (item) => recordSchema.safeParse(item).data ?? refuse(item.id, 'invalid'),
  );
  const changes = request.changes.flatMap((item) => {
    const change = changeSchema.safeParse(item).data;
    return change && makesSense(change) ? change : refuse(item.id, 'invalid');
  });
  const namedIds = new Set([...offers.map(({ id }) => id), ...changes.map(({ recordId }) => recordId)]);
  await ledger.prefetch([...namedIds, ...offers.map(parentIdOf), ...changes.map(namedParent)]);
  await ledger.prefetch(
    ledger.held(namedIds).map((record) => (record.kind === 'lot' ? record.inventoryId : null)),
  );

  for (const offered of offers) {
    const reason = await applyOffer(placing, offered);
    if (reason) refuse(offered.id, reason);
  }
  const applied = new Set<string>();
  for (const change of changes) {
    if (context.alreadyApplied.has(change.id) || applied.has(change.id)) continue;
    const reason = await applyChange(placing, change, request, context.userId);
    if (reason) refuse(change.id, reason);
    else applied.add(change.id);
  }
  return { changed: ledger.changed(), named: ledger.held(namedIds), applied: [...applied], refused };
}
