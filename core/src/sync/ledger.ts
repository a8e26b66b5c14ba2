import type { Photo } from '../records/photo';
import type { RecordKind, RecordOf, SyncedRecord } from '../records/record';

/** One organisation's stored records, as a sync reads them. */
export interface RecordSource {
  records(ids: string[]): Promise<SyncedRecord[]>;
  photosOf(lotId: string): Promise<Photo[]>;
}

/** The records that one sync has read or changed, over their source. */
export class Ledger {
  private readonly known = new Map<string, SyncedRecord | undefined>();
  private readonly changedIds = new Set<string>();

  constructor(private readonly source: RecordSource) {}

  /** Reads many records in one query, so that `get` seldom needs its own. */
  async prefetch(ids: (string | null | undefined)[]): Promise<void> {
    const missing = [...new Set(ids)].filter((id): id is string => !!id && !this.known.has(id));
    if (missing.length === 0) return;
    for (const id of missing) this.known.set(id, undefined);
    for (const record of await this.source.records(missing)) this.known.set(record.id, record);
  }

  async any(id: string): Promise<SyncedRecord | undefined> {
    if (!this.known.has(id)) await this.prefetch([id]);
    return this.known.get(id);
  }

  async get<Kind extends RecordKind>(kind: Kind, id: string): Promise<RecordOf<Kind> | undefined> {
    const record = await this.any(id);
    return record?.kind === kind ? (record as RecordOf<Kind>) : undefined;
  }

  async photosOf(lotId: string): Promise<Photo[]> {
    for (const photo of await this.source.photosOf(lotId)) {
      if (!this.known.get(photo.id)) this.known.set(photo.id, photo);
    }
    return [...this.known.values()].filter(
      (record): record is Photo => record?.kind === 'photo' && record.lotId === lotId,
    );
  }

  put(record: SyncedRecord): void {
    this.known.set(record.id, record);
    this.changedIds.add(record.id);
  }

  /** Those among the ids that exist. */
  held(ids: Iterable<string>): SyncedRecord[] {
    return [...ids].flatMap((id) => this.known.get(id) ?? []);
  }

  changed(): SyncedRecord[] {
    return this.held(this.changedIds);
  }
}
