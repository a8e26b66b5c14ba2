import { invitationLink } from '@art-inventory/core';
import { DESK, expect, expectUsable, seedInventory, test } from './support';
import { startAppServer } from './support/server';

const EMPTY = 'No inventories yet – create your first one.';
const button = (page, name) => page.getByRole('button', { name, exact: true }).last();
const field = (page, name) => page.getByLabel(name, { exact: true });

async function setPassword(page, action, password = 'twelve chars') {
  await field(page, 'New password').fill(password);
  await field(page, 'Repeat password').fill(password);
  await button(page, action).click();
}

test.describe('signed out', () => {
  test.use({ signedIn: false });

  test('check 1: a fresh install shows Sign-in, with no way to register', async ({ page, member }) => {
    await page.goto('/settings');
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect(page.getByText(/register|sign up|create/i)).toHaveCount(0);

    await field(page, 'E-mail').fill(` ${member.email.toUpperCase()} `);
    await field(page, 'Password').fill('not the password');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveText('Unknown account or wrong password');
    await expectUsable(page);
    await field(page, 'Password').fill(member.password);
    await button(page, 'Sign in').click();
    await expect(page.getByText(EMPTY)).toBeVisible();
  });

  test('check 2: a valid invitation and a 12-character password lead to the empty list', async ({
    page,
    server,
  }) => {
    const { code, organisation } = await server.invite();
    await page.goto('/');
    await button(page, 'I have an invitation code').click();
    await field(page, 'Invitation code').fill('AAAA-BBBB-CCCC');
    await button(page, 'Continue').click();
    await expect(page.getByRole('alert')).toHaveText('Invitation expired');
    await field(page, 'Invitation code').fill(` ${code.toLowerCase().replaceAll('-', ' ')}`);
    await button(page, 'Continue').click();
    await expect(page.getByText(organisation)).toBeVisible();
    await expectUsable(page);
    await setPassword(page, 'Join');
    await expect(page.getByText(EMPTY)).toBeVisible();
  });

  test("a new server's link makes the first admin, in the language that they chose", async ({
    newDevice,
  }) => {
    const server = await startAppServer();
    const code = await server.backend.services.invitations.inviteFirstAdmin();
    const { page, context } = await newDevice({ url: server.url, member: undefined });
    await page.goto(invitationLink(server.url, code));
    await button(page, 'Français').click();
    await field(page, 'Organisation').fill('Étude Dupont');
    await field(page, 'E-mail').fill('marie@example.fr');
    await field(page, 'Nouveau mot de passe').fill('douze signes');
    await field(page, 'Confirmation').fill('douze signes');
    await expectUsable(page);
    await button(page, 'Créer l’organisation').click();
    await page.getByRole('tab', { name: 'Réglages' }).click();
    await expect(page.getByText('Étude Dupont')).toBeVisible();
    await expect(page.getByText('Administrateur')).toBeVisible();
    await expect(page.getByText('Tout est synchronisé')).toBeVisible();
    await expectUsable(page);
    await context.close();
    await server.close();
  });
});

