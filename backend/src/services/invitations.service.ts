import {
  Refusal,
  type acceptInvitationSchema,
  type InvitationPreview,
  type IssuedCode,
  type Role,
  type SignedIn,
} from '@art-inventory/core';
import type { z } from 'zod';
import { codeOf } from '../config/log';
import { daysFromNow } from '../config/time';
import type { Queries } from '../database';
import {
  findOpenInvitation,
  insertInvitation,
  spendInvitation,
  withdrawInvitations,
  type Invitation,
} from '../models/invitations.model';
import { insertOrganisation, lockFounding, lockOrganisation } from '../models/organisations.model';
import { deleteSessionsOf } from '../models/sessions.model';
import { accountByEmail, admitUser, anyAdminExists, updateUser } from '../models/users.model';
import { hashCode, newCode } from '../security/codes';
import { hashPassword } from '../security/passwords';
import type { Foundation } from './foundation';
import type { SessionService } from './sessions.service';

type Acceptance = z.infer<typeof acceptInvitationSchema>;

const DAYS_VALID = { join: 7, first_admin: 7, reset_password: 1 };
const UNIQUE_VIOLATION = '23505';

const expired = () => new Refusal('invitation_expired', 'Invitation expired');
export const emailTaken = () => new Refusal('email_taken', 'This e-mail address already has an account.');

async function storeCode(tx: Queries, terms: Pick<Invitation, 'purpose' | 'role'> & Partial<Invitation>) {
  const code = newCode();
  const id = crypto.randomUUID();
  const expiresAt = daysFromNow(DAYS_VALID[terms.purpose]);
  await insertInvitation(tx, { ...terms, id, expiresAt, codeHash: hashCode(code) });
  return { id, code, expiresAt: expiresAt.toISOString() };
}

/** A new code replaces any earlier one for the same person. */
export async function issueCode(
  tx: Queries,
  purpose: 'join' | 'reset_password',
  { orgId, email, role }: { orgId: string; email: string; role: Role },
  issuedBy?: string,
): Promise<IssuedCode> {
  await withdrawInvitations(tx, { orgId, email });
  return { ...(await storeCode(tx, { purpose, orgId, email, role, issuedBy })), email, role };
}

/** Whom a code lets in. The first admin's names nobody, so it founds their organisation. */
async function holderOf(tx: Queries, { orgId, email }: Invitation, acceptance: Acceptance) {
  if (orgId && email) return { orgId, email };
  if (!acceptance.email || !acceptance.organisation) {
    throw new Refusal('malformed_request', 'The first admin must also give `email` and `organisation`.');
  }
  if (await anyAdminExists(tx)) throw expired();
  await withdrawInvitations(tx, { purpose: 'first_admin' });
  return { orgId: await insertOrganisation(tx, acceptance.organisation), email: acceptance.email };
}

export function createInvitationService(
  { database: { unscoped: db } }: Foundation,
  sessions: SessionService,
) {
  async function openInvitation(code: string) {
    const invitation = await findOpenInvitation(db, hashCode(code));
    if (!invitation || (invitation.purpose === 'first_admin' && (await anyAdminExists(db)))) throw expired();
    return invitation;
  }

  async function redeem(tx: Queries, invitation: Invitation, acceptance: Acceptance, passwordHash: string) {
    await (invitation.orgId ? lockOrganisation(tx, invitation.orgId) : lockFounding(tx));
    if (!(await spendInvitation(tx, invitation.id))) throw expired();
    const { orgId, email } = await holderOf(tx, invitation, acceptance);
    const existing = (await accountByEmail(tx, email))?.user;
    if (invitation.purpose === 'reset_password') {
      if (existing?.orgId !== orgId) throw expired();
      await updateUser(tx, existing.id, { passwordHash });
      await deleteSessionsOf(tx, existing.id);
      return sessions.open(tx, existing);
    }
    if (existing) throw emailTaken();
    const displayName = email.slice(0, email.indexOf('@'));
    await admitUser(tx, {
      orgId,
      email,
      displayName,
      passwordHash,
      role: invitation.role,
      locale: acceptance.locale,
    });
    const admitted = await accountByEmail(tx, email);
    if (!admitted) throw expired();
    return sessions.open(tx, admitted.user);
  }

  return {
    /** A code for the first admin, or null once there is one. */
    async inviteFirstAdmin(): Promise<string | null> {
      if (await anyAdminExists(db)) return null;
      return (await storeCode(db, { purpose: 'first_admin', role: 'admin' })).code;
    },

    async preview(code: string): Promise<InvitationPreview> {
      const { purpose, organisation, email } = await openInvitation(code);
      return { purpose, organisation, email };
    },

    async accept(acceptance: Acceptance): Promise<SignedIn> {
      const invitation = await openInvitation(acceptance.code);
      const passwordHash = await hashPassword(acceptance.password);
      try {
        return await db.transaction((tx) => redeem(tx, invitation, acceptance, passwordHash));
      } catch (error) {
        throw codeOf(error) === UNIQUE_VIOLATION ? emailTaken() : error;
      }
    },
  };
}
