// npm runs this before it packs the release, from a checkout or a git URL. It also runs it
// after a plain install in a checkout, where building the web app can wait for `npm start`.
import fs from 'node:fs';
import path from 'node:path';
import { ensureInstalled } from './lib/install.js';
import { ROOT } from './lib/run.js';
import { ensureWebApp } from './lib/webApp.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isOwnProject = path.relative(fs.realpathSync(project), ROOT) === '';

if (['pack', 'publish'].includes(command) || !isOwnProject) {
  ensureInstalled();
  ensureWebApp();
}
