import { DESK, expect, expectUsable, recordsOnServer, seedInventory, test } from './support';
import { button } from './support/capture';

const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** The numbers of the rows drawn. Recycled rows are in any order in the document. */
async function expectLots(page, numbers) {
  const drawn = () =>
    page
      .getByRole('button', { name: /^Lot \d+,/ })
      .evaluateAll((rows) => rows.map((row) => parseInt(row.ariaLabel.slice(4))).sort((a, b) => a - b));
  await expect.poll(drawn).toEqual(numbers);
}

async function openEstate(page) {
  await page.goto('/');
  await button(page, /^Estate A/).click();
  await expect(button(page, /^Lot 1,/)).toBeVisible();
}

test('check 11: a search shows only the lots whose title or description contains it', async ({
  page,
  member,
}) => {
  const lots = [
    {
      title: 'Vase',
      description: 'Porcelaine de Sèvres',
      category: 'ceramics',
      estimateLow: 300,
      estimateHigh: 500,
    },
    { title: 'Étagère', materials: 'vase', room: 'Salon', condition: 'fair', estimateLow: 80 },
    {
      title: 'Œuvre à fond d’or',
      description: 'Flowers in a VASE',
      room: 'salon',
      outcome: 'sold',
      estimateLow: 1500,
    },
  ];
  await seedInventory(member, { lots });
  await openEstate(page);
  const searches = { vase: [1, 3], etagere: [2], sevres: [1], oeuvre: [3], '%': [], "d'or": [3], teapot: [] };
  for (const [text, numbers] of Object.entries(searches)) {
    await page.getByRole('searchbox', { name: 'Search lots' }).fill(text);
    await expectLots(page, numbers);
  }
  await button(page, 'Show all lots').click();
  await expect(button(page, 'Totals, 3 lots, €1,880 – €2,080')).toBeVisible();

  await button(page, 'Filters').click();
  await chip(page, 'Salon').click();
  await page.getByRole('textbox', { name: 'Estimate from' }).fill('1,000');
  await button(page, 'Show 1 lot').click();
  await expectLots(page, [3]);
  await chip(page, 'From 1,000').click();
  await expect(button(page, 'Totals, 2 of 3, €1,580')).toBeVisible();
});

