import { z } from 'zod';
import { localeSchema } from '../locale';
import { readingSchema } from '../records/lot';

/** The text parts of the multipart request, beside `photos`. */
export const draftFormSchema = z.object({
  locale: z.string().trim().toLowerCase().pipe(localeSchema),
  deferred: z.stringbool().default(false),
});

export const draftSchema = readingSchema.extend({ alternatives: z.array(readingSchema).max(3) });
export type Draft = z.infer<typeof draftSchema>;

export const healthSchema = z.object({
  status: z.literal('ok'),
  draft: z.enum(['ready', 'loading', 'unavailable']),
  /** Why drafts are not ready. */
  reason: z.string().optional(),
});
export type Health = z.infer<typeof healthSchema>;
