import { randomUUID } from 'node:crypto';

/** A change as a phone that is up to date would send it. */
export function edit(kind: string, recordId: string, fields: object, more = {}) {
  return { id: randomUUID(), kind, recordId, at: Date.now(), seen: Date.now(), fields, ...more };
}

export const deletion = (kind: string, recordId: string) => edit(kind, recordId, { deletedAt: Date.now() });
