import { totalOfLots } from '@art-inventory/core';
import { describe, expect, test } from 'vitest';
import { deleteLots } from '@/database/actions/lots';
import { pageOfLots, positionOfLot } from '@/database/queries/lots';
import { neighboursOf } from '@/database/queries/neighbours';
import { earlierLotValues, suggestFrom } from '@/database/queries/suggestions';
import { lotsNeedingAttention, totalOfMatches, totalsByRoom } from '@/database/queries/totals';
import { twoDevices } from '../support/twoDevices';

const office = twoDevices();
const ask = (query, ...rest) => office.marie.read((tx) => query(tx, office.estate, ...rest));
const found = async (filter, page = { offset: 0, limit: 99 }) =>
  (await ask(pageOfLots, filter, page)).map(({ lot }) => lot.lotNumber);

describe('search', () => {
  test.each([
    ['etagere', [1]],
    ['ÉTAGÈRE', [1]],
    ['sevres', [2]],
    ['oeuvre', [3]],
    ['œuvre', [3]],
    ["d'or", [3]],
    ['d’or', [3]],
    [' Vase ', [2, 4]],
    ['sevres vase', [2]],
    ['%', [4]],
    ['_', []],
    ["' OR 1=1 --", []],
    ['3', [3]],
    ['100', [4]],
    ['9'.repeat(400), []],
  ])('%s', async (search, numbers) => {
    await office.catalogue([
      { title: 'Étagère', room: 'Vase room', materials: 'vase', maker: 'Vase' },
      { title: 'Vase', description: 'Porcelaine de Sèvres' },
      { title: 'Œuvre à fond d’or' },
      { title: 'Pair', description: 'Two VASES, 100% silver' },
    ]);
    expect(await found({ search })).toEqual(numbers);
  });
});

test('filters narrow together, and an estimate matches a range that it overlaps', async () => {
  await office.catalogue([
    { category: 'glass', condition: 'good', estimateLow: 100, estimateHigh: 200, room: 'Salon' },
    { category: 'glass', condition: 'poor', estimateLow: 19.99, room: 'salon ', toReview: true },
    { category: 'silver', outcome: 'sold', estimateLow: 500, estimateHigh: 900, currency: 'JPY' },
    { aiState: 'failed', estimateLow: 0 },
    {},
  ]);
  expect(await found({ categories: ['glass', 'silver'], statuses: ['draft'] })).toEqual([1, 2]);
  expect(await found({ conditions: ['poor'] })).toEqual([2]);
  expect(await found({ estimateFrom: 200, estimateTo: 500 })).toEqual([1, 3]);
  expect(await found({ estimateFrom: 19.99, estimateTo: 19.99 })).toEqual([2]);
  expect(await found({ estimateTo: 0 })).toEqual([4]);
  expect(await found({ room: 'SALON' })).toEqual([1, 2]);
  expect(await found({ room: '' })).toEqual([3, 4, 5]);
  expect(await found({ toReview: true })).toEqual([2]);
  expect(await found({ draftFailed: true })).toEqual([4]);
  expect(await found({}, { offset: 3, limit: 1 })).toEqual([4]);
  expect(await ask(lotsNeedingAttention)).toEqual({ all: 5, toReview: 1, draftFailed: 1, toRelabel: 0 });
});

test('totals are per currency and room, and agree with those of the exports', async () => {
  const ids = await office.catalogue([
    { room: 'Salon', estimateLow: 0.1, estimateHigh: 0.2 },
    { room: '', estimateLow: 0 },
    { room: 'salon ', estimateLow: 0.2 },
    { room: 'Salon', estimateLow: 1000, estimateHigh: 2000, currency: 'GBP' },
    { room: 'Cave', estimateLow: 70, outcome: 'withdrawn' },
    { room: 'Cave' },
    { room: 'Attic', estimateLow: 9 },
  ]);
  await office.marie.write((tx) => deleteLots(tx, ids.slice(-1)));
  const amounts = [
    { currency: 'EUR', low: 0.3, high: 0.4 },
    { currency: 'GBP', low: 1000, high: 2000 },
  ];
  const totals = await ask(totalOfMatches, {});
  expect(totals).toEqual({ listed: 6, lotCount: 5, withoutEstimate: 1, amounts });
  expect(totals).toMatchObject(totalOfLots((await office.marie.all('lot')).filter((lot) => !lot.deletedAt)));
  expect(await ask(totalsByRoom)).toMatchObject([
    { room: 'Salon', listed: 3, amounts },
    { room: 'Cave', listed: 2, lotCount: 1, withoutEstimate: 1, amounts: [] },
    { room: '', listed: 1, withoutEstimate: 0 },
  ]);
});

test('neighbours skip deleted lots, and review goes round to the first draft', async () => {
  const ids = await office.catalogue([{ toReview: true }, {}, { toReview: true }, {}]);
  await office.marie.write((tx) => deleteLots(tx, [ids[1]]));
  const around = async (id) => {
    const lot = await office.marie.lot(id);
    return office.marie.read((tx) => neighboursOf(tx, lot));
  };
  expect(await around(ids[0])).toEqual({
    previousId: null,
    nextId: ids[2],
    nextToReviewId: ids[2],
    toReviewCount: 2,
  });
  expect(await around(ids[2])).toMatchObject({ previousId: ids[0], nextId: ids[3], nextToReviewId: ids[0] });
  expect(await ask(positionOfLot, {}, ids[3])).toBe(2);
  expect(await ask(positionOfLot, { toReview: true }, ids[3])).toBeUndefined();
});

test('suggestions come from this inventory first, each value once', async () => {
  await office.catalogue([{ room: 'Petit salon' }, { room: '' }, { room: 'Petit salon ' }]);
  await office.catalogue([{ room: 'Salle à manger' }], await office.marie.createInventory());
  const rooms = await office.marie.read((tx) => earlierLotValues(tx, 'room', office.estate));
  expect(rooms).toEqual(['Petit salon', 'Salle à manger']);
  expect(suggestFrom(rooms, 'SAL')).toEqual(['Salle à manger', 'Petit salon']);
  expect(suggestFrom(rooms, 'Petit salon')).toEqual([]);
});
