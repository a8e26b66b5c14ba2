import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fail, FRONTEND, ROOT, say, succeeds } from './run.js';

const STAMP = path.join(FRONTEND, 'dist', '.sources');
const SOURCES = ['frontend', 'core/src', 'package-lock.json', 'scripts/build-web.js'];
const NOT_A_SOURCE = /^(\..*|node_modules|dist|test|android|ios|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

function filesIn(source) {
  if (!fs.statSync(path.join(ROOT, source)).isDirectory()) return [source];
  const names = fs.readdirSync(path.join(ROOT, source)).filter((name) => !NOT_A_SOURCE.test(name));
  return names.sort().flatMap((name) => filesIn(`${source}/${name}`));
}

function fingerprint() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(filesIn))
    hash.update(file).update(fs.readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

/** Builds frontend/dist, unless it was built from these very sources. */
export function ensureWebApp() {
  const sources = fingerprint();
  if (fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8') === sources) return;
  say('Building the web app (a minute or two, the first time)…');
  if (!succeeds(process.execPath, ['scripts/build-web.js'], { stdio: ['ignore', 2, 2] })) {
    fail('The web app could not be built.');
  }
  fs.writeFileSync(STAMP, sources);
}
