import type { Role } from '@art-inventory/core';
import type { Backend } from '../backend';
import { backUp } from '../backup/backUp';

export type Progress = (line: string) => void;

/** What the operator can do to a live system. Orders and results travel as JSON; paths are absolute. */
export const OPERATIONS = {
  invite: ({ services }, order: { organisation: string; email: string; role: Role }) =>
    services.operator.invite(order.organisation, order.email, order.role),
  resetPassword: ({ services }, order: { email: string }) => services.operator.resetPassword(order.email),
  backUp: (backend, order: { file: string }, progress) => backUp(backend, order.file, progress),
  exportUser: ({ services }, order: { email: string; file: string }) =>
    services.privacy.exportUser(order.email, order.file),
  exportOrganisation: ({ services }, order: { org: string; file: string }, progress) =>
    services.privacy.exportOrganisation(order.org, order.file, progress),
  eraseUser: ({ services }, order: { email: string }) => services.privacy.eraseUser(order.email),
  eraseOrganisation: ({ services }, order: { org: string }, progress) =>
    services.privacy.eraseOrganisation(order.org, progress),
  eraseDeleted: ({ services }, order: { org?: string }, progress) =>
    services.privacy.eraseDeleted(order.org, progress),
} satisfies Record<string, (backend: Backend, order: never, progress: Progress) => Promise<unknown>>;
