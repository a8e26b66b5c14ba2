import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { blankRecord, estimateOf, highIsBelowLow, mergeChange } from '../src';

const blank = blankRecord('lot', { id: 'lot', ownerId: 'user', createdAt: 0 });

/** An edit made on `device` at `at`, by someone looking at `base`. */
function edit(base, device, at, fields, source?) {
  const estimate = estimateOf({ ...base, ...fields });
  const change = { kind: 'lot', id: '', recordId: 'lot', at, seen: base.updatedAt, fields, source, estimate };
  return (lot) => mergeChange(lot, change, { device, at });
}

/** Both orders of arrival. */
const eitherWay = (base, first, second) => [second(first(base)), first(second(base))];

describe('fields', () => {
  test('edits to different fields are both kept', () => {
    for (const lot of eitherWay(
      blank,
      edit(blank, 'a', 10, { room: 'Salon' }),
      edit(blank, 'b', 20, { maker: 'X' }),
    )) {
      expect(lot).toMatchObject({ room: 'Salon', maker: 'X', updatedAt: 20 });
    }
  });

  test('the newest of concurrent edits wins, in any order of arrival', () => {
    const times = fc.uniqueArray(fc.integer({ min: 100, max: 1e6 }), { minLength: 2, maxLength: 5 });
    fc.assert(
      fc.property(times, (ats) => {
        const lot = ats.reduce((held, at) => edit(blank, `d${at}`, at, { room: `${at}` })(held), blank);
        expect(lot.room).toBe(`${Math.max(...ats)}`);
      }),
      { seed: 1 },
    );
  });

  test('an edit made after seeing a value beats it, though its clock is behind', () => {
    const seen = edit(blank, 'a', 5000, { room: 'Salon' })(blank);
    expect(edit(seen, 'b', 10, { room: 'Cave' })(seen)).toMatchObject({ room: 'Cave', updatedAt: 5001 });
  });

  test('a device whose clock was set back still overwrites its own value', () => {
    const lot = edit(blank, 'a', 5000, { room: 'Salon' })(blank);
    expect(edit(blank, 'a', 10, { room: 'Cave' })(lot).room).toBe('Cave');
  });

  test('a deletion stands against a later edit', () => {
    for (const lot of eitherWay(
      blank,
      edit(blank, 'a', 10, { deletedAt: 10 }),
      edit(blank, 'b', 20, { title: 'Vase' }),
    )) {
      expect(lot).toMatchObject({ deletedAt: 10, title: 'Vase' });
    }
  });

  test('an erased record takes nothing', () => {
    const erased = { ...blank, erased: true };
    expect(edit(blank, 'a', 10, { title: 'Secret' })(erased)).toBe(erased);
  });
});

describe('drafts', () => {
  test.each(['Mine', ''])("a person's title %j beats a later draft", (title) => {
    const drafted = edit(blank, 'b', 99, { title: 'Vase', description: 'Blue.' }, 'draft');
    for (const lot of eitherWay(blank, edit(blank, 'a', 10, { title }), drafted)) {
      expect(lot).toMatchObject({ title, description: 'Blue.', aiFields: ['description'] });
    }
  });

  test('Regenerate replaces the value that its author saw, and no other', () => {
    const typed = edit(blank, 'a', 10, { title: 'Mine' })(blank);
    const regenerate = edit(typed, 'b', 99, { title: 'Vase' }, 'redraft');
    expect(regenerate(typed)).toMatchObject({ title: 'Vase', aiFields: ['title'] });
    for (const lot of eitherWay(typed, regenerate, edit(typed, 'a', 50, { title: 'Newer' }))) {
      expect(lot).toMatchObject({ title: 'Newer', aiFields: [] });
    }
  });
});

describe('estimates', () => {
  const valued = edit(blank, 'a', 1, { estimateLow: 100, estimateHigh: 500, currency: 'EUR' })(blank);

  test('compatible edits merge without a flag', () => {
    for (const lot of eitherWay(
      valued,
      edit(valued, 'b', 10, { estimateLow: 200 }),
      edit(valued, 'c', 20, { estimateHigh: 900 }),
    )) {
      expect(lot).toMatchObject({ estimateLow: 200, estimateHigh: 900, estimateClash: false });
    }
  });

  test("a high below the low gives the newest author's estimate, flagged", () => {
    for (const lot of eitherWay(
      valued,
      edit(valued, 'b', 10, { estimateLow: 400 }),
      edit(valued, 'c', 20, { estimateHigh: 200 }),
    )) {
      expect(lot).toMatchObject({ estimateLow: 100, estimateHigh: 200, estimateClash: true });
    }
  });

  test.each([
    [10, 20, { estimateLow: 300, currency: 'EUR' }],
    [20, 10, { estimateLow: 100, currency: 'GBP' }],
  ])('an amount never lands under another currency (%i, %i)', (currencyAt, amountAt, kept) => {
    const pounds = edit(valued, 'b', currencyAt, { currency: 'GBP' });
    for (const lot of eitherWay(valued, pounds, edit(valued, 'c', amountAt, { estimateLow: 300 }))) {
      expect(lot).toMatchObject({ ...kept, estimateClash: true });
    }
  });

  test('changing the currency alone is no clash', () => {
    expect(edit(valued, 'b', 10, { currency: 'GBP' })(valued)).toMatchObject({
      estimateLow: 100,
      currency: 'GBP',
      estimateClash: false,
    });
  });

  test('no mix of valid estimates leaves the high below the low', () => {
    const amount = fc.integer({ min: 0, max: 900 });
    const fields = fc.record(
      { estimateLow: amount, estimateHigh: amount, currency: fc.constantFrom('EUR', 'GBP') },
      { requiredKeys: [] },
    );
    const authored = fc.tuple(
      fc.integer({ min: 2, max: 99 }),
      fields.filter((some) => !highIsBelowLow({ ...valued, ...some })),
    );
    fc.assert(
      fc.property(fc.array(authored), (edits) => {
        const lot = edits.reduce(
          (held, [at, some], index) => edit(valued, `d${index}`, at, some)(held),
          valued,
        );
        expect(highIsBelowLow(lot)).toBe(false);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
