import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform, TurboModuleRegistry } from 'react-native';
import { deleteInventory } from '@/database/actions/inventories';
import { nextLotNumber } from '@/database/numbers';
import { readSetting } from '@/database/settings';
import {
  addInventory,
  fill,
  launchSignedIn,
  pass,
  phone,
  restartApp,
  server,
  setOnline,
  tap,
  workspace,
} from './app';

const mockWheelsLoaded = jest.fn();
jest.mock('react-native-date-picker', () => {
  mockWheelsLoaded();
  return {
    __esModule: true,
    default: 'Wheels',
  };
});

const row = (name: RegExp) => screen.findByRole('button', { name });
const numbersShown = () =>
  screen
    .queryAllByLabelText(/^Lot \d+,/)
    .map(({ props }) => parseInt(props.accessibilityLabel.slice(4)))
    .sort();
const expectLots = (numbers: number[]) => waitFor(() => expect(numbersShown()).toEqual(numbers));
const onServer = (kind: string) => server.records.all(kind);

async function openEstate(lots: object[]) {
  await launchSignedIn();
  const made = await addInventory({ lots });
  await tap(/^Estate A/);
  await row(/^Lot 1,/);
  return made;
}

async function tick(first: number, ...others: number[]) {
  fireEvent(await row(new RegExp(`^Lot ${first},`)), 'longPress');
  for (const number of others) await tap(new RegExp(`^Lot ${number},`), 'checkbox');
}

afterEach(() => jest.restoreAllMocks());

test('check 3: a new inventory appears with a lot count of 0; in Expo Go its date is typed', async () => {
  await launchSignedIn();
  await screen.findByText('No inventories yet – create your first one.');
  await tap('New inventory');
  await fill('Name', 'Estate A');
  await fill('Date', '31/3/24');
  expect(screen.queryByRole('button', { name: 'Open the calendar' })).toBeNull();
  expect(mockWheelsLoaded).not.toHaveBeenCalled();
  await tap('Client', 'radio');
  await tap('Save');
  await screen.findByText('Photograph an item to create lot 1.');
  await tap('Back');
  await row(/^Estate A, Client, 0 lots, Synced/);
  expect(onServer('inventory')).toMatchObject([{ name: 'Estate A', type: 'client', date: '2024-03-31' }]);
});

test('the date wheels open on the saved day, and a day picked at any hour is that day', async () => {
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === 'RNDatePicker' ? {} : get(name)));
  await openEstate([{}]);
  let shown = '12';
  for (const picked of [new Date(2024, 2, 31, 0, 0), new Date(2024, 2, 31, 23, 59)]) {
    await tap('Edit');
    await tap('Open the calendar');
    const { props } = screen.UNSAFE_getByType('Wheels');
    expect([props.modal, props.mode, props.locale, String(props.date.getDate())]).toEqual([
      true,
      'date',
      'en-GB',
      shown,
    ]);
    act(() => props.onConfirm(picked));
    await tap('Save');
    await screen.findByText('Client · 31 March 2024');
    shown = '31';
  }
});

test('typed text outlasts a kill and a full disk, and goes only when discarded', async () => {
  await launchSignedIn();
  await tap('New inventory');
  await fill('Notes', 'Keys at the lodge');
  await pass(0);
  await restartApp();
  await tap('New inventory');
  await screen.findByDisplayValue('Keys at the lodge');

  await fill('Name', 'Estate A');
  await pass(0);
  phone.diskFull = true;
  await tap('Save');
  await screen.findByText(/This device is full/);
  phone.diskFull = false;
  await tap('Back');
  await tap('Keep editing');
  await screen.findByDisplayValue('Estate A');
  await tap('Back');
  await tap('Discard');
  await tap('New inventory');
  expect((await screen.findByLabelText('Notes')).props.value).toBe('');
});

test('a deletion leaves nothing to go back to, and one made elsewhere loses no typing', async () => {
  const { id } = await openEstate([{}]);
  await tap('Edit');
  await tap('Delete inventory');
  await tap('Delete');
  await screen.findByText('No inventories yet – create your first one.');
  expect(router.canGoBack()).toBe(false);
  await tap('Undo');

  await tap(/^Estate A, Client, 1 lot,/);
  await tap('Edit');
  await fill('Client name', 'Dupont');
  await act(() => workspace().store.write((tx) => deleteInventory(tx, id)));
  await screen.findByText(/was deleted elsewhere/);
  await tap('Save');
  await screen.findByText('Client · Dupont · 12 March 2026');
});

test('check 11: a search shows only the lots whose title or description contains it', async () => {
  await openEstate([
    { title: 'Vase', description: 'Porcelaine de Sèvres' },
    { title: 'Étagère', materials: 'vase', condition: 'fair' },
    { title: 'Œuvre à fond d’or', description: 'Flowers in a VASE' },
  ]);
  for (const [text, numbers] of Object.entries({
    vase: [1, 3],
    oeuvre: [3],
    etagere: [2],
    "d'or": [3],
    sevres: [1],
    '': [1, 2, 3],
  })) {
    await fill('Search lots', text);
    await expectLots(numbers);
  }
  await tap('Filters');
  await tap('Fair', 'checkbox');
  await tap('Show 1 lot');
  await expectLots([2]);
});

test('ticked lots are marked sold, merged and moved, each with Undo', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openEstate([{}, {}, {}]);
  await addInventory({ name: 'Spring sale' });
  await tick(1, 2);
  await tap('Status');
  await tap('Sold');
  await row(/^Lot 2, .*Sold/);
  await tap('Undo');
  await row(/^Lot 2, .*Draft/);

  await tick(3, 2);
  await tap('More');
  await tap('Merge into one lot');
  await tap('Merge');
  await expectLots([1, 2]);
  await tap('Undo');

  await tick(3);
  await tap('More');
  await tap('Move to another inventory');
  await tap(/^Spring sale/);
  await expectLots([1, 2]);
  await tap('Undo');
  await expectLots([1, 2, 3]);

  await tick(1);
  if (Platform.OS === 'android') act(() => void listen.mock.lastCall[1]());
  else await tap('Back');
  await row(/^Camera$/);
});

test('failed drafts are retried together, and a relabel notice lasts until it is ticked off', async () => {
  const { lotIds } = await openEstate([{ aiState: 'failed' }, { aiState: 'failed', relabelFrom: 12 }]);
  await setOnline(false);
  await tap('Retry 2 failed drafts');
  await row(/^Lot 2, Description to come/);
  const jobs = await workspace().store.read((tx) => tx.all('SELECT lot_id FROM draft_jobs ORDER BY seq'));
  expect(jobs.map((job) => job.lot_id)).toEqual(lotIds);

  await restartApp();
  await tap(/^Estate A/);
  await screen.findByText('12 → 2, relabel');
  await tap('Lot 2 is relabelled');
  await waitFor(() => expect(screen.queryByText('12 → 2, relabel')).toBeNull());
});

test('the menu sets where numbering goes on and keeps photos; the Capture tab learns the inventory', async () => {
  const { id } = await openEstate([{}]);
  await tap('More actions');
  await tap('Continue numbering from…');
  await fill('Next lot number', '0');
  await tap('Save');
  await screen.findByText('Enter a whole number, from 1');
  await fill('Next lot number', '501');
  await tap('Save');
  await tap('More actions');
  await tap('Keep photos offline');
  const stored = await workspace().store.read(async (tx) => [
    await nextLotNumber(tx, id),
    await readSetting(tx, 'keptInventories'),
    await readSetting(tx, 'lastInventoryId'),
  ]);
  expect(stored).toEqual([501, [id], id]);
});
