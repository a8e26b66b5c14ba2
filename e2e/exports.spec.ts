import { readFile } from 'node:fs/promises';
import { v7 as newId } from 'uuid';
import { pagesOf, rowsOf, sheetsOf, unzip } from '../backend/test/exports/readBack';
import { DESK, drawnVase, expect, expectUsable, seedInventory, sendChanges, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openSheet(page, inventoryId, lotTitle, label = 'Export') {
  if (inventoryId) await page.goto(`/inventories/${inventoryId}`);
  await expect(page.getByText(lotTitle).first()).toBeVisible();
  await button(page, label).click();
  return page.getByRole('dialog');
}

async function download(page, label) {
  const [file] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    button(page, label).click(),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('check 9: of 3 lots with one just deleted, the Excel file has 2 rows', async ({ page, member }) => {
  const lots = [1, 2, 3].map((number) => ({
    title: `Vase ${number}`,
    heightCm: 10 * number,
    estimateLow: 100 * number,
    estimateHigh: 500,
  }));
  const { id, lotIds } = await seedInventory(member, { lots });
  await page.goto(`/inventories/${id}`);
  await page.getByText('Vase 2').click();
  await expect(page).toHaveURL(new RegExp(lotIds[1]));
  await button(page, 'Delete lot').click();
  await expect(page).toHaveURL(new RegExp(`/inventories/${id}`));

  const sheet = await openSheet(page, null, 'Vase 3');
  await expect(sheet.getByRole('heading')).toHaveText('Export 2 lots');
  await expect(button(page, 'ZIP of photos')).toBeDisabled();
  const { name, bytes } = await download(page, 'Excel');
  expect(name).toBe('Estate A 2026-03-12.xlsx');
  expect(rowsOf((await sheetsOf(bytes)).Lots)).toMatchObject([
    { Title: 'Vase 1', 'Height (cm)': 10, 'Low estimate': 100, 'High estimate': 500 },
    { Title: 'Vase 3', 'Height (cm)': 30, 'Low estimate': 300, 'High estimate': 500 },
  ]);
});

test.describe('in French', () => {
  test.use({ language: 'fr' });

  test('each format is one tap, and reserves are left out until they are switched on', async ({
    page,
    member,
  }) => {
    const lots = [
      { title: 'Vase 1/2', photos: 2, estimateLow: 900, reserve: 777, toReview: true },
      { title: 'Vase 1/2', photos: 1 },
    ];
    const { id, lotIds } = await seedInventory(member, { name: 'Vente 12/03: Dupont', lots });
    await sendChanges(member, [
      { kind: 'photo', recordId: newId(), creates: true, fields: { lotId: lotIds[1] } },
    ]);
    const sheet = await openSheet(page, id, 'Vase 1/2', 'Exporter');
    await expect(sheet).toContainText('1 lot prérempli reste à relire.');
    await expect(sheet).toContainText('1 photo est encore sur un autre appareil');
    await expectUsable(page);

    const pdf = await download(page, 'PDF');
    expect(pdf.name).toBe('Vente 12-03 Dupont 2026-03-12.pdf');
    await expect(sheet).toContainText(`${pdf.name} est prêt.`);
    const [illustrated] = await pagesOf(pdf.bytes);
    expect(illustrated.pictures).toHaveLength(2);
    expect(illustrated.text).not.toContain('777');

    for (const name of ['Inclure les photos dans le PDF', 'Inclure les prix de réserve'])
      await page.getByRole('switch', { name }).click();
    const [bare] = await pagesOf((await download(page, 'PDF')).bytes);
    expect(bare.pictures).toEqual([]);
    expect(bare.text).toContain('Réserve : 777 €');
    expect(Object.keys(unzip((await download(page, 'Word')).bytes))).toContain('word/media/2.jpg');
    expect(Object.keys(unzip((await download(page, 'ZIP des photos')).bytes))).toEqual([
      '1_1.jpg',
      '1_2.jpg',
      '2_1.jpg',
    ]);

    await button(page, 'Fermer').click();
    await expect(sheet).toBeHidden();
    await button(page, 'Exporter').click();
    await expect(page.getByRole('switch', { name: 'Inclure les prix de réserve' })).not.toBeChecked();
  });
});

test.describe('on a desk', () => {
  test.use({ viewport: DESK });

  test("a Wi-Fi portal's page is a failure, and a retry exports what was just typed", async ({
    page,
    member,
  }) => {
    const { id } = await seedInventory(member, { lots: [{ title: 'Vase' }] });
    await page.goto(`/inventories/${id}`);
    await page.getByText('Vase', { exact: true }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Vase, signed');
    await page.route(
      '**/exports/*/file',
      (route) => route.fulfill({ contentType: 'text/html', body: 'Sign in to Wi-Fi' }),
      { times: 1 },
    );
    await button(page, 'Export').click();
    await button(page, 'Excel').click();
    await expect(page.getByText('Export failed – retry')).toBeVisible({ timeout: 90_000 });
    await expectUsable(page);
    expect(rowsOf((await sheetsOf((await download(page, 'Retry')).bytes)).Lots)).toMatchObject([
      { Title: 'Vase, signed' },
    ]);
  });
});

test('offline, the device prints an A4 catalogue with small data: images and plain text', async ({
  page,
  context,
  member,
}) => {
  const titles = ['=1+1', '<img onerror=alert(1)>', 'Dvořák, Łódź, XVIIIᵉ'];
  const photos = [await drawnVase({ width: 1600, height: 400 })];
  const { id } = await seedInventory(member, {
    lots: titles.map((title, index) => ({ title, photos: index ? 0 : photos })),
  });
  await page.goto(`/inventories/${id}`);
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  await context.setOffline(true);

  const sheet = await openSheet(page, null, titles[0]);
  await expect(sheet).toContainText('You are offline.');
  for (const name of ['PDF', 'Word', 'Excel', 'ZIP of photos'])
    await expect(button(page, name)).toBeDisabled();
  await expectUsable(page);
  await button(page, 'PDF on this device').click();
  await expect(sheet).toContainText('Estate A 2026-03-12.pdf is ready.');

  const frame = page.locator('iframe').contentFrame();
  await expect(frame.locator('h3')).toHaveText(titles);
  await expect(frame.locator('img')).toHaveAttribute('src', /^data:image\/jpeg;base64,.{500,30000}$/);
  await expect(frame.locator('img')).toHaveJSProperty('naturalWidth', 248);

  const paper = await context.newPage();
  await paper.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  const [printed] = await pagesOf(await paper.pdf({ preferCSSPageSize: true }));
  expect(printed.size).toEqual([595, 842]);
  expect(printed.text).toContain('Page 1 of 1');
  expect(printed.pictures[0].width / printed.pictures[0].height).toBeCloseTo(4, 0);
});
