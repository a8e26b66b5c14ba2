import { z } from 'zod';

export const localeSchema = z.enum(['fr', 'en']);
export type Locale = z.infer<typeof localeSchema>;

export const unitSchema = z.enum(['cm', 'in']);
export type LengthUnit = z.infer<typeof unitSchema>;

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** The `Intl` tag of each language. The trade's English is British. */
export const INTL_TAGS: Record<Locale, string> = { fr: 'fr-FR', en: 'en-GB' };
