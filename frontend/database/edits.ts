/* Every local write goes through `applyEdits`: it shows at once, and waits in `changes` for the server. */
import {
  blankRecord,
  changeSchema,
  DRAFTED_FIELDS,
  ESTIMATE_FIELDS,
  estimateOf,
  highIsBelowLow,
  mergeChange,
  parentIdOf,
  type Change,
  type SyncedRecord,
} from '@art-inventory/core';
import { v7 as newId } from 'uuid';
import { reindexLots } from './lotIndex';
import { BODY } from './records';
import { EACH, insertRows, type Tx } from './tx';

type Unstamped<C> = C extends Change ? Omit<C, 'id' | 'at' | 'seen' | 'estimate'> : never;
export type Edit = Unstamped<Change>;

/** The record with a pending change on top, which shows until the server has ruled on it. */
export function withPending(tx: Tx, record: SyncedRecord | undefined, change: Change): SyncedRecord {
  const before =
    record ?? blankRecord(change.kind, { id: change.recordId, ownerId: tx.userId, createdAt: change.at });
  const after = mergeChange(
    before,
    { ...change, seen: before.updatedAt },
    { device: tx.device, at: change.at },
  );
  if (after.kind !== 'lot' || change.kind !== 'lot' || before.kind !== 'lot') return after;
  return after.inventoryId === before.inventoryId
    ? after
    : { ...after, lotNumber: change.lotNumber ?? after.lotNumber };
}

function changesSomething(record: SyncedRecord, edit: Edit, field: string, value: unknown): boolean {
  if (value === undefined) return false;
  if (JSON.stringify(value) !== JSON.stringify(record[field as keyof SyncedRecord])) return true;
  if (record.kind !== 'lot' || edit.kind !== 'lot') return false;
  const drafted = DRAFTED_FIELDS.find((name) => name === field);
  // The same text can still change hands: a person who leaves a title empty means it.
  return !!drafted && (edit.source ? !record.aiFields.includes(drafted) : !record.stamps[field]);
}

function changeFor(tx: Tx, edit: Edit, record: SyncedRecord | undefined, seen: number): Change | undefined {
  if (!record && !edit.creates) throw new Error(`No ${edit.kind} ${edit.recordId} on this device.`);
  const fields = Object.fromEntries(
    Object.entries(edit.fields).filter(([field, value]) =>
      record ? changesSomething(record, edit, field, value) : value !== undefined,
    ),
  );
  if (Object.keys(fields).length === 0 || record?.erased) return undefined;
  const change = changeSchema.parse({ ...edit, fields, id: newId(), at: Math.max(0, tx.now()), seen });
  if (change.kind === 'lot' && ESTIMATE_FIELDS.some((field) => field in fields)) {
    const lot = record?.kind === 'lot' ? record : blankRecord('lot', { id: '', ownerId: '', createdAt: 0 });
    change.estimate = estimateOf({ ...lot, ...fields });
    if (highIsBelowLow(change.estimate)) throw new Error('The high estimate is below the low one.');
  }
  return change;
}

/** Throws on a value that the server would refuse, so that nothing of the transaction is kept. */
export async function applyEdits(tx: Tx, edits: Edit[]): Promise<void> {
  if (edits.length === 0) return;
  const rows = await tx.all<{
    id: string;
    body: string;
    seen: number | null;
    parentId: string;
    kind: string;
  }>(
    `SELECT id, kind, parent_id AS parentId, ${BODY} AS body, server ->> 'updatedAt' AS seen FROM records WHERE id IN ${EACH}`,
    JSON.stringify(edits.map(({ recordId }) => recordId)),
  );
  const stored = new Map(rows.map((row) => [row.id, row]));
  const written = new Map<string, SyncedRecord>();
  const changes: Change[] = [];
  for (const edit of edits) {
    const row = stored.get(edit.recordId);
    const record = written.get(edit.recordId) ?? (row && (JSON.parse(row.body) as SyncedRecord));
    const change = changeFor(tx, edit, record, row?.seen ?? 0);
    if (!change) continue;
    changes.push(change);
    written.set(edit.recordId, withPending(tx, record, change));
  }

  const records = [...written.values()];
  await insertRows(
    tx,
    'changes (id, record_id, body)',
    changes.map((change) => [change.id, change.recordId, JSON.stringify(change)]),
  );
  await insertRows(
    tx,
    'records (id, kind, parent_id, local)',
    records.map((record) => [record.id, record.kind, parentIdOf(record), JSON.stringify(record)]),
    'ON CONFLICT (id) DO UPDATE SET parent_id = excluded.parent_id, local = excluded.local',
  );
  await reindexLots(
    tx,
    records,
    rows.filter(({ kind }) => kind === 'photo').map(({ parentId }) => parentId),
  );
}
