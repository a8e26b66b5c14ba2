import sharp from 'sharp';
import { DESK, drawnVase, expect, expectUsable, recordsOnServer, seedInventory, test } from './support';
import { button, expectShelf, pickFiles, shelfOf } from './support/capture';
import { cornersOf, drawnVariants, hasSamplePhotos, realVariants } from './support/variants';

const vases = (names) =>
  Promise.all(
    names.map(async (name, seed) => ({ name, buffer: await drawnVase({ width: 640, height: 480, seed }) })),
  );
const onServer = async (member, kind) =>
  (await recordsOnServer(member)).filter((record) => record.kind === kind && !record.deletedAt);
const lotsOnServer = async (member) =>
  (await onServer(member, 'lot')).sort((a, b) => a.lotNumber - b.lotNumber);

async function openInventory(page, member) {
  const { id } = await seedInventory(member);
  await page.goto(`/inventories/${id}`);
  await expect(button(page, 'Gallery')).toBeVisible();
  return id;
}

test('check 8: a lot made from the gallery offline is queued, then uploaded and drafted', async ({
  page,
  context,
  member,
}) => {
  await openInventory(page, member);
  await context.setOffline(true);
  await pickFiles(page, await vases(['vase.jpg']));
  await expect(page.getByRole('heading', { name: 'Lot 1' })).toBeVisible();
  await expect(page.getByText('Queued').first()).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('');
  expect(await lotsOnServer(member)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByRole('textbox', { name: 'Title' })).not.toHaveValue('');
  await expect
    .poll(() => onServer(member, 'photo'))
    .toMatchObject([{ storagePath: expect.any(String), width: 640 }]);
});

test('a selection is split by name and by time, corrected with a tap, and resumed after a restart', async ({
  device,
  member,
}) => {
  const id = await openInventory(device.page, member);
  const files = await vases(['12_1.jpg', '13 (1).jpg', '12-2.jpg', 'IMG_01.jpg', 'IMG_02.jpg', 'IMG_03.jpg']);
  for (const [index, time] of ['10:00:00', '10:00:03', '10:01:10'].entries()) {
    const file = files[3 + index];
    file.buffer = await sharp(file.buffer)
      .withExif({ IFD2: { DateTimeOriginal: `2026:03:12 ${time}` } })
      .toBuffer();
  }
  await device.context.setOffline(true);
  await pickFiles(device.page, files);
  await expect(button(device.page, 'IMG_02.jpg: in lot 3')).toBeVisible();
  await button(device.page, 'IMG_03.jpg: starts lot 4').click();
  await button(device.page, '12-2.jpg: in lot 1').click();
  await expect(button(device.page, 'IMG_03.jpg: in lot 4')).toBeVisible();
  await expectShelf(device.page, 6);
  await device.context.setOffline(false);
  await expectUsable(device.page);

  await device.restart();
  const { page } = device;
  await page.goto(`/inventories/${id}`);
  await button(page, 'Continue').click();
  await button(page, 'Create 4 lots').click();
  await expect(button(page, /^Lot 4,/)).toBeVisible();
  await expect
    .poll(async () => (await lotsOnServer(member)).map(({ photoOrder }) => photoOrder.length))
    .toEqual([1, 1, 1, 3]);

  await pickFiles(page, [files[1], { name: 'new.jpg', buffer: await drawnVase({ seed: 9 }) }]);
  await expect(button(page, /^13 \(1\).jpg.*In lot 3$/)).toBeVisible();
  await button(page, 'Leave it out').click();
  await expect(page.getByRole('heading', { name: 'Import 1 photo' })).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Cancel import').click();
  await expectShelf(page, 6);
});

