import { once } from 'node:events';
import type { Draft, Locale } from '@art-inventory/core';
import type { DraftEngine, DraftOrder } from '../../src/vision/contract';

export const FIXED_DRAFTS: Record<Locale, Draft> = {
  en: {
    title: 'Porcelain vase',
    description: 'A baluster vase in blue and white porcelain.',
    category: 'ceramics',
    alternatives: [
      { title: 'Glass vase', description: 'A baluster vase in opaline glass.', category: 'glass' },
    ],
  },
  fr: {
    title: 'Vase en porcelaine',
    description: 'Vase balustre en porcelaine à décor bleu et blanc.',
    category: 'ceramics',
    alternatives: [{ title: 'Vase en verre', description: 'Vase balustre en opaline.', category: 'glass' }],
  },
};

export class DraftStandIn implements DraftEngine {
  /** `hang` answers nothing until the caller leaves; an error is thrown; a draft is returned. */
  behaviour: 'answer' | 'hang' | Error | Draft = 'answer';
  state: ReturnType<DraftEngine['health']> = { draft: 'ready' };
  readonly orders: DraftOrder[] = [];

  async draft(order: DraftOrder): Promise<Draft> {
    this.orders.push(order);
    const { behaviour } = this;
    if (behaviour instanceof Error) throw behaviour;
    if (behaviour !== 'hang') return behaviour === 'answer' ? FIXED_DRAFTS[order.locale] : behaviour;
    if (!order.signal.aborted) await once(order.signal, 'abort');
    throw order.signal.reason;
  }

  health() {
    return this.state;
  }

  async close() {}
}
