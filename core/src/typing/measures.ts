import { LIMITS } from '../limits';
import type { LengthUnit, Locale } from '../locale';
import { inchesToCm } from '../text/measures';
import { couldBeThousands, readDecimal } from './decimal';
import { accepted, refused, tidy, within, type Typed } from './typed';

export type WeightUnit = 'kg' | 'g';

const MEASURE = { max: LIMITS.measure, decimals: 6 };
const CM_PER = { mm: 0.1, cm: 1, m: 100 };

const LENGTH = /^(.*?) ?(?:(mm|cm|m)|(in\.?|ins|inch|inches|po|pouces?|["”″]|''|’’))?$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)[/⁄](\d+)$/;
const WEIGHT = /^(.*?) ?(?:(kgs?|kilos?)|(gr?|grams?|grammes?))?$/;

function readFigures(text: string, locale: Locale): Typed<number> {
  const spelledOut = text.replace(/ ?([¼-¾⅐-⅞])/, (_, sign: string) => ` ${sign.normalize('NFKC')}`).trim();
  const [, whole = '0', above, below] = FRACTION.exec(spelledOut) ?? [];
  if (!above) return readDecimal(text, locale);
  // "121/4" is 12 1/4 with its space missing, far more often than it is 30.25.
  if (Number(above) >= Number(below)) return refused('not_a_number');
  return accepted(Number((Number(whole) + Number(above) / Number(below)).toFixed(6)));
}

/** A length in centimetres: `12,5`, `12 1/4`, `12¼"`, `1,2 m`. A typed unit beats `unit`. Blank is null. */
export function readLength(typed: string, locale: Locale, unit: LengthUnit): Typed<number | null> {
  const text = tidy(typed).replace(/^(\d+) ?m ?(\d\d)$/, '$1.$2 m');
  if (!text) return accepted(null);
  const [, figures = '', metric, inches] = LENGTH.exec(text) ?? [];
  const number = readFigures(figures, locale);
  if (!number.ok) return number;
  if (inches || (!metric && unit === 'in')) return within(inchesToCm(number.value), MEASURE);
  return within(number.value * CM_PER[(metric ?? 'cm') as keyof typeof CM_PER], MEASURE);
}

/** A weight in kilograms: `1,2`, `3,5 g`. A typed unit beats `unit`. Blank is null. */
export function readWeight(typed: string, locale: Locale, unit: WeightUnit = 'kg'): Typed<number | null> {
  const text = tidy(typed);
  if (!text) return accepted(null);
  const [, figures = '', kilos, grams] = WEIGHT.exec(text) ?? [];
  const number = readFigures(figures, locale);
  if (!number.ok) return number;
  return within(grams || (!kilos && unit === 'g') ? number.value / 1000 : number.value, MEASURE);
}

/** A whole number from 1 to `max`: a quantity, or a lot number. Blank is null. */
export function readCount(typed: string, locale: Locale, max: number): Typed<number | null> {
  const text = tidy(typed);
  if (!text) return accepted(null);
  const number = readDecimal(text, locale);
  if (!number.ok) return refused(number.cause === 'ambiguous' ? 'ambiguous' : 'not_a_count');
  if (number.value < 1000 && couldBeThousands(text)) return refused('ambiguous');
  if (number.value > max) return refused('too_large');
  return Number.isInteger(number.value) && number.value >= 1 ? number : refused('not_a_count');
}
