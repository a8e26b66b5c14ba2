import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, instantSchema } from '../records/envelope';
import { lotNumberSchema, numberRunsSchema } from '../records/numberRuns';
import { PHOTO_SIZES } from '../records/photo';
import { recordSchema, type SyncedRecord } from '../records/record';

export const cursorSchema = z.object({
  /** The organisation's counter, up to which the device has every record. */
  after: z.int().min(0),
  /** Names the newest commit that the device heard of. A restored server does not know it. */
  commit: idSchema.nullable(),
});
export type Cursor = z.infer<typeof cursorSchema>;

// Items are checked one by one later, so that a bad one holds up no other.
const items = z
  .array(z.looseObject({ id: idSchema }))
  .max(LIMITS.syncPageRecords)
  .default([]);

export const syncRequestSchema = z.object({
  device: z.string().regex(/^[\w-]{1,36}$/),
  /** The device's clock, from which the server learns its error. */
  sentAt: instantSchema,
  cursor: cursorSchema.nullable(),
  limit: z.int().min(0).max(LIMITS.syncPageRecords).default(LIMITS.syncPageRecords),
  changes: items,
  /** Whole records, offered again to a server that was restored from a backup. */
  offers: items,
  /** By inventory, the numbers that this device has given out, sent or not. */
  claimedNumbers: z.record(idSchema, numberRunsSchema).default({}),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const REFUSAL_REASONS = ['invalid', 'unknown_record', 'unknown_parent'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export const syncResponseSchema = z.object({
  /** The cursor comes from a history that the server has lost; nothing was applied. */
  restored: z.boolean(),
  /** Every change and offer not listed here is stored. */
  refused: z.array(z.object({ id: z.string(), reason: z.enum(REFUSAL_REASONS) })),
  /** A page of the records after the cursor, and every record that the request touched. */
  records: z.array(recordSchema),
  cursor: cursorSchema,
  more: z.boolean(),
});
export type SyncResponse = Omit<z.infer<typeof syncResponseSchema>, 'records'> & {
  records: SyncedRecord[];
};

export const renumberRequestSchema = z.object({
  /** The inventory's `numbering` in the preview. Repeating a request changes nothing more. */
  numbering: z.int().min(0),
  /** The numbers of the live lots in the preview; any other state is refused. */
  liveNumbers: numberRunsSchema,
});
export type RenumberRequest = z.infer<typeof renumberRequestSchema>;
export const renumberedSchema = z.object({ lastNumber: lotNumberSchema.or(z.literal(0)) });

export const photoQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });
export const storedPhotoSchema = z.object({ storagePath: z.string() });
