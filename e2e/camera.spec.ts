import { drawnVase, expect, expectUsable, recordsOnServer, seedInventory, test } from './support';
import { button, expectShelf, pickFiles, shelfOf, shoot } from './support/capture';
import { cornersOf, quarters } from './support/variants';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function openCamera(page, member, seed = {}, label = 'Camera') {
  const inventory = await seedInventory(member, seed);
  await page.goto(`/inventories/${inventory.id}`);
  await button(page, label).click();
  return inventory;
}

test('check 5: a draft that hangs fails after ten seconds, and the lot stays editable', async ({
  page,
  member,
  server,
}) => {
  await openCamera(page, member);
  server.drafts.behaviour = 'hang';
  await shoot(page);
  const began = Date.now();
  await button(page, 'Done').click();
  await expect(page.getByText('Description unavailable – fill manually or retry').first()).toBeVisible();
  expect(Date.now() - began).toBeGreaterThanOrEqual(10_000);

  for (const field of await page.getByRole('textbox').all()) await expect(field).toBeEditable();
  await page.getByRole('textbox', { name: 'Title' }).fill('Stoneware jug');
  await button(page, 'Save').click();
  await expect
    .poll(() => recordsOnServer(member))
    .toContainEqual(expect.objectContaining({ aiState: 'failed', title: 'Stoneware jug' }));
});

test('check 10: with the camera denied, the explanation shows and Gallery still works', async ({
  newDevice,
  member,
}) => {
  const { page } = await newDevice({ camera: 'denied' });
  await openCamera(page, member);
  await expect(heading(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeDisabled();
  await expectUsable(page);
  await pickFiles(page, [{ name: 'vase.jpg', buffer: await drawnVase() }]);
  await expect(page.getByRole('textbox', { name: 'Title' })).not.toHaveValue('');
  await expect(heading(page, 'Lot 1')).toBeVisible();
});

test('Next lot stays in the camera; the room carries over and the estimate does not', async ({
  page,
  member,
}) => {
  await openCamera(page, member);
  await button(page, 'Set room').click();
  await page.getByRole('textbox', { name: 'Room' }).fill(' Library ');
  await page.keyboard.press('Enter');
  await button(page, 'Estimate').click();
  await page.getByRole('textbox', { name: 'Low estimate' }).fill('1,250');
  await page.getByRole('textbox', { name: 'High estimate' }).fill('900');
  await button(page, 'Save').click();
  await expect(page.getByText('High estimate must be ≥ low')).toBeVisible();
  await expectUsable(page);
  await page.getByRole('textbox', { name: 'High estimate' }).fill('1500');
  await button(page, 'Save').click();

  await shoot(page, 3);
  await button(page, 'Next lot').click();
  await expect(heading(page, 'Lot 2')).toBeVisible();
  await shoot(page);
  await expect(button(page, /^Open lot 1: .*vase/)).toBeVisible();
  await expectUsable(page);

  await button(page, /^Open lot 1/).click();
  await expect(button(page, 'Photo 3 of 3')).toBeVisible();
  await button(page, 'Save').click();
  await shoot(page);
  await button(page, 'Next lot').click();
  await button(page, 'Done').click();
  await expect(button(page, /^Lot 2,/)).toBeVisible();
  await expect
    .poll(async () =>
      (await recordsOnServer(member))
        .filter(({ kind }) => kind === 'lot')
        .sort((a, b) => a.lotNumber - b.lotNumber),
    )
    .toMatchObject([
      { lotNumber: 1, room: 'Library', estimateLow: 1250, estimateHigh: 1500, photoOrder: { length: 3 } },
      { lotNumber: 2, room: 'Library', estimateLow: null, photoOrder: { length: 2 } },
    ]);
});

test('a burst survives a restart, a shot can be removed, and leaving asks first', async ({
  device,
  member,
}) => {
  const { id } = await openCamera(device.page, member);
  await shoot(device.page, 3);
  await device.restart();
  const { page } = device;
  await page.goto(`/inventories/${id}`);
  await expect(page.getByText('3 shots are waiting in the camera.')).toBeVisible();
  await button(page, 'Continue').click();

  await button(page, 'Photo 2 of 3').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toHaveJSProperty('naturalWidth', 1280);
  await expectUsable(page);
  await button(page, 'Remove photo').click();
  await expectShelf(page, 2);

  await button(page, 'Back').click();
  await expect(heading(page, 'Keep these 2 photos?')).toBeVisible();
  await button(page, 'Keep shooting').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('Photograph an item to create lot 1.')).toBeVisible();
  await expectShelf(page, 0);

  await button(page, 'Camera').click();
  await shoot(page);
  await button(page, 'Back').click();
  await button(page, 'Save and leave').click();
  await expect(button(page, /^Lot 1,/)).toBeVisible();
});

for (const hasVideoFrames of [true, false]) {
  test(`a shot is what the camera sees, unmirrored, ${hasVideoFrames ? 'with' : 'without'} WebCodecs`, async ({
    newDevice,
    member,
  }) => {
    const picture = await quarters(1280, 960).jpeg().toBuffer();
    const { page } = await newDevice({ camera: picture });
    if (!hasVideoFrames) await page.addInitScript('delete window.VideoFrame');
    await openCamera(page, member);
    await shoot(page);
    await expectShelf(page, 1);
    const [full] = Object.values(await shelfOf(page, { contents: true }));
    const [found, seen] = await Promise.all(
      [Buffer.from(full, 'base64'), picture].map((jpeg) => cornersOf(jpeg)),
    );
    const errors = seen
      .slice(0, 4)
      .flat()
      .map((value, channel) => Math.abs(value - found.flat()[channel]));
    expect(Math.max(...errors)).toBeLessThan(30);
  });
}

test.describe('in French', () => {
  test.use({ language: 'fr' });

  test('shots for an existing lot stop at the 30th photo', async ({ page, member }) => {
    const { id, lotIds } = await seedInventory(member, {
      lots: [{ title: 'Vase', photos: 28 }],
      lotsWithFiles: 0,
    });
    await page.goto(`/lots/${lotIds[0]}`);
    await expect(heading(page, 'Lot 1')).toBeVisible();
    await page.goto(`/inventories/${id}/capture?lot=${lotIds[0]}`);
    await shoot(page, 1, 'Prendre une photo');
    await button(page, 'Prendre une photo').click();
    await expect(page.getByText('Un lot compte au plus 30 photos')).toBeVisible();
    await expect(button(page, 'Prendre une photo')).toBeDisabled();
    await expectUsable(page);
    await button(page, 'Terminé').click();
    await expect
      .poll(async () => (await recordsOnServer(member)).filter(({ storagePath }) => storagePath))
      .toHaveLength(2);
  });
});
