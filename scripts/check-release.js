// Usage: node scripts/check-release.js [package] [git]
// Installs the release as an operator would, then does the main job with it from an empty folder.
// `package` packs the working tree; `git` installs the last commit.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { ensureInstalled } from './lib/install.js';
import { chosenFrom, npm, ROOT, say } from './lib/run.js';

ensureInstalled();
(await import('tsx/esm/api')).register();
const { EXPORT_FORMATS } = await import('@art-inventory/core');
const { drawnVase } = await import('../e2e/support/pictures.ts');
const { catalogueFirstLot } = await import('../backend/test/support/firstLot.ts');
const { runProgram, serveProgram } = await import('../backend/test/support/program.ts');
const { modelMissing } = await import('../backend/test/drafting/realModel.ts');

const QUIET = ['--no-audit', '--no-fund', '--loglevel=error'];

/** Each installs into `folder`, the way docs/operating.md says, and returns where the package went. */
const INSTALLS = {
  package(folder) {
    assert(npm(['pack', '--pack-destination', folder, ...QUIET]), 'npm pack failed');
    const tarball = path.join(folder, fs.readdirSync(folder)[0]);
    assert(
      npm(['install', '--global', '--prefix', folder, tarball, ...QUIET], { cwd: folder }),
      'The install failed',
    );
    return path.join(folder, process.platform === 'win32' ? '' : 'lib', 'node_modules/art-inventory');
  },
  git(folder) {
    fs.writeFileSync(path.join(folder, 'package.json'), '{}');
    assert(
      npm(['install', `git+${pathToFileURL(path.resolve(ROOT))}`, ...QUIET], { cwd: folder }),
      'The install failed',
    );
    return path.join(folder, 'node_modules/art-inventory');
  },
};

async function checkWebApp(url) {
  assert.match(await (await fetch(`${url}/invitation`)).text(), /<script/);
  const worker = await (await fetch(`${url}/service-worker.js`)).text();
  const { files } = JSON.parse(/^const BUILD = (.*);/.exec(worker)[1]);
  for (const file of files) assert((await fetch(url + file, { method: 'HEAD' })).ok, `${file} is missing`);
}

async function checkDraft(server, admin, lotId) {
  if (modelMissing) return;
  assert.deepEqual(await server.settledHealth(), { status: 'ok', draft: 'ready' });
  const draft = await admin.call('draft', {
    id: lotId,
    pictures: [await drawnVase()],
    body: { locale: 'fr' },
  });
  assert.equal(draft.category, 'ceramics');
  say(`Drafted: ${draft.title}`);
}

async function checkExport(admin, inventoryId, format) {
  let job = await admin.call('startExport', { body: { inventoryId, format } });
  for (
    const deadline = Date.now() + 120_000;
    !['done', 'failed'].includes(job.state) && Date.now() < deadline;
  ) {
    await sleep(100);
    job = await admin.call('exportJob', { id: job.id });
  }
  assert.equal(job.state, 'done', `The ${format} export is ${job.state}: ${job.error}`);
  const file = await admin.call('exportFile', { id: job.id });
  assert.match(file.toString('latin1', 0, 4), format === 'pdf' ? /^%PDF/ : /^PK/);
}

async function doTheMainJob(options) {
  const server = await serveProgram(options);
  try {
    await checkWebApp(server.url);
    const admin = await server.firstAdmin();
    const { inventoryId, lotId } = await catalogueFirstLot(admin, 'Vase 乾隆, Dvořák');
    await checkDraft(server, admin, lotId);
    for (const format of EXPORT_FORMATS) await checkExport(admin, inventoryId, format);
    assert.match((await runProgram(['backup', '.'], options)).stdout, /1 photo/);
  } finally {
    await server.stop();
  }
}

for (const way of chosenFrom(INSTALLS)) {
  say(`Installing from ${way}…`);
  const [folder, cwd] = ['installed-', 'empty-'].map((name) => fs.mkdtempSync(path.join(os.tmpdir(), name)));
  try {
    await doTheMainJob({ program: path.join(INSTALLS[way](folder), 'bin/art-inventory.js'), cwd });
    say(`The release works when installed from ${way}.`);
  } finally {
    for (const made of [folder, cwd]) fs.rmSync(made, { recursive: true, force: true });
  }
}
