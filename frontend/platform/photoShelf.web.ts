/* Blobs in IndexedDB: the browser keeps them as files on disk, and reading one costs no memory. */
import { clear, createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { createArrivals } from './arrivals';
import type { PhotoShelf, ShelfCopy } from './photoShelf.types';

const keyOf = (photoId: string, copy: ShelfCopy) => `${copy}/${photoId}`;

export async function openPhotoShelf(name: string): Promise<PhotoShelf> {
  const files = createStore(`photos-${name}`, 'files');
  const read = (photoId: string, copy: ShelfCopy) => get<Blob>(keyOf(photoId, copy), files);
  const arrivals = createArrivals();

  async function keep(photoId: string, copy: ShelfCopy, file: Blob) {
    await set(keyOf(photoId, copy), file, files);
    if (copy !== 'original') arrivals.announce(photoId);
  }

  return {
    has: async (photoId, size) => !!(await read(photoId, size)),
    save: (photoId, size, jpeg) =>
      keep(photoId, size, new Blob([jpeg as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' })),
    keep: (photoId, copy, file) => keep(photoId, copy, file as Blob),
    async filePart(photoId, size) {
      const file = await read(photoId, size);
      if (!file) throw new Error(`No ${size} file of photo ${photoId} on this device.`);
      return file;
    },
    remove: (photoId, copy) => del(keyOf(photoId, copy), files),
    original: (photoId) => read(photoId, 'original'),
    async originals() {
      const prefix = keyOf('', 'original');
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await files('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
      return keys.map((key) => String(key).slice(prefix.length));
    },
    async show(photoId, size) {
      const file = await read(photoId, size);
      if (!file) return undefined;
      const uri = URL.createObjectURL(file);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    watch: arrivals.watch,
    wipe: () => clear(files),
  };
}
