import { z } from 'zod';
import { localeSchema, unitSchema } from '../locale';
import { idSchema } from '../records/envelope';

export const EXPORT_FORMATS = ['pdf', 'docx', 'xlsx', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const exportRequestSchema = z.object({
  inventoryId: idSchema,
  format: z.enum(EXPORT_FORMATS),
  includePhotos: z.boolean().default(true),
  includeReserves: z.boolean().default(false),
  /** The user's own settings when left out. */
  locale: localeSchema.optional(),
  unit: unitSchema.optional(),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const exportJobSchema = z.object({
  id: idSchema,
  inventoryId: idSchema,
  format: z.enum(EXPORT_FORMATS),
  state: z.enum(['queued', 'running', 'done', 'failed']),
  /** The share of lots written, from 0 to 1. */
  progress: z.number(),
  fileName: z.string(),
  /** Relative to the server; downloading it takes the session. */
  fileUrl: z.string().nullable(),
  /** The error code of a failed export. */
  error: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type ExportJob = z.infer<typeof exportJobSchema>;
