import { z } from 'zod';
import { envelopeShape, idSchema, instantSchema } from './envelope';

const pixels = z.int().min(1).max(100_000).nullable();

export const photoFieldsSchema = z.object({
  lotId: idSchema,
  /** Null until the picture has been reduced. */
  width: pixels,
  height: pixels,
  /** Identifies the picked file, so that a second import of it can be pointed out. */
  fingerprint: z.string().max(100).nullable(),
  deletedAt: instantSchema.nullable(),
});
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

export const photoSchema = photoFieldsSchema.extend({
  ...envelopeShape,
  kind: z.literal('photo'),
  /** Set by the server once it holds the file. */
  storagePath: z.string().max(200).nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
