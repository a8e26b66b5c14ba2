import { Refusal, type Preferences, type SignedIn, type User } from '@art-inventory/core';
import { withdrawInvitations } from '../models/invitations.model';
import { deleteSessionsOf } from '../models/sessions.model';
import { accountByEmail, accountById, holdPassword, updateUser } from '../models/users.model';
import { hashPassword, passwordMatches } from '../security/passwords';
import type { Foundation } from './foundation';
import type { Caller, SessionService } from './sessions.service';

export function createAccountService({ database }: Foundation, sessions: SessionService) {
  return {
    async signIn(email: string, password: string): Promise<SignedIn> {
      const refusal = new Refusal('wrong_credentials', 'Unknown account or wrong password');
      const account = await accountByEmail(database.unscoped, email);
      if (!(await passwordMatches(password, account?.passwordHash)) || !account) throw refusal;
      return database.inOrganisation(account.user.orgId, async (tx) => {
        if (!(await holdPassword(tx, account))) throw refusal;
        return sessions.open(tx, account.user);
      });
    },

    async changePassword({ user, sessionId }: Caller, currentPassword: string, password: string) {
      const refusal = new Refusal('wrong_password', 'The current password is wrong.');
      const account = await database.inOrganisation(user.orgId, (tx) => accountById(tx, user.id));
      if (!account || !(await passwordMatches(currentPassword, account.passwordHash))) throw refusal;
      const passwordHash = await hashPassword(password);
      await database.inOrganisation(user.orgId, async (tx) => {
        if (!(await holdPassword(tx, account))) throw refusal;
        await updateUser(tx, user.id, { passwordHash });
        await deleteSessionsOf(tx, user.id, sessionId);
        await withdrawInvitations(tx, { orgId: user.orgId, email: user.email });
      });
    },

    async updateProfile(user: User, changes: Partial<Preferences & { displayName: string }>): Promise<User> {
      await database.inOrganisation(user.orgId, (tx) => updateUser(tx, user.id, changes));
      return { ...user, ...changes };
    },
  };
}