test('an admin invites, promotes, resets and removes a colleague', async ({ newDevice, member }) => {
  const [{ page }, { page: theirs }] = [
    await newDevice({ viewport: DESK }),
    await newDevice({ member: undefined }),
  ];
  const email = `paul.${member.email}`;
  const act = async (name, on = email) => {
    await button(page, `Actions for ${on}`).click();
    await button(page, name).click();
  };
  async function invite(address) {
    await button(page, 'Invite').click();
    await field(page, 'E-mail').fill(address);
    await button(page, 'Create invitation').click();
  }
  async function takeLink() {
    await button(page, 'Copy link').click();
    await expect(page.getByText('Copied')).toBeVisible();
    await expectUsable(page);
    await button(page, 'Done').click();
    return page.evaluate(() => navigator.clipboard.readText());
  }

  await page.goto('/settings');
  await button(page, 'Members').click();
  await act('Make member', member.email);
  await button(page, 'Make member').click();
  await expect(page.getByText(/needs an admin/)).toBeVisible();

  await invite(`revoked.${member.email}`);
  await theirs.goto(await takeLink());
  await expect(button(theirs, 'Join')).toBeVisible();
  await button(page, `Revoke the invitation of revoked.${member.email}`).click();
  await button(page, 'Revoke').click();
  await expect(page.getByText('Open invitations')).toBeHidden();
  await setPassword(theirs, 'Join');
  await expect(theirs.getByText('Invitation expired')).toBeVisible();

  await invite(email);
  await theirs.goto(await takeLink());
  await expect(theirs.getByText(email)).toBeVisible();
  await setPassword(theirs, 'Join');
  await theirs.getByRole('tab', { name: 'Settings' }).click();
  await expect(theirs.getByText('Member', { exact: true })).toBeVisible();
  await expect(button(theirs, 'Members')).toBeHidden();

  await page.reload();
  await act('Make admin');
  await expect(page.getByText('Admin', { exact: true }).filter({ visible: true })).toHaveCount(2);
  await expectUsable(page);
  await act('Issue a password reset');
  const resetLink = await takeLink();
  await button(theirs, 'Sign out').click();
  await theirs.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await button(theirs, 'Forgot your password?').click();
  await field(theirs, 'Reset code').fill(resetLink);
  await button(theirs, 'Continue').click();
  await setPassword(theirs, 'Set password', 'a brand new phrase');
  await expect(theirs.getByText(EMPTY)).toBeVisible();

  await act('Remove');
  await button(page, 'Remove').click();
  await expect(theirs.getByText(/Your session has ended/)).toBeVisible();
});

test('signing out ends the session and leaves no record in the browser', async ({ page, member }) => {
  await seedInventory(member, { name: 'Estate Zyxwv', lots: 1 });
  const filesWithTheName = () =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      let count = 0;
      for await (const file of folder.values())
        count += Number((await (await file.getFile()).text()).includes('Zyxwv'));
      return count;
    });
  await page.goto('/');
  await expect(page.getByText('Estate Zyxwv')).toBeVisible();
  expect(await filesWithTheName()).toBeGreaterThan(0);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await expectUsable(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await member.request('me')).status).toBe(401);
  await expect.poll(filesWithTheName).toBe(0);
});

test('a second tab waits, and takes over when asked', async ({ page, context, member }) => {
  await seedInventory(member);
  await page.goto('/');
  await expect(page.getByText('Estate A')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await button(second, 'Use it here').click();
  await expect(second.getByText('Estate A')).toBeVisible();
  await expect(page.getByText('Open in another tab')).toBeVisible();
  await second.close();
  await expect(page.getByText('Estate A')).toBeVisible();
});

test('the app starts cold with the server gone, fonts and photos included', async ({ newDevice }) => {
  const server = await startAppServer();
  const member = await server.member();
  const { id } = await seedInventory(member, { lots: 1 });
  const device = await newDevice({ url: server.url, member, serviceWorker: true });
  const photoShows = () =>
    device.page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth > 100));
  await device.page.goto(`/inventories/${id}`);
  await photoShows();
  await device.page.waitForFunction(() => navigator.serviceWorker.controller);
  // Emptied, so that only the service worker can supply the app.
  await (await device.context.newCDPSession(device.page)).send('Network.clearBrowserCache');
  await device.context.close();
  await server.close();

  await device.restart({ offline: true });
  await device.page.goto(`/inventories/${id}`);
  await expect(device.page.getByText('Vase 1')).toBeVisible();
  await photoShows();
  const fonts = await device.page.evaluate(() => [...document.fonts].map((font) => font.status));
  expect(fonts).toEqual(['loaded', 'loaded', 'loaded']);
  await button(device.page, 'Camera').click();
  await button(device.page, 'Take photo').click();
  await button(device.page, 'Done').click();
  await expect(device.page.getByRole('heading', { name: 'Lot 2' })).toBeVisible();
});

test('the keyboard reaches every setting, and nothing of the hidden tab', async ({ page, member }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Inches' }).press('Space');
  await expect.poll(async () => (await member.call('me')).defaultUnit).toBe('in');
  const reached = [];
  for (let step = 0; step < 14; step += 1) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toEqual(expect.arrayContaining(['Default currency: EUR', 'English', 'Capture']));
  expect(reached).not.toContain('New inventory');
});
