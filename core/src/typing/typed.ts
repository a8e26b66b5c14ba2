/** Why typed text was not read. The app has one message for each. */
export type TypingCause =
  'not_a_number' | 'ambiguous' | 'negative' | 'too_large' | 'too_precise' | 'other_currency' | 'not_a_count';

export type Typed<Value> = { ok: true; value: Value } | { ok: false; cause: TypingCause };

export const accepted = <Value>(value: Value): Typed<Value> => ({ ok: true, value });

export const refused = (cause: TypingCause): Typed<never> => ({ ok: false, cause });

/** Lower case with plain spaces, and without the direction marks that pasted numbers carry. */
export function tidy(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Drops the noise of floating point, and refuses what would have to be rounded. */
export function within(value: number, { max, decimals }: { max: number; decimals: number }): Typed<number> {
  if (value > max) return refused('too_large');
  const rounded = Number(value.toFixed(decimals));
  return rounded === Number(value.toPrecision(15)) ? accepted(rounded) : refused('too_precise');
}
