import fs from 'node:fs';
import path from 'node:path';
import { fail, npm, readJson, ROOT, say } from './run.js';

// npm writes this last, so an interrupted install leaves none.
const RECEIPT = path.join(ROOT, 'node_modules', '.package-lock.json');

function isInstalled() {
  const present = readJson(RECEIPT).packages;
  return Object.entries(readJson(ROOT, 'package-lock.json').packages).every(
    ([place, { version, optional }]) =>
      optional ||
      !place.includes('node_modules/') ||
      (place in present && present[place].version === version),
  );
}

export function ensureInstalled() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    fail(`Art Inventory needs Node 20.19 or later; this is ${process.version}.`);
  }

  const isFirst = !fs.existsSync(RECEIPT);
  if (!isFirst && isInstalled()) return;
  say('Installing the dependencies…');
  const command = isFirst ? ['ci'] : ['install', '--no-save'];
  if (
    !npm([...command, '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'], {
      stdio: ['ignore', 2, 2],
    })
  ) {
    fail('The dependencies could not be installed. Check the connection, then run the same command again.');
  }
}
