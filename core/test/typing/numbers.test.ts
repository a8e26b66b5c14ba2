import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  cmToInches,
  COMMON_CURRENCIES,
  formatDecimal,
  formatMoney,
  LIMITS,
  minorUnitsPer,
  readAmount,
  readCount,
  readLength,
  readWeight,
} from '../../src';

const SEEDED = { seed: 20270106, numRuns: 400 };
const locales = fc.constantFrom('fr', 'en');
const outcome = (typed) => (typed.ok ? typed.value : typed.cause);

describe('amounts', () => {
  test.each([
    ['fr', '12,5', 12.5],
    ['fr', '12.5', 12.5],
    ['en', '12,5', 12.5],
    ['fr', '27,83', 27.83],
    ['fr', '1 250,50', 1250.5],
    ['fr', '1\u00a0250,50', 1250.5],
    ['fr', '1\u202f250\u2009000', 1250000],
    ['en', '1,250', 1250],
    ['en', '1,250.50', 1250.5],
    ['fr', '1.250,50', 1250.5],
    ['fr', '1.250.000', 1250000],
    ['fr', '1’250.50', 1250.5],
    ['fr', '1 500 €', 1500],
    ['en', '€1,500', 1500],
    ['fr', '300 Euros', 300],
    ['en', 'EUR 300', 300],
    ['fr', '15k€', 15000],
    ['en', '1.1 K', 1100],
    ['fr', ',5', 0.5],
    ['fr', '12,', 12],
    ['fr', '0', 0],
    ['fr', '  ', null],
    ['en', '\u200e300', 300],
    ['fr', '1,250', 'ambiguous'],
    ['fr', '1.250', 'ambiguous'],
    ['en', '1.250', 'ambiguous'],
    ['en', '-5', 'negative'],
    ['en', '-€5', 'negative'],
    ['fr', '−5 €', 'negative'],
    ['en', '$500', 'other_currency'],
    ['fr', '500 CHF', 'other_currency'],
    ['en', '12.3456', 'too_precise'],
    ['en', '1000000000000', 'too_large'],
    ['en', '9'.repeat(400), 'too_large'],
    ['en', '300-500', 'not_a_number'],
    ['fr', '300 500 0', 'not_a_number'],
    ['fr', '12 5', 'not_a_number'],
    ['en', '1,25,000', 'not_a_number'],
    ['en', '1e3', 'not_a_number'],
    ['en', '0x10', 'not_a_number'],
    ['en', '2m', 'not_a_number'],
    ['en', '€', 'not_a_number'],
    ['en', '.', 'not_a_number'],
    ['en', '5 constructor', 'not_a_number'],
  ])('%s "%s" in euros gives %s', (locale, text, expected) => {
    expect(outcome(readAmount(text, locale, 'EUR'))).toBe(expected);
  });

  test('the decimals allowed are those of the currency', () => {
    expect(outcome(readAmount('12.5', 'en', 'JPY'))).toBe('too_precise');
    expect(outcome(readAmount('1.250', 'en', 'KWD'))).toBe(1.25);
  });

  test('any known sign is accepted when no currency is given', () => {
    expect(outcome(readAmount('500 kr', 'en'))).toBe(500);
  });

  test('every amount that the app prints reads back', () => {
    const minorUnits = fc.integer({ min: 0, max: LIMITS.amount });
    fc.assert(
      fc.property(minorUnits, fc.constantFrom(...COMMON_CURRENCIES), locales, (minor, currency, locale) => {
        const amount = minor / minorUnitsPer(currency);
        expect(outcome(readAmount(formatMoney(amount, currency, locale), locale, currency))).toBe(amount);
        expect(outcome(readAmount(formatDecimal(amount, locale), locale, currency))).toBe(amount);
      }),
      SEEDED,
    );
  });
});

describe('lengths', () => {
  test.each([
    ['en', 'in', '10', 25.4],
    ['en', 'in', '2.5', 6.4],
    ['en', 'in', '12 1/4', 31.1],
    ['fr', 'in', '12¼', 31.1],
    ['en', 'in', '12-1/4"', 31.1],
    ['en', 'in', '½', 1.3],
    ['en', 'cm', '10 in', 25.4],
    ['en', 'in', '10 cm', 10],
    ['fr', 'cm', '27,83', 27.83],
    ['fr', 'cm', '1,15 m', 115],
    ['fr', 'cm', '1m20', 120],
    ['fr', 'cm', '23 MM', 2.3],
    ['fr', 'cm', '', null],
    ['en', 'in', '121/4', 'not_a_number'],
    ['en', 'in', '1/0', 'not_a_number'],
    ['fr', 'cm', '30 x 40', 'not_a_number'],
    ['fr', 'cm', 'cm', 'not_a_number'],
    ['fr', 'cm', '1.250', 'ambiguous'],
    ['fr', 'cm', '-3', 'negative'],
    ['en', 'in', '500000', 'too_large'],
  ])('%s, %s: "%s" gives %s', (locale, unit, text, expected) => {
    expect(outcome(readLength(text, locale, unit))).toBe(expected);
  });

  test('a stored length reads back from how either unit shows it', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 100_000 }), locales, (millimetres, locale) => {
        const cm = millimetres / 10;
        expect(outcome(readLength(formatDecimal(cm, locale), locale, 'cm'))).toBe(cm);
        expect(outcome(readLength(formatDecimal(cmToInches(cm), locale), locale, 'in'))).toBe(cm);
      }),
      SEEDED,
    );
  });
});

test.each([
  ['kg', '1,250', 1.25],
  ['kg', '3,52 g', 0.00352],
  ['g', '3,5', 0.0035],
  ['g', '2 kg', 2],
  ['kg', '1 250 gr', 1.25],
  ['kg', '3 lb', 'not_a_number'],
  ['g', '0,0001', 'too_precise'],
])('a weight in %s typed "%s" in French gives %s', (unit, text, expected) => {
  expect(outcome(readWeight(text, 'fr', unit))).toBe(expected);
});

test.each([
  [' 12 ', 12],
  ['1 200', 1200],
  ['', null],
  ['0', 'not_a_count'],
  ['-1', 'not_a_count'],
  ['1,5', 'not_a_count'],
  ['deux', 'not_a_count'],
  ['1,000', 'ambiguous'],
  ['100000', 'too_large'],
])('a count typed "%s" in French gives %s', (text, expected) => {
  expect(outcome(readCount(text, 'fr', LIMITS.quantity))).toBe(expected);
});

test('no text gives a value that a lot would refuse', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789 .,/-¼€kmge"\n'), maxLength: 12 });
  fc.assert(
    fc.property(text, locales, (typed, locale) => {
      for (const [read, max] of [
        [readAmount(typed, locale, 'EUR'), LIMITS.amount],
        [readLength(typed, locale, 'in'), LIMITS.measure],
        [readWeight(typed, locale), LIMITS.measure],
        [readCount(typed, locale, LIMITS.quantity), LIMITS.quantity],
      ]) {
        if (!read.ok) continue;
        expect(read.value === null).toBe(typed.trim() === '');
        expect(read.value >= 0 && read.value <= max).toBe(true);
      }
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});
