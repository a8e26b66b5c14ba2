import {
  arrangePhotos,
  fold,
  lotStatus,
  type Category,
  type Condition,
  type Lot,
  type LotStatus,
  type Photo,
} from '@art-inventory/core';
import type { UploadState } from '../actions/photoFiles';
import { BODY, readRecord } from '../records';
import { EACH, type SqlValue, type Tx } from '../tx';

export interface LotFilter {
  /** Every word must be in the title or description. A number also finds that lot. */
  search?: string;
  categories?: Category[];
  statuses?: LotStatus[];
  conditions?: Condition[];
  /** Lots whose estimate overlaps this range, in major units. */
  estimateFrom?: number;
  estimateTo?: number;
  room?: string;
  toReview?: boolean;
  draftFailed?: boolean;
  toRelabel?: boolean;
}

/** The condition on `lot_index` and its parameters. */
export function whereLots(inventoryId: string, filter: LotFilter = {}): [string, ...SqlValue[]] {
  const clauses: [string, ...SqlValue[]][] = [['inventory_id = ?', inventoryId]];
  const oneOf = (column: string, values: string[] = []) => {
    if (values.length > 0) clauses.push([`${column} IN (${values.map(() => '?').join()})`, ...values]);
  };
  const search = fold(filter.search ?? '');
  if (/^\d+$/.test(search)) clauses.push(['(lot_number = ? OR instr(search, ?))', Number(search), search]);
  else if (search) for (const word of search.split(' ')) clauses.push(['instr(search, ?)', word]);
  oneOf('category', filter.categories);
  oneOf('status', filter.statuses);
  oneOf('condition', filter.conditions);
  if (filter.estimateFrom !== undefined)
    clauses.push(['high >= round(? * minor_units)', filter.estimateFrom]);
  if (filter.estimateTo !== undefined) clauses.push(['low <= round(? * minor_units)', filter.estimateTo]);
  if (filter.room !== undefined) clauses.push(['room_key = ?', fold(filter.room)]);
  if (filter.toReview) clauses.push(['to_review']);
  if (filter.draftFailed) clauses.push(["ai_state = 'failed'"]);
  if (filter.toRelabel) clauses.push(['relabel_from IS NOT NULL']);
  return [clauses.map(([sql]) => sql).join(' AND '), ...clauses.flatMap(([, ...params]) => params)];
}

export async function liveLotIds(tx: Tx, inventoryId: string, filter?: LotFilter): Promise<string[]> {
  const [where, ...params] = whereLots(inventoryId, filter);
  const rows = await tx.all<{ id: string }>(
    `SELECT id FROM lot_index WHERE ${where} ORDER BY lot_number, id`,
    ...params,
  );
  return rows.map(({ id }) => id);
}

export interface LotSummary {
  lot: Lot;
  status: LotStatus;
  coverId: string | null;
  photoCount: number;
}

export async function pageOfLots(
  tx: Tx,
  inventoryId: string,
  filter: LotFilter,
  page: { offset: number; limit: number },
): Promise<LotSummary[]> {
  const [where, ...params] = whereLots(inventoryId, filter);
  const rows = await tx.all<Omit<LotSummary, 'lot'> & { body: string }>(
    `SELECT ${BODY} AS body, status, cover_id AS coverId, photo_count AS photoCount
     FROM (SELECT * FROM lot_index WHERE ${where} ORDER BY lot_number, id LIMIT ? OFFSET ?) AS page
     JOIN records USING (id) ORDER BY lot_number, id`,
    ...params,
    page.limit,
    page.offset,
  );
  return rows.map(({ body, ...row }) => ({ ...row, lot: JSON.parse(body) as Lot }));
}

/** `uploadState` is null for a photo whose full file is not on this device. */
export type LotPhoto = Photo & { position: number; isCover: boolean; uploadState: UploadState | null };

export interface LotDetail {
  lot: Lot;
  status: LotStatus;
  photos: LotPhoto[];
}

/** Undefined for a lot that is deleted or unknown. */
export async function readLot(tx: Tx, id: string): Promise<LotDetail | undefined> {
  const lot = await readRecord(tx, 'lot', id);
  if (!lot || lot.deletedAt !== null) return undefined;
  const rows = await tx.all<{ body: string; uploadState: UploadState | null }>(
    `SELECT ${BODY} AS body, upload_state AS uploadState
     FROM records LEFT JOIN photo_files ON photo_id = id WHERE parent_id = ?`,
    id,
  );
  const { photos, cover } = arrangePhotos(
    lot,
    rows.map(({ body, uploadState }) => ({ ...(JSON.parse(body) as Photo), uploadState })),
  );
  return {
    lot,
    status: lotStatus(lot, photos.length),
    photos: photos.map((photo, position) => ({ ...photo, position, isCover: photo === cover })),
  };
}

/** The categories in use, for the filter to offer. */
export async function categoriesIn(tx: Tx, inventoryId: string): Promise<Category[]> {
  const rows = await tx.all<{ category: Category }>(
    'SELECT DISTINCT category FROM lot_index WHERE inventory_id = ? AND category IS NOT NULL',
    inventoryId,
  );
  return rows.map(({ category }) => category);
}

/** How many matching lots come before this one; undefined if it does not match. */
export async function positionOfLot(
  tx: Tx,
  inventoryId: string,
  filter: LotFilter,
  lotId: string,
): Promise<number | undefined> {
  const [where, ...params] = whereLots(inventoryId, filter);
  const [row] = await tx.all<{ position: number }>(
    `SELECT (SELECT count(*) FROM lot_index WHERE ${where} AND lot_number < lot.lot_number) AS position
     FROM lot_index AS lot WHERE ${where} AND id = ?`,
    ...params,
    ...params,
    lotId,
  );
  return row?.position;
}

/** Those of the lots that are live and in this inventory. */
export function stillIn(tx: Tx, inventoryId: string, ids: string[]) {
  return tx.all<{ id: string; photoCount: number }>(
    `SELECT id, photo_count AS photoCount FROM lot_index WHERE id IN ${EACH} AND +inventory_id = ?`,
    JSON.stringify(ids),
    inventoryId,
  );
}

/** The last lot that this user made here since `mark`, a v7 id: ids sort by the time they were made. */
export async function ownLotSince(tx: Tx, inventoryId: string, mark: string): Promise<string | undefined> {
  const [row] = await tx.all<{ id: string }>(
    `SELECT id FROM lot_index JOIN records USING (id)
     WHERE id > ? AND +inventory_id = ? AND ${BODY} ->> 'ownerId' = ? ORDER BY id DESC LIMIT 1`,
    mark,
    inventoryId,
    tx.userId,
  );
  return row?.id;
}

export type RoughSize = 'empty' | 'short' | 'long';

/** Without counting them all. The end of a short list is a flick away. */
export async function roughSize(tx: Tx, inventoryId: string): Promise<RoughSize> {
  const { length } = await tx.all('SELECT 1 FROM lot_index WHERE inventory_id = ? LIMIT 13', inventoryId);
  if (length === 0) return 'empty';
  return length < 13 ? 'short' : 'long';
}
