import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { AppState, Linking, Platform } from 'react-native';
import { readLot } from '@/database/queries/lots';
import { FIXED_DRAFTS } from '../support/memoryServer';
import {
  addInventory,
  launchSignedIn,
  pass,
  phone,
  restartApp,
  server,
  setOnline,
  tap,
  workspace,
} from './app';
import { haptics, lens, readPicture } from './phone/camera';

async function openInventory(screenName = '') {
  await launchSignedIn();
  const { id } = await addInventory();
  await act(async () => router.push(`/inventories/${id}${screenName}`));
  return id;
}

async function shoot(count) {
  for (let shot = 1; shot <= count; shot++) {
    await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled());
    await tap('Take photo');
    await screen.findByRole('button', { name: `Photo ${shot} of ${shot}` });
  }
}

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));
const shelved = (copy) => filesIn(Paths.document).filter(({ uri }) => uri.includes(`/${copy}/`));
const named = (count, details = {}) =>
  Array.from({ length: count }, (_, index) => ({ name: `${index + 1}.jpg`, ...details }));
const expectTitle = () =>
  waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(FIXED_DRAFTS.en.title));
const expectUploads = (count) =>
  waitFor(() => expect(server.records.files.size).toBe(count), { timeout: 60_000 });

test('check 4: two shots and Done make lot 1, drafted and marked', async () => {
  await openInventory();
  await tap('Camera');
  await shoot(2);
  await tap('Done');
  await expectTitle();
  for (const field of ['title', 'description', 'category'])
    expect(screen.getByTestId(`draft-mark-${field}`)).toBeOnTheScreen();
  await expectUploads(2);
  expect(server.records.all('lot')).toMatchObject([{ lotNumber: 1, photoOrder: { length: 2 } }]);
  expect(readPicture(shelved('full')[0].uri)).toEqual({
    width: 1536,
    height: 2048,
    format: 'jpeg',
    compress: 0.8,
  });
  expect(readPicture(shelved('thumbnail')[0].uri)).toMatchObject({ width: 384, height: 512 });
  expect(lens.view).toBeUndefined();
});

test('check 5: a draft that hangs fails at ten seconds, and the fields stay editable', async () => {
  await openInventory('/capture');
  server.draftHangs = true;
  await shoot(1);
  await tap('Done');
  await pass(9000);
  expect(screen.queryByText(/Description unavailable/)).toBeNull();
  await pass(1100);
  expect(screen.getAllByText('Description unavailable – fill manually or retry')).not.toEqual([]);
  expect(screen.getByLabelText('Title')).toBeEnabled();
  await waitFor(() => expect(server.records.all('lot')).toMatchObject([{ aiState: 'failed' }]));
});

test('check 8: a gallery lot made offline is queued, outlives the cache and a restart, then uploads and is drafted', async () => {
  await openInventory();
  await setOnline(false);
  lens.gallery = named(1);
  await tap('Gallery');
  expect(await screen.findAllByText('Queued')).not.toEqual([]);
  const [{ id }] = await workspace().store.read((tx) => tx.all('SELECT id FROM lot_index'));
  for (const entry of Paths.cache.list()) entry.delete();
  await restartApp(`/lots/${id}`);
  expect((await workspace().store.read((tx) => readLot(tx, id))).photos).toMatchObject([
    { uploadState: 'queued' },
  ]);

  await setOnline(true);
  await expectTitle();
  await expectUploads(1);
});

test('check 10: a denied camera explains itself, links to Settings and leaves Gallery working', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  lens.cameraAllowed = false;
  await openInventory();
  await tap('Camera');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  lens.gallery = named(1);
  await tap('Gallery');
  await expectTitle();
});

test('a denied gallery explains itself, and a camera allowed in Settings starts on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  Object.assign(lens, { cameraAllowed: false, galleryAllowed: false });
  await openInventory('/capture');
  await tap('Gallery');
  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  await tap('Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));

  lens.cameraAllowed = true;
  const [, onChange] = AppState.addEventListener.mock.calls.findLast(([event]) => event === 'change');
  await act(async () => onChange('active'));
  await shoot(1);
});

