import { describe, expect, test } from 'vitest';
import { deleteInventory } from '@/database/actions/inventories';
import { deleteLots } from '@/database/actions/lots';
import { combineLots, rehouseLots, setOnLots, transferLots } from '@/database/actions/selection';
import { applyEdits } from '@/database/edits';
import { photosLeftToKeep, strandedLots, summariseInventories } from '@/database/queries/inventories';
import { previewRenumbering } from '@/database/queries/renumbering';
import { writeSetting } from '@/database/settings';
import { readEntry } from '@/utils/inventoryEntry';
import { historiesOf, searchInventories } from '@/utils/inventoryHistory';
import { ESTATE, syncAll } from '../support/device';
import { twoDevices } from '../support/twoDevices';

const office = twoDevices();

test('history takes "Dupont" and "dupont " for one client', async () => {
  const { marie } = office;
  const first = await marie.createInventory({
    name: 'Paris',
    clientName: 'Dupont',
    date: '2023-02-01',
    saleRef: 'V1',
  });
  const second = await marie.createInventory({
    name: 'Évian',
    clientName: 'dupont ',
    date: '2024-05-01',
    saleRef: 'V2',
  });
  await marie.createInventory({ name: 'Lyon', clientName: 'Émery' });
  await office.catalogue([{ estimateLow: 100, estimateHigh: 200 }, {}], first);
  await office.catalogue([{ estimateLow: 50 }], second);

  const summaries = await marie.read(summariseInventories);
  const clients = historiesOf(summaries, 'client');
  expect(clients.map(({ name }) => name)).toEqual(['Dupont', 'Émery', '']);
  expect(clients[0]).toMatchObject({
    firstDay: '2023-02-01',
    lastDay: '2024-05-01',
    totals: { listed: 3, amounts: [{ currency: 'EUR', low: 150, high: 250 }] },
  });
  expect(historiesOf(summaries, 'sale').map(({ name }) => name)).toEqual(['V2', 'V1', '']);
  expect(searchInventories(summaries, 'DUPONT evian').map(({ inventory }) => inventory.id)).toEqual([second]);
});

test('a card counts its own unsent photos, even once the records have synced', async () => {
  const { marie, estate } = office;
  const other = await marie.createInventory();
  await marie.makeLots(estate, 1, { photos: 2 });
  await marie.sync();
  const pending = new Map(
    (await marie.read(summariseInventories)).map((card) => [card.inventory.id, card.pending]),
  );
  expect(pending.get(estate)).toEqual({ records: 0, photos: 2, stuck: 0 });
  expect(pending.get(other)).toEqual({ records: 0, photos: 0, stuck: 0 });
});

test('a kept inventory counts the photos that have yet to arrive', async () => {
  const { marie, paul, estate } = office;
  await marie.makeLots(estate, 1, { photos: 2 });
  await syncAll(marie, paul);
  const left = () => paul.read((tx) => photosLeftToKeep(tx, estate));
  expect(await left()).toBeUndefined();
  await paul.write((tx) => writeSetting(tx, 'keptInventories', [estate]));
  expect(await left()).toBe(2);
  marie.goOnline();
  await marie.workspace.sync.flush(estate);
  paul.goOnline();
  await expect.poll(left, { timeout: 60_000 }).toBe(0);
});

test('lots that outlive their inventory are offered to their author or an admin, and keep their numbers', async () => {
  const { marie, paul, estate } = office;
  await office.catalogue([{}, {}]);
  await syncAll(marie, paul);
  await paul.write((tx) => deleteInventory(tx, estate));
  const lotIds = await office.catalogue([{}, {}]);
  await syncAll(paul, marie);

  const offered = (device, everyones = false) => device.read((tx) => strandedLots(tx, { everyones }));
  expect(await offered(paul)).toEqual([]);
  expect(await offered(paul, true)).toMatchObject([{ lotIds }]);
  const [stranded] = await offered(marie);
  const home = await marie.write((tx) =>
    rehouseLots(tx, stranded, { name: 'Recovered', today: '2030-01-01' }),
  );
  await syncAll(marie, paul);
  expect(await paul.numbersIn(home)).toEqual([3, 4]);
  expect(await offered(paul, true)).toEqual([]);
});

