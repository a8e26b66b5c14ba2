import { Refusal, type Member, type Role, type User } from '@art-inventory/core';
import type { Queries } from '../database';
import { listOpenInvitations, withdrawInvitations } from '../models/invitations.model';
import { lockOrganisation } from '../models/organisations.model';
import { deleteSessionsOf } from '../models/sessions.model';
import { accountByEmail, listMembers, updateUser } from '../models/users.model';
import type { Foundation } from './foundation';
import { emailTaken, issueCode } from './invitations.service';

function memberAmong(members: Member[], id: string): Member {
  const member = members.find((candidate) => candidate.id === id);
  if (!member) throw new Refusal('not_found', 'There is no such member.');
  return member;
}

/** Codes that an admin issued go with their rights, or they could let themselves back in. */
async function stepDown(tx: Queries, members: Member[], member: Member): Promise<void> {
  if (member.role !== 'admin') return;
  if (!members.some(({ id, role }) => role === 'admin' && id !== member.id)) {
    throw new Refusal('last_admin', 'An organisation keeps at least one admin. Name another one first.');
  }
  await withdrawInvitations(tx, { issuedBy: member.id });
}

export function createMemberService({ database }: Foundation) {
  /** Under the lock, so that two admins cannot remove each other at the same moment. */
  const asAdmin = <Result>(admin: User, work: (tx: Queries, members: Member[]) => Promise<Result>) =>
    database.inOrganisation(admin.orgId, async (tx) => {
      await lockOrganisation(tx, admin.orgId);
      const members = await listMembers(tx, admin.orgId);
      if (!members.some(({ id, role }) => id === admin.id && role === 'admin')) {
        throw new Refusal('forbidden', 'You are no longer an admin.');
      }
      return work(tx, members);
    });

  return {
    team: (admin: User) =>
      asAdmin(admin, async (tx, members) => ({
        members,
        invitations: (await listOpenInvitations(tx, admin.orgId)).map(({ id, email, role, expiresAt }) => ({
          id,
          email: email ?? '',
          role,
          expiresAt: expiresAt.toISOString(),
        })),
      })),

    async invite(admin: User, email: string, role: Role) {
      if (await accountByEmail(database.unscoped, email)) throw emailTaken();
      return asAdmin(admin, (tx) => issueCode(tx, 'join', { orgId: admin.orgId, email, role }, admin.id));
    },

    revokeInvitation: (admin: User, id: string) =>
      asAdmin(admin, async (tx) => {
        const found = await withdrawInvitations(tx, { orgId: admin.orgId, id });
        if (!found) throw new Refusal('not_found', 'There is no such invitation.');
      }),

    resetPassword: (admin: User, id: string) =>
      asAdmin(admin, (tx, members) =>
        issueCode(tx, 'reset_password', { ...memberAmong(members, id), orgId: admin.orgId }, admin.id),
      ),

    changeRole: (admin: User, id: string, role: Role) =>
      asAdmin(admin, async (tx, members) => {
        const member = memberAmong(members, id);
        if (role !== 'admin') await stepDown(tx, members, member);
        await updateUser(tx, id, { role });
        return { ...member, role };
      }),

    remove: (admin: User, id: string) =>
      asAdmin(admin, async (tx, members) => {
        const member = memberAmong(members, id);
        await stepDown(tx, members, member);
        await updateUser(tx, id, { removedAt: new Date(), passwordHash: '' });
        await deleteSessionsOf(tx, id);
        await withdrawInvitations(tx, { orgId: admin.orgId, email: member.email });
      }),
  };
}
