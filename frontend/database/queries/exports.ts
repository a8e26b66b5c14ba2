import { BODY } from '../records';
import type { Tx } from '../tx';

/** What to know about an inventory before exporting it. */
export interface ExportOutlook {
  lots: number;
  toReview: number;
  photos: number;
  /** Photos that another device has yet to upload. */
  photosElsewhere: number;
}

export async function exportOutlook(tx: Tx, inventoryId: string): Promise<ExportOutlook> {
  const [row] = await tx.all<ExportOutlook>(
    `SELECT count(*) AS lots, total(to_review) AS toReview, total(photo_count) AS photos,
       (SELECT count(*) FROM lot_index CROSS JOIN records ON parent_id = lot_index.id
        WHERE inventory_id = ?1 AND NOT EXISTS (SELECT 1 FROM photo_files WHERE photo_id = records.id)
          AND ${BODY} ->> 'storagePath' IS NULL AND ${BODY} ->> 'deletedAt' IS NULL) AS photosElsewhere
     FROM lot_index WHERE inventory_id = ?1`,
    inventoryId,
  );
  return row ?? { lots: 0, toReview: 0, photos: 0, photosElsewhere: 0 };
}
