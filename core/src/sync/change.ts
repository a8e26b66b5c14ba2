import { z } from 'zod';
import { idSchema, instantSchema } from '../records/envelope';
import { inventoryFieldsSchema } from '../records/inventory';
import { estimateSchema, lotFieldsSchema } from '../records/lot';
import { lotNumberSchema } from '../records/numberRuns';
import { photoFieldsSchema } from '../records/photo';

const changeShape = {
  id: idSchema,
  recordId: idSchema,
  /** When it was made, on the device's clock. */
  at: instantSchema,
  /** The record's `updatedAt` as the device last had it from the server. */
  seen: instantSchema,
  creates: z.boolean().optional(),
};

/** One edit to one record, holding only the fields that changed. */
export const changeSchema = z.discriminatedUnion('kind', [
  z.object({
    ...changeShape,
    kind: z.literal('inventory'),
    fields: inventoryFieldsSchema.partial().strict(),
  }),
  z.object({
    ...changeShape,
    kind: z.literal('lot'),
    fields: lotFieldsSchema.partial().strict(),
    /** A person's edit when left out. A `redraft` is a draft that a person asked to put in. */
    source: z.enum(['draft', 'redraft']).optional(),
    /** The number that the device gave the lot on putting it in `fields.inventoryId`. */
    lotNumber: lotNumberSchema.optional(),
    /** The whole estimate as its author left it, whenever a part of it changed. */
    estimate: estimateSchema.optional(),
  }),
  z.object({ ...changeShape, kind: z.literal('photo'), fields: photoFieldsSchema.partial().strict() }),
]);
export type Change = z.infer<typeof changeSchema>;
export type LotChange = Extract<Change, { kind: 'lot' }>;
