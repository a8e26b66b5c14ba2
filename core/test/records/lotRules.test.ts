import { describe, expect, test } from 'vitest';
import {
  arrangePhotos,
  coverFirst,
  highIsBelowLow,
  lotStatus,
  reserveExceedsLow,
  totalOfLots,
} from '../../src';

test('a lot is ready with a title, a category and a photo, until a person says otherwise', () => {
  const lot = { outcome: null, title: 'Vase', category: 'ceramics' };
  expect(lotStatus(lot, 1)).toBe('ready');
  expect(lotStatus(lot, 0)).toBe('draft');
  expect(lotStatus({ ...lot, title: ' ' }, 1)).toBe('draft');
  expect(lotStatus({ ...lot, category: null }, 1)).toBe('draft');
  expect(lotStatus({ ...lot, outcome: 'sold' }, 0)).toBe('sold');
});

test('zero is an amount, and blank is none', () => {
  expect(highIsBelowLow({ estimateLow: 1, estimateHigh: 0 })).toBe(true);
  expect(highIsBelowLow({ estimateLow: 5, estimateHigh: 5 })).toBe(false);
  expect(highIsBelowLow({ estimateLow: 5, estimateHigh: null })).toBe(false);
  expect(reserveExceedsLow({ estimateLow: 0, reserve: 1 })).toBe(true);
  expect(reserveExceedsLow({ estimateLow: 5, reserve: 5 })).toBe(false);
  expect(reserveExceedsLow({ estimateLow: null, reserve: 5 })).toBe(false);
});

describe('photos', () => {
  const photos = [
    { id: 'late', createdAt: 9, deletedAt: null },
    { id: 'a', createdAt: 1, deletedAt: null },
    { id: 'gone', createdAt: 2, deletedAt: 5 },
    { id: 'b', createdAt: 3, deletedAt: null },
    { id: 'early', createdAt: 0, deletedAt: null },
  ];
  const photoOrder = ['gone', 'b', 'a'];
  const ids = (list) => list.map(({ id }) => id);

  test('those that the order does not name come last, oldest first', () => {
    expect(ids(arrangePhotos({ photoOrder, coverPhotoId: null }, photos).photos)).toEqual([
      'b',
      'a',
      'early',
      'late',
    ]);
  });

  test('the first stands in for a deleted cover', () => {
    expect(arrangePhotos({ photoOrder, coverPhotoId: 'gone' }, photos).cover.id).toBe('b');
  });

  test('the cover leads drafts and exports', () => {
    expect(ids(coverFirst({ photoOrder, coverPhotoId: 'early' }, photos))).toEqual([
      'early',
      'b',
      'a',
      'late',
    ]);
    expect(coverFirst({ photoOrder, coverPhotoId: 'a' }, [])).toEqual([]);
  });
});

describe('totals', () => {
  const lot = (estimateLow, estimateHigh, currency = 'EUR', outcome = null) => ({
    estimateLow,
    estimateHigh,
    currency,
    outcome,
  });

  test('are per currency, leave out withdrawn lots and count those without an estimate', () => {
    const lots = [
      lot(500, 800, 'JPY'),
      lot(100, 200),
      lot(50, null, 'EUR', 'sold'),
      lot(null, 30),
      lot(0, 0),
      lot(null, null, 'GBP'),
      lot(9, 9, 'EUR', 'withdrawn'),
    ];
    expect(totalOfLots(lots)).toEqual({
      lotCount: 6,
      withoutEstimate: 1,
      amounts: [
        { currency: 'EUR', low: 180, high: 280 },
        { currency: 'JPY', low: 500, high: 800 },
      ],
    });
  });

  test('add cents exactly', () => {
    expect(totalOfLots(Array(10_000).fill(lot(0.1, 1.15))).amounts).toEqual([
      { currency: 'EUR', low: 1000, high: 11_500 },
    ]);
  });
});
