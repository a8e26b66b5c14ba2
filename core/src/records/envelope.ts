import { z } from 'zod';

export const idSchema = z.uuid().lowercase();

/** Milliseconds since 1970, on the server's clock once a record has synced. */
export const instantSchema = z.int().min(0).max(8e15);

/** When a field was last written, and by which device. */
export const stampSchema = z.tuple([instantSchema, z.string().max(36)]);
export type Stamp = z.infer<typeof stampSchema>;

/** What every record carries beside its fields. */
export const envelopeShape = {
  id: idSchema,
  ownerId: z.string().max(36),
  createdAt: instantSchema,
  /** The newest of the stamps. */
  updatedAt: instantSchema,
  /** A field that was never written has no stamp. */
  stamps: z.record(z.string().max(40), stampSchema),
  /** A bare tombstone: its contents are gone and it accepts no change. */
  erased: z.boolean(),
};
