import { z } from 'zod';
import { LIMITS } from '../limits';
import { currencySchema } from '../locale';
import { categorySchema } from './category';
import { envelopeShape, idSchema, instantSchema } from './envelope';
import { lotNumberSchema } from './numberRuns';

export const CONDITIONS = ['excellent', 'good', 'fair', 'poor', 'restored'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const LOT_STATUSES = ['draft', 'ready', 'sold', 'withdrawn'] as const;
export type LotStatus = (typeof LOT_STATUSES)[number];

export const DRAFTED_FIELDS = ['title', 'description', 'category'] as const;
export type DraftedField = (typeof DRAFTED_FIELDS)[number];

export const ESTIMATE_FIELDS = ['estimateLow', 'estimateHigh', 'reserve', 'currency'] as const;

const shortText = z.string().max(LIMITS.shortTextLength);
const longText = z.string().max(LIMITS.longTextLength);
const measure = z.number().min(0).max(LIMITS.measure).nullable();
/** In major units (euros, not cents). Zero is a value; null is none. */
const amount = z.number().min(0).max(LIMITS.amount).nullable();

/** One way to read a lot's photos. */
export const readingSchema = z.object({
  title: z.string().max(LIMITS.titleLength),
  description: longText,
  category: categorySchema,
});
export type Reading = z.infer<typeof readingSchema>;

export const estimateSchema = z.object({
  estimateLow: amount,
  estimateHigh: amount,
  reserve: amount,
  currency: currencySchema,
});
export type Estimate = z.infer<typeof estimateSchema>;

export const lotFieldsSchema = z.object({
  inventoryId: idSchema,
  ...readingSchema.shape,
  category: categorySchema.nullable(),
  room: shortText,
  quantity: z.int().min(1).max(LIMITS.quantity),
  maker: shortText,
  marks: longText,
  heightCm: measure,
  widthCm: measure,
  depthCm: measure,
  weightKg: measure,
  materials: longText,
  period: shortText,
  condition: z.enum(CONDITIONS).nullable(),
  conditionNotes: longText,
  provenance: longText,
  ...estimateSchema.shape,
  /** Two people's estimates clashed, and the newer one was kept whole. */
  estimateClash: z.boolean(),
  /** The statuses that a person sets; `lotStatus` derives the others. */
  outcome: z.enum(['sold', 'withdrawn']).nullable(),
  coverPhotoId: idSchema.nullable(),
  photoOrder: z.array(idSchema).max(1000),
  aiState: z.enum(['none', 'pending', 'done', 'failed']),
  alternatives: z.array(readingSchema).max(3),
  /** Drafted, and not yet saved or approved by anyone. */
  toReview: z.boolean(),
  /** The number on the object's sticker, until someone confirms that they relabelled it. */
  relabelFrom: lotNumberSchema.nullable(),
  /** Where the photos of a lot deleted by a merge go. */
  mergedInto: idSchema.nullable(),
  deletedAt: instantSchema.nullable(),
});
export type LotFields = z.infer<typeof lotFieldsSchema>;

export const lotSchema = lotFieldsSchema.extend({
  ...envelopeShape,
  kind: z.literal('lot'),
  lotNumber: lotNumberSchema,
  formerNumber: lotNumberSchema.nullable(),
  /** The inventory's `numbering` when this number was given. */
  numbering: z.int().min(0),
  /** Where it was before its last move. Nobody else gets that number, so it can have it back. */
  leftPlace: z.object({ inventoryId: idSchema, lotNumber: lotNumberSchema, numbering: z.int() }).nullable(),
  /** The fields whose present value came from a draft. */
  aiFields: z.array(z.enum(DRAFTED_FIELDS)),
});
export type Lot = z.infer<typeof lotSchema>;
