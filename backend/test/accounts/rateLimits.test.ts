import { expect, test } from 'vitest';
import { rateLimits } from '../../src/models/schema';
import { PASSWORD } from '../support';
import { serverForFile } from '../support/suite';

const server = await serverForFile({ env: { TRUST_PROXY: 'loopback' } });
const { nobody } = server;
const db = server.backend.database.unscoped;

const from = (address) => ({ 'x-forwarded-for': address, 'x-forwarded-proto': 'https' });
const signIn = (email, password, address = '192.0.2.1') =>
  nobody.request('login', { body: { email, password }, headers: from(address) });
const statusesOf = async (count, attempt) =>
  (await Promise.all(Array.from({ length: count }, attempt))).map(({ status }) => status).sort();

test('good sign-ins are never counted', async () => {
  const { email } = await server.member();
  expect(await statusesOf(12, () => signIn(email, PASSWORD))).toEqual(Array(12).fill(200));
  expect(await db.select().from(rateLimits)).toEqual([]);
});

test('ten wrong passwords close one account at one address, until a reset', async () => {
  const [marie, colleague] = [await server.member(), await server.member()];
  expect(await statusesOf(13, () => signIn(marie.email, 'wrong'))).toEqual([
    ...Array(10).fill(401),
    429,
    429,
    429,
  ]);

  const refused = await signIn(marie.email.toUpperCase(), PASSWORD);
  expect(await refused.json()).toMatchObject({ error: { code: 'rate_limited' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await signIn(colleague.email, PASSWORD)).status).toBe(200);
  expect((await signIn(marie.email, PASSWORD, '192.0.2.2')).status).toBe(200);
  expect(await marie.call('me')).toEqual(marie.user);

  const { code } = await server.backend.services.operator.resetPassword(marie.email);
  await nobody.call('acceptInvitation', { body: { code, password: PASSWORD }, headers: from('192.0.2.1') });
  expect((await signIn(marie.email, PASSWORD)).status).toBe(200);
});

test('failures add up for an account across addresses, and for an address across accounts', async () => {
  const [marie, colleague] = [await server.member(), await server.member()];
  await db.delete(rateLimits);
  await signIn(marie.email, 'wrong', '192.0.2.3');
  await db.update(rateLimits).set({ hits: 200 });
  expect((await signIn(marie.email, PASSWORD, '192.0.2.4')).status).toBe(429);
  expect((await signIn(colleague.email, PASSWORD, '192.0.2.3')).status).toBe(429);
  expect((await signIn(colleague.email, PASSWORD, '192.0.2.4')).status).toBe(200);
});

test('wrong codes are limited by address, an IPv6 subnet being one, until the window ends', async () => {
  const preview = (address) =>
    nobody.request('previewInvitation', { body: { code: 'WRONG' }, headers: from(address) });
  expect(await statusesOf(31, (_, host) => preview(`2001:db8::${host + 1}`))).toEqual([
    ...Array(30).fill(410),
    429,
  ]);
  expect((await preview('192.0.2.9')).status).toBe(410);
  await db.update(rateLimits).set({ resetsAt: new Date(Date.now() - 1000) });
  expect(await statusesOf(2, () => preview('2001:db8::1'))).toEqual([410, 410]);
});

test("a member's hourly quota is theirs alone", async () => {
  const [marie, colleague] = [await server.member(), await server.member()];
  const body = { email: 'luc@example.fr', role: 'member' };
  await marie.call('invite', { body });
  await db.update(rateLimits).set({ hits: 1000 });
  expect(await marie.refusal('invite', { body })).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(await colleague.call('invite', { body })).toMatchObject(body);
});
