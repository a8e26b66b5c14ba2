/* Paths are built from the documents folder at each use, since iOS moves that folder on an update. */
import { Directory, File, Paths } from 'expo-file-system';
import { createArrivals } from './arrivals';
import type { PhotoShelf, ShelfCopy } from './photoShelf.types';

/** `name` must be fit for a folder: letters, digits and hyphens. */
export async function openPhotoShelf(name: string): Promise<PhotoShelf> {
  const root = () => new Directory(Paths.document, 'photos', name);
  const folder = (copy: ShelfCopy | 'partial') => new Directory(root(), copy);
  const fileOf = (photoId: string, copy: ShelfCopy) =>
    new File(folder(copy), copy === 'original' ? photoId : `${photoId}.jpg`);
  const arrivals = createArrivals();

  if (folder('partial').exists) folder('partial').delete();
  for (const part of ['full', 'thumbnail', 'original', 'partial'] as const) {
    folder(part).create({ intermediates: true, idempotent: true });
  }

  async function moveIn(file: File, photoId: string, copy: ShelfCopy) {
    await file.move(fileOf(photoId, copy), { overwrite: true });
    if (copy !== 'original') arrivals.announce(photoId);
  }

  return {
    has: async (photoId, size) => fileOf(photoId, size).exists,
    async save(photoId, size, jpeg) {
      const partial = new File(folder('partial'), `${photoId}-${size}`);
      partial.write(jpeg);
      await moveIn(partial, photoId, size);
    },
    keep: async (photoId, copy, uri) => moveIn(new File(uri as string), photoId, copy),
    filePart: async (photoId, size) => ({
      uri: fileOf(photoId, size).uri,
      name: `${photoId}.jpg`,
      type: 'image/jpeg',
    }),
    async remove(photoId, copy) {
      const file = fileOf(photoId, copy);
      if (file.exists) file.delete();
    },
    async original(photoId) {
      const file = fileOf(photoId, 'original');
      return file.exists ? file.uri : undefined;
    },
    originals: async () =>
      folder('original')
        .list()
        .map((file) => file.name),
    async show(photoId, size) {
      const file = fileOf(photoId, size);
      return file.exists ? { uri: file.uri, release: () => undefined } : undefined;
    },
    watch: arrivals.watch,
    async wipe() {
      if (root().exists) root().delete();
    },
  };
}
