import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { cmToInches, fold, formatDay, formatDecimal, formatEstimate, inchesToCm, localDay } from '../../src';

const SEEDED = { seed: 20270106, numRuns: 1000 };
const plainSpaces = (text) => text.replace(/\s/g, ' ');

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Étagère', 'etagere'],
  ['SÈVRES', 'sevres'],
  ['Se\u0300vres', 'sevres'],
  ['Œuvre', 'oeuvre'],
  ['d’or', "d'or"],
  ['Łódź', 'lodz'],
  ['ﬁgure', 'figure'],
  ['XVIIIᵉ', 'xviiie'],
  [' Dupont\u00a0 fils ', 'dupont fils'],
  ['50%_乾隆', '50%_乾隆'],
])('"%s" is searched as "%s"', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('inches round half up to the millimetre, as exact arithmetic does', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000 }), (hundredths) => {
      expect(inchesToCm(hundredths / 100)).toBe(Math.floor((hundredths * 254 + 500) / 1000) / 10);
    }),
    SEEDED,
  );
  expect([10, 2.5, 7.5].map(inchesToCm)).toEqual([25.4, 6.4, 19.1]);
});

test('whole and half inches show as they were typed', () => {
  for (let inches = 0; inches <= 200; inches += 0.5) expect(cmToInches(inchesToCm(inches))).toBe(inches);
});

test('decimals are written without grouping or exponent', () => {
  expect(formatDecimal(1250000.5, 'fr')).toBe('1250000,5');
  expect(formatDecimal(0.000001, 'en')).toBe('0.000001');
});

test.each([
  [300, 500, 'en', '€300 – €500'],
  [1250.5, 2000, 'fr', '1 250,50 € – 2 000 €'],
  [300, 300, 'en', '€300'],
  [null, 500, 'en', '€500'],
  [0, null, 'en', '€0'],
  [null, null, 'en', ''],
])('an estimate of %s to %s in %s reads "%s"', (estimateLow, estimateHigh, locale, text) => {
  expect(plainSpaces(formatEstimate({ estimateLow, estimateHigh, currency: 'EUR' }, locale))).toBe(text);
});

test.each(['Pacific/Honolulu', 'Europe/Paris', 'Pacific/Auckland'])('a day stays the same in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(formatDay('2024-03-31', 'fr')).toBe('31 mars 2024');
  expect([0, 23].map((hour) => localDay(new Date(2024, 2, 31, hour, 30)))).toEqual([
    '2024-03-31',
    '2024-03-31',
  ]);
});
