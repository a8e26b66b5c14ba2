import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions, StyleSheet } from 'react-native';
import { v7 as newId } from 'uuid';
import * as fieldModule from '@/components/ui/Field';
import { addPhotos } from '@/database/actions/photos';
import { applyEdits } from '@/database/edits';
import { readRecord } from '@/database/records';
import { readSetting } from '@/database/settings';
import { FIXED_DRAFTS } from '../support/memoryServer';
import {
  addInventory,
  fill,
  launchSignedIn,
  pass,
  restartApp,
  server,
  setOnline,
  settled,
  tap,
  workspace,
} from './app';

const DRAFT = FIXED_DRAFTS.en;
const field = (label) => screen.getByLabelText(label);
const expectText = (label, text) => waitFor(() => expect(field(label)).toHaveDisplayValue(text));
const stored = (id) => workspace().store.read((tx) => readRecord(tx, 'lot', id));
const write = (work) => act(() => workspace().store.write(work));

async function openLot(lots = [{}], user = {}) {
  await launchSignedIn(user);
  const { id, lotIds } = await addInventory({ lots });
  act(() => router.push(`/inventories/${id}`));
  act(() => router.push(`/lots/${lotIds[0]}`));
  await screen.findByRole('heading', { name: 'Lot 1' });
  return lotIds;
}

/** Gives the lot a photo, which queues its draft. */
async function photograph(lotId) {
  const photo = { id: newId(), width: 640, height: 480, fingerprint: null };
  for (const size of ['full', 'thumbnail'])
    await workspace().shelf.save(photo.id, size, new Uint8Array([0xff, 0xd8]));
  await write((tx) => addPhotos(tx, lotId, [photo]));
}

async function editElsewhere(recordId, fields) {
  await settled(workspace().sync.syncRecords());
  const change = { id: newId(), kind: 'lot', recordId, fields, at: Date.now(), seen: Date.now() };
  await settled(
    workspace().api.call('sync', {
      body: { device: 'desk', sentAt: Date.now(), cursor: null, changes: [change] },
    }),
  );
  await settled(workspace().sync.syncRecords());
}

test('check 6: a high below the low blocks saving, and a high reserve only warns', async () => {
  const [id] = await openLot();
  await fill('Low estimate', '3000');
  await fill('High estimate', '2000');
  expect(screen.queryByText('High estimate must be ≥ low')).toBeNull();
  await tap('Save');
  expect(screen.getByText('High estimate must be ≥ low')).toBeOnTheScreen();
  expect(await stored(id)).toMatchObject({ estimateLow: null, estimateHigh: null });

  await fill('High estimate', '4000');
  await fill('Reserve', '3500');
  expect(await screen.findByText('The reserve is above the low estimate')).toBeOnTheScreen();
  await tap('Save');
  expect(await screen.findByRole('button', { name: /^Lot 1,.*€3,000 – €4,000/ })).toBeOnTheScreen();
  expect(await stored(id)).toMatchObject({ reserve: 3500 });
});

test('check 7: 10 inches are stored as 25.4 cm, and no other field is written', async () => {
  const [id] = await openLot([{ widthCm: 27.83 }], { defaultUnit: 'in' });
  const before = await stored(id);
  expect(field('Height')).toHaveProp('keyboardType', 'numbers-and-punctuation');
  await fill('Height', '10');
  await tap('cm', 'radio');
  expect(field('Height')).toHaveDisplayValue('25.4');
  expect(field('Height')).toHaveProp('keyboardType', 'decimal-pad');
  await tap('Save');
  const after = await stored(id);
  expect(after).toMatchObject({ heightCm: 25.4, widthCm: 27.83 });
  expect(Object.keys(after.stamps).filter((name) => !before.stamps[name])).toEqual(['heightCm']);
});

