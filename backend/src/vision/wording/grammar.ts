import type { Slot, Term } from '../recognition/terms';

/** What is said of a noun, by its place in the sentence. */
export type Facts = Partial<Record<Exclude<Slot, 'feature' | 'aside'>, Term>> & { features: Term[] };

/** A noun phrase in one language, without its capital or full stop. */
export type Grammar = (noun: Term, facts: Facts) => string;

export const clause = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' ');
