import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export async function shoot(page: Page, count = 1, name = 'Take photo'): Promise<void> {
  for (let shot = 0; shot < count; shot++) await button(page, name).click();
  await expect(button(page, name)).toBeEnabled();
}

export async function pickFiles(
  page: Page,
  files: { name: string; buffer: Buffer }[] | string[],
  opener = 'Gallery',
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (
    await chooser
  ).setFiles(
    files.map((file) =>
      typeof file === 'string' ? file : { name: file.name, buffer: file.buffer, mimeType: '' },
    ) as string[],
  );
}

/** The device's photo files as base64, by `copy/id`. Without `contents`, only their names. */
export function shelfOf(page: Page, { contents = false } = {}): Promise<Record<string, string>> {
  return page.evaluate(async (contents) => {
    const name = (await indexedDB.databases()).find((database) =>
      database.name?.startsWith('photos-'),
    )!.name!;
    const opening = indexedDB.open(name);
    await new Promise((opened) => (opening.onsuccess = opened));
    const store = opening.result.transaction('files').objectStore('files');
    const [keys, blobs] = [store.getAllKeys(), store.getAll()];
    await new Promise((read) => (blobs.onsuccess = read));
    opening.result.close();
    const files: Record<string, string> = {};
    for (const [index, key] of keys.result.entries()) {
      const reader = new FileReader();
      if (contents)
        await new Promise((read) => ((reader.onload = read), reader.readAsDataURL(blobs.result[index])));
      files[String(key)] = String(reader.result ?? '').replace(/^.*?,/, '');
    }
    return files;
  }, contents);
}

export async function expectShelf(page: Page, photos: number): Promise<void> {
  const copies = async () => Object.keys(await shelfOf(page)).map((key) => key.split('/')[0]);
  await expect
    .poll(copies, { timeout: 120_000 })
    .toEqual([...Array(photos).fill('full'), ...Array(photos).fill('thumbnail')]);
}
