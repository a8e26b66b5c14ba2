import { Refusal } from '@art-inventory/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { appStore } from '@/store/appStore';
import { storeNameOf } from '@/store/workspace';
import {
  addInventory,
  fill,
  launchApp,
  launchSignedIn,
  pass,
  PASSWORD,
  phone,
  quitApp,
  restartApp,
  server,
  setOnline,
  tap,
  workspace,
} from './app';

const EMPTY = 'No inventories yet – create your first one.';
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const seesSignIn = () => sees('I have an invitation code');
const callsTo = (name) => server.calls.filter((call) => call.name === name);
const namesOnServer = () => server.records.all('inventory').map(({ name }) => name);

async function signInAs(email, password = PASSWORD) {
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
}

/** Runs `work` as a release build would. */
async function inRelease(work) {
  globalThis.__DEV__ = false;
  await work().finally(() => (globalThis.__DEV__ = true));
}

describe('signing in', () => {
  test('check 1: a fresh install shows Sign-in, with no way to register', async () => {
    await launchApp();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText(/register|sign up|create/i)).toBeNull();
  });

  test('check 2: a valid invitation and a 12-character password lead to the empty list', async () => {
    await launchApp();
    await tap('I have an invitation code');
    await fill('Invitation code', 'used long ago');
    await tap('Continue');
    await sees('Invitation expired');
    await fill('Invitation code', server.invite('paul@example.fr'));
    await tap('Continue');
    await sees('Étude Exemple');
    await fill('New password', 'too short');
    await tap('Join');
    await sees('Use at least 10 characters.');
    await sees('The two passwords differ.');
    await fill('New password', 'twelve chars');
    await fill('Repeat password', 'twelve chars');
    await tap('Join');
    await sees(EMPTY);
    expect(router.canGoBack()).toBe(false);
  });

  test('each failure is named, and the same typing then works whatever its case and spaces', async () => {
    server.addUser('marie@example.fr', PASSWORD);
    await launchApp();
    await signInAs(' Marie@Example.FR ', 'not the password');
    await sees('Unknown account or wrong password');
    server.reachable = false;
    await signInAs(' Marie@Example.FR ');
    await sees(/server cannot be reached/);
    server.reachable = true;
    await tap('Sign in');
    await sees(EMPTY);
  });

  test('a French phone opens in French', async () => {
    phone.language = 'fr';
    await launchApp();
    await sees('J’ai un code d’invitation');
    await tap('English');
    await restartApp();
    await seesSignIn();
  });

  test('a release sends no password over plain HTTP', async () => {
    await launchApp();
    await tap(/Server: inventory.example.org/);
    await fill('Server address', 'http://other.example.org');
    await inRelease(() => signInAs('marie@example.fr'));
    await sees('The address must start with https://.');
    expect(server.calls).toEqual([]);
  });

  test("a link's server is contacted only once the user agrees", async () => {
    const query = new URLSearchParams({
      server: 'https://other.example.org',
      code: server.invite('paul@example.fr'),
    });
    await launchApp(`/invitation?${query}`);
    await sees('Connect to other.example.org?');
    await tap('Cancel');
    expect(server.calls).toEqual([]);
    await tap('Continue');
    await tap('Connect');
    await sees('paul@example.fr');
    expect(appStore.getState().session.serverUrl).toBe('https://other.example.org');
  });
});

