import { numbersOf } from '@art-inventory/core';
import { v7 as newId } from 'uuid';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createApi } from '@/api/client';
import { PASSWORD, startTestServer } from '../../../backend/test/support';
import { ESTATE } from '../support/device';
import { MemoryServer } from '../support/memoryServer';
import { smallJpeg } from '../support/realServer';

let real;
beforeAll(async () => void (real = await startTestServer()));
afterAll(() => real.close());

const SERVERS = {
  'the real backend': async () => ({
    settings: { serverUrl: real.url },
    ...(await real.invite({ role: 'member' })),
  }),
  'the in-memory stand-in': async () => {
    const server = new MemoryServer();
    const email = 'marie@example.fr';
    return {
      settings: { serverUrl: 'http://localhost', adapter: server.adapter },
      email,
      code: server.invite(email),
    };
  },
};

const change = (kind, recordId, fields, more = {}) => ({
  id: newId(),
  kind,
  recordId,
  at: Date.now(),
  seen: 0,
  fields,
  ...more,
});
const newLot = (inventoryId, lotNumber, fields = {}) =>
  change('lot', newId(), { inventoryId, ...fields }, { creates: true, lotNumber });
const picture = new Blob([await smallJpeg()]);

describe.each(Object.keys(SERVERS))('%s', (name) => {
  let api, token, email, code, inventoryId;
  const sync = (more = {}) =>
    api.call('sync', { body: { device: 'a', sentAt: Date.now(), cursor: null, ...more } });
  const refusalOf = (call) =>
    call.then(
      () => 'accepted',
      (failure) => failure.code,
    );

  beforeEach(async () => {
    const server = await SERVERS[name]();
    ({ email, code } = server);
    api = createApi({ ...server.settings, token: () => token });
    ({ token } = await api.call('acceptInvitation', { body: { code, password: PASSWORD } }));
    inventoryId = newId();
    await sync({ changes: [change('inventory', inventoryId, ESTATE, { creates: true })] });
  });

  test('signs in whatever the case of the address, and names each refusal', async () => {
    const { user } = await api.call('login', {
      body: { email: ` ${email.toUpperCase()} `, password: PASSWORD },
    });
    expect(user).toMatchObject({
      email,
      displayName: email.split('@')[0],
      role: 'member',
      defaultUnit: 'cm',
    });
    expect(await refusalOf(api.call('login', { body: { email, password: 'not the one' } }))).toBe(
      'wrong_credentials',
    );
    expect(await refusalOf(api.call('acceptInvitation', { body: { code, password: PASSWORD } }))).toBe(
      'invitation_expired',
    );
    expect(await refusalOf(api.call('acceptInvitation', { body: { code, password: 'short' } }))).toBe(
      'password_too_short',
    );
    await api.call('logout');
    expect(await refusalOf(sync())).toBe('unauthenticated');
  });

  test('pulls in pages, and then has nothing more', async () => {
    await sync({ changes: [1, 2, 3, 4].map((number) => newLot(inventoryId, number)) });
    const ids = [];
    let reply = { cursor: null, more: true };
    while (reply.more) {
      reply = await sync({ cursor: reply.cursor, limit: 2 });
      ids.push(...reply.records.map(({ id }) => id));
    }
    expect([ids.length, new Set(ids).size]).toEqual([5, 5]);
    expect(await sync({ cursor: reply.cursor })).toEqual({
      restored: false,
      refused: [],
      records: [],
      cursor: reply.cursor,
      more: false,
    });
  });

  test('a repeated change is harmless, even after a later one', async () => {
    const first = change('inventory', inventoryId, { name: 'First' });
    await sync({ changes: [first, change('inventory', inventoryId, { name: 'Second' })] });
    expect((await sync({ changes: [first] })).records).toMatchObject([{ name: 'Second' }]);
  });

  test('refuses bad changes one by one, and stores the rest', async () => {
    const bad = [
      change('inventory', inventoryId, { name: '' }),
      change('inventory', inventoryId, { ownerId: 'me' }),
      change('lot', newId(), { title: 'Never made' }),
      newLot(newId(), 1),
    ];
    const { refused, records } = await sync({ changes: [...bad, newLot(inventoryId, 1, { title: 'Kept' })] });
    expect(refused).toEqual(
      ['invalid', 'invalid', 'unknown_record', 'unknown_parent'].map((reason, index) => ({
        id: bad[index].id,
        reason,
      })),
    );
    expect(records.map((record) => record.title ?? record.name).sort()).toEqual(['Estate A', 'Kept']);
  });

  test('keeps any text as it was typed', async () => {
    const title = `'); -- \u0000 \ud800 \\u0000 "乾隆" 🏺\n`;
    await sync({ changes: [newLot(inventoryId, 1, { title })] });
    expect((await sync()).records).toContainEqual(expect.objectContaining({ title }));
  });

  test('does not apply a request whose cursor it never gave', async () => {
    const reply = await sync({ cursor: { after: 1, commit: newId() }, changes: [newLot(inventoryId, 1)] });
    expect(reply).toMatchObject({ restored: true, cursor: { after: 0 } });
    expect((await sync({ cursor: reply.cursor })).records).toHaveLength(1);
  });

  test.each(['before', 'after'])('links a file uploaded %s its record', async (order) => {
    const [lot, id] = [newLot(inventoryId, 1), newId()];
    const steps = [
      () => api.call('uploadPhoto', { id, pictures: [picture] }),
      () => sync({ changes: [lot, change('photo', id, { lotId: lot.recordId }, { creates: true })] }),
    ];
    expect(await refusalOf(api.call('downloadPhoto', { id }))).toBe('not_found');
    for (const step of order === 'before' ? steps : steps.reverse()) await step();
    expect((await sync()).records).toContainEqual(
      expect.objectContaining({ id, storagePath: expect.any(String) }),
    );
    expect([...(await api.call('downloadPhoto', { id })).slice(0, 2)]).toEqual([0xff, 0xd8]);
  });

  test('renumbers once, and only what was previewed', async () => {
    const { records } = await sync({ changes: [3, 7].map((number) => newLot(inventoryId, number)) });
    const renumber = (liveNumbers) =>
      api.call('renumber', { id: inventoryId, body: { numbering: 0, liveNumbers } });
    const previewed = numbersOf(records.filter(({ kind }) => kind === 'lot'));
    expect(await refusalOf(renumber([[3, 3]]))).toBe('numbers_changed');
    expect([await renumber(previewed), await renumber(previewed)]).toEqual([
      { lastNumber: 2 },
      { lastNumber: 2 },
    ]);
    const after = (await sync()).records;
    expect(after.find(({ id }) => id === inventoryId)).toMatchObject({ numbering: 1, usedNumbers: [[1, 2]] });
    expect(
      after
        .filter(({ kind }) => kind === 'lot')
        .map((lot) => [lot.formerNumber, lot.lotNumber])
        .sort(),
    ).toEqual([
      [3, 1],
      [7, 2],
    ]);
  });

  test('drafts for a lot that it has never heard of', async () => {
    const draft = await api.call('draft', { id: newId(), pictures: [picture], body: { locale: 'fr' } });
    expect(draft).toMatchObject({ category: 'ceramics', title: expect.stringContaining('porcelaine') });
  });
});