test('check 12: an edit made elsewhere shows after a sync, and leaves typing alone', async () => {
  const [id] = await openLot([{ title: 'Vase' }]);
  await fill('Provenance', 'Dupont collection');
  await editElsewhere(id, { title: 'Sèvres vase', provenance: 'Unknown' });
  await expectText('Title', 'Sèvres vase');
  expect(field('Provenance')).toHaveDisplayValue('Dupont collection');
});

test('27,83 in French is the same after two saves, and a ring is weighed in grams', async () => {
  const [id] = await openLot([{ category: 'jewellery' }], { locale: 'fr' });
  await fill('Hauteur', '27,83');
  await fill('Poids', '3,52');
  await tap('Enregistrer');
  await tap(/^Lot 1,/);
  await expectText('Hauteur', '27,83');
  expect(field('Poids')).toHaveDisplayValue('3,52');
  await tap('Enregistrer');
  expect(await stored(id)).toMatchObject({ heightCm: 27.83, weightKg: 0.00352 });
});

test('an arriving draft fills only what nobody typed, and Regenerate asks before replacing it', async () => {
  const [id] = await openLot();
  await setOnline(false);
  await photograph(id);
  expect(await screen.findByText('Draft waiting for a connection')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  await fill('Title', 'Meissen vase');
  await setOnline(true);
  await expectText('Description', DRAFT.description);
  expect(field('Title')).toHaveDisplayValue('Meissen vase');
  expect(screen.getAllByLabelText('Drafted automatically')).toHaveLength(2);
  await fill('Description', 'Chipped.');
  expect(screen.queryByTestId('draft-mark-description')).toBeNull();

  await tap('Regenerate');
  await tap('Cancel');
  await pass(1000);
  expect(server.calls.filter(({ name }) => name === 'draft')).toHaveLength(1);

  server.draftHangs = true;
  await tap('Regenerate');
  await tap('Replace');
  expect(await screen.findByText('Drafting the description')).toBeOnTheScreen();
  await pass(10_000);
  expect(await screen.findByText('Description unavailable – fill manually or retry')).toBeOnTheScreen();
  expect(field('Title')).toHaveDisplayValue('Meissen vase');

  server.draftHangs = false;
  await tap('Regenerate');
  await tap('Replace');
  await expectText('Title', DRAFT.title);
  expect(screen.getAllByLabelText('Drafted automatically')).toHaveLength(3);
  await tap('Glass vase');
  expect(await screen.findByRole('button', { name: 'Category: Glass' })).toBeOnTheScreen();
});

test('a failed draft is tried again without touching what was typed', async () => {
  const [id] = await openLot();
  server.draftHangs = true;
  await photograph(id);
  await pass(10_000);
  await fill('Title', 'Meissen vase');
  server.draftHangs = false;
  await tap('Try the draft again');
  await expectText('Description', DRAFT.description);
  expect(await stored(id)).toMatchObject({ title: 'Meissen vase', aiFields: ['description', 'category'] });
});

test('a lot is sold and unsold, and Save marks its draft as reviewed', async () => {
  const [id] = await openLot([{ toReview: true }]);
  await tap('Sold', 'radio');
  await tap('Back');
  await waitFor(async () => expect(await stored(id)).toMatchObject({ outcome: 'sold', toReview: true }));
  await tap(/^Lot 1,/);
  await tap('Draft', 'radio');
  await tap('Save');
  expect(await stored(id)).toMatchObject({ outcome: null, toReview: false });
});

test('stepping away saves what is valid, and the rest comes back under its own unit', async () => {
  const [id] = await openLot([{}, {}]);
  await tap('in', 'radio');
  await fill('Title', 'Commode');
  await fill('Height', '12 1/');
  await tap('cm', 'radio');
  expect(screen.getByRole('radio', { name: 'in' })).toBeChecked();
  await tap('Next lot');
  await screen.findByRole('heading', { name: 'Lot 2' });
  expect(field('Title')).toHaveDisplayValue('');
  expect(await stored(id)).toMatchObject({ title: 'Commode', heightCm: null });

  await restartApp(`/lots/${id}`);
  await expectText('Height', '12 1/');
  expect(screen.getByText('Enter one number, such as 12.5')).toBeOnTheScreen();
  await fill('Height', '12 1/4');
  await tap('Save');
  expect(await stored(id)).toMatchObject({ heightCm: 31.1 });
});

test('each keystroke is on disk at once, and redraws only its own field', async () => {
  const [id] = await openLot();
  await pass(5000);
  const drawn = jest.spyOn(fieldModule, 'Field');
  const labelsDrawn = () => new Set(drawn.mock.calls.map(([props]) => props.label));
  await fill('Description', 'Chipped rim');
  await pass(0);
  expect(labelsDrawn()).toEqual(new Set(['Description']));
  drawn.mockRestore();
  expect(await workspace().store.read((tx) => readSetting(tx, `typing:${id}`))).toEqual({
    description: 'Chipped rim',
  });
});

test('a save that fails says so and keeps the form', async () => {
  const [id] = await openLot();
  await fill('Title', 'Commode');
  await write((tx) =>
    tx.run("CREATE TRIGGER no_room BEFORE INSERT ON changes BEGIN SELECT raise(ABORT, 'disk is full'); END"),
  );
  await tap('Save');
  expect(await screen.findByText(/This device is full/)).toBeOnTheScreen();
  expect(field('Title')).toHaveDisplayValue('Commode');
  await write((tx) => tx.run('DROP TRIGGER no_room'));
  await tap('Save');
  expect(await stored(id)).toMatchObject({ title: 'Commode' });
});

test('a deleted lot comes back with what was being typed', async () => {
  await openLot();
  await fill('Title', 'Commode');
  await tap('Delete lot');
  expect(await screen.findByText('Lot 1 deleted')).toBeOnTheScreen();
  await tap('Undo');
  expect(await screen.findByRole('button', { name: /^Lot 1, Commode/ })).toBeOnTheScreen();
});

test('a lot deleted elsewhere says so', async () => {
  const [id] = await openLot();
  await editElsewhere(id, { deletedAt: Date.now() });
  expect(await screen.findByText('This lot is not here')).toBeOnTheScreen();
});

test('photos beyond 30 are shown and named, and no more can be added', async () => {
  const [lotId] = await openLot();
  const photos = Array.from({ length: 32 }, () => ({
    kind: 'photo',
    recordId: newId(),
    creates: true,
    fields: { lotId, width: 4, height: 3 },
  }));
  await write((tx) => applyEdits(tx, photos));
  expect(await screen.findByText(/This lot has 32 photos/)).toBeOnTheScreen();
  await tap('Take a photo');
  expect(screen.getByText('A lot holds at most 30 photos.')).toBeOnTheScreen();

  const frame = screen.getByTestId('photo-frame');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 350, height: 236 } } });
  expect(await within(frame).findByTestId('lot-carousel')).toBeOnTheScreen();
  await tap('Photo 32 of 32');
  await tap('View photo 32 full screen');
  expect(within(screen.getByTestId('photo-viewer')).getByText('Photo 32 of 32')).toBeOnTheScreen();
  await tap('Close');
  await tap('Photo actions');
  await tap('Delete photo');
  expect(await screen.findByText(/This lot has 31 photos/)).toBeOnTheScreen();
});

test('with large text, fields no longer share a line', async () => {
  const window = Dimensions.get('window');
  await openLot();
  act(() => Dimensions.set({ window: { ...window, fontScale: 2 } }));
  let column = field('Low estimate');
  while (!StyleSheet.flatten(column.props.style)?.flexBasis) column = column.parent;
  expect(StyleSheet.flatten(column.props.style).flexBasis).toBeGreaterThan(window.width / 2);
  act(() => Dimensions.set({ window }));
});