describe('the session', () => {
  test("after a 401, another user sees and sends none of the first one's work, which syncs on their return", async () => {
    await launchSignedIn();
    await setOnline(false);
    await addInventory({ name: 'Estate of Marie' });
    server.sessions.clear();
    await setOnline(true);
    await sees(/Your session has ended/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('marie@example.fr');
    await waitFor(() => expect(phone.keychain.size).toBe(0));

    server.addUser('paul@example.fr', PASSWORD);
    await signInAs('paul@example.fr');
    await sees(EMPTY);
    await pass(10_000);
    expect(namesOnServer()).toEqual([]);
    await tap('Settings', 'tab');
    await tap('Sign out');
    await sees('Sign out?');
    await tap('Sign out');

    await signInAs('marie@example.fr');
    await sees('Estate of Marie');
    await waitFor(() => expect(namesOnServer()).toEqual(['Estate of Marie']));
  });

  test('a token that the keychain kept through a reinstall signs nobody in', async () => {
    await launchSignedIn();
    await quitApp();
    phone.notes.clear();
    await launchApp();
    await seesSignIn();
    expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
    expect(phone.keychain.size).toBe(0);
  });

  test('a locked keychain signs nobody out, and sync resumes once it opens', async () => {
    await launchSignedIn();
    phone.keychainLocked = true;
    await restartApp();
    await addInventory();
    await pass(3000);
    await sees('Estate A');
    expect(namesOnServer()).toEqual([]);
    phone.keychainLocked = false;
    await waitFor(() => expect(namesOnServer()).toEqual(['Estate A']), { timeout: 60_000, interval: 500 });
  });

  test('signing out says what would be lost, and erases only once confirmed', async () => {
    await launchSignedIn({ url: '/settings' });
    await setOnline(false);
    await addInventory({ lots: [{}, {}] });
    await sees('3 pending items');
    await tap('Sign out');
    await sees(/Not yet sent to the server: 3 records/);
    await tap('Cancel');
    await restartApp('/settings');
    await sees('3 pending items');

    await tap('Sign out');
    await tap('Sign out and erase');
    await seesSignIn();
    await waitFor(() => expect([phone.databases.size, phone.keychain.size]).toEqual([0, 0]));
  });

  test('a sign-out cut short is finished at the next start', async () => {
    await launchSignedIn();
    phone.notes.set('erasing', JSON.stringify(storeNameOf(workspace().account)));
    await restartApp();
    await seesSignIn();
    expect([phone.databases.size, phone.keychain.size]).toEqual([0, 0]);
  });
});

describe('settings', () => {
  test('choices apply at once, outlast an offline restart, then reach the server', async () => {
    const user = await launchSignedIn({ url: '/settings', role: 'admin' });
    await sees('Admin');
    expect(screen.queryByText('Members')).toBeNull();
    await setOnline(false);
    await tap('Inches', 'radio');
    await tap('Default currency: EUR');
    await tap('GBP', 'radio');
    await tap('Français', 'radio');
    await sees('Préférences');
    await restartApp('/settings');
    await sees('Hors ligne');
    expect(screen.getByRole('radio', { name: 'Pouces' })).toBeChecked();
    await setOnline(true);
    await waitFor(() =>
      expect(user).toMatchObject({ locale: 'fr', defaultUnit: 'in', defaultCurrency: 'GBP' }),
    );
  });

  test('a refused item says why, and Retry sends it', async () => {
    await launchSignedIn({ url: '/settings' });
    server.overrides.sync = async ({ body, user }) => ({
      ...(await server.records.sync({ ...body, changes: [] }, user.id)),
      refused: body.changes.map(({ id }) => ({ id, reason: 'invalid' })),
    });
    await addInventory();
    await sees('Inventory details · Estate A');
    await sees(/did not accept one of its values/);
    delete server.overrides.sync;
    await tap('Retry');
    await sees('Everything is synced');
    expect(namesOnServer()).toEqual(['Estate A']);
  });

  test('a failing server is named as the cause', async () => {
    await launchSignedIn({ url: '/settings' });
    server.overrides.sync = () => Promise.reject(new Refusal('storage_full', 'Full'));
    await addInventory();
    await sees('The server has no space left. Tell your admin.');
    await sees('1 pending item');
  });

  test('the password changes only with the current one', async () => {
    await launchSignedIn({ url: '/settings' });
    await tap('Change password');
    await fill('Current password', 'a wrong guess');
    await fill('New password', 'another long phrase');
    await fill('Repeat password', 'another long phrase');
    await tap('Save');
    await sees('This is not your current password.');
    await fill('Current password', PASSWORD);
    await tap('Save');
    await sees('Password changed');
    expect(callsTo('changePassword').at(-1).body.password).toBe('another long phrase');
  });

  test('a full disk is named, and the form keeps what was typed', async () => {
    await launchSignedIn({ url: '/inventories/new' });
    await fill('Name', 'Estate A');
    phone.diskFull = true;
    await tap('Save');
    await sees(/This device is full/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Estate A');
    phone.diskFull = false;
    await tap('Save');
    await waitFor(() => expect(namesOnServer()).toEqual(['Estate A']));
  });
});

test('the Capture tab opens the inventory last opened, or asks for a first one', async () => {
  await launchSignedIn();
  await tap('Capture', 'tab');
  await waitFor(() => expect(screen).toHavePathname('/inventories/new'));
  act(() => router.back());
  const { id } = await addInventory({ name: 'Opened' });
  await addInventory({ name: 'Newer' });
  await tap(/^Opened/);
  await tap('Inventories', 'tab');
  await waitFor(() => expect(screen).toHavePathname('/'));
  await tap('Capture', 'tab');
  await waitFor(() => expect(screen).toHavePathname(`/inventories/${id}/capture`));
});
