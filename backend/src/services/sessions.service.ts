import { createSecretKey, randomBytes } from 'node:crypto';
import { Refusal, type SignedIn, type User } from '@art-inventory/core';
import jwt from 'jsonwebtoken';
import { daysFromNow } from '../config/time';
import type { Queries } from '../database';
import {
  deleteSession,
  findSession,
  insertSession,
  sharedSecret,
  touchSession,
} from '../models/sessions.model';
import { digestOf } from '../security/codes';
import type { Foundation } from './foundation';

export const SESSION_IDLE_DAYS = 90;

export interface Caller {
  user: User;
  sessionId: string;
}

const randomSecret = () => randomBytes(32).toString('base64url');

export async function createSessionService({ database }: Foundation) {
  const key = createSecretKey(await sharedSecret(database.unscoped, 'tokens', randomSecret()), 'utf8');

  function sessionIdIn(token: string): string | undefined {
    try {
      const { jti } = jwt.verify(token, key, { algorithms: ['HS256'] }) as jwt.JwtPayload;
      return jti && digestOf(jti);
    } catch {
      return undefined;
    }
  }

  return {
    /** Only the hash of the token's id is stored, so a copy of the database opens no session. */
    async open(tx: Queries, user: User): Promise<SignedIn> {
      const jwtid = randomSecret();
      await insertSession(tx, { id: digestOf(jwtid), orgId: user.orgId, userId: user.id });
      return { token: jwt.sign({}, key, { jwtid }), user };
    },

    async identify(token: string): Promise<Caller> {
      const sessionId = sessionIdIn(token);
      const session =
        sessionId && (await findSession(database.unscoped, sessionId, daysFromNow(-SESSION_IDLE_DAYS)));
      if (!session) throw new Refusal('unauthenticated', 'Sign in to continue.');
      const { usedAt, ...user } = session;
      if (usedAt < daysFromNow(-1)) await touchSession(database.unscoped, sessionId);
      return { user, sessionId };
    },

    end: ({ user, sessionId }: Caller) =>
      database.inOrganisation(user.orgId, (tx) => deleteSession(tx, sessionId)),
  };
}
export type SessionService = Awaited<ReturnType<typeof createSessionService>>;
