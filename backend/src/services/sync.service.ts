import {
  reconcile,
  Refusal,
  type Cursor,
  type SyncedRecord,
  type SyncRequest,
  type SyncResponse,
  type User,
} from '@art-inventory/core';
import type { Queries } from '../database';
import { appliedChangeIds, headOf, knownCommits, type Head } from '../models/commits.model';
import { recordsBetween } from '../models/records.model';
import type { Foundation } from './foundation';
import type { RecordService } from './records.service';

/** Whether the cursor belongs to this database's history, which a restore cuts short. */
async function isKnown(tx: Queries, orgId: string, head: Head, cursor: Cursor | null): Promise<boolean> {
  if (!cursor?.commit || cursor.commit === head.commit) return true;
  return (await knownCommits.among(tx, orgId, [cursor.commit])).size > 0;
}

export function createSyncService({ database }: Foundation, { rewriteRecords }: RecordService) {
  async function push(
    { id: userId, orgId }: User,
    request: SyncRequest,
  ): Promise<Pick<SyncResponse, 'refused' | 'records'>> {
    const now = Date.now();
    const pushed: Pick<SyncResponse, 'refused' | 'records'> = { refused: [], records: [] };
    if (request.changes.length + request.offers.length === 0) return pushed;
    const written = await rewriteRecords(orgId, async (source, tx, head) => {
      if (!(await isKnown(tx, orgId, head, request.cursor))) return [];
      const alreadyApplied = await appliedChangeIds.among(
        tx,
        orgId,
        request.changes.map(({ id }) => id),
      );
      const { changed, named, applied, refused } = await reconcile(request, {
        source,
        userId,
        now,
        alreadyApplied,
      });
      await appliedChangeIds.add(tx, orgId, applied);
      Object.assign(pushed, { refused, records: named });
      return changed;
    });
    return { ...pushed, records: [...pushed.records, ...written] };
  }

  function pull(orgId: string, { cursor, limit }: SyncRequest) {
    return database.inOrganisation(orgId, async (tx) => {
      const head = await headOf(tx, orgId);
      if (!head) throw new Refusal('unauthenticated', 'This organisation no longer exists.');
      const { counter, commit } = head;
      if (!(await isKnown(tx, orgId, head, cursor)))
        return { restored: true, page: [], cursor: { after: 0, commit }, more: true };
      const from = cursor?.after ?? 0;
      const page = from < counter ? await recordsBetween(tx, orgId, from, counter, limit) : [];
      const after = page.length < limit ? counter : (page.at(-1)?.seq ?? from);
      return {
        restored: false,
        page,
        cursor: { after, commit },
        more: after < counter,
      };
    });
  }

  return {
    /** A `SyncResponse` as JSON. The pull has its own transaction, so that it holds up no writer. */
    async exchange(user: User, request: SyncRequest): Promise<string> {
      const { refused, records } = await push(user, request);
      const { page, ...position } = await pull(user.orgId, request);
      const newest = new Map<string, SyncedRecord | string>(records.map((record) => [record.id, record]));
      for (const { id, json } of page) newest.set(id, json);
      const texts = [...newest.values()].map((record) =>
        typeof record === 'string' ? record : JSON.stringify(record),
      );
      const rest: Omit<SyncResponse, 'records'> = { ...position, refused };
      return `{"records":[${texts.join()}],${JSON.stringify(rest).slice(1)}`;
    },
  };
}
