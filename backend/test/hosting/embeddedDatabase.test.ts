import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { readSettings } from '../../src/config/env';
import { createLog } from '../../src/config/log';
import { openDatabase } from '../../src/database';
import { FolderInUse, lockFolder } from '../../src/database/folderLock';
import { insertOrganisation, listOrganisations } from '../../src/models/organisations.model';
import { createSite } from '../support';

const site = await createSite({ embedded: true });
afterAll(() => site.remove());
const open = () => openDatabase(readSettings(site.env), createLog());

test('a commit reaches the disk before it is acknowledged', async () => {
  const database = await open();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await insertOrganisation(database.unscoped, 'Étude Aubry');
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();
  await database.close();
});

test('a script that fails inside its own transaction leaves the connection usable', async () => {
  const database = await open();
  await expect(database.executeSql('begin; select 1 / 0; commit')).rejects.toThrow('division by zero');
  expect((await database.executeSql('select 1 as one')).rows).toEqual([{ one: 1 }]);
  await database.close();
});

test('upkeep vacuums the tables that changed much', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const database = await open();
  await database.executeSql(
    'insert into commits select gen_random_uuid(), gen_random_uuid() from generate_series(1, 500)',
  );
  vi.advanceTimersByTime(60_000);
  vi.useRealTimers();
  const counted = () => database.executeSql("select reltuples from pg_class where relname = 'commits'");
  await expect.poll(async () => (await counted()).rows, { timeout: 30_000 }).toEqual([{ reltuples: 500 }]);
  await database.close();
});

test('a second process is kept out, and a killed one leaves its commits but not its lock', async () => {
  const script = `
    import { readSettings } from './backend/src/config/env.ts';
    import { openDatabase } from './backend/src/database/index.ts';
    const database = await openDatabase(readSettings(), console);
    await database.executeSql("insert into organisations (name) values ('Before the kill')");
    console.log('committed');
    process.stdin.resume();`;
  const holder = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script], {
    env: { ...process.env, ...site.env },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(holder.stdout, 'data');
  await expect(open()).rejects.toThrow(FolderInUse);
  holder.kill('SIGKILL');
  await once(holder, 'exit');

  const database = await open();
  expect((await listOrganisations(database.unscoped)).map(({ name }) => name)).toContain('Before the kill');
  await database.close();
});

test('the lock holds in a folder whose path is too long for a socket, and against a race', async () => {
  const folder = path.join(site.env.DATA_DIR, 'Inventaires de succession '.repeat(5).trim());
  fs.mkdirSync(folder);
  const contenders = await Promise.allSettled([1, 2, 3, 4].map(() => lockFolder(folder)));
  const holders = contenders.filter(({ status }) => status === 'fulfilled');
  expect(holders.length).toBeLessThanOrEqual(1);
  await holders[0]?.value.release();

  const lock = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow(FolderInUse);
  await lock.release();
});
