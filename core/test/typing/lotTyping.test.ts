import { describe, expect, test } from 'vitest';
import { blankRecord, readLotTyping, shownText, withoutFields, withText } from '../../src';

const FRENCH = { locale: 'fr', unit: 'cm', weightUnit: 'kg' };
const INCHES = { locale: 'en', unit: 'in', weightUnit: 'kg' };
const lotWith = (fields = {}) => ({
  ...blankRecord('lot', { id: '', ownerId: '', createdAt: 0 }),
  ...fields,
});
const typed = (lot, texts, notation = FRENCH) =>
  Object.entries(texts).reduce((typing, [field, text]) => withText(lot, typing, field, text, notation), {});

test('only touched fields are read, and a cleared one counts', () => {
  const lot = lotWith({ title: 'Vase', heightCm: 27.83, widthCm: 4, quantity: 6, condition: 'good' });
  const typing = typed(lot, { maker: ' Gallé ', widthCm: '', quantity: '', condition: '' }, INCHES);
  expect(readLotTyping(lot, typing).savable).toEqual({
    maker: 'Gallé',
    widthCm: null,
    quantity: 1,
    condition: null,
  });
});

test('untouched fields show the record in the chosen unit and language', () => {
  const lot = lotWith({ heightCm: 6.4, weightKg: 0.00352, estimateLow: 1250.5 });
  expect(shownText(lot, {}, 'heightCm', FRENCH)).toBe('6,4');
  expect(shownText(lot, {}, 'heightCm', INCHES)).toBe('2.5');
  expect(shownText(lot, {}, 'weightKg', { ...FRENCH, weightUnit: 'g' })).toBe('3,52');
  expect(shownText(lot, {}, 'estimateLow', FRENCH)).toBe('1250,5');
});

describe('text keeps the meaning that it was typed with', () => {
  const lot = lotWith();

  test('under another unit', () => {
    const typing = typed(lot, { heightCm: '12 1/4' }, INCHES);
    expect(shownText(lot, typing, 'heightCm', INCHES)).toBe('12 1/4');
    expect(shownText(lot, typing, 'heightCm', FRENCH)).toBe('31,1');
    expect(readLotTyping(lot, typing).values).toEqual({ heightCm: 31.1 });
  });

  test('under another language', () => {
    const typing = { ...typed(lot, { weightKg: '1,250' }), ...typed(lot, { reserve: '1,250' }) };
    expect(shownText(lot, typing, 'weightKg', INCHES)).toBe('1.25');
    expect(readLotTyping(lot, typing).problems).toEqual({ reserve: 'ambiguous' });
  });

  test('when a sync changes the currency', () => {
    const typing = typed(lot, { estimateLow: '300' });
    expect(readLotTyping(lotWith({ currency: 'JPY' }), typing).savable).toEqual({
      estimateLow: 300,
      currency: 'EUR',
    });
  });
});

test('an estimate with a problem is held back whole, and the rest is savable', () => {
  const lot = lotWith();
  const typing = typed(lot, { title: 'Commode', estimateLow: '3000', estimateHigh: '2000' });
  const { problems, savable } = readLotTyping(lot, typing);
  expect(problems).toEqual({ estimateHigh: 'high_below_low' });
  expect(savable).toEqual({ title: 'Commode' });
  expect(readLotTyping(lot, withoutFields(typing, ['title'])).values).toEqual({
    estimateLow: 3000,
    estimateHigh: 2000,
    currency: 'EUR',
  });
});

test('a typed low is checked against the stored high', () => {
  const lot = lotWith({ estimateLow: 100, estimateHigh: 200 });
  expect(readLotTyping(lot, typed(lot, { estimateLow: '300' })).problems).toEqual({
    estimateHigh: 'high_below_low',
  });
});

test('a pasted title becomes one line, and a description keeps its lines', () => {
  const text = 'Vase\r\n bleu';
  expect(readLotTyping(lotWith(), { title: text, description: text }).values).toEqual({
    title: 'Vase bleu',
    description: text,
  });
});

test('text past its limit is refused, not cut', () => {
  const lot = lotWith();
  expect(readLotTyping(lot, { title: 'a'.repeat(200) }).problems).toEqual({});
  expect(readLotTyping(lot, { title: 'a'.repeat(201) })).toEqual({
    values: {},
    savable: {},
    problems: { title: 'too_long' },
  });
});
