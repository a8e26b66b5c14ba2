import type { Change, SyncResponse } from '@art-inventory/core';
import type { Api } from '@/api/client';
import { CallFailure } from '@/api/failure';
import { storeReply } from '@/database/inbox';
import { nextRequest, PAGE_CHANGES } from '@/database/outbox';
import type { LocalStore } from '@/database/store';

const TIMEOUT_MS = 60_000;
/** A poll is tiny, so a slow one means that there is no usable signal. */
const POLL_TIMEOUT_MS = 30_000;

interface ExchangeParts {
  store: LocalStore;
  api: Api;
  signal: AbortSignal;
  /** There is something to send or to store, and not just a poll. */
  onWork(): void;
  onRenumbered(count: number): void;
}

function countRenumbered(changes: Change[], { records }: SyncResponse): number {
  const placed = new Set(
    changes.filter((change) => change.kind === 'lot' && change.lotNumber).map(({ recordId }) => recordId),
  );
  return records.filter(
    (record) => placed.has(record.id) && record.kind === 'lot' && record.relabelFrom !== null,
  ).length;
}

/** Sends every pending change and pulls every new record, a page at a time. */
export async function exchangeRecords({
  store,
  api,
  signal,
  onWork,
  onRenumbered,
}: ExchangeParts): Promise<void> {
  let pageSize = PAGE_CHANGES;
  let renumbered = 0;
  try {
    for (let more = true; more;) {
      const outgoing = await store.read((tx) => nextRequest(tx, pageSize));
      const { request } = outgoing;
      const sending = request.changes.length + request.offers.length;
      if (sending > 0) onWork();
      let reply: SyncResponse;
      try {
        reply = await api.call('sync', {
          body: request,
          signal,
          timeoutMs: sending > 0 ? TIMEOUT_MS : POLL_TIMEOUT_MS,
        });
      } catch (error) {
        if (!(error instanceof CallFailure && error.code === 'too_large' && sending > 1)) throw error;
        pageSize = Math.floor(sending / 2);
        continue;
      }
      const isNews = sending > 0 || reply.records.length > 0 || reply.restored;
      if (isNews) onWork();
      if (isNews || JSON.stringify(reply.cursor) !== JSON.stringify(request.cursor)) {
        await store.write((tx) => storeReply(tx, outgoing, reply));
      }
      renumbered += countRenumbered(outgoing.changes, reply);
      more = outgoing.more || reply.more || reply.restored;
    }
  } finally {
    if (renumbered > 0) onRenumbered(renumbered);
  }
}
