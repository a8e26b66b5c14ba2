import { buffer } from 'node:stream/consumers';
import path from 'node:path';
import { expect, test } from 'vitest';
import yauzl from 'yauzl';
import { deleteLots } from '@/database/actions/lots';
import { deviceOf } from '../../../frontend/test/support/realServer';
import { PASSWORD } from '../support';
import { catalogueFirstLot, exchange } from '../support/firstLot';
import { runProgram } from '../support/program';
import { serverForFile } from '../support/suite';
import { finishedExport, placesHolding, recordsOf } from './estate';

const server = await serverForFile();
const { env } = server.site;
const run = (...args) => runProgram(args, { env });

async function exportedData(...subject) {
  const { lastLine } = await run(
    'export-data',
    path.join(env.DATA_DIR, `${crypto.randomUUID()}.zip`),
    ...subject,
  );
  const zip = await yauzl.openPromise(lastLine);
  const contents = {};
  for await (const entry of zip.eachEntry())
    contents[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return contents;
}

test('erasing an organisation leaves no trace of it, even after a stale phone syncs', async () => {
  const marker = 'zq7731org';
  const member = await server.member({ organisation: `Étude ${marker}`, email: `${marker}@example.fr` });
  const neighbour = await server.member();
  const kept = await catalogueFirstLot(neighbour);
  const { inventoryId, lotId } = await catalogueFirstLot(member, marker);
  await finishedExport(member, inventoryId, 'zip');
  const phone = await deviceOf(member, server.url);
  await phone.sync();
  await phone.edit(lotId, { description: marker });
  await server.backend.database.executeSql('analyze');
  expect(await placesHolding(server, marker)).toContain('public.records');

  expect(await run('erase', '--org', `étude ${marker}`)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--yes'),
  });
  expect(await member.call('me')).toEqual(member.user);
  expect(await run('erase', '--org', `étude ${marker}`, '--yes')).toMatchObject({ code: 0 });
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthenticated' });
  await phone.close();

  expect(await placesHolding(server, marker)).toEqual([]);
  expect(
    (await placesHolding(server, member.user.orgId)).filter((place) => !/^(pgboss|database)/.test(place)),
  ).toEqual([]);
  expect((await neighbour.request('downloadPhoto', { id: kept.photoId })).status).toBe(200);
});

test('erasing deleted records leaves no trace of them, whatever a stale phone then sends', async () => {
  const marker = 'zq7731lot';
  const member = await server.member();
  const { inventoryId, lotId, photoId } = await catalogueFirstLot(member, marker);
  await finishedExport(member, inventoryId, 'zip');
  const [desk, stale] = [await deviceOf(member, server.url), await deviceOf(member, server.url)];
  await Promise.all([desk.sync(), stale.sync()]);
  const offers = Object.values(await recordsOf(member));
  await stale.edit(lotId, { provenance: marker });
  await desk.write((tx) => deleteLots(tx, [lotId]));
  await desk.sync();

  expect((await run('erase', '--deleted', member.user.orgName, '--yes')).stdout).toContain('erased: 2');
  await stale.sync();
  await member.call('sync', { body: { device: 'old', sentAt: Date.now(), cursor: null, offers } });
  expect(await stale.lot(lotId)).toMatchObject({ erased: true, title: '', provenance: '' });
  await Promise.all([desk.close(), stale.close()]);

  expect(await placesHolding(server, marker)).toEqual([]);
  expect((await placesHolding(server, photoId)).filter((place) => place.endsWith('.jpg'))).toEqual([]);
  expect(
    (await placesHolding(server, `${member.user.orgId}/exports`)).filter((place) =>
      place.includes('exports/'),
    ),
  ).toEqual([]);
});

test('erasing a person leaves their lots to the organisation', async () => {
  const marker = 'zq7731user';
  const leaver = await server.member({ email: `${marker}@example.fr` });
  const colleague = await server.member({ organisation: leaver.user.orgName, role: 'member' });
  await catalogueFirstLot(leaver);
  await server.nobody.refusal('login', { body: { email: leaver.email, password: 'wrong' } });

  expect((await run('erase', '--email', leaver.email.toUpperCase(), '--yes')).stdout).toContain('no admin');
  expect(await leaver.refusal('me')).toMatchObject({ status: 401 });
  expect(await placesHolding(server, marker)).toEqual([]);
  expect((await exchange(colleague)).records).toHaveLength(3);
  expect(await run('erase', '--email', leaver.email, '--yes')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Nothing is kept'),
  });
});

test("export-data holds all of an organisation or a person, and no secret or anyone else's data", async () => {
  const [member, neighbour] = [await server.member(), await server.member()];
  const colleague = await server.member({ organisation: member.user.orgName });
  const { lotId, photoId } = await catalogueFirstLot(member, 'Pendule');
  await catalogueFirstLot(neighbour, 'Commode');

  const all = await exportedData('--org', member.user.orgName);
  expect(Object.keys(all)).toEqual(['organisation.json', 'records/0001.json', `photos/${photoId}.jpg`]);
  expect(JSON.parse(all['records/0001.json'])).toEqual(Object.values(await recordsOf(member)));
  expect(JSON.parse(all['organisation.json']).users).toHaveLength(2);
  expect(all[`photos/${photoId}.jpg`].equals(await member.call('downloadPhoto', { id: photoId }))).toBe(true);
  expect(String(all['organisation.json'])).not.toMatch(/hash|\$2[aby]\$/i);

  const own = String((await exportedData('--email', member.email))['user.json']);
  for (const held of [member.email, lotId]) expect(own).toContain(held);
  for (const absent of [colleague.email, 'Pendule', 'Hash']) expect(own).not.toContain(absent);
});

test('the log holds no token, code, password, address or lot text, even after a fault', async () => {
  const marker = 'zq7731log';
  const member = await server.member();
  const { code } = await server.invite();
  await fetch(`${server.url}/api/v1/${code}?token=${member.token}`);
  await server.nobody.call('previewInvitation', { body: { code } });
  await server.nobody.call('login', { body: { email: member.email, password: PASSWORD } });
  await server.backend.database.executeSql(
    "alter table records add constraint broken check (kind <> 'lot') not valid",
  );
  await expect(catalogueFirstLot(member, marker)).rejects.toThrow(
    '500 {"error":{"code":"internal","message":"The server failed. Try again."}}',
  );
  await server.backend.database.executeSql('alter table records drop constraint broken');

  const log = server.logLines.join('\n');
  expect(log).toMatch(/POST \/api\/v1\/auth\/login 200/);
  expect(log).toMatch(/POST \/api\/v1\/sync: \w+ 23514\n\s+at /);
  for (const secret of [marker, code, member.token, member.email, PASSWORD, '127.0.0.1'])
    expect(log).not.toContain(secret);
});
