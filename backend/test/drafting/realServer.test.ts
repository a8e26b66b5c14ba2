import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { drawnVase } from '../../../e2e/support/pictures';
import { defaultModelFolder } from '../../src/vision/model/folder';
import { createSite } from '../support';
import { catalogueFirstLot } from '../support/firstLot';
import { runProgram, serveProgram } from '../support/program';
import { modelMissing } from './realModel';

describe.skipIf(modelMissing)('the program with the real model', () => {
  let site, home, watched, server, marie, vase;

  const order = (pictures, locale = 'en') => ({ id: randomUUID(), pictures, body: { locale } });
  const noted = () => fs.readFileSync(watched.NETWORK_LOG, 'utf8').trim().split('\n').map(JSON.parse);
  const modelPid = () => noted().findLast(({ script }) => script?.endsWith('child.ts')).pid;

  beforeAll(async () => {
    site = await createSite({ embedded: true });
    home = fs.mkdtempSync(path.join(site.env.DATA_DIR, 'home-'));
    watched = {
      NODE_OPTIONS: `--import=${new URL('watchNetwork.js', import.meta.url)}`,
      NETWORK_LOG: path.join(site.env.DATA_DIR, 'network.log'),
    };
    const env = {
      ...site.env,
      ...watched,
      MODEL_DIR: defaultModelFolder(),
      HOME: home,
      XDG_CACHE_HOME: home,
    };
    server = await serveProgram({ env });
    marie = await server.firstAdmin();
    vase = await drawnVase();
    expect(await server.settledHealth()).toEqual({ status: 'ok', draft: 'ready' });
  });

  afterAll(async () => {
    await server?.stop();
    await site.remove();
  });

  test('drafts a vase in both languages, while bad photos are refused beside it', async () => {
    const black = await sharp(vase).linear(0, 0).toBuffer();
    const [english, blank, notes, cut, french] = await Promise.all([
      marie.call('draft', order([vase])),
      marie.refusal('draft', order([black])),
      marie.refusal('draft', order([Buffer.from('%PDF-1.7')])),
      marie.refusal('draft', order([vase.subarray(0, vase.length / 2)])),
      marie.call('draft', order([vase, vase], 'FR')),
    ]);
    expect(english).toMatchObject({ category: 'ceramics', title: expect.stringMatching(/vase/i) });
    expect(french).toMatchObject({ category: 'ceramics', title: expect.stringMatching(/^Vase/) });
    expect([blank, notes, cut]).toMatchObject([
      { status: 422, code: 'no_object' },
      { status: 415, code: 'not_an_image' },
      { status: 422, code: 'damaged_image' },
    ]);
  });

  test('brings a killed model back', async () => {
    const killed = modelPid();
    process.kill(killed, 'SIGKILL');
    await vi.waitUntil(() => modelPid() !== killed, { timeout: 60_000 });
    expect((await server.settledHealth()).draft).toBe('ready');
    expect((await marie.call('draft', order([vase]))).category).toBe('ceramics');
  });

  test('contacts no other host', async () => {
    await catalogueFirstLot(marie);
    await marie.call('draft', order([vase]));
    const hosts = () => noted().flatMap(({ host }) => host ?? []);
    expect(hosts()).toEqual([]);
    // Native code is out of the watcher's sight, but telemetry would keep its device id here.
    expect(fs.readdirSync(home)).toEqual([]);

    // The watcher does see a connection when there is one.
    await promisify(execFile)(process.execPath, ['-e', `fetch('${server.url}')`], {
      env: { ...process.env, ...watched },
    });
    expect(hosts()).toEqual(['127.0.0.1']);
  });

  test('the draft command goes on past a bad file, and names it', async () => {
    const cwd = site.env.DATA_DIR;
    fs.writeFileSync(path.join(cwd, 'vase.jpg'), vase);
    fs.writeFileSync(path.join(cwd, 'notes.jpg'), 'notes');
    const args = ['draft', 'gone.jpg', 'notes.jpg', 'vase.jpg', '--locale', 'fr'];
    const { code, stdout, stderr } = await runProgram(args, { cwd });
    expect(stdout).toMatch(/^vase\.jpg\n {2}Vase.*\(ceramics\)/);
    expect(stderr).toMatch(/gone\.jpg: There is no such file\nnotes\.jpg: The file is not an image/);
    expect(code).toBe(1);
  });
});
