import { Refusal, type Draft } from '@art-inventory/core';
import type { DraftOrder } from '../vision/contract';
import type { Foundation } from './foundation';

export function createDraftService({ draftEngine }: Foundation) {
  return {
    /** Stateless: the lot need not have synced, and the photos are not kept. */
    draft(order: DraftOrder): Promise<Draft> {
      if (!draftEngine) throw new Refusal('draft_unavailable', 'This server runs no model.');
      return draftEngine.draft(order);
    },
  };
}
