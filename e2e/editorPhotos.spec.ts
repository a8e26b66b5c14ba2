import { drawnVase, expect, expectUsable, seedInventory, test } from './support';
import { pickFiles } from './support/capture';
import { button, heading, onServer } from './support/editor';

test.use({ deviceOptions: { hasTouch: true } });

/** Moves each finger in a straight line, from its first point to its second. */
async function drag(page, ...fingers) {
  const session = await page.context().newCDPSession(page);
  const steps = 10;
  for (let step = 0; step <= steps; step++) {
    const touchPoints = fingers.map(([[x, y], [toX, toY]], id) => ({
      id,
      x: x + ((toX - x) * step) / steps,
      y: y + ((toY - y) * step) / steps,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function photoAction(page, name) {
  await button(page, 'Photo actions').click();
  await button(page, name).click();
}

test('photos are swiped, enlarged and pinched, and the page still scrolls over them', async ({
  page,
  member,
}) => {
  const { lotIds } = await seedInventory(member, { lots: [{ photos: 3 }] });
  await page.goto(`/lots/${lotIds[0]}`);
  await expect(page.getByTestId('lot-carousel').locator('img').first()).toBeVisible();
  await drag(page, [
    [300, 170],
    [40, 170],
  ]);
  await expect(page.getByText('2 / 3')).toBeVisible();

  await page.touchscreen.tap(195, 170);
  const viewer = page.getByTestId('photo-viewer');
  await expect(viewer.getByText('Photo 2 of 3')).toBeVisible();
  await expect(viewer.locator('img')).toHaveCount(3);
  const widest = () =>
    viewer
      .locator('img')
      .evaluateAll((all) => Math.max(...all.map((img) => img.getBoundingClientRect().width)));
  await drag(
    page,
    [
      [170, 420],
      [60, 420],
    ],
    [
      [220, 420],
      [330, 420],
    ],
  );
  await expect.poll(widest).toBeGreaterThan(600);
  await button(page, 'Next photo').click();
  await expect(viewer.getByText('Photo 3 of 3')).toBeVisible();
  await expectUsable(page);
  await button(page, 'Close').click();
  await expect(page.getByText('3 / 3')).toBeVisible();

  await drag(page, [
    [195, 270],
    [195, 10],
  ]);
  await expect(button(page, 'Photo actions')).not.toBeInViewport();
});

test('photos are added, reordered, made the cover, deleted, moved and split off', async ({
  page,
  member,
}) => {
  const { lotIds, photoIds } = await seedInventory(member, { lots: [{ photos: 3 }, { photos: 1 }] });
  const [first, second, third] = photoIds[0];
  await page.goto(`/lots/${lotIds[0]}`);

  await button(page, 'Photo 3 of 3').click();
  await photoAction(page, 'Set as cover');
  await photoAction(page, 'Reorder photos');
  await button(page, 'Move photo 3 earlier').click();
  await expectUsable(page);
  await button(page, 'Close').click();
  await expect(page.getByText('2 / 3')).toBeVisible();
  await expect
    .poll(() => onServer(member, lotIds[0]))
    .toMatchObject({ coverPhotoId: third, photoOrder: [first, third, second] });

  await photoAction(page, 'Delete photo');
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Photo 3 of 3').click();
  await photoAction(page, 'Move to another lot');
  await expectUsable(page);
  await button(page, /^Lot 2/).click();
  await expect.poll(() => onServer(member, second)).toMatchObject({ lotId: lotIds[1] });

  await button(page, 'Photo 1 of 2').click();
  await photoAction(page, 'Make it a new lot');
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await pickFiles(page, [{ name: 'mark.jpg', buffer: await drawnVase({ seed: 5 }) }], 'Add from gallery');
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();

  await button(page, 'Next lot').click();
  await expect(heading(page, 'Lot 2')).toBeVisible();
  await button(page, 'Next lot').click();
  await expect(heading(page, 'Lot 3')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Porcelain vase');
});