describe('undoing', () => {
  test('a category gives each lot its own back, and a drafted one its sparkle', async () => {
    const { marie, paul } = office;
    const [chosen, drafted] = await office.catalogue([{ category: 'glass' }, {}]);
    await marie.write((tx) =>
      applyEdits(tx, [{ kind: 'lot', recordId: drafted, source: 'draft', fields: { category: 'arms' } }]),
    );
    const undo = await marie.write((tx) => setOnLots(tx, [chosen, drafted], 'category', 'silver'));
    await marie.sync();
    await marie.write(undo);
    await syncAll(marie, paul);
    expect(await paul.lot(chosen)).toMatchObject({ category: 'glass', aiFields: [] });
    expect(await paul.lot(drafted)).toMatchObject({ category: 'arms', aiFields: ['category'] });
  });

  test('a merge gives the photos back', async () => {
    const { marie, paul, estate } = office;
    const ids = await marie.makeLots(estate, 2, { photos: 2 });
    const undo = await marie.write((tx) => combineLots(tx, ids));
    await marie.sync();
    expect(await marie.photosOf(ids[0])).toHaveLength(4);
    await marie.write(undo);
    await syncAll(marie, paul);
    for (const id of ids) expect(await paul.photosOf(id)).toHaveLength(2);
  });

  test('a move gives the lot its number back, and lifts the notice to relabel it', async () => {
    const { marie, paul, estate } = office;
    const sale = await marie.createInventory();
    const [, moved] = await office.catalogue([{}, {}, {}]);
    const undo = await marie.write((tx) => transferLots(tx, [moved], sale));
    await syncAll(marie, paul);
    expect(await paul.lot(moved)).toMatchObject({ inventoryId: sale, lotNumber: 1, relabelFrom: 2 });
    await marie.write(undo);
    await syncAll(marie, paul);
    expect(await paul.lot(moved)).toMatchObject({ inventoryId: estate, lotNumber: 2, relabelFrom: null });
  });
});

test('Renumber does what its preview showed, and refuses a stale one', async () => {
  const { marie, paul, estate } = office;
  const ids = await office.catalogue([{}, {}, { title: 'Clock' }]);
  await marie.write((tx) => deleteLots(tx, [ids[1]]));
  await syncAll(marie, paul);
  const preview = () => marie.read((tx) => previewRenumbering(tx, estate, 50));
  const stale = await preview();
  expect(stale.lines).toMatchObject([{ from: 3, to: 2, title: 'Clock' }]);

  await paul.makeLots(estate, 1);
  await paul.sync();
  await expect(marie.workspace.sync.renumber(estate, stale.request)).rejects.toThrow('numbers_changed');
  await marie.workspace.sync.renumber(estate, (await preview()).request);
  expect(await marie.numbersIn(estate)).toEqual([1, 2, 3]);
  expect(await preview()).toMatchObject({ count: 0, freesNumbers: false });
});

describe('the form', () => {
  const read = (typed, saved = {}) => readEntry(typed, { ...ESTATE, ...saved }, '2027-01-06');

  test('saves only what differs, trimmed, and an emptied reference as none', () => {
    const typed = { name: 'Estate A ', clientName: ' ', saleRef: ' V1', date: '6 janvier 2027' };
    expect(read(typed, { clientName: 'Dupont' })).toEqual({
      changes: { clientName: null, saleRef: 'V1' },
      problems: {},
    });
  });

  test('names each problem', () => {
    expect(read({ location: 'x'.repeat(201), date: '30/02/2027' }, { name: '' }).problems).toEqual({
      name: { cause: 'no_name' },
      location: { cause: 'too_long', max: 200 },
      date: { cause: 'no_such_day' },
    });
  });
});
