/* Between an inventory's fields and the texts of its form. */
import {
  formatDay,
  inventoryFieldsSchema,
  parseDay,
  type DayProblem,
  type Locale,
} from '@art-inventory/core';
import type { InventoryDetails } from '@/database/actions/inventories';

export type EntryField = keyof InventoryDetails;
export type Entry = Record<EntryField, string>;
export type EntryProblem = { cause: DayProblem | 'no_name' | 'too_long'; max?: number };

export function blankDetails(today: string): InventoryDetails {
  return {
    name: '',
    type: 'client',
    clientName: null,
    saleRef: null,
    location: null,
    date: today,
    notes: '',
  };
}

export function detailsOf({
  name,
  type,
  clientName,
  saleRef,
  location,
  date,
  notes,
}: InventoryDetails): InventoryDetails {
  return { name, type, clientName, saleRef, location, date, notes };
}

export function entryOf(details: InventoryDetails, locale: Locale): Entry {
  const { clientName, saleRef, location, date } = details;
  return {
    ...details,
    clientName: clientName ?? '',
    saleRef: saleRef ?? '',
    location: location ?? '',
    date: formatDay(date, locale),
  };
}

function readField(field: EntryField, typed: string, today: string): { value: string | null } | EntryProblem {
  if (field === 'date') {
    const read = parseDay(typed, today);
    return 'day' in read ? { value: read.day } : { cause: read.problem };
  }
  const schema = inventoryFieldsSchema.shape[field];
  const text = typed.trim();
  if (!text && schema.safeParse(null).success) return { value: null };
  const issue = schema.safeParse(text).error?.issues[0];
  if (!issue) return { value: text };
  return issue.code === 'too_big' ? { cause: 'too_long', max: Number(issue.maximum) } : { cause: 'no_name' };
}

/** What was typed, as the fields that differ from `saved`. A name is needed even if none was typed. */
export function readEntry(typed: Partial<Entry>, saved: InventoryDetails, today: string) {
  const changes: Partial<InventoryDetails> = {};
  const problems: Partial<Record<EntryField, EntryProblem>> = {};
  for (const [field, text] of Object.entries({ name: saved.name, ...typed }) as [EntryField, string][]) {
    const read = readField(field, text, today);
    if ('cause' in read) problems[field] = read;
    else if (field in typed && read.value !== saved[field]) Object.assign(changes, { [field]: read.value });
  }
  return { changes, problems };
}
