/* A lot's form as text: what each field shows, and what the touched fields come to. */
import { LIMITS } from '../limits';
import type { LengthUnit, Locale } from '../locale';
import { ESTIMATE_FIELDS, lotFieldsSchema, type LotFields } from '../records/lot';
import { highIsBelowLow } from '../records/lotRules';
import { formatDecimal, lengthIn } from '../text/measures';
import { readAmount } from './amount';
import { readCount, readLength, readWeight, type WeightUnit } from './measures';
import { accepted, type Typed, type TypingCause } from './typed';

const WORDS_FIELDS = [
  'title',
  'description',
  'maker',
  'period',
  'materials',
  'marks',
  'room',
  'conditionNotes',
  'provenance',
] as const;
const CHOICE_FIELDS = ['category', 'condition', 'currency', 'outcome'] as const;
export const LENGTH_FIELDS = ['heightCm', 'widthCm', 'depthCm'] as const;
const AMOUNT_FIELDS = ['estimateLow', 'estimateHigh', 'reserve'] as const;
const NUMBER_FIELDS = ['quantity', ...LENGTH_FIELDS, 'weightKg', ...AMOUNT_FIELDS] as const;

export type WordsField = (typeof WORDS_FIELDS)[number];
export type ChoiceField = (typeof CHOICE_FIELDS)[number];
export type NumberField = (typeof NUMBER_FIELDS)[number];
export type FormField = WordsField | ChoiceField | NumberField;
export type FormValues = Pick<LotFields, FormField>;

export type FieldProblem = TypingCause | 'too_long' | 'high_below_low';

/** How numbers are written and read. */
export interface Notation {
  locale: Locale;
  unit: LengthUnit;
  weightUnit: WeightUnit;
}

/** The touched fields, as raw text. Beside a number, `<field>:notation` holds how it was typed. */
export type LotTyping = Record<string, string>;

const notationKey = (field: string) => `${field}:notation`;

const isOneOf = <Field extends string>(fields: readonly Field[], field: string): field is Field =>
  (fields as readonly string[]).includes(field);

export function notationOf(typing: LotTyping, field: NumberField): Notation | undefined {
  const stored = typing[notationKey(field)];
  return stored ? (JSON.parse(stored) as Notation) : undefined;
}

export function withText(
  lot: FormValues,
  typing: LotTyping,
  field: FormField,
  text: string,
  notation: Notation,
): LotTyping {
  if (!isOneOf(NUMBER_FIELDS, field)) return { ...typing, [field]: text };
  // An amount keeps the currency that it was typed under, even if a sync brings another.
  const currency: LotTyping = isOneOf(AMOUNT_FIELDS, field) ? { currency: lot.currency } : {};
  return { ...currency, ...typing, [field]: text, [notationKey(field)]: JSON.stringify(notation) };
}

export function withoutFields(typing: LotTyping, fields: readonly string[]): LotTyping {
  const keys = fields.flatMap((field) => [field, notationKey(field)]);
  return Object.fromEntries(Object.entries(typing).filter(([key]) => !keys.includes(key)));
}

export const maxLengthOf = (field: WordsField) => lotFieldsSchema.shape[field].maxLength ?? Infinity;

function readNumber(
  field: NumberField,
  text: string,
  notation: Notation,
  currency: string,
): Typed<number | null> {
  const { locale, unit, weightUnit } = notation;
  if (isOneOf(AMOUNT_FIELDS, field)) return readAmount(text, locale, currency);
  if (field === 'weightKg') return readWeight(text, locale, weightUnit);
  if (field !== 'quantity') return readLength(text, locale, unit);
  return text.trim() ? readCount(text, locale, LIMITS.quantity) : accepted(1);
}

function showNumber(
  field: NumberField,
  value: number | null,
  { locale, unit, weightUnit }: Notation,
): string {
  if (value === null) return '';
  if (isOneOf(LENGTH_FIELDS, field)) return formatDecimal(lengthIn(unit, value), locale);
  return formatDecimal(field === 'weightKg' && weightUnit === 'g' ? value * 1000 : value, locale);
}

function readsAlike(field: NumberField, a: Notation, b: Notation): boolean {
  if (a.locale !== b.locale) return false;
  if (field === 'weightKg') return a.weightUnit === b.weightUnit;
  return !isOneOf(LENGTH_FIELDS, field) || a.unit === b.unit;
}

/** What was typed, converted if the unit or language has changed since; or else the lot's value. */
export function shownText(lot: FormValues, typing: LotTyping, field: FormField, notation: Notation): string {
  const text = typing[field];
  if (!isOneOf(NUMBER_FIELDS, field)) return text ?? lot[field] ?? '';
  const typedUnder = notationOf(typing, field);
  if (text === undefined || !typedUnder) return showNumber(field, lot[field], notation);
  if (readsAlike(field, typedUnder, notation)) return text;
  const read = readNumber(field, text, typedUnder, typing.currency ?? lot.currency);
  return read.ok ? showNumber(field, read.value, notation) : text;
}

export interface TypingOutcome {
  /** Each touched field that could be read. */
  values: Partial<FormValues>;
  problems: Partial<Record<FormField, FieldProblem>>;
  /** The values that can be saved now. An estimate is saved whole or not at all. */
  savable: Partial<FormValues>;
}

export function readLotTyping(lot: FormValues, typing: LotTyping): TypingOutcome {
  const read: Record<string, unknown> = {};
  const problems: TypingOutcome['problems'] = {};
  for (const [field, text] of Object.entries(typing)) {
    if (isOneOf(CHOICE_FIELDS, field)) read[field] = text || null;
    if (isOneOf(WORDS_FIELDS, field)) {
      const words = field === 'title' ? text.trim().replace(/\s*\n\s*/g, ' ') : text.trim();
      if (words.length > maxLengthOf(field)) problems[field] = 'too_long';
      else read[field] = words;
    }
    if (isOneOf(NUMBER_FIELDS, field)) {
      const notation = notationOf(typing, field);
      const number = notation && readNumber(field, text, notation, typing.currency ?? lot.currency);
      if (number?.ok) read[field] = number.value;
      else if (number) problems[field] = number.cause;
    }
  }
  const values = read as Partial<FormValues>;
  if (!problems.estimateLow && !problems.estimateHigh && highIsBelowLow({ ...lot, ...values })) {
    problems.estimateHigh = 'high_below_low';
  }
  const held = ESTIMATE_FIELDS.some((field) => problems[field]) ? ESTIMATE_FIELDS : [];
  const savable = Object.fromEntries(Object.entries(values).filter(([field]) => !isOneOf(held, field)));
  return { values, problems, savable };
}
