import { LIMITS, Refusal, type Draft } from '@art-inventory/core';
import type { DraftEngine, DraftOrder } from '../contract';
import { FairQueue, type Waiting } from './fairQueue';
import type { Outcome } from './messages';
import { ModelProcess, type ModelHealth, type ProcessSettings } from './modelProcess';

interface Ticket extends Waiting {
  order: DraftOrder;
  resolve(draft: Draft): void;
  reject(reason: unknown): void;
}

/** In each of the two queues. Heavy photos take several places, which bounds the memory too. */
export const QUEUE_PLACES = 64;
const BYTES_A_PLACE = 2 * 1024 * 1024;

/** A deferred lot is sent back to try again while its phone is still listening. */
const DEFERRED_PATIENCE_MS = 0.7 * LIMITS.draftTimeoutMs;

/** So that a stream of new lots cannot hold every backlog up for ever. */
const FRESH_IN_A_ROW = 4;

const RETRY_SECONDS = 3;

const busy = (message = 'Too many drafts are waiting.') => new Refusal('draft_busy', message, RETRY_SECONDS);

function notReady({ draft, reason = 'The model is not ready.' }: ModelHealth): Refusal {
  return draft === 'loading' ? busy(reason) : new Refusal('draft_unavailable', reason);
}

function deliver(ticket: Ticket, outcome?: Outcome): void {
  if (!outcome) ticket.reject(busy('The model is restarting.'));
  else if (outcome.type === 'drafted') ticket.resolve(outcome.draft);
  else if (outcome.type === 'refused') ticket.reject(new Refusal(outcome.code, outcome.message));
  else ticket.reject(new Error(outcome.message));
}

/** Returns at once; `health()` tells when the model is ready. */
export function startDraftEngine(settings: ProcessSettings = {}): DraftEngine {
  const fresh = new FairQueue<Ticket>(QUEUE_PLACES);
  const deferred = new FairQueue<Ticket>(QUEUE_PLACES);
  const model = new ModelProcess(settings, advance);
  let overtakes = 0;

  function next(): Ticket | undefined {
    const overtaking = !fresh.empty && !deferred.empty && overtakes < FRESH_IN_A_ROW;
    overtakes = overtaking ? overtakes + 1 : 0;
    return overtaking || deferred.empty ? fresh.take() : deferred.take();
  }

  function advance(): void {
    if (model.health.draft === 'unavailable') {
      for (let ticket = next(); ticket; ticket = next()) ticket.reject(notReady(model.health));
    }
    const ticket = model.free && next();
    if (!ticket) return;
    void model.run(ticket.order).then((outcome) => {
      deliver(ticket, outcome);
      advance();
    });
  }

  async function draft(order: DraftOrder): Promise<Draft> {
    const { signal, orgId, photos } = order;
    signal.throwIfAborted();
    if (model.health.draft !== 'ready') throw notReady(model.health);

    const queue = order.deferred ? deferred : fresh;
    const bytes = photos.reduce((sum, photo) => sum + photo.length, 0);
    let patience: NodeJS.Timeout | undefined;
    return new Promise<Draft>((resolve, reject) => {
      const ticket = { order, orgId, size: Math.ceil(bytes / BYTES_A_PLACE) || 1, resolve, reject };
      signal.addEventListener('abort', () => {
        queue.remove(ticket);
        reject(signal.reason);
      });
      if (order.deferred)
        patience = setTimeout(() => queue.remove(ticket) && reject(busy()), DEFERRED_PATIENCE_MS);
      for (const turnedAway of queue.add(ticket)) turnedAway.reject(busy());
      advance();
    }).finally(() => clearTimeout(patience));
  }

  return { draft, health: () => model.health, close: () => model.close() };
}