test('flash, torch, zoom, landscape shots and haptics reach the native calls', async () => {
  await openInventory('/capture');
  await tap('Flash: off');
  await tap('Torch', 'switch');
  await tap('Zoom: step 1 of 3');
  expect(lens.view).toMatchObject({
    flash: 'auto',
    enableTorch: true,
    responsiveOrientationWhenOrientationLocked: true,
  });
  expect(lens.view.zoom).toBeCloseTo(Platform.OS === 'ios' ? 0.15 : 0.275);

  jest.clearAllMocks();
  await shoot(3);
  await tap('Next lot');
  expect(await screen.findByText('Lot 2')).toBeOnTheScreen();
  expect(haptics.impactAsync).toHaveBeenCalledTimes(3);
  expect(haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('the system’s Back asks before leaving shots, which a restart also keeps', async () => {
  const id = await openInventory();
  await tap('Camera');
  await shoot(2);
  await act(async () => router.back());
  expect(await screen.findByText('Keep these 2 photos?')).toBeOnTheScreen();
  await restartApp(`/inventories/${id}`);
  await tap('Continue');
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  await act(async () => router.back());
  await tap('Discard');
  await waitFor(() => expect(filesIn(Paths.document)).toEqual([]));
  expect(await screen.findByText('Photograph an item to create lot 1.')).toBeOnTheScreen();
});

test('50 files are reduced one at a time, and a restart finds no stray copy', async () => {
  await openInventory();
  lens.gallery = [...named(50, { width: 8064, height: 6048 }), { name: 'torn.jpg', unreadable: true }];
  await tap('Gallery');
  expect(await screen.findByText('Not a readable picture, so left out: torn.jpg')).toBeOnTheScreen();
  await tap('Create 50 lots');
  await expectUploads(50);
  expect(lens.pickerOptions).toMatchObject({ allowsMultipleSelection: true, selectionLimit: 0, quality: 1 });
  expect(lens.resizes.slice(0, 2)).toEqual([
    [4032, 3024],
    [2048, 1536],
  ]);
  expect(lens).toMatchObject({ mostBitmapsHeld: 2, bitmapsHeld: 0 });

  await restartApp();
  expect(filesIn(Paths.cache)).toEqual([]);
  expect(filesIn(Paths.document)).toHaveLength(100);
});

test('a small picture is not enlarged, and a transparent one is not blackened', async () => {
  await openInventory();
  lens.gallery = [{ name: 'logo.png', width: 400, height: 300, header: '\x89PNG'.padEnd(25, '\n') + '\x06' }];
  await tap('Gallery');
  await expectTitle();
  expect(lens.resizes).toEqual([]);
  expect(readPicture(shelved('full')[0].uri)).toMatchObject({
    width: 400,
    format: Platform.OS === 'android' ? 'webp' : 'jpeg',
  });
});

test('files picked while Android killed the app are offered once, split by their times', async () => {
  const id = await openInventory();
  await tap('Gallery');
  lens.pendingPick = ['10:00:00', '10:00:02', '10:02:00'].map((time, index) => ({
    name: `IMG_${index}.jpg`,
    exif: { DateTimeOriginal: `2026:03:12 ${time}` },
  }));
  await restartApp();
  expect(await screen.findByText('The 3 photos that you picked were recovered.')).toBeOnTheScreen();
  await restartApp(`/inventories/${id}`);
  await tap('Continue');
  await tap('Create 2 lots');
  await expectUploads(3);
});

test('photos still load after the documents folder has moved', async () => {
  const id = await openInventory();
  await setOnline(false);
  lens.gallery = named(1);
  await tap('Gallery');
  await screen.findAllByText('Queued');
  const moved = new Directory(Paths.bundle, 'after-update');
  moved.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(moved);
  const document = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  await restartApp(`/inventories/${id}`);
  await waitFor(() =>
    expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'source', 'uri'])).toMatch(
      /after-update\/photos\/[^"]*\/thumbnail\//,
    ),
  );
  await setOnline(true);
  await expectUploads(1);
  document.mockRestore();
});

test('on a full disk, Next lot says so and the shots come back', async () => {
  await openInventory('/capture');
  await shoot(2);
  await waitFor(() => expect(shelved('original')).toEqual([]));
  phone.diskFull = true;
  await tap('Next lot');
  expect(await screen.findByText(/This device is full/)).toBeOnTheScreen();
  expect(screen.getByText('Lot 1')).toBeOnTheScreen();
  phone.diskFull = false;
  await tap('Next lot');
  await expectUploads(2);
});
