// Runs the real routes, session, database and sync, against the in-memory server.
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Directory, Paths } from 'expo-file-system';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { createInventory } from '@/database/actions/inventories';
import { createLots } from '@/database/actions/lots';
import { tokenVault } from '@/platform/tokenVault';
import { appStore } from '@/store/appStore';
import { writeNote } from '@/store/deviceNotes';
import { noticeActions } from '@/store/noticesSlice';
import { currentWorkspace, stopSession } from '@/store/session';
import { ESTATE_A } from '../../../core/test/estateA';
import { MemoryServer } from '../support/memoryServer';
import { phone, resetPhone } from './phone/state';

export { phone };
export const SERVER_URL = 'https://inventory.example.org';
export const PASSWORD = 'correct horse battery';

// The clock is Jest's, so a wait costs no real time and does not depend on the machine's speed.
configure({ asyncUtilTimeout: 5000 });

/** New for each test. */
export let server: MemoryServer;
let running: ReturnType<typeof renderRouter> | undefined;

export const workspace = () => currentWorkspace()!;

/** Lets `ms` pass on the phone. */
export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Awaits something that needs the clock to run. */
export async function settled<Result>(work: Promise<Result>): Promise<Result> {
  let over = false;
  const finish = () => (over = true);
  work.then(finish, finish);
  await waitFor(() => expect(over).toBe(true), { timeout: 60_000 });
  return work;
}

/** Starts the app on whatever the phone holds. */
export async function launchApp(url = '/') {
  running = renderRouter(path.join(__dirname, '../../app'), { initialUrl: url });
  await waitFor(() => expect(appStore.getState().session.phase).not.toBe('starting'));
  await pass(0);
  return running;
}

export async function quitApp() {
  if (!running) return;
  running.unmount();
  running = undefined;
  let stopped = false;
  void stopSession().then(() => (stopped = true));
  while (!stopped) await jest.advanceTimersByTimeAsync(50);
  appStore.dispatch(noticeActions.toastsCleared());
  appStore.dispatch(noticeActions.questionChanged(null));
}

export async function restartApp(url = '/') {
  await quitApp();
  return launchApp(url);
}

/** Starts the app for a new user who signed in earlier. `details` are theirs, such as `locale`. */
export async function launchSignedIn({ url = '/', email = 'marie@example.fr', ...details } = {}) {
  const { token, user } = server.addUser(email, PASSWORD, details);
  await tokenVault.write(token);
  await writeNote('account', { serverUrl: SERVER_URL, user, unsent: {} });
  await launchApp(url);
  return user;
}

export async function setOnline(online: boolean) {
  phone.online = server.reachable = online;
  await act(async () => phone.networkListeners.forEach((listener) => listener({ isConnected: online })));
}

/** Makes an inventory on the phone, with a lot without photos for each set of fields. */
export function addInventory({ lots = [], ...details }: { lots?: object[]; [field: string]: unknown } = {}) {
  const wanted = lots.map((fields) => ({ photos: [], fields: { currency: 'EUR', ...fields } }));
  return act(() =>
    workspace().store.write(async (tx) => {
      const id = await createInventory(tx, { ...ESTATE_A, ...details });
      return { id, lotIds: (await createLots(tx, id, wanted)).map((lot) => lot.id) };
    }),
  );
}

/** Waits for a control and taps it. Of several with that name, the last is taken: a dialog's. */
export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await pass(0);
}

export async function fill(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

beforeEach(() => {
  resetPhone();
  for (const folder of [Paths.document, Paths.cache]) {
    if (folder.exists) for (const entry of new Directory(folder).list()) entry.delete();
  }
  phone.notes.set('serverUrl', JSON.stringify(SERVER_URL));
  server = new MemoryServer();
  axios.defaults.adapter = server.adapter;
});
afterEach(quitApp);
