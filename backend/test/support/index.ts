import { randomUUID } from 'node:crypto';
import type { Locale, Role, SignedIn } from '@art-inventory/core';
import { readSettings } from '../../src/config/env';
import { createLog } from '../../src/config/log';
import { startServer, type ServerOverrides } from '../../src/server';
import type { FileStore } from '../../src/storage/fileStore';
import { clientOf, type Client } from './client';
import { DraftStandIn } from './draftStandIn';
import { createSite, type Site } from './site';

export { clientOf, createSite, type Client, type Site };
export { FIXED_DRAFTS } from './draftStandIn';

export const PASSWORD = 'correct horse battery';

interface TestServerOptions extends ServerOverrides {
  /** Settings, as environment variables. */
  env?: Record<string, string>;
  /** Outlives the server, so that another can start on it. Left out, a new one is made and removed. */
  site?: Site;
}

interface Invitee {
  /** A new organisation when left out. */
  organisation?: string;
  email?: string;
  role?: Role;
  locale?: Locale;
}

export type TestMember = Client & SignedIn & { email: string; password: string };

/** The real server in this process, on a free port, with a stand-in for the model unless given one. */
export async function startTestServer({ env, site: givenSite, ...overrides }: TestServerOptions = {}) {
  const site = givenSite ?? (await createSite());
  const drafts = new DraftStandIn();
  const logLines: string[] = [];
  const { info, fault } = createLog((line) => logLines.push(line));
  const log = {
    info,
    fault(context: string, error: unknown) {
      fault(context, error);
      console.error(logLines.at(-1));
    },
  };
  const server = await startServer(readSettings({ ...site.env, ...env }), {
    draftEngine: drafts,
    log,
    ...overrides,
  });
  const nobody = clientOf(server.url);

  async function invite(invitee: Invitee = {}) {
    const unique = randomUUID().slice(0, 8);
    const {
      organisation = `Étude ${unique}`,
      email = `marie.${unique}@example.fr`,
      role = 'admin',
    } = invitee;
    return { organisation, ...(await server.backend.services.operator.invite(organisation, email, role)) };
  }

  return {
    url: server.url,
    backend: server.backend,
    site,
    drafts,
    logLines,
    nobody,
    invite,
    /** Signed in; an admin of a new organisation unless told otherwise. */
    async member(invitee: Invitee = {}): Promise<TestMember> {
      const { code, email } = await invite(invitee);
      const body = { code, password: PASSWORD, locale: invitee.locale };
      const signedIn = await nobody.call('acceptInvitation', { body });
      return { ...signedIn, ...clientOf(server.url, signedIn.token), email, password: PASSWORD };
    },
    async close() {
      await server.close();
      if (!givenSite) await site.remove();
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function keysIn(files: FileStore, prefix: string): Promise<string[]> {
  const keys: string[] = [];
  for await (const key of files.list(prefix)) keys.push(key);
  return keys.sort();
}
