import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { restore } from '../../src/backup/restore';
import { readSettings } from '../../src/config/env';
import { photoKey } from '../../src/storage/keys';
import { clientOf, createSite, startTestServer } from '../support';
import { catalogueFirstLot, exchange } from '../support/firstLot';
import { runProgram } from '../support/program';

const AWKWARD_TITLE = `"Dvořák", (乾隆) \\u0000 \\ d’or\n'; NULL --`;
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'backups-'));
let source, marie, paul, lot, before, backup;

async function emptySite(options) {
  const site = await createSite(options);
  onTestFinished(site.remove);
  return site;
}

async function serverOn(site) {
  const server = await startTestServer({ site });
  onTestFinished(server.close);
  return server;
}

const restoreInto = (site, file) => restore(readSettings(site.env), file, () => {});

// The source is always embedded, so with TEST_DATABASE_URL these tests move a site to PostgreSQL.
beforeAll(async () => {
  source = await startTestServer({ site: await createSite({ embedded: true }) });
  [marie, paul] = [await source.member(), await source.member()];
  lot = await catalogueFirstLot(marie, AWKWARD_TITLE);
  await catalogueFirstLot(paul);
  before = await exchange(marie);
  backup = await runProgram(['backup', folder], { env: source.site.env });
});

afterAll(async () => {
  await source.close();
  await source.site.remove();
  fs.rmSync(folder, { recursive: true });
});

test('a backup taken while the server runs is one private file', () => {
  expect(backup).toMatchObject({ code: 0, stdout: expect.stringContaining('2 photos') });
  expect(fs.readdirSync(folder)).toEqual([path.basename(backup.lastLine)]);
  if (process.platform !== 'win32') expect(fs.statSync(backup.lastLine).mode & 0o777).toBe(0o600);
});

test('a restore brings back records, photos, passwords and sessions', async () => {
  const site = await emptySite();
  await (await startTestServer({ site })).close();
  expect(await runProgram(['restore', backup.lastLine], { env: site.env })).toMatchObject({ code: 0 });

  const server = await serverOn(site);
  const phone = clientOf(server.url, marie.token);
  const { records } = await exchange(phone);
  expect(records).toEqual(before.records);
  expect(records.find(({ kind }) => kind === 'lot').title).toBe(AWKWARD_TITLE);
  expect(await exchange(phone, [], before.cursor)).toMatchObject({ restored: false, records: [] });
  for (const size of ['full', 'thumbnail']) {
    const photo = { id: lot.photoId, query: { size } };
    expect(await phone.call('downloadPhoto', photo)).toEqual(await marie.call('downloadPhoto', photo));
  }
  await server.nobody.call('login', { body: { email: paul.email, password: paul.password } });

  await catalogueFirstLot(marie);
  expect((await exchange(phone, [], (await exchange(marie)).cursor)).restored).toBe(true);
});

test('a restored site refuses a second restore, and can be backed up and restored in turn', async () => {
  const [first, second] = [await emptySite(), await emptySite({ embedded: true })];
  await restoreInto(first, backup.lastLine);
  await expect(restoreInto(first, backup.lastLine)).rejects.toThrow('already holds an organisation');

  const { lastLine } = await runProgram(['backup', 'new/copy.zip'], { env: first.env, cwd: folder });
  await restoreInto(second, lastLine);
  expect((await exchange(clientOf((await serverOn(second)).url, marie.token))).records).toEqual(
    before.records,
  );
});

test('a damaged, cut or foreign file is refused before anything is written', async () => {
  const site = await emptySite({ embedded: true });
  const bytes = fs.readFileSync(backup.lastLine);
  const inLastPhoto = bytes.lastIndexOf(Buffer.from([0xff, 0xd8, 0xff])) + 500;
  for (const [content, cause] of [
    [Buffer.from(bytes).fill(1, inLastPhoto, inLastPhoto + 8), 'fails its checksum'],
    [bytes.subarray(0, bytes.length / 2), 'cut short'],
    ['notes', 'not an Art Inventory backup'],
  ]) {
    fs.writeFileSync(path.join(folder, 'bad.zip'), content);
    await expect(restoreInto(site, path.join(folder, 'bad.zip'))).rejects.toThrow(cause);
  }
  expect(fs.existsSync(path.join(site.env.DATA_DIR, 'files'))).toBe(false);
});

test('a restore leaves the folder of a running server alone', async () => {
  await expect(restoreInto(source.site, backup.lastLine)).rejects.toThrow('Another art-inventory process');
});

test('a backup overwrites nothing, and fails on a folder that holds no database', async () => {
  const again = await runProgram(['backup', backup.lastLine], { env: source.site.env });
  expect(again).toMatchObject({ code: 1, stderr: expect.stringContaining('already exists') });
  const mistyped = await runProgram(['backup', folder], { env: { DATA_DIR: path.join(folder, 'typo') } });
  expect(mistyped).toMatchObject({ code: 1, stderr: expect.stringContaining('There is no database') });
});

test('a photo that storage has lost is reported, and the rest is saved', async () => {
  await source.backend.files.remove(photoKey(marie.user.orgId, lot.photoId));
  const result = await runProgram(['backup', path.join(folder, 'short.zip')], { env: source.site.env });
  expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining('1 photo could not be found') });
  expect(fs.existsSync(result.lastLine)).toBe(true);
});
