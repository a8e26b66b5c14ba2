/*
 * The merge that the server, the phone and the in-memory stand-in all use.
 *
 * For each field the newer stamp wins, except that:
 * - an edit made after seeing a value, or after writing it on the same device, beats that value;
 * - a person's value beats a drafted one, unless a person who saw it asked for the draft;
 * - an estimate that two authors would leave senseless is taken whole from the newer of them.
 */
import type { Stamp } from '../records/envelope';
import { DRAFTED_FIELDS, ESTIMATE_FIELDS, type DraftedField, type Lot } from '../records/lot';
import { estimateOf, highIsBelowLow } from '../records/lotRules';
import type { SyncedRecord } from '../records/record';
import type { Change, LotChange } from './change';

/** Who made a change, and when on the server's clock. */
export interface Origin {
  device: string;
  at: number;
}

type Values = Record<string, unknown>;

const isDrafted = (field: string): field is DraftedField =>
  (DRAFTED_FIELDS as readonly string[]).includes(field);

function hasSeen(stamp: Stamp, change: Change, origin: Origin): boolean {
  return stamp[0] <= change.seen || stamp[1] === origin.device;
}

function isNewer(stamp: Stamp | undefined, change: Change, origin: Origin): boolean {
  return !stamp || hasSeen(stamp, change, origin) || origin.at > stamp[0];
}

function wins(record: SyncedRecord, field: string, change: Change, origin: Origin): boolean {
  const stamp = record.stamps[field];
  if (stamp && record.kind === 'lot' && change.kind === 'lot' && isDrafted(field)) {
    const holdsDraft = record.aiFields.includes(field);
    if (holdsDraft && !change.source) return true;
    if (!holdsDraft && change.source) return change.source === 'redraft' && hasSeen(stamp, change, origin);
  }
  return isNewer(stamp, change, origin);
}

/** Stamps only rise, and a new one is above all that its author had seen. */
function write<R extends SyncedRecord>(record: R, values: Values, change: Change, origin: Origin): R {
  const stamps = { ...record.stamps };
  let { updatedAt } = record;
  for (const field of Object.keys(values)) {
    const at = Math.max(origin.at, change.seen + 1, (stamps[field]?.[0] ?? 0) + 1);
    stamps[field] = [at, origin.device];
    updatedAt = Math.max(updatedAt, at);
  }
  return { ...record, ...values, stamps, updatedAt };
}

function estimateIsSenseless(before: Lot, merged: Lot, written: Values, change: LotChange): boolean {
  if (highIsBelowLow(merged)) return true;
  const { estimate: authored } = change;
  if (!authored) return false;
  return (['estimateLow', 'estimateHigh', 'reserve'] as const).some((field) => {
    if (merged[field] === null) return false;
    const isAuthors = field in written || merged[field] === authored[field];
    const typedUnder = isAuthors && (field in written || 'currency' in written) ? authored : before;
    return typedUnder.currency !== merged.currency;
  });
}

function mergeLot(lot: Lot, written: Values, change: LotChange, origin: Origin): Lot {
  let values = written;
  if (ESTIMATE_FIELDS.some((field) => field in written)) {
    if (estimateIsSenseless(lot, { ...lot, ...written }, written, change)) {
      const isNewest = ESTIMATE_FIELDS.every((field) => isNewer(lot.stamps[field], change, origin));
      const others = Object.entries(written).filter(([field]) => !(field in estimateOf(lot)));
      values = { ...Object.fromEntries(others), ...(isNewest && change.estimate), estimateClash: true };
    }
  }
  const aiFields = DRAFTED_FIELDS.filter((field) =>
    field in values ? change.source !== undefined : lot.aiFields.includes(field),
  );
  return { ...write(lot, values, change, origin), aiFields };
}

export function mergeChange<R extends SyncedRecord>(record: R, change: Change, origin: Origin): R {
  if (record.erased) return record;
  const written = Object.fromEntries(
    Object.entries(change.fields).filter(([field]) => wins(record, field, change, origin)),
  );
  if (record.kind === 'lot' && change.kind === 'lot') return mergeLot(record, written, change, origin) as R;
  return write(record, written, change, origin);
}

/** Brings back the fields that a device holds in a newer state than a restored server does. */
export function mergeOffer<R extends SyncedRecord>(record: R, offered: R, fields: string[], now: number): R {
  if (record.erased) return record;
  const isNewerField = (field: string) =>
    (offered.stamps[field]?.[0] ?? -1) > (record.stamps[field]?.[0] ?? -1);
  let newer = fields.filter(isNewerField);
  const draftedInOffer = offered.kind === 'lot' ? offered.aiFields : [];
  if (record.kind === 'lot' && ESTIMATE_FIELDS.some((field) => newer.includes(field))) {
    const newest = (holder: SyncedRecord) =>
      Math.max(...ESTIMATE_FIELDS.map((field) => holder.stamps[field]?.[0] ?? 0));
    newer = newer.filter((field) => !(field in estimateOf(record)));
    if (newest(offered) >= newest(record)) newer.push(...ESTIMATE_FIELDS);
  }
  const merged = { ...record, stamps: { ...record.stamps } };
  for (const field of newer) {
    (merged as Values)[field] = (offered as Values)[field];
    const stamp = offered.stamps[field];
    if (!stamp) continue;
    const at = Math.max(Math.min(stamp[0], now + CLOCK_SLACK_MS), record.stamps[field]?.[0] ?? 0);
    merged.stamps[field] = [at, stamp[1]];
    merged.updatedAt = Math.max(merged.updatedAt, at);
  }
  if (merged.kind !== 'lot') return merged;
  const aiFields = DRAFTED_FIELDS.filter((field) =>
    (newer.includes(field) ? draftedInOffer : merged.aiFields).includes(field),
  );
  return { ...merged, aiFields };
}

/** How far an honest stamp can run ahead of the server's clock, at one millisecond an edit. */
export const CLOCK_SLACK_MS = 60_000;
