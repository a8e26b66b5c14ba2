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
} satisfies Record<string, (backend: Backend, order: never, progress: Progress) => Promise<unknown>>;
