// Usage: node scripts/build-web.js [OUT_DIR]
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { exportApp } from './lib/expo.js';
import { fail, FRONTEND } from './lib/run.js';

const WORKER = 'service-worker.js';

/** Tells the service worker which files to keep, under a version that changes with any of them. */
function stampServiceWorker(folder) {
  const files = fs
    .readdirSync(folder, { recursive: true })
    .filter((file) => file !== WORKER && fs.statSync(path.join(folder, file)).isFile())
    .sort();
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(fs.readFileSync(path.join(folder, file)));
  const build = {
    version: hash.digest('hex').slice(0, 16),
    files: files.map((file) => `/${file.split(path.sep).join('/')}`),
  };
  const worker = path.join(folder, WORKER);
  fs.writeFileSync(worker, `const BUILD = ${JSON.stringify(build)};\n${fs.readFileSync(worker, 'utf8')}`);
}

const target = path.resolve(process.argv[2] ?? path.join(FRONTEND, 'dist'));
const present = fs.existsSync(target) ? fs.readdirSync(target) : [];
if (process.argv[2] && present.length > 0 && !present.includes('_expo')) {
  fail(`${target} holds other files. Choose an empty folder, or that of an earlier build.`, 2);
}

const built = exportApp('web-build', ['--platform', 'web']);
fs.rmSync(path.join(built, 'metadata.json'), { force: true });
stampServiceWorker(built);
fs.rmSync(target, { recursive: true, force: true });
fs.cpSync(built, target, { recursive: true });
fs.rmSync(built, { recursive: true });
