import { parentIdOf, reconcile, Refusal, renumberAsPreviewed } from '@art-inventory/core';
import { v4 as newId } from 'uuid';

/** One organisation's records, as the stand-in server keeps them. */
export class MemoryRecords {
  rows = new Map();
  files = new Map();
  applied = new Set<string>();
  commits: string[] = [];
  counter = 0;

  all(kind) {
    return [...this.rows.values()].map(({ record }) => record).filter((record) => record.kind === kind);
  }

  childrenOf(id) {
    return [...this.rows.values()].map(({ record }) => record).filter((record) => parentIdOf(record) === id);
  }

  store(records) {
    if (records.length === 0) return;
    for (const record of records) {
      const hasFile = record.kind === 'photo' && this.files.has(record.id);
      this.rows.set(record.id, {
        seq: ++this.counter,
        record: hasFile ? { ...record, storagePath: `photos/${record.id}.jpg` } : record,
      });
    }
    this.commits.push(newId());
  }

  storeFile(id, bytes) {
    this.files.set(id, bytes);
    if (this.rows.has(id)) this.store([this.rows.get(id).record]);
    return { storagePath: `photos/${id}.jpg` };
  }

  async sync(request, userId) {
    const cursorAt = (after) => ({ after, commit: this.commits.at(-1) ?? null });
    if (request.cursor?.commit && !this.commits.includes(request.cursor.commit)) {
      return { restored: true, refused: [], records: [], cursor: cursorAt(0), more: true };
    }
    const source = {
      records: async (ids) => ids.flatMap((id) => this.rows.get(id)?.record ?? []),
      photosOf: async (id) => this.childrenOf(id),
    };
    const result = await reconcile(request, {
      source,
      userId,
      now: Date.now(),
      alreadyApplied: this.applied,
    });
    this.store(result.changed);
    for (const id of result.applied) this.applied.add(id);

    const after = request.cursor?.after ?? 0;
    const unseen = [...this.rows.values()].filter(({ seq }) => seq > after).sort((a, b) => a.seq - b.seq);
    const page = unseen.slice(0, request.limit);
    const ids = new Set([...page.map(({ record }) => record.id), ...result.named.map(({ id }) => id)]);
    return {
      restored: false,
      refused: result.refused,
      records: [...ids].map((id) => this.rows.get(id).record),
      cursor: cursorAt(page.at(-1)?.seq ?? after),
      more: unseen.length > page.length,
    };
  }

  renumber(id, preview) {
    const inventory = this.rows.get(id)?.record;
    if (inventory?.kind !== 'inventory') throw new Refusal('not_found', 'No such inventory.');
    const liveLots = this.childrenOf(id).filter(({ deletedAt }) => deletedAt === null);
    this.store(renumberAsPreviewed(inventory, liveLots, preview));
    return { lastNumber: liveLots.length };
  }
}
