import {
  catalogueHtml,
  composeCatalogue,
  exportFileName,
  listLots,
  photoSize,
  type CatalogueOptions,
  type ListedLot,
  type ListedPhoto,
} from '@art-inventory/core/catalogue';
import { CallFailure } from '@/api/failure';
import { readInventory } from '@/database/queries/inventories';
import { readChildren } from '@/database/records';
import type { Tx } from '@/database/tx';
import type { PhotoShelf } from '@/platform/photoShelf.types';
import type { Workspace } from '@/sync/workspace';
import type { Errand, FinishedExport } from './errand';

/** 160 dots an inch. The whole page is one string in a phone's memory, so each photo must stay near 10 kB. */
const PIXELS_A_POINT = 2.25;

export interface DevicePdfRequest extends CatalogueOptions {
  inventoryId: string;
  organisation: string;
}

async function readSource(tx: Tx, inventoryId: string) {
  const lots = await readChildren(tx, 'lot', [inventoryId]);
  const photos = await readChildren(
    tx,
    'photo',
    lots.map(({ id }) => id),
  );
  return { inventory: await readInventory(tx, inventoryId), lots: listLots(lots, photos, () => true) };
}

/** The first of a lot's photos that is on this device. */
async function coverOf({ photos }: ListedLot, shelf: PhotoShelf, { handover }: Errand) {
  for (const photo of photos) {
    const shown = await shelf.show(photo.id, 'thumbnail');
    if (!shown) continue;
    const width = Math.ceil(photoSize(photo.aspect).width * PIXELS_A_POINT);
    // A file that cannot be read counts as absent, and the user is told.
    const address = await handover.miniature(shown.uri, width).catch(() => undefined);
    shown.release();
    if (address) return { photo, address };
  }
  return undefined;
}

/** The same catalogue as the server's, from this device's records and with no connection. */
export async function exportOnDevice(
  { store, shelf }: Workspace<PhotoShelf>,
  { inventoryId, organisation, ...options }: DevicePdfRequest,
  errand: Errand,
): Promise<FinishedExport> {
  const { handover, signal, onStage } = errand;
  onStage({ step: 'preparing', share: 0 });
  const { inventory, lots } = await store.read((tx) => readSource(tx, inventoryId));
  if (!inventory || lots.length === 0) throw new CallFailure('nothing_to_export');

  const addresses = new Map<string, string>();
  const illustrated: ListedLot[] = [];
  let unillustrated = 0;
  for (const lot of lots) {
    const photos: ListedPhoto[] = [];
    if (options.includePhotos && lot.photos.length > 0) {
      const cover = await coverOf(lot, shelf, errand);
      if (cover) {
        photos.push(cover.photo);
        addresses.set(cover.photo.id, cover.address);
      } else unillustrated += 1;
      onStage({ step: 'preparing', share: illustrated.length / lots.length });
    }
    illustrated.push({ ...lot, photos });
    if (signal.aborted) throw new CallFailure('cancelled');
  }

  onStage({ step: 'printing' });
  const catalogue = composeCatalogue({ organisation, inventory, lots: illustrated }, options);
  const fileName = exportFileName(inventory, 'pdf');
  const offer = await handover.print(
    catalogueHtml(catalogue, (id) => addresses.get(id)),
    fileName,
  );
  return { fileName, offer, unillustrated };
}
