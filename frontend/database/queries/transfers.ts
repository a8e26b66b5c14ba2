import { BODY } from '../records';
import { readSetting } from '../settings';
import type { DraftJob } from '../actions/drafts';
import { EACH, type Tx } from '../tx';
import { UNSENT_FILES } from './pending';

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** Those that failed come last, so that one bad file holds up no other. */
export async function photosToUpload(tx: Tx, count: number, except: string[]): Promise<string[]> {
  return idsOf(
    await tx.all(
      `SELECT photo_id AS id FROM ${UNSENT_FILES} AND upload_state <> 'reducing' AND failure IS NULL
         AND server IS NOT NULL AND photo_id NOT IN ${EACH}
       ORDER BY upload_state DESC LIMIT ?`,
      JSON.stringify(except),
      count,
    ),
  );
}

/** The photos of inventories kept for offline use that this device lacks and the server has. */
export async function photosToKeep(tx: Tx, count: number, except: string[]): Promise<string[]> {
  const kept = (await readSetting(tx, 'keptInventories')) ?? [];
  if (kept.length === 0) return [];
  return idsOf(
    await tx.all(
      `SELECT records.id FROM lot_index CROSS JOIN records ON parent_id = lot_index.id
       WHERE inventory_id IN ${EACH} AND records.id NOT IN (SELECT photo_id FROM photo_files) AND records.id NOT IN ${EACH}
         AND ${BODY} ->> 'deletedAt' IS NULL AND server ->> 'storagePath' IS NOT NULL
       LIMIT ?`,
      JSON.stringify(kept),
      JSON.stringify(except),
      count,
    ),
  );
}

/** The lots whose draft can start: live, with every photo reduced. `first` goes ahead. */
export async function lotsToDraft(
  tx: Tx,
  count: number,
  except: string[],
  first: string | null,
): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(
    `SELECT lot_id AS id FROM draft_jobs CROSS JOIN lot_index ON lot_index.id = lot_id
     WHERE lot_id NOT IN ${EACH} AND lot_id NOT IN (
       SELECT parent_id FROM photo_files CROSS JOIN records ON records.id = photo_id
       WHERE upload_state = 'reducing' AND ${BODY} ->> 'deletedAt' IS NULL)
     ORDER BY lot_id IS ? DESC, seq LIMIT ?`,
    JSON.stringify(except),
    first,
    count,
  );
  return idsOf(rows);
}

export async function draftJobOf(tx: Tx, lotId: string): Promise<DraftJob | undefined> {
  const [row] = await tx.all<{ seq: number; replaces: string }>(
    'SELECT seq, replaces FROM draft_jobs WHERE lot_id = ?',
    lotId,
  );
  return row && { seq: row.seq, lotId, replaces: JSON.parse(row.replaces) as DraftJob['replaces'] };
}