test('unreadable files are named and make no lot', async ({ page, member }) => {
  await openInventory(page, member);
  const files = await vases(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'cut.jpg']);
  files[4].buffer = files[4].buffer.subarray(0, files[4].buffer.length / 2);
  await pickFiles(page, [{ name: 'notes.jpg', buffer: Buffer.from('%PDF-1.7 not a picture') }]);
  await expect(page.getByText('Not a readable picture, so left out: notes.jpg')).toBeVisible();

  await pickFiles(page, files);
  await expect(page.getByText('Not a readable picture, so left out: cut.jpg')).toBeVisible();
  await page.getByRole('radio', { name: 'One lot' }).click();
  await button(page, 'Create 1 lot').click();
  await expect(page.getByRole('heading', { name: 'Lot 1' })).toBeVisible();
  await expect(button(page, 'Photo 4 of 4')).toBeVisible();
  await expectShelf(page, 4);
});

test('on a desk, files can be dropped, and 31 of them cannot make one lot', async ({ newDevice, member }) => {
  const { page } = await newDevice({ viewport: DESK });
  await openInventory(page, member);
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      for (let index = 0; index < 31; index++)
        transfer.items.add(
          new File([new Uint8Array(bytes), ' '.repeat(index)], `${index}.jpg`, { type: 'image/jpeg' }),
        );
      return transfer;
    },
    [...(await drawnVase({ width: 200, height: 150 }))],
  );
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(page.getByText('Drop the photos here')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await page.getByRole('radio', { name: 'One lot' }).click();
  await expect(page.getByText('Lot 1 would have 31 photos')).toBeVisible();
  await expect(button(page, 'Create 1 lot')).toBeDisabled();
});

for (const [kind, load] of [
  ['drawn', drawnVariants],
  ['real', realVariants],
] as const) {
  test(`every ${kind} form of picture comes out upright, in sRGB, at most 2048 px and bare`, async ({
    page,
    member,
  }) => {
    test.skip(kind === 'real' && !hasSamplePhotos, 'No sample photos lie beside this checkout.');
    const variants = await load();
    const { lotIds } = await seedInventory(member, { lots: [{ title: 'Variants' }] });
    const [{ id }] = await onServer(member, 'inventory');
    await page.goto(`/inventories/${id}`);
    await expect(button(page, /^Lot 1,/)).toBeVisible();
    // Photos picked for a lot keep their order, which ties each one to its file.
    await page.goto(`/inventories/${id}/capture?lot=${lotIds[0]}`);
    await pickFiles(page, variants);
    await expectShelf(page, variants.length);
    await button(page, 'Done').click();
    await expect
      .poll(async () => (await onServer(member, 'photo')).filter(({ storagePath }) => storagePath), {
        timeout: 90_000,
      })
      .toHaveLength(variants.length);

    const [{ photoOrder }] = await lotsOnServer(member);
    await page.goto('/');
    const shelf = await shelfOf(page, { contents: true });
    for (const [index, { name, size, corners, tolerance = 10 }] of variants.entries()) {
      const photoId = photoOrder[index];
      const copies = [
        ['device', Buffer.from(shelf[`full/${photoId}`], 'base64'), 1],
        ['thumbnail', Buffer.from(shelf[`thumbnail/${photoId}`], 'base64'), 512 / Math.max(...size)],
        ['server', Buffer.from(await member.call('downloadPhoto', { id: photoId })), 1],
      ];
      for (const [copy, jpeg, scale] of copies) {
        const { format, width, height, exif, xmp } = await sharp(jpeg).metadata();
        const expected = {
          format: 'jpeg',
          width: Math.round(size[0] * scale),
          height: Math.round(size[1] * scale),
        };
        expect.soft({ format, width, height, exif, xmp }, `${name}, ${copy}`).toEqual(expected);
        if (!corners) continue;
        const found = (await cornersOf(jpeg, scale)).flat();
        const errors = corners.flat().map((value, channel) => Math.abs(value - found[channel]));
        // A thumbnail's pixel averages a patch, which in a photograph is not one colour.
        const allowed = tolerance * (scale < 1 && kind === 'real' ? 3 : 1);
        expect.soft(Math.max(...errors), `${name}, ${copy}`).toBeLessThanOrEqual(allowed);
      }
    }
  });
}
