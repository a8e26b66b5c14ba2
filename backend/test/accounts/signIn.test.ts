import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { daysFromNow } from '../../src/config/time';
import { sessions } from '../../src/models/schema';
import { clientOf, PASSWORD } from '../support';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { nobody } = server;
const signIn = async (email, password = PASSWORD) =>
  clientOf(server.url, (await nobody.call('login', { body: { email, password } })).token);
const SIGNED_OUT = { status: 401, code: 'unauthenticated' };

describe('sign-in', () => {
  test('forgives the case of the address and spaces around it', async () => {
    const marie = await server.member({ email: 'marie@example.fr' });
    const again = await signIn(' Marie@Example.FR ');
    expect(await again.call('me')).toEqual({ ...marie.user, displayName: 'marie' });
  });

  test('answers alike for a wrong password and an unknown account', async () => {
    const { email } = await server.member();
    const refusal = { status: 401, code: 'wrong_credentials', message: 'Unknown account or wrong password' };
    expect(await nobody.refusal('login', { body: { email, password: 'not the password' } })).toEqual(refusal);
    expect(await nobody.refusal('login', { body: { email: 'x@example.fr', password: PASSWORD } })).toEqual(
      refusal,
    );
  });

  test('reads the whole of a 72-byte password, however its accents are composed', async () => {
    const { code, email } = await server.invite();
    const password = 'é'.repeat(36);
    await nobody.call('acceptInvitation', { body: { code, password } });
    expect(await (await signIn(email, password.normalize('NFD'))).call('me')).toMatchObject({ email });
    expect(await nobody.refusal('login', { body: { email, password: `${password}x` } })).toMatchObject({
      status: 401,
    });
  });
});

describe('a session', () => {
  test('ends on sign-out, and the others go on', async () => {
    const phone = await server.member();
    const desk = await signIn(phone.email);
    await phone.call('logout');
    expect(await phone.refusal('me')).toMatchObject(SIGNED_OUT);
    expect(await desk.call('me')).toEqual(phone.user);
  });

  test('lasts while it is used, and ends after 90 idle days', async () => {
    const member = await server.member();
    const db = server.backend.database.unscoped;
    const own = eq(sessions.userId, member.user.id);
    await db
      .update(sessions)
      .set({ usedAt: daysFromNow(-89) })
      .where(own);
    await member.call('me');
    expect((await db.select().from(sessions).where(own))[0].usedAt > daysFromNow(-1)).toBe(true);
    await db
      .update(sessions)
      .set({ usedAt: daysFromNow(-91) })
      .where(own);
    expect(await member.refusal('me')).toMatchObject(SIGNED_OUT);
  });

  test('is not opened by a token that was cut or is no token', async () => {
    const { token } = await server.member();
    for (const wrong of [token.slice(0, -4), token.replace(/[^.]+$/, ''), 'undefined']) {
      expect(await clientOf(server.url, wrong).refusal('me')).toMatchObject(SIGNED_OUT);
    }
  });
});

test('changing the password takes the old one and ends the other sessions', async () => {
  const phone = await server.member();
  const desk = await signIn(phone.email);
  const password = 'a new long password';
  expect(
    await phone.refusal('changePassword', { body: { currentPassword: 'wrong', password } }),
  ).toMatchObject({
    status: 403,
    code: 'wrong_password',
  });
  await phone.call('changePassword', { body: { currentPassword: PASSWORD, password } });
  expect(await phone.call('me')).toEqual(phone.user);
  expect(await desk.refusal('me')).toMatchObject(SIGNED_OUT);
  await expect(signIn(phone.email)).rejects.toThrow('wrong_credentials');
  expect(await (await signIn(phone.email, password)).call('me')).toEqual(phone.user);
});

test('preferences are kept with the user, who cannot give themselves a role', async () => {
  const member = await server.member({ role: 'member' });
  const changes = { locale: 'fr', defaultUnit: 'in', defaultCurrency: 'CHF', displayName: 'Me Dvořák' };
  await member.call('updateMe', { body: { ...changes, role: 'admin', orgId: crypto.randomUUID() } });
  await member.call('updateMe', { body: {} });
  expect(await member.refusal('updateMe', { body: { displayName: 'a\0b' } })).toMatchObject({ status: 400 });
  expect(await member.call('me')).toEqual({ ...member.user, ...changes });
});