test('a long list holds few rows, reaches its end, and keeps its place', async ({ page, member }) => {
  await seedInventory(member, { lots: 600, lotsWithFiles: 0 });
  await openEstate(page);
  await expect(button(page, /^Totals, 600 lots/)).toBeVisible();
  await button(page, 'More actions').click();
  await button(page, 'Go to the last lot').click();
  await expect(button(page, /^Lot 600,/)).toBeInViewport();
  expect(await button(page, /^Lot \d+,/).count()).toBeLessThan(30);

  await button(page, /^Lot 598,/).click();
  await expect(page.getByRole('heading', { name: 'Lot 598' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Astrolabe');
  await button(page, 'Save').click();
  await expect(button(page, /^Lot 598, Astrolabe/)).toBeInViewport();

  for (const name of ['Settings', 'Inventories']) await page.getByRole('tab', { name }).click();
  await expect(button(page, /^Lot 598,/)).toBeInViewport();

  await page.getByRole('searchbox', { name: 'Search lots' }).fill('vase');
  await expect(button(page, /^Lot 1,/)).toBeInViewport();
  await expect(page.getByRole('searchbox', { name: 'Search lots' })).toBeFocused();
  await button(page, 'Camera').click();
  await button(page, 'Take photo').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(/vase/);
  await button(page, 'Save').click();
  await expect(button(page, /^Lot 601,/)).toBeInViewport();
  const top = async (name) => (await button(page, name).boundingBox()).y;
  await expect.poll(async () => (await top('Camera')) - (await top(/^Lot 601,/))).toBeGreaterThan(100);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Inventories' })).toBeVisible();
});

test('lots are changed and deleted together, then renumbered once online', async ({
  page,
  context,
  member,
}) => {
  await seedInventory(member, { lots: 4 });
  await openEstate(page);
  await context.setOffline(true);
  const tick = async (first, second) => {
    await button(page, new RegExp(`^Lot ${first},`)).click({ delay: 900 });
    await page.getByRole('checkbox', { name: `Lot ${second},` }).click();
    await expect(page.getByText('2 selected')).toBeVisible();
  };
  await tick(1, 4);
  await button(page, 'Room').click();
  await page.getByRole('textbox', { name: 'Room' }).fill('Library');
  await button(page, 'Save').click();
  await expect(button(page, /^Lot \d, .*Library/)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(button(page, /^Lot \d, .*Library/)).toHaveCount(0);

  await tick(2, 3);
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete 2 lots?' }).getByRole('button', { name: 'Delete' }).click();
  await expectLots(page, [1, 4]);

  await button(page, 'More actions').click();
  await expect(button(page, 'Renumber')).toBeDisabled();
  await expect(page.getByText('Needs a connection to the server')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Renumber').click();
  await expect(page.getByText('4 → 2')).toBeVisible();
  await button(page, 'Renumber').click();
  await expectLots(page, [1, 2]);
  const live = (await recordsOnServer(member)).filter(({ kind, deletedAt }) => kind === 'lot' && !deletedAt);
  expect(Object.fromEntries(live.map(({ lotNumber, title }) => [lotNumber, title]))).toEqual({
    1: 'Vase 1',
    2: 'Vase 4',
  });
});

test.describe('on a desk', () => {
  test.use({ viewport: DESK });

  test('the list follows the editor beside it through the drafts', async ({ page, member }) => {
    const lots = Array.from({ length: 80 }, (_, index) => ({
      title: 'Vase',
      toReview: index === 1 || index === 69,
    }));
    const { lotIds } = await seedInventory(member, { lots });
    await openEstate(page);
    await button(page, 'Review 2 drafts').click();
    await expect(page.getByRole('heading', { name: 'Lot 2' })).toBeVisible();
    await expectUsable(page);
    await button(page, 'Approve and next').click();
    await expect(button(page, /^Lot 70, .*To review/)).toBeInViewport();

    await page.goto(`/lots/${lotIds[39]}`);
    await expect(button(page, /^Lot 40,/)).toBeInViewport();
    await page.getByRole('textbox', { name: 'Title' }).fill('Astrolabe');
    await button(page, 'Save').click();
    await expect(button(page, /^Lot 40, Astrolabe/)).toBeInViewport();
    await button(page, 'Close').click();
    await expect(page.getByText('Choose a lot')).toBeVisible();
  });
});

test.describe('in French', () => {
  test.use({ language: 'fr' });

  test('the list and its dialogs are usable on a small phone', async ({ page, member }) => {
    const long = {
      title: 'Importante commode galbée en marqueterie de bois de rose et d’amarante',
      room: 'Grande salle à manger d’été',
    };
    const lots = [
      {
        ...long,
        category: 'instruments',
        estimateLow: 1_250_000,
        estimateHigh: 2_000_000,
        toReview: true,
        photos: 1,
      },
      { aiState: 'failed', relabelFrom: 12, outcome: 'withdrawn' },
      { ...long, deletedAt: Date.now() },
      { ...long, currency: 'CHF', estimateLow: 300, outcome: 'sold' },
    ];
    await seedInventory(member, { lots });
    await openEstate(page);
    await expect(page.getByText('12 → 2, à réétiqueter')).toBeVisible();
    await expectUsable(page);
    for (const path of [
      ['Filtres'],
      [/^Totaux/],
      ['Autres actions', 'Renuméroter'],
      ['Autres actions', 'Numéroter à partir de…'],
    ]) {
      for (const name of path) await button(page, name).click();
      await expect(button(page, /^(Fermer|Annuler)$/)).toBeVisible();
      await expectUsable(page);
      await button(page, /^(Fermer|Annuler)$/).click();
    }
    await button(page, 'Autres actions').click();
    await button(page, 'Sélectionner des lots').click();
    await button(page, 'Tout cocher').click();
    await expect(page.getByText('3 sélectionnés')).toBeVisible();
    await expectUsable(page);
  });
});
