import { Refusal } from '@art-inventory/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { v7 as newId } from 'uuid';
import { deleteLots } from '@/database/actions/lots';
import { addPhotos } from '@/database/actions/photos';
import { signOut } from '@/store/session';
import {
  addInventory,
  launchSignedIn,
  pass,
  server,
  SERVER_URL,
  setOnline,
  settled,
  tap,
  workspace,
} from './app';
import { lens, writePicture } from './phone/camera';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const LOTS = ['Vase', 'Chair', '<img onerror=x>'].map((title) => ({ title }));
const exportedFiles = () => new Directory(Paths.cache, 'exports');
const callsTo = (wanted) => server.calls.filter(({ name }) => name === wanted);
const write = (work) => act(() => workspace().store.write(work));

let job;
let download;

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(async () => ({ uri: writePicture('Print', {}) }));
  server.overrides.startExport = ({ body: { inventoryId, format } }) =>
    (job = {
      ...{ id: newId(), inventoryId, format, state: 'done', progress: 1, fileUrl: null, error: null },
      ...{ fileName: `Étude 12-03.${format}`, createdAt: new Date().toISOString(), ...job },
    });
  server.overrides.exportJob = () => job;
  job = undefined;
  download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => (file.write('bytes'), file));
});

async function openSheet(prepare = async (_inventory) => {}, lots = LOTS) {
  await launchSignedIn();
  const inventory = await addInventory({ name: 'Vente 12/03: Dupont', lots });
  await prepare(inventory);
  act(() => router.push(`/inventories/${inventory.id}`));
  await tap('Export');
}

async function addPhoto(lotId, { onShelf = true } = {}) {
  const photo = { id: newId(), width: 2048, height: 450, fingerprint: null };
  for (const size of onShelf ? ['full', 'thumbnail'] : [])
    await workspace().shelf.keep(photo.id, size, writePicture('Camera', photo));
  await write((tx) => addPhotos(tx, lotId, [photo]));
}

test('check 9: a deletion goes up first, then the file comes down with the session and is shared', async () => {
  let liveAtStart;
  const { startExport } = server.overrides;
  server.overrides.startExport = (call) => {
    liveAtStart = server.records.all('lot').filter((lot) => lot.deletedAt === null);
    return startExport(call);
  };
  job = { state: 'running', progress: 0.4 };
  await openSheet(async ({ lotIds }) => {
    await settled(workspace().sync.syncRecords());
    await write((tx) => deleteLots(tx, [lotIds[1]]));
  });
  await tap('Excel');
  await screen.findByText('40%');
  expect(liveAtStart).toHaveLength(2);
  expect(callsTo('startExport')[0].body).toMatchObject({
    format: 'xlsx',
    includeReserves: false,
    locale: 'en',
    unit: 'cm',
  });

  // The server restarts meanwhile.
  server.reachable = false;
  await pass(15_000);
  server.reachable = true;
  job.state = 'done';
  await screen.findByText('Étude 12-03.xlsx is ready.');
  const [url, file, { headers }] = download.mock.calls[0];
  expect([url, headers.Authorization]).toEqual([
    `${SERVER_URL}/api/v1/exports/${job.id}/file`,
    expect.stringMatching(/^Bearer ./),
  ]);
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: expect.stringContaining('spreadsheetml') }),
  );

  await tap('Share again');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  await tap('Include reserves', 'switch');
  expect(screen.queryByText('Share again')).toBeNull();
  await settled(signOut());
  expect(exportedFiles().exists).toBe(false);
});

test('a failed job and a broken download each say so and can be retried; no part of a file is shared', async () => {
  job = { state: 'failed', error: 'storage_full' };
  await openSheet();
  await tap('PDF');
  await screen.findByText('Export failed – retry');
  expect(screen.getByText(/The server has no space left/)).toBeTruthy();

  job = undefined;
  download.mockImplementationOnce(async (_url, file) => {
    file.write('by');
    throw new Error('Connection reset');
  });
  await tap('Retry');
  await screen.findByText(/The server cannot be reached/);
  expect([exportedFiles().list(), shareAsync.mock.calls]).toEqual([[], []]);

  await tap('Retry');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test('photos that cannot be sent are counted and can be left out; Excel does not wait for them', async () => {
  server.overrides.uploadPhoto = () => {
    throw new Refusal('damaged_image', 'Damaged');
  };
  await openSheet(({ lotIds }) => addPhoto(lotIds[0]));
  await tap('Word');
  await screen.findByText('1 unsent photo', {}, { timeout: 60_000 });
  expect(callsTo('startExport')).toEqual([]);
  await tap('Export without them');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await tap('Excel');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
});

test('Cancel stops the polling and shares nothing', async () => {
  job = { state: 'queued', progress: 0 };
  await openSheet();
  await tap('PDF');
  await screen.findByText('Waiting for the server');
  await tap('Cancel');
  job.state = 'done';
  await pass(5000);
  expect([download.mock.calls, shareAsync.mock.calls]).toEqual([[], []]);
  expect(screen.getByRole('button', { name: 'PDF' })).toBeEnabled();
});

test('an inventory without lots has every format disabled, with a message', async () => {
  await openSheet(undefined, []);
  await screen.findByText(/There is nothing to export yet/);
  for (const name of ['PDF', 'Word', 'Excel', 'ZIP of photos'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a server that does not answer leads to the PDF of the device', async () => {
  await openSheet(async () => void (server.reachable = false));
  await screen.findByText(/The server cannot be reached. This device can make a PDF/);
  expect(screen.getByRole('button', { name: 'Word' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'PDF on this device' })).toBeEnabled();
});

test('offline, the device PDF is A4, with small data: images and plain text', async () => {
  await openSheet(async ({ lotIds }) => {
    await setOnline(false);
    await addPhoto(lotIds[0]);
    await addPhoto(lotIds[2], { onShelf: false });
    await write((tx) => deleteLots(tx, [lotIds[1]]));
  });
  await screen.findByText(/You are offline. Exports need a connection/);
  await tap('PDF on this device');
  await screen.findByText('Vente 12-03 Dupont 2026-03-12.pdf is ready.');
  expect(screen.getByText(/1 lot is printed without its photo/)).toBeTruthy();

  const [{ html, ...paper }] = printToFileAsync.mock.calls[0];
  expect(paper).toMatchObject({ width: 595, height: 842, textZoom: 100, margins: { left: 48 } });
  expect(html.includes('@page { margin: 0 }')).toBe(Platform.OS === 'ios');
  expect(html.match(/<img [^>]*src="[^"]*/g)).toEqual([
    expect.stringMatching(/src="data:image\/jpeg;base64,cGlj/),
  ]);
  expect([lens.resizes, lens.bitmapsHeld]).toEqual([[[248]], 0]);
  expect(html).toContain('&lt;img onerror=x&gt;');
  expect(html).not.toMatch(/Chair|file:/);

  const [file] = exportedFiles().list();
  expect(decodeURIComponent(file.name)).toBe('Vente 12-03 Dupont 2026-03-12.pdf');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'application/pdf' }));
});
