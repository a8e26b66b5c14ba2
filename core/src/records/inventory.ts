import { z } from 'zod';
import { LIMITS } from '../limits';
import { envelopeShape, instantSchema } from './envelope';
import { numberRunsSchema } from './numberRuns';

export const INVENTORY_TYPES = ['sale', 'client', 'location'] as const;
export type InventoryType = (typeof INVENTORY_TYPES)[number];

const reference = z.string().max(LIMITS.shortTextLength).nullable();

export const inventoryFieldsSchema = z.object({
  name: z.string().min(1).max(LIMITS.inventoryNameLength),
  type: z.enum(INVENTORY_TYPES),
  clientName: reference,
  saleRef: reference,
  location: reference,
  date: z.iso.date(),
  notes: z.string().max(LIMITS.longTextLength),
  deletedAt: instantSchema.nullable(),
});
export type InventoryFields = z.infer<typeof inventoryFieldsSchema>;

export const inventorySchema = inventoryFieldsSchema.extend({
  ...envelopeShape,
  kind: z.literal('inventory'),
  /** Every number given out since the last Renumber, so that none is given twice. */
  usedNumbers: numberRunsSchema,
  /** How many times the inventory was renumbered. */
  numbering: z.int().min(0),
});
export type Inventory = z.infer<typeof inventorySchema>;
