import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { daysFromNow } from '../../src/config/time';
import { invitations } from '../../src/models/schema';
import { PASSWORD as password } from '../support';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { nobody } = server;
const db = server.backend.database.unscoped;
const EXPIRED = { status: 410, code: 'invitation_expired', message: 'Invitation expired' };

test('the first admin names the organisation, and then every such code is dead', async () => {
  const { inviteFirstAdmin } = server.backend.services.invitations;
  const [code, fromAnotherStart] = [await inviteFirstAdmin(), await inviteFirstAdmin()];
  expect(await nobody.call('previewInvitation', { body: { code } })).toEqual({
    purpose: 'first_admin',
    organisation: null,
    email: null,
  });
  expect(await nobody.refusal('acceptInvitation', { body: { code, password } })).toMatchObject({
    status: 400,
  });

  const body = { code, password, email: 'Anne@Example.fr', organisation: 'Étude Aubry', locale: 'fr' };
  const { user } = await nobody.call('acceptInvitation', { body });
  expect(user).toMatchObject({
    email: 'anne@example.fr',
    displayName: 'anne',
    orgName: 'Étude Aubry',
    role: 'admin',
    locale: 'fr',
  });
  expect(await nobody.refusal('acceptInvitation', { body: { ...body, code: fromAnotherStart } })).toEqual(
    EXPIRED,
  );
  expect(await inviteFirstAdmin()).toBeNull();
});

test('a code forgives case, spaces and look-alike signs, and survives a preview', async () => {
  const { code, email, organisation } = await server.invite({ role: 'member' });
  const typed = ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')} `;
  expect(await nobody.call('previewInvitation', { body: { code: typed } })).toEqual({
    purpose: 'join',
    organisation,
    email,
  });
  const body = { code: code.replaceAll('-', ''), password, email: 'other@example.fr', organisation: 'Other' };
  expect((await nobody.call('acceptInvitation', { body })).user).toMatchObject({
    email,
    role: 'member',
    orgName: organisation,
  });
});

test('a code is stored hashed and works once, even when sent twice at the same moment', async () => {
  const { code } = await server.invite();
  expect(JSON.stringify(await db.select().from(invitations))).not.toContain(code.slice(0, 9));
  const answers = await Promise.all(
    [1, 2].map(() => nobody.request('acceptInvitation', { body: { code, password } })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test('unknown, replaced and out-of-date codes all say the same', async () => {
  const replaced = await server.invite();
  const late = await server.invite(replaced);
  await db
    .update(invitations)
    .set({ expiresAt: daysFromNow(-0.01) })
    .where(eq(invitations.id, late.id));
  for (const code of ['ABCD-EFGH', replaced.code, late.code]) {
    expect(await nobody.refusal('previewInvitation', { body: { code } })).toEqual(EXPIRED);
    expect(await nobody.refusal('acceptInvitation', { body: { code, password } })).toEqual(EXPIRED);
  }
});

test('a password out of bounds is named, and leaves the code usable', async () => {
  const { code, email } = await server.invite();
  const refusalOf = (password) => nobody.refusal('acceptInvitation', { body: { code, password } });
  expect(await refusalOf('123456789')).toMatchObject({ status: 400, code: 'password_too_short' });
  expect(await refusalOf('é'.repeat(37))).toMatchObject({ status: 400, code: 'password_too_long' });
  expect((await nobody.call('acceptInvitation', { body: { code, password: '1234567890' } })).user.email).toBe(
    email,
  );
});

test('an invitation cannot take over an account that was opened meanwhile', async () => {
  const { code, email } = await server.invite();
  const member = await server.member({ email });
  const body = { code, password: 'another password' };
  expect(await nobody.refusal('acceptInvitation', { body })).toMatchObject({
    status: 409,
    code: 'email_taken',
  });
  expect((await nobody.call('login', { body: { email, password } })).user).toEqual(member.user);
});

test('the operator reaches the same organisation whatever the letter case', async () => {
  const first = await server.member({ organisation: 'Hôtel des Ventes' });
  const second = await server.member({ organisation: 'hôtel  DES ventes' });
  expect(second.user.orgId).toBe(first.user.orgId);
});
