import type { Health } from '@art-inventory/core';
import type { Foundation } from './foundation';

export function createHealthService({ draftEngine }: Foundation) {
  return {
    report: (): Health => ({
      status: 'ok',
      ...(draftEngine?.health() ?? { draft: 'unavailable', reason: 'This server runs no model.' }),
    }),
  };
}
