import { fileURLToPath } from 'node:url';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { QUEUE_PLACES, startDraftEngine } from '../../src/vision/runtime/draftEngine';

const program = fileURLToPath(new URL('scriptedModel.ts', import.meta.url));
const engine = startDraftEngine({ program });
const ready = () => vi.waitUntil(() => engine.health().draft === 'ready', { timeout: 60_000 });

const ask = (word, order = {}, target = engine) =>
  target.draft({
    photos: [Buffer.from(word)],
    locale: 'en',
    orgId: 'a',
    deferred: false,
    signal: new AbortController().signal,
    ...order,
  });

/** Keeps the model occupied while `orders` queue up, then tells what became of each, in turn. */
async function outcomesOf(orders, meanwhile = () => {}) {
  const holder = new AbortController();
  const held = ask('hold', { signal: holder.signal }).catch(() => {});
  const outcomes = [];
  const asked = orders.map(([word, order]) =>
    ask(word, order).then(
      ({ title }) => outcomes.push(title),
      (error) => outcomes.push(`${word.trim()}: ${error.name === 'Refusal' ? error.code : error.name}`),
    ),
  );
  meanwhile();
  holder.abort();
  await Promise.all([held, ...asked]);
  return outcomes;
}

beforeEach(async () => {
  await ready();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});
afterEach(() => vi.useRealTimers());
afterAll(() => engine.close());

test('the model runs in another process, with telemetry off', async () => {
  const seen = JSON.parse((await ask('vase', { locale: 'fr' })).description);
  expect(seen).toMatchObject({ locale: 'fr', telemetryOff: '1' });
  expect(seen.pid).not.toBe(process.pid);
});

test('a refusal or a bug in one draft leaves the next alone', async () => {
  expect(await outcomesOf([['blank'], ['bug'], ['vase']])).toEqual([
    'blank: no_object',
    'bug: Error',
    'vase',
  ]);
});

test('a lot just made goes ahead of deferred ones', async () => {
  const deferred = { deferred: true };
  expect(await outcomesOf([['old 1', deferred], ['old 2', deferred], ['new']])).toEqual([
    'new',
    'old 1',
    'old 2',
  ]);
});

test('organisations take turns', async () => {
  const orders = ['a1', 'a2', 'a3', 'b1', 'b2', 'c1'].map((word) => [
    word,
    { orgId: word[0], deferred: true },
  ]);
  expect(await outcomesOf(orders)).toEqual(['a1', 'b1', 'c1', 'a2', 'b2', 'a3']);
});

test('a stream of new lots does not starve the backlog of another organisation', async () => {
  const outcomes = await outcomesOf([['old', { orgId: 'b', deferred: true }], ...Array(20).fill(['new'])]);
  expect(outcomes.indexOf('old')).toBe(4);
});

test('a full queue turns away whoever filled it, and still admits others', async () => {
  const outcomes = await outcomesOf([...Array(QUEUE_PLACES + 2).fill(['a']), ['b', { orgId: 'b' }]]);
  expect(outcomes.slice(0, 5)).toEqual([...Array(3).fill('a: draft_busy'), 'a', 'b']);
  expect(outcomes.filter((outcome) => outcome === 'a')).toHaveLength(QUEUE_PLACES - 1);
});

test('the queue is bounded in bytes too', async () => {
  const heavy = ['heavy', { photos: [Buffer.from('heavy'), Buffer.alloc(70 * 1024 * 1024)] }];
  expect(await outcomesOf([heavy, heavy])).toEqual(['heavy: draft_busy', 'heavy']);
});

test('work whose caller has gone never reaches the model', async () => {
  const caller = new AbortController();
  const outcomes = await outcomesOf([['crash', { signal: caller.signal }], ['vase']], () => caller.abort());
  expect(outcomes).toEqual(['crash: AbortError', 'vase']);
  expect(engine.health().draft).toBe('ready');
});

test('a deferred lot that waits too long is told to come back before its phone gives up', async () => {
  const outcomes = await outcomesOf([['old', { deferred: true }], ['new']], () =>
    vi.advanceTimersByTime(9000),
  );
  expect(outcomes).toEqual(['old: draft_busy', 'new']);
});

test('a killed model costs one draft, comes back, and serves those that waited', async () => {
  const [lost, waiting] = [ask('crash'), ask('vase')];
  await expect(lost).rejects.toMatchObject({ code: 'draft_busy', retryAfterSeconds: 3 });
  expect(engine.health().draft).toBe('loading');
  await expect(ask('early')).rejects.toMatchObject({ code: 'draft_busy', retryAfterSeconds: 3 });
  expect((await waiting).title).toBe('vase');
});

test('a hung model is replaced', async () => {
  const [hung, waiting] = [ask('hold'), ask('vase')];
  vi.advanceTimersByTime(120_000);
  await expect(hung).rejects.toMatchObject({ code: 'draft_busy' });
  expect((await waiting).title).toBe('vase');
});

test('closing answers everyone who waits', async () => {
  vi.useRealTimers();
  const other = startDraftEngine({ program });
  await vi.waitUntil(() => other.health().draft === 'ready', { timeout: 60_000 });
  const answers = Promise.allSettled([ask('hold', {}, other), ask('vase', {}, other)]);
  await other.close();
  expect((await answers).map(({ reason }) => reason.code)).toEqual(['draft_busy', 'draft_unavailable']);
});
