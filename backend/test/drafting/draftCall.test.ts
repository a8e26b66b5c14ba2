import { randomUUID } from 'node:crypto';
import { Refusal } from '@art-inventory/core';
import { expect, test, vi } from 'vitest';
import { FIXED_DRAFTS } from '../support';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const marie = await server.member();

const pictures = ['cover', 'back'].map((word) => Buffer.from(word));
const order = (options) => ({ id: randomUUID(), pictures, body: { locale: 'fr' }, ...options });

test('a lot that never synced is drafted from its photos, in order, for the caller’s organisation', async () => {
  expect(await marie.call('draft', order({ body: { locale: 'fr', deferred: true } }))).toEqual(
    FIXED_DRAFTS.fr,
  );
  expect(server.drafts.orders.at(-1)).toMatchObject({
    photos: pictures,
    deferred: true,
    orgId: marie.user.orgId,
  });
});

test.each([
  ['no photo', { pictures: [] }],
  ['five photos', { pictures: Array(5).fill(pictures[0]) }],
  ['an unknown language', { body: { locale: 'de' } }],
])('%s is refused', async (_, options) => {
  expect(await marie.refusal('draft', order(options))).toMatchObject({ status: 400 });
});

test('a busy engine says when to come back', async () => {
  server.drafts.behaviour = new Refusal('draft_busy', 'Busy.', 3);
  const response = await marie.request('draft', order());
  expect([response.status, response.headers.get('retry-after')]).toEqual([503, '3']);
});

test('the engine learns that the caller has gone', async () => {
  server.drafts.behaviour = 'hang';
  server.drafts.orders.length = 0;
  const caller = new AbortController();
  const call = marie.request('draft', order({ signal: caller.signal }));
  const { signal } = await vi.waitUntil(() => server.drafts.orders[0], { timeout: 30_000 });
  caller.abort();
  await expect(call).rejects.toThrow();
  await vi.waitUntil(() => signal.aborted, { timeout: 30_000 });
});
