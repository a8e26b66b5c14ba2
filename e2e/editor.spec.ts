import { DESK, expect, expectUsable, seedInventory, sendChanges, SMALL_PHONE, test } from './support';
import { box, button, heading, onServer, seedDrafts } from './support/editor';

test('checks 6 and 7: a high below the low blocks saving, and 10 inches are 25.4 cm', async ({
  page,
  member,
}) => {
  const { id, lotIds } = await seedInventory(member, {
    lots: [{ title: 'Vase', widthCm: 27.83, photos: 1 }],
  });
  await page.goto(`/inventories/${id}`);
  await button(page, /^Lot 1,/).click();
  await box(page, 'Low estimate').fill('3000');
  await box(page, 'High estimate').fill('2000');
  await page.getByRole('radio', { name: 'in', exact: true }).click();
  await box(page, 'Height').fill('10');
  await box(page, 'Height').press('Enter');
  await expect(box(page, 'Width')).toBeFocused();
  await button(page, 'Save').click();
  await expect(page.getByText('High estimate must be ≥ low')).toBeInViewport();
  await expect(box(page, 'High estimate')).toBeFocused();
  await expectUsable(page);
  expect(await onServer(member, lotIds[0])).toMatchObject({ estimateLow: null, heightCm: null });

  await box(page, 'High estimate').fill('4,000');
  await box(page, 'Reserve').fill('3500');
  await expect(page.getByText('The reserve is above the low estimate')).toBeVisible();
  await button(page, 'Save').dblclick();
  await expect(button(page, /^Lot 1,.*€3,000 – €4,000/)).toBeVisible();
  await expect
    .poll(() => onServer(member, lotIds[0]))
    .toMatchObject({ estimateLow: 3000, estimateHigh: 4000, reserve: 3500, heightCm: 25.4, widthCm: 27.83 });
});

test('check 12: an edit at the desk shows on the phone, around what is being typed there', async ({
  page,
  member,
  newDevice,
}) => {
  const { lotIds } = await seedInventory(member, { lots: 2 });
  await page.goto(`/lots/${lotIds[0]}`);
  await box(page, 'Provenance').fill('Dupont collection');

  const desk = (await newDevice({ viewport: DESK })).page;
  await desk.goto(`/lots/${lotIds[0]}`);
  await expect(button(desk, /^Lot 2,/)).toBeVisible();
  await box(desk, 'Title').fill('Sèvres vase');
  await desk.keyboard.press('Control+Enter');
  await expect(button(desk, /^Lot 1, Sèvres vase/)).toBeVisible();
  await expect.poll(() => onServer(member, lotIds[0])).toMatchObject({ title: 'Sèvres vase' });

  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(box(page, 'Title')).toHaveValue('Sèvres vase', { timeout: 60_000 });
  await expect(box(page, 'Provenance')).toHaveValue('Dupont collection');

  await box(desk, 'Room').fill('Salon');
  await desk.keyboard.press('Alt+ArrowDown');
  await expect(heading(desk, 'Lot 2')).toBeVisible();
  await box(desk, 'Room').click();
  await button(desk, 'Salon').click();
  await expect(box(desk, 'Room')).toHaveValue('Salon');
  await expectUsable(desk);
  await heading(desk, 'Lot 2').click();
  await desk.keyboard.press('ArrowLeft');
  await expect(heading(desk, 'Lot 1')).toBeVisible();
  await expect.poll(() => onServer(member, lotIds[1])).toMatchObject({ room: 'Salon' });
});

test('typing outlives the back button and a closed browser', async ({ page, device, member }) => {
  const { id, lotIds } = await seedInventory(member, { lots: 1 });
  await page.goto(`/inventories/${id}`);
  await button(page, /^Lot 1,/).click();
  await box(page, 'Title').fill('Pair of vases');
  await page.getByRole('radio', { name: 'in', exact: true }).click();
  await box(page, 'Height').fill('12 1/');
  await page.goBack();
  await expect(page.getByText('Lot 1 has a field to correct. What you typed is kept.')).toBeVisible();

  await button(page, /^Lot 1, Pair of vases/).click();
  await expect(box(page, 'Height')).toHaveValue('12 1/');
  await box(page, 'Height').fill('12 1/4');
  await box(page, 'Description').pressSequentially('Chipped rim');
  // A sync is written after the keystrokes, so its arrival shows that they are on disk.
  await sendChanges(member, [{ kind: 'lot', recordId: lotIds[0], fields: { materials: 'Porcelain' } }]);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(box(page, 'Materials')).toHaveValue('Porcelain', { timeout: 60_000 });

  await device.restart();
  await device.page.goto('/');
  await expect
    .poll(() => onServer(member, lotIds[0]))
    .toMatchObject({ title: 'Pair of vases', description: 'Chipped rim', heightCm: 31.1 });
});

test('drafts are approved at one tap each, and another reading is one tap too', async ({ page, member }) => {
  const { id, lotIds } = await seedDrafts(member, [{ photos: 1 }, { photos: 1 }]);
  await page.goto(`/inventories/${id}`);
  await button(page, 'Review 2 drafts').click();
  await expect(page.getByRole('img', { name: 'Drafted automatically' })).toHaveCount(3);
  await button(page, 'Approve and next').click();
  await expect(heading(page, 'Lot 2')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/lots/${lotIds[1]}`));
  await button(page, 'Painted chest').click();
  await expect(box(page, 'Description')).toHaveValue('A painted chest.');
  await button(page, 'Approve').click();
  await expect(button(page, /^Lot 2, Painted chest, Other/)).toBeVisible();
  await expect(button(page, /^Review/)).toBeHidden();
  await button(page, 'Back').click();
  await expect(heading(page, 'Inventories')).toBeVisible();
});

test.describe('in French on a small phone', () => {
  test.use({ language: 'fr', viewport: SMALL_PHONE });

  test('27,83 is saved twice unchanged, and the notices fit', async ({ page, member }) => {
    const lot = {
      photos: 2,
      relabelFrom: 12,
      estimateClash: true,
      estimateLow: 1_250_000,
      estimateHigh: 2_500_000,
    };
    const { lotIds } = await seedDrafts(member, [lot]);
    await page.goto(`/lots/${lotIds[0]}`);
    await box(page, 'Hauteur').fill('27,83');
    await box(page, 'Prix de réserve').fill('1.250');
    await expect(page.getByText('Milliers ou décimales ?')).toBeVisible();
    await expectUsable(page);
    await box(page, 'Prix de réserve').fill('1 250,50 €');
    await button(page, 'Réétiqueté').click();
    await button(page, 'Enregistrer').click();

    await button(page, /^Lot 1,/).click();
    await expect(box(page, 'Hauteur')).toHaveValue('27,83');
    await box(page, 'Pièce').fill('Salon');
    await button(page, 'Enregistrer').click();
    await expect
      .poll(() => onServer(member, lotIds[0]))
      .toMatchObject({
        room: 'Salon',
        heightCm: 27.83,
        reserve: 1250.5,
        relabelFrom: null,
        estimateClash: false,
      });
  });
});
