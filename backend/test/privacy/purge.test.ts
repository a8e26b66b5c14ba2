import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { photoKey } from '../../src/storage/keys';
import { keysIn } from '../support';
import { deletion, edit } from '../support/changes';
import { catalogueFirstLot, drawnVase, exchange } from '../support/firstLot';
import { serverForFile } from '../support/suite';
import { dumpOf, finishedExport, recordsOf } from './estate';

const server = await serverForFile();
const { database, files, jobs, services } = server.backend;
const vase = await drawnVase();

const backdate = ({ user }, table, column, days) =>
  database.executeSql(
    `update ${table} set ${column} = ${column} - interval '${days} days' where org_id = '${user.orgId}'`,
  );
const filesOf = ({ user }) => keysIn(files, `${user.orgId}/`);
const rowsOf = async ({ user }, table) =>
  (await dumpOf(server.backend, ['public']))[`public.${table}`].filter((row) => row.includes(user.orgId));

test('a start queues the purge and the sweep, and a worker runs them', async () => {
  expect([await jobs.getQueueSize('purge'), await jobs.getQueueSize('sweep')]).toEqual([1, 1]);
  const member = await server.member();
  const { lotId } = await catalogueFirstLot(member);
  await exchange(member, [deletion('lot', lotId)]);
  await backdate(member, 'records', 'deleted_at', 31);
  await database.executeSql("update pgboss.job set start_after = now() where name = 'purge'");
  await expect.poll(() => filesOf(member), { timeout: 100_000, interval: 500 }).toEqual([]);
});

test('a deleted lot is kept 30 days, then erased with its photos, and phones hear of it', async () => {
  const member = await server.member();
  const [gone, kept] = [
    await catalogueFirstLot(member, 'Pendule'),
    await catalogueFirstLot(member, 'Commode'),
  ];
  // The phone's own date for the deletion does not count.
  const { cursor } = await exchange(member, [edit('lot', gone.lotId, { deletedAt: 1 })]);
  await backdate(member, 'records', 'deleted_at', 29);
  await services.purge.run('purge');
  expect((await exchange(member, [], cursor)).records).toEqual([]);
  expect(await filesOf(member)).toHaveLength(4);

  await backdate(member, 'records', 'deleted_at', 2);
  await services.purge.run('purge');
  expect((await exchange(member, [], cursor)).records).toMatchObject([
    { id: gone.lotId, erased: true, title: '', lotNumber: 1 },
    { id: gone.photoId, erased: true, storagePath: null },
  ]);
  expect((await filesOf(member)).map((key) => key.includes(kept.photoId))).toEqual([true, true]);
  expect(await member.refusal('downloadPhoto', { id: gone.photoId })).toMatchObject({ status: 410 });
  expect(await member.refusal('uploadPhoto', { id: gone.photoId, pictures: [vase] })).toMatchObject({
    status: 410,
    code: 'erased',
  });
  expect(await filesOf(member)).toHaveLength(2);
});

test('a restored lot, and a live lot in a deleted inventory, are kept with their photos', async () => {
  const member = await server.member();
  const [undone, stranded] = [await catalogueFirstLot(member), await catalogueFirstLot(member)];
  await exchange(member, [deletion('lot', undone.lotId), deletion('inventory', stranded.inventoryId)]);
  await backdate(member, 'records', 'deleted_at', 31);
  await exchange(member, [edit('lot', undone.lotId, { deletedAt: null })]);
  await services.purge.run('purge');
  await services.purge.run('sweep');
  const erased = Object.values(await recordsOf(member)).filter(({ erased }) => erased);
  expect(erased).toMatchObject([{ id: stranded.inventoryId, clientName: null }]);
  expect(await filesOf(member)).toHaveLength(4);
});

test('a deletion of many lots is erased in batches', async () => {
  const member = await server.member();
  const { inventoryId } = await catalogueFirstLot(member);
  const lots = Array.from({ length: 450 }, (_, index) =>
    edit(
      'lot',
      randomUUID(),
      { inventoryId, title: 'a\0b', deletedAt: Date.now() },
      { creates: true, lotNumber: index + 2 },
    ),
  );
  await exchange(member, lots);
  expect(await services.purge.eraseDeleted(member.user.orgId)).toBe(450);
});

test('an expired export goes, with what a killed writer left', async () => {
  const member = await server.member();
  const id = await finishedExport(member, (await catalogueFirstLot(member)).inventoryId);
  await files.put(`${member.user.orgId}/exports/${randomUUID()}.1.part`, vase);
  await services.purge.run('purge');
  expect((await filesOf(member)).filter((key) => key.includes('exports'))).toEqual([
    expect.stringContaining(id),
  ]);
  await backdate(member, 'exports', 'expires_at', 1);
  await services.purge.run('purge');
  expect(await filesOf(member)).toHaveLength(2);
  expect(await rowsOf(member, 'exports')).toEqual([]);
});

test('uploads whose record never comes go after 30 days, even those that a crash left unlisted', async () => {
  const member = await server.member();
  const { photoId } = await catalogueFirstLot(member);
  const unlisted = photoKey(member.user.orgId, randomUUID());
  await member.call('uploadPhoto', { id: randomUUID(), pictures: [vase] });
  await files.put(unlisted, vase);
  await files.put(`${unlisted}.abc-1000.part`, vase);
  await services.purge.run('sweep');
  expect(await filesOf(member)).toHaveLength(5);
  await backdate(member, 'photo_files', 'at', 31);
  await services.purge.run('sweep');
  expect((await filesOf(member)).map((key) => key.includes(photoId))).toEqual([true, true]);
});

test("the sweep erases the photos of a lot that a phone's offer erased", async () => {
  const member = await server.member();
  const { lotId, photoId } = await catalogueFirstLot(member);
  const offers = [{ ...(await recordsOf(member))[lotId], erased: true }];
  await member.call('sync', { body: { device: 'a', sentAt: Date.now(), cursor: null, offers } });
  await services.purge.run('sweep');
  expect((await recordsOf(member))[photoId].erased).toBe(true);
  expect(await filesOf(member)).toEqual([]);
});

test('old sync history goes, but an idle phone is not told that the server was restored', async () => {
  const member = await server.member();
  const { lotId } = await catalogueFirstLot(member);
  const { cursor } = await exchange(member);
  for (const table of ['commits', 'applied_changes']) await backdate(member, table, 'at', 181);
  await services.purge.run('sweep');
  expect(await rowsOf(member, 'commits')).toHaveLength(1);
  expect(await rowsOf(member, 'applied_changes')).toEqual([]);
  await exchange(member, [edit('lot', lotId, { title: 'Jarre' })]);
  expect(await exchange(member, [], cursor)).toMatchObject({
    restored: false,
    records: [{ title: 'Jarre' }],
  });
});

test('removed members, used codes and idle sessions go', async () => {
  const admin = await server.member();
  const clerk = await server.member({ organisation: admin.user.orgName });
  await admin.call('removeMember', { id: clerk.user.id });
  await admin.call('invite', { body: { email: 'luc@example.fr', role: 'member' } });
  await backdate(admin, 'users', 'removed_at', 31);
  await backdate(admin, 'sessions', 'used_at', 91);
  await services.purge.run('purge');
  expect(await rowsOf(admin, 'users')).toEqual([expect.stringContaining(admin.email)]);
  expect(await rowsOf(admin, 'invitations')).toEqual([expect.stringContaining('luc@example.fr')]);
  expect(await rowsOf(admin, 'sessions')).toEqual([]);
});
