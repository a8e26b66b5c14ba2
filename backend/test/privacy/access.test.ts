import { randomUUID } from 'node:crypto';
import { ENDPOINTS } from '@art-inventory/core';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { keysIn, PASSWORD } from '../support';
import { deletion, edit } from '../support/changes';
import { catalogueFirstLot, drawnVase, exchange } from '../support/firstLot';
import { serverForFile } from '../support/suite';
import { dumpOf, finishedExport, recordsOf } from './estate';

const SECRET = 'Cachet-7731';
const server = await serverForFile();
const { database, files } = server.backend;

const owner = await server.member();
const { orgId, orgName: organisation } = owner.user;
const colleague = await server.member({ organisation, role: 'member' });
const removed = await server.member({ organisation });
await owner.call('removeMember', { id: removed.user.id });
const { inventoryId, lotId, photoId } = await catalogueFirstLot(owner, SECRET);
const exportId = await finishedExport(owner, inventoryId);
const invitation = await owner.call('invite', { body: { email: 'guest@example.fr', role: 'member' } });
const photo = await owner.call('downloadPhoto', { id: photoId });
const vase = await drawnVase();

const offers = Object.values(await recordsOf(owner)).map((record) => ({
  ...record,
  title: '',
  erased: true,
}));
const changes = [
  edit('lot', lotId, { title: 'Changed' }),
  deletion('inventory', inventoryId),
  deletion('photo', photoId),
];

/** For each route that takes a session, a valid call aimed at the owner's things, and what an outsider gets. */
const CALLS = {
  me: [200],
  updateMe: [200, { body: { displayName: 'Changed', id: owner.user.id, orgId } }],
  changePassword: [200, { body: { currentPassword: PASSWORD, password: 'another password' } }],
  team: [200],
  changeRole: [404, { id: colleague.user.id, body: { role: 'admin' } }],
  removeMember: [404, { id: colleague.user.id }],
  resetPassword: [404, { id: owner.user.id }],
  invite: [200, { body: { email: 'friend@example.fr', role: 'admin', orgId } }],
  revokeInvitation: [404, { id: invitation.id }],
  sync: [200, { body: { device: 'b', sentAt: Date.now(), cursor: null, changes, offers } }],
  renumber: [404, { id: inventoryId, body: { numbering: 0, liveNumbers: [[1, 1]] } }],
  downloadPhoto: [404, { id: photoId }],
  uploadPhoto: [
    200,
    {
      id: photoId,
      pictures: [await owner.call('downloadPhoto', { id: photoId, query: { size: 'thumbnail' } })],
    },
  ],
  draft: [200, { id: lotId, pictures: [vase], body: { locale: 'en' } }],
  startExport: [404, { body: { inventoryId, format: 'zip' } }],
  exportJob: [404, { id: exportId }],
  exportFile: [404, { id: exportId }],
  logout: [200],
};

const document = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
const operations = Object.values(document.paths).flatMap(Object.values);
const namesWhere = (condition) =>
  operations
    .filter(condition)
    .map(({ operationId }) => operationId)
    .sort();

async function ownersState() {
  const rows = Object.values(await dumpOf(server.backend, ['public'])).flat();
  const keys = await keysIn(files, `${orgId}/`);
  const contents = await Promise.all(keys.map(async (key) => (await files.read(key)).toString('base64')));
  return { rows: rows.filter((row) => row.includes(orgId)), keys, contents };
}
// Or the scheduled one might drop the used invitations halfway through.
await server.backend.services.purge.run('purge');
const before = await ownersState();
afterEach(async () => expect(await ownersState()).toEqual(before));

test('the walk covers every route of the OpenAPI document', () => {
  expect(namesWhere(() => true)).toEqual(Object.keys(ENDPOINTS).sort());
  expect(namesWhere(({ security }) => security.length === 0)).toEqual([
    'acceptInvitation',
    'health',
    'login',
    'previewInvitation',
  ]);
  expect(namesWhere(({ security }) => security.length > 0)).toEqual(Object.keys(CALLS).sort());
});

test.each([
  ['nobody', server.nobody],
  ['a removed member', removed],
])('%s is refused everywhere', async (_who, client) => {
  for (const [name, [, options]] of Object.entries(CALLS)) {
    expect(await client.refusal(name, options), name).toMatchObject({ status: 401, code: 'unauthenticated' });
  }
});

test("a member is refused the admins' routes", async () => {
  const names = namesWhere(({ description }) => description === 'For admins.');
  expect(names).toHaveLength(6);
  for (const name of names)
    expect(await colleague.refusal(name, CALLS[name][1]), name).toMatchObject({ status: 403 });
});

test("another organisation's admin who knows the ids reads and changes nothing", async () => {
  const outsider = await server.member();
  for (const [name, [status, options]] of Object.entries(CALLS)) {
    const response = await outsider.request(name, options);
    expect(response.status, name).toBe(status);
    const text = await response.text();
    for (const known of [SECRET, orgId, organisation, owner.email, invitation.email])
      expect(text, name).not.toContain(known);
  }
  expect((await owner.call('downloadPhoto', { id: photoId })).equals(photo)).toBe(true);
});

test('records that another organisation makes under the same ids are its own', async () => {
  const outsider = await server.member();
  const { records, refused } = await exchange(outsider, [
    edit('photo', randomUUID(), { lotId }, { creates: true }),
    edit('inventory', inventoryId, { name: 'Mine', date: '2027-01-06' }, { creates: true }),
    edit('lot', lotId, { inventoryId }, { creates: true, lotNumber: 1 }),
    edit('photo', photoId, { lotId }, { creates: true }),
  ]);
  expect(refused).toMatchObject([{ reason: 'unknown_parent' }]);
  expect(records).toMatchObject([{ name: 'Mine' }, { title: '' }, { storagePath: null }]);
  expect(await outsider.refusal('downloadPhoto', { id: photoId })).toMatchObject({ status: 404 });
});

describe('row-level security', () => {
  const asOutsider = (query) => database.inOrganisation(randomUUID(), (tx) => tx.execute(sql.raw(query)));
  const DENIED = { cause: { code: '42501' } };

  test('hides every table from a query that forgets its organisation', async () => {
    for (const [table, rows] of Object.entries(await dumpOf(server.backend, ['public']))) {
      expect(rows.length, table).toBeGreaterThan(0);
      if (['public.secrets', 'public.rate_limits'].includes(table)) {
        await expect(asOutsider(`select * from ${table}`)).rejects.toMatchObject(DENIED);
      } else {
        expect((await asOutsider(`select * from ${table}`)).rows, table).toEqual([]);
        expect((await asOutsider(`delete from ${table} returning 1`)).rows, table).toEqual([]);
      }
    }
  });

  test("refuses a row written in another organisation's name", async () => {
    await expect(
      asOutsider(`insert into commits values ('${orgId}', '${randomUUID()}')`),
    ).rejects.toMatchObject(DENIED);
  });
});
