import { API_ROOT, ENDPOINTS, ERROR_STATUSES, Refusal } from '@art-inventory/core';
import { AxiosError, CanceledError } from 'axios';
import { v4 as newId } from 'uuid';
import { MemoryRecords } from './memoryRecords';

export const FIXED_DRAFTS = {
  en: {
    title: 'Blue and white porcelain vase',
    description: 'Baluster vase, decorated with flowers.',
    category: 'ceramics',
    alternatives: [{ title: 'Glass vase', description: 'Glass vase.', category: 'glass' }],
  },
  fr: {
    title: 'Vase en porcelaine bleu et blanc',
    description: 'Vase balustre à décor de fleurs.',
    category: 'ceramics',
    alternatives: [{ title: 'Vase en verre', description: 'Vase en verre.', category: 'glass' }],
  },
};

function route(method, url) {
  const path = url.slice(url.indexOf(API_ROOT) + API_ROOT.length);
  for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
    const match = endpoint.method === method && path.match(`^${endpoint.path.replace('{id}', '([^/]+)')}$`);
    if (match) return { name, endpoint, id: match[1] };
  }
  throw new Refusal('not_found', 'No such call.');
}

/** The backend in memory, for one organisation. Give `adapter` to axios. */
export class MemoryServer {
  records = new MemoryRecords();
  /** Every call that arrived: `{ name, id, body }`. */
  calls = [];
  reachable = true;
  draftHangs = false;
  /** By endpoint name, to answer a call in another way. A `Refusal` thrown there becomes its error. */
  overrides = {};
  sessions = new Map();
  private readonly accounts = new Map();
  private readonly invitations = new Map();
  private readonly organisation = { orgId: newId(), orgName: 'Étude Exemple' };
  private tail: Promise<unknown> = Promise.resolve();

  addUser(email, password, details = {}) {
    const defaults = { role: 'member', locale: 'en', defaultCurrency: 'EUR', defaultUnit: 'cm' };
    const user = {
      id: newId(),
      email,
      displayName: email.split('@')[0],
      ...this.organisation,
      ...defaults,
      ...details,
    };
    this.accounts.set(email, { user, password });
    return this.signIn(user);
  }

  invite(email) {
    const code = newId();
    this.invitations.set(code, email);
    return code;
  }

  private signIn(user) {
    const token = newId();
    this.sessions.set(token, user);
    return { token, user };
  }

  private invited(code) {
    if (!this.invitations.has(code)) throw new Refusal('invitation_expired', 'Invitation expired');
    return this.invitations.get(code);
  }

  private readonly handlers = {
    health: () => ({ status: 'ok', draft: 'ready' }),
    login: ({ body }) => {
      const account = this.accounts.get(body.email);
      if (account?.password !== body.password)
        throw new Refusal('wrong_credentials', 'Unknown account or wrong password');
      return this.signIn(account.user);
    },
    previewInvitation: ({ body }) => ({
      purpose: 'join',
      organisation: this.organisation.orgName,
      email: this.invited(body.code),
    }),
    acceptInvitation: ({ body }) => {
      const email = this.invited(body.code);
      this.invitations.delete(body.code);
      return this.addUser(email, body.password, { locale: body.locale ?? 'en' });
    },
    logout: ({ token }) => ({ ok: this.sessions.delete(token) }),
    changePassword: ({ user, body }) => {
      const account = this.accounts.get(user.email);
      if (account.password !== body.currentPassword) throw new Refusal('wrong_password', 'Wrong password');
      account.password = body.password;
      return { ok: true };
    },
    me: ({ user }) => user,
    updateMe: ({ user, body }) => Object.assign(user, body),
    // One at a time, as the real server's lock makes them.
    sync: ({ user, body }) =>
      (this.tail = this.tail.catch(() => {}).then(() => this.records.sync(body, user.id))),
    renumber: ({ id, body }) => this.records.renumber(id, body),
    uploadPhoto: async ({ id, pictures: [picture] }) =>
      this.records.storeFile(id, picture?.arrayBuffer ? await picture.arrayBuffer() : new ArrayBuffer(1)),
    downloadPhoto: ({ id }) => {
      if (!this.records.files.has(id)) throw new Refusal('not_found', 'No such photo.');
      return this.records.files.get(id);
    },
    draft: ({ body }) => (this.draftHangs ? new Promise(() => {}) : FIXED_DRAFTS[body.locale]),
  };

  private async answer(config) {
    const { name, endpoint, id } = route(config.method, config.url);
    const token = config.headers.Authorization?.replace('Bearer ', '');
    const user = this.sessions.get(token);
    if (endpoint.access !== 'anyone' && !user) throw new Refusal('unauthenticated', 'Sign in again.');
    const pictures = endpoint.pictures && config.data.getAll(endpoint.pictures.part);
    const sent = endpoint.pictures
      ? Object.fromEntries(
          Object.keys(endpoint.body?.shape ?? {}).map((field) => [field, config.data.getAll(field)[0]]),
        )
      : config.data && JSON.parse(config.data);
    const parsed = endpoint.body?.safeParse(sent);
    if (parsed?.error) {
      const { message } = parsed.error.issues[0];
      throw new Refusal(message in ERROR_STATUSES ? message : 'malformed_request', message);
    }
    this.calls.push({ name, id, body: parsed?.data, pictures });
    const handler = this.overrides[name] ?? this.handlers[name];
    if (!handler) throw new Refusal('not_found', `The stand-in has no ${name}.`);
    const data = await handler({ id, body: parsed?.data, pictures, user, token });
    return endpoint.response === 'file' ? data : JSON.parse(JSON.stringify(data));
  }

  adapter = async (config) => {
    if (!this.reachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    let cancel;
    const cancelled = new Promise((_, reject) => (cancel = () => reject(new CanceledError())));
    config.signal?.addEventListener('abort', cancel);
    const reply = { status: 200, statusText: '', headers: {}, config };
    try {
      return { ...reply, data: await Promise.race([this.answer(config), cancelled]) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new AxiosError(error.message, 'ERR_BAD_RESPONSE', config, null, {
        ...reply,
        status: ERROR_STATUSES[error.code],
        headers:
          error.retryAfterSeconds === undefined ? {} : { 'retry-after': String(error.retryAfterSeconds) },
        data: { error: { code: error.code, message: error.message } },
      });
    } finally {
      config.signal?.removeEventListener('abort', cancel);
    }
  };
}
