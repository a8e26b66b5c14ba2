import { Refusal, type IssuedCode, type Role } from '@art-inventory/core';
import type { Queries } from '../database';
import { insertOrganisation, listOrganisations, lockFounding } from '../models/organisations.model';
import { accountByEmail } from '../models/users.model';
import type { Foundation } from './foundation';
import { emailTaken, issueCode } from './invitations.service';

const comparable = (name: string) => name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();

/** By id, or by name in any letter case. */
export async function findOrganisation(db: Queries, nameOrId: string) {
  const wanted = comparable(nameOrId);
  return (await listOrganisations(db)).find(({ id, name }) => id === wanted || comparable(name) === wanted);
}

export function createOperatorService({ database: { unscoped: db } }: Foundation) {
  return {
    /** Creates the organisation if it is new. */
    invite: (organisation: string, email: string, role: Role): Promise<IssuedCode> =>
      db.transaction(async (tx) => {
        await lockFounding(tx);
        if (await accountByEmail(tx, email)) throw emailTaken();
        const orgId =
          (await findOrganisation(tx, organisation))?.id ?? (await insertOrganisation(tx, organisation));
        return issueCode(tx, 'join', { orgId, email, role });
      }),

    async resetPassword(email: string): Promise<IssuedCode> {
      const account = await accountByEmail(db, email);
      if (!account) throw new Refusal('not_found', `No account has the address ${email}.`);
      return db.transaction((tx) => issueCode(tx, 'reset_password', account.user));
    },
  };
}
