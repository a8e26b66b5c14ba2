import { expect, test } from 'vitest';
import { PASSWORD } from '../support';
import { serverForFile } from '../support/suite';

const server = await serverForFile();
const { nobody } = server;

async function office(role = 'member') {
  const admin = await server.member();
  return { admin, clerk: await server.member({ organisation: admin.user.orgName, role }) };
}
const accept = (code, password = PASSWORD) => nobody.call('acceptInvitation', { body: { code, password } });

test('an admin invites, sees the team without codes, and revokes', async () => {
  const { admin, clerk } = await office();
  const { code, ...listed } = await admin.call('invite', {
    body: { email: ' Luc@Example.fr', role: 'member' },
  });
  const team = await (await admin.request('team')).json();
  expect(team.members.map(({ id }) => id).sort()).toEqual([admin.user.id, clerk.user.id].sort());
  expect(team.invitations).toEqual([{ ...listed, email: 'luc@example.fr' }]);

  await admin.call('revokeInvitation', { id: listed.id });
  expect((await admin.call('team')).invitations).toEqual([]);
  await expect(accept(code)).rejects.toThrow('invitation_expired');
  expect(await admin.refusal('invite', { body: { email: clerk.email, role: 'admin' } })).toMatchObject({
    code: 'email_taken',
  });
});

test('a change of role holds from the next call', async () => {
  const { admin, clerk } = await office();
  expect(await clerk.refusal('team')).toMatchObject({ status: 403, code: 'forbidden' });
  await admin.call('changeRole', { id: clerk.user.id, body: { role: 'admin' } });
  await clerk.call('changeRole', { id: admin.user.id, body: { role: 'member' } });
  expect(await admin.refusal('team')).toMatchObject({ status: 403 });
});

test('the last admin can be neither removed nor demoted', async () => {
  const { admin } = await office();
  const { id } = admin.user;
  expect(await admin.refusal('removeMember', { id })).toMatchObject({ status: 409, code: 'last_admin' });
  expect(await admin.refusal('changeRole', { id, body: { role: 'member' } })).toMatchObject({
    code: 'last_admin',
  });
});

test('of two admins who remove each other at once, one stays', async () => {
  const { admin, clerk } = await office('admin');
  const answers = await Promise.all([
    admin.request('removeMember', { id: clerk.user.id }),
    clerk.request('removeMember', { id: admin.user.id }),
  ]);
  expect(answers.filter(({ ok }) => ok)).toHaveLength(1);
});

test('a removed member is out at once, with every code that they issued or were issued', async () => {
  const { admin, clerk } = await office('admin');
  const codes = [
    await clerk.call('invite', { body: { email: 'side.door@example.fr', role: 'admin' } }),
    await clerk.call('resetPassword', { id: admin.user.id }),
    await admin.call('resetPassword', { id: clerk.user.id }),
  ];
  await admin.call('removeMember', { id: clerk.user.id });
  expect(await clerk.refusal('me')).toMatchObject({ status: 401 });
  expect(await nobody.refusal('login', { body: { email: clerk.email, password: PASSWORD } })).toMatchObject({
    status: 401,
  });
  for (const { code } of codes) await expect(accept(code)).rejects.toThrow('invitation_expired');
  expect((await admin.call('team')).members).toHaveLength(1);
});

test('a member invited back keeps their id, so their phone resumes, but not their old session', async () => {
  const { admin, clerk } = await office('admin');
  await admin.call('removeMember', { id: clerk.user.id });
  const { code } = await admin.call('invite', { body: { email: clerk.email, role: 'member' } });
  expect((await accept(code)).user).toEqual({ ...clerk.user, role: 'member' });
  expect(await clerk.refusal('me')).toMatchObject({ status: 401 });
});

test('a removed member can join another organisation, as somebody new', async () => {
  const { admin, clerk } = await office();
  await admin.call('removeMember', { id: clerk.user.id });
  expect((await server.member({ email: clerk.email })).user.id).not.toBe(clerk.user.id);
});

test('a reset code sets a new password and ends every session', async () => {
  const { admin, clerk } = await office();
  const { code } = await admin.call('resetPassword', { id: clerk.user.id });
  expect(await nobody.call('previewInvitation', { body: { code } })).toMatchObject({
    purpose: 'reset_password',
    email: clerk.email,
  });
  const password = 'a new long password';
  expect((await accept(code, password)).user).toEqual(clerk.user);
  expect(await clerk.refusal('me')).toMatchObject({ status: 401 });
  expect((await nobody.call('login', { body: { email: clerk.email, password } })).user).toEqual(clerk.user);
});
