import { expect, expectUsable, recordsOnServer, seedInventory, sendChanges, test } from './support';
import { button } from './support/capture';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const inventoriesOn = async (member) =>
  (await recordsOnServer(member)).filter(({ kind }) => kind === 'inventory');

test('check 3: a new inventory appears with a lot count of 0, and its badge tells the truth', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByText('No inventories yet – create your first one.')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'New inventory').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Give the inventory a name')).toBeVisible();
  await field(page, 'Name').fill('Estate A');
  await page.getByRole('radio', { name: 'Client' }).click();
  await button(page, 'Save').dblclick();
  await expect(page.getByText('Photograph an item to create lot 1.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /^Estate A, Client, 0 lots, 1 to sync/)).toHaveCount(1);
  await context.setOffline(false);
  await expect(button(page, /^Estate A, Client, 0 lots, Synced/)).toBeVisible();
});

test('the form keeps typed text, saves only what changed, and undoes a deletion', async ({
  page,
  member,
}) => {
  await seedInventory(member, { name: 'Earlier', clientName: 'Lefèvre' });
  const { id } = await seedInventory(member, { lots: 2 });
  await page.goto('/');
  await button(page, /^Estate A/).click();
  await button(page, 'Edit').click();
  await field(page, 'Client name').fill('lefe');
  await button(page, 'Lefèvre').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.reload();
  await expect(field(page, 'Client name')).toHaveValue('Lefèvre');

  await sendChanges(member, [{ kind: 'inventory', recordId: id, fields: { notes: 'From the office' } }]);
  await expect(field(page, 'Notes')).toHaveValue('From the office');
  await button(page, 'Save').click();
  await expect(page.getByText('Client · Lefèvre · 12 March 2026')).toBeVisible();
  await expect
    .poll(async () => (await inventoriesOn(member)).find((inventory) => inventory.id === id))
    .toMatchObject({ clientName: 'Lefèvre', notes: 'From the office' });

  await button(page, 'Edit').click();
  await field(page, 'Name').fill('A slip');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Name')).toHaveValue('Estate A');
  await button(page, 'Delete inventory').click();
  await expect(page.getByText('Its 2 lots and their photos will be removed too')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(button(page, /^Earlier/)).toBeVisible();
  await expect(button(page, /^Estate A/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(button(page, /^Estate A, .*2 lots/)).toBeVisible();
});

test('a date is the same after being saved in Honolulu, Paris and Auckland', async ({
  newDevice,
  member,
}) => {
  await seedInventory(member);
  const spellings = {
    'Pacific/Honolulu': '2024-03-31',
    'Europe/Paris': '31/03/24',
    'Pacific/Auckland': '31 mars 2024',
  };
  for (const [index, [timezoneId, typed]] of Object.entries(spellings).entries()) {
    const { page } = await newDevice({ timezoneId });
    await page.goto('/');
    await button(page, /^Estate A/).click();
    await button(page, 'Edit').click();
    await expect(field(page, 'Date')).toHaveValue(index === 0 ? '12 March 2026' : '31 March 2024');
    await field(page, 'Date').fill(typed);
    await field(page, 'Notes').fill(timezoneId);
    await expect(field(page, 'Date')).toHaveValue('31 March 2024');
    await button(page, 'Save').click();
    await expect.poll(() => inventoriesOn(member)).toMatchObject([{ date: '2024-03-31', notes: timezoneId }]);
    await page.close();
  }
});

test.describe('in French', () => {
  test.use({ language: 'fr' });

  test('history, stranded lots and the form are usable on a small phone', async ({ page, member }) => {
    const lots = [{ estimateLow: 1_250_000, estimateHigh: 2_000_000, photos: 1 }];
    const name =
      'Succession de Madame Marie-Antoinette de La Rochefoucauld-Doudeauville, château et dépendances';
    await seedInventory(member, { name, clientName: 'Dupont', lots });
    await seedInventory(member, { name: 'Garde-meuble', clientName: 'dupont ', date: '2025-04-02', lots });
    await seedInventory(member, { name: 'Cave', deletedAt: Date.now(), lots: 2 });
    await page.goto('/');
    await page.getByRole('radio', { name: 'Par client' }).click();
    await expect(page.getByRole('heading', { name: /dupont/i })).toHaveText(['Dupont']);
    await expect(page.getByText('2 inventaires · 2 lots')).toBeVisible();
    await expect(page.getByText('2 avril 2025 – 12 mars 2026')).toBeVisible();
    await expect(page.getByText('2 500 000 € – 4 000 000 €')).toBeVisible();
    await expectUsable(page);

    await page.getByRole('searchbox').fill('CHATEAU');
    await expect(button(page, /^Garde-meuble/)).toHaveCount(0);
    await expect(button(page, /^Succession/)).toBeVisible();

    await button(page, 'Garder dans un nouvel inventaire').click();
    await expect(page.getByRole('heading', { name: 'Cave (récupéré)' })).toBeVisible();
    await expect(button(page, /^Lot 2, Vase 2/)).toBeVisible();
    await button(page, 'Modifier').click();
    await field(page, 'Date').fill('03/31/2024');
    await button(page, 'Enregistrer').click();
    await expect(page.getByText('Commencez par le jour')).toBeVisible();
    await expectUsable(page);
    await page.locator('input[type=date]').fill('2024-08-01');
    await expect(field(page, 'Date')).toHaveValue('1 août 2024');
  });
});
